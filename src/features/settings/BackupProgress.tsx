import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { BackupAction } from './useBackupTask';

interface BackupProgressProps {
  action: BackupAction;
  percent: number;
  onCancel: () => void;
}

export function BackupProgress({ action, percent, onCancel }: BackupProgressProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const label = action === 'save' ? t`Saving…` : t`Restoring…`;
  useAnnouncement(label);
  return (
    <>
      <Card
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary">{i18n.number(percent / 100, { style: 'percent' })}</Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </Card>
      <Button variant="secondary" label={t`Cancel`} onPress={onCancel} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
