import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { getProgressBarProps, ProgressTrack } from '../../ui/ProgressTrack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { BackupAction } from './useBackupTask';

interface BackupProgressProps {
  action: BackupAction;
  percent: number;
  onCancel: () => void;
}

export function BackupProgress({ action, percent, onCancel }: BackupProgressProps): ReactElement {
  const { t, i18n } = useLingui();
  const label = action === 'save' ? t`Saving…` : t`Restoring…`;
  useAnnouncement(label);
  return (
    <>
      <Card {...getProgressBarProps(label, percent)}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary">{i18n.number(percent / 100, { style: 'percent' })}</Text>
        </View>
        <ProgressTrack percent={percent} />
      </Card>
      <Button variant="secondary" label={t`Cancel`} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
