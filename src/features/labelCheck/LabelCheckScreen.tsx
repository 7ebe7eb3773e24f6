import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureView } from '../../components/CaptureView';
import { PhotoErrorNotice } from '../../components/PhotoErrorNotice';
import type { RecordSnapshot } from '../../domain/collection';
import { useRecord } from '../../hooks/useCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import { useScan } from '../../store/finds';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { BackButton, Header } from '../../ui/Header';
import { SaveErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { LabelResult } from './LabelResult';
import { useLabelReader } from './useLabelReader';

function UnreadableLabel({ onRetake }: { onRetake: () => void }): ReactElement {
  const { t } = useLingui();
  const title = t`Couldn't read the label`;
  useAnnouncement(title);
  return (
    <Screen
      header={<Header kind="close" title={t`Wall label`} />}
      footer={<Button label={t`Retake`} glyph={Camera} onPress={onRetake} />}
    >
      <EmptyState
        glyph={ScanText}
        title={title}
        message={t`Move closer, face the label straight on and hold still.`}
      />
    </Screen>
  );
}

interface LabelCheckProps {
  scanId: string;
  snapshot: RecordSnapshot;
}

function LabelCheck({ scanId, snapshot }: LabelCheckProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { title, artist, date, accessionNumber } = snapshot;
  const localizedTitles = Object.values(useRecord(snapshot.id).data?.localizedTitles ?? {});
  const record = { titles: [title, ...localizedTitles], artist, date, accessionNumber };
  const { state, readLabel, saveComparison, retakePhoto } = useLabelReader(scanId, record);

  if (state.phase === 'unreadable') return <UnreadableLabel onRetake={retakePhoto} />;

  if (state.phase === 'compared') {
    const { comparison, isSaved } = state;
    const primaryButton = isSaved ? (
      <Button label={t`Done`} onPress={() => navigation.goBack()} style={styles.action} />
    ) : (
      <Button
        label={t`Try again`}
        onPress={() => void saveComparison(comparison)}
        style={styles.action}
      />
    );
    return (
      <Screen
        header={<Header kind="close" title={t`Wall label`} />}
        footer={
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t`Retake`}
              onPress={retakePhoto}
              style={styles.action}
            />
            {primaryButton}
          </View>
        }
      >
        {!isSaved && <SaveErrorNotice />}
        <LabelResult
          recordId={snapshot.id}
          comparison={comparison}
          recordValues={{ title, artist, date, accession: accessionNumber }}
        />
      </Screen>
    );
  }

  const isBusy = state.phase === 'capturing' || state.phase === 'reading';
  return (
    <CaptureView
      subject="label"
      edges={['top', 'bottom']}
      hint={t`Fill the frame with the label`}
      busyLabel={isBusy ? t`Reading the label…` : null}
      frozenPhoto={state.phase === 'reading' ? state.photo : null}
      notice={state.phase === 'failed' && <PhotoErrorNotice error={state.error} />}
      onCapture={(_source, acquirePhoto) => void readLabel(acquirePhoto)}
      header={
        <View style={styles.captureHeader}>
          <BackButton kind="close" isOverlay />
        </View>
      }
    />
  );
}

export function LabelCheckScreen({ route }: ScreenProps<'LabelCheck'>): ReactElement {
  const { t } = useLingui();
  const { scanId } = route.params;
  const snapshot = useScan(scanId)?.record;
  if (snapshot) return <LabelCheck scanId={scanId} snapshot={snapshot} />;
  return (
    <Screen header={<Header kind="close" title={t`Wall label`} />}>
      <EmptyState glyph={ScanText} title={t`This scan was deleted`} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  captureHeader: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
