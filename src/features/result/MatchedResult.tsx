import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordSnapshot, Scan } from '../../domain/collection';
import { getCollectorPreferences } from '../../domain/collectorType';
import { useServices } from '../../services/services';
import { refundFreeScan } from '../../store/billing';
import { useFindForScan } from '../../store/finds';
import { useProfile } from '../../store/profile';
import { confirmScan, rejectScan } from '../../store/scanMutations';
import { useAppStore } from '../../store/StoreProvider';
import { Button } from '../../ui/Button';
import { Notice, SaveErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { ComparisonSlider } from './ComparisonSlider';
import { EvidenceCard } from './EvidenceCard';
import { FindCard } from './FindCard';
import { PhotoPair } from './PhotoPair';
import { RecordSummary } from './RecordSummary';
import { UnmatchedActions, WorkActions } from './ResultFooter';

interface MatchedResultProps {
  scan: Scan;
  record: RecordSnapshot;
  isNewScan: boolean;
  header: ReactNode;
}

/** A Verified or Likely result, before and after the user's decision. */
export function MatchedResult({
  scan,
  record,
  isNewScan,
  header,
}: MatchedResultProps): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const find = useFindForScan(scan.id);
  const [openedAt] = useState(Date.now);
  const { expandsSignals, showsAskFirst } = getCollectorPreferences(useProfile().collectorType);
  const confirmation = useMutation({
    mutationFn: () => confirmScan(store, scan.id),
    onSuccess: () => haptics.playEffect('impact'),
  });
  const rejection = useMutation({
    mutationFn: () => rejectScan(store, scan.id).then(() => refundFreeScan(store)),
  });

  const saveError = (confirmation.isError || rejection.isError) && <SaveErrorNotice />;
  const evidence = <EvidenceCard scan={scan} isInitiallyExpanded={expandsSignals} />;
  const addButton = (
    <Button
      variant="secondary"
      label={t`Add to collection`}
      onPress={() => confirmation.mutate()}
    />
  );

  if (scan.userDecision === 'pending') {
    const buttonStyle = !isLargeText && styles.equalWidth;
    return (
      <Screen
        key="pending"
        header={header}
        footer={
          <>
            {saveError}
            <View style={[styles.decision, !isLargeText && styles.row]}>
              <Button
                variant="secondary"
                label={t`Reject`}
                onPress={() => rejection.mutate()}
                style={buttonStyle}
                testID="reject"
              />
              <Button
                label={t`Confirm`}
                onPress={() => confirmation.mutate()}
                style={buttonStyle}
                testID="confirm"
              />
            </View>
          </>
        }
      >
        <ComparisonSlider scan={scan} recordId={record.id} />
        <RecordSummary record={record} eyebrow={t`Is this the work in front of you?`} />
        {evidence}
        <Button
          variant="plain"
          glyph={ScanText}
          label={t`Check the wall label`}
          onPress={() => navigation.navigate('LabelCheck', { scanId: scan.id })}
        />
      </Screen>
    );
  }

  if (scan.userDecision === 'rejected') {
    return (
      <Screen key="rejected" header={header} footer={<UnmatchedActions scanId={scan.id} />}>
        <PhotoPair scan={scan} recordId={record.id} />
        <Notice
          glyph={CircleX}
          title={t`You rejected this match`}
          message={t`The scan stays in your History.`}
        >
          {addButton}
        </Notice>
        {saveError}
        <RecordSummary record={record} />
        {evidence}
      </Screen>
    );
  }

  return (
    <Screen
      key="accepted"
      header={header}
      footer={<WorkActions scanId={scan.id} recordId={record.id} showsAskFirst={showsAskFirst} />}
    >
      <PhotoPair scan={scan} recordId={record.id} />
      <RecordSummary record={record} />
      {showsAskFirst && (
        <Button
          glyph={MessageCircle}
          label={t`Ask about this work`}
          onPress={() => navigation.navigate('Ask', { recordId: record.id, scanId: scan.id })}
        />
      )}
      {find ? (
        <FindCard scan={scan} find={find} isNew={isNewScan || find.addedAt >= openedAt} />
      ) : (
        addButton
      )}
      {evidence}
      {saveError}
      <Button
        variant="plain"
        label={t({ message: 'Wrong work', comment: 'Button: the app named the wrong painting' })}
        onPress={() => rejection.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  decision: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});
