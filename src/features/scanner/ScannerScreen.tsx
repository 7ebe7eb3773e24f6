import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureView } from '../../components/CaptureView';
import { PhotoErrorNotice } from '../../components/PhotoErrorNotice';
import type { GateStatus } from '../../domain/gating';
import { Icon } from '../../ui/Icon';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { MuseumChip } from './MuseumChip';
import { ScannerChip } from './ScannerChip';
import { useScanner } from './useScanner';

function GateChip({ status }: { status: GateStatus }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  switch (status) {
    case 'premium':
      return (
        <ScannerChip
          label={t`Premium`}
          leading={<Icon glyph={Sparkles} color="accent" size={16} />}
        />
      );
    case 'free':
      return <ScannerChip label={t`1 free scan`} />;
    case 'used':
      return (
        <ScannerChip
          label={t`Free scan used`}
          onPress={() => navigation.navigate('Paywall', { action: 'scan' })}
        />
      );
  }
}

export function ScannerScreen(): ReactElement {
  const { t } = useLingui();
  const { state, gateStatus, startScan } = useScanner();
  const isLargeText = useIsLargeText();
  const isBusy = state.phase === 'capturing' || state.phase === 'matching';
  return (
    <CaptureView
      subject="painting"
      edges={['top']}
      hint={t`Fit the painting inside the frame`}
      busyLabel={isBusy ? t`Comparing with the catalogue…` : null}
      frozenPhoto={state.phase === 'matching' ? state.photo : null}
      notice={state.phase === 'failed' && <PhotoErrorNotice error={state.error} />}
      onCapture={startScan}
      header={
        <View style={[styles.header, isLargeText ? styles.column : styles.row]}>
          <View style={styles.museum}>
            <MuseumChip />
          </View>
          <GateChip status={gateStatus} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { alignItems: 'flex-start' },
  museum: { flexShrink: 1, maxWidth: '100%' },
});
