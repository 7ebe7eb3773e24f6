import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useCollectionTotals } from '../../store/collectionQueries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { BackupProgress } from './BackupProgress';
import { BackupStatus } from './BackupStatus';
import { useBackupTask } from './useBackupTask';
import { useCountsFormatter } from './useCountsFormatter';

export function BackupScreen(): ReactElement {
  const { t } = useLingui();
  const totals = useCollectionTotals();
  const isLargeText = useIsLargeText();
  const formatCounts = useCountsFormatter();
  const { mutation, percent, cancelTask } = useBackupTask();
  const isEmpty = totals.scanCount === 0;
  const runningAction = mutation.isPending ? mutation.variables : null;
  // Back cancels a running task and stays, so that a second task cannot start beside it.
  usePreventRemove(mutation.isPending, cancelTask);

  const actions =
    runningAction && percent !== null ? (
      <BackupProgress action={runningAction} percent={percent} onCancel={cancelTask} />
    ) : (
      <>
        <BackupStatus mutation={mutation} />
        <Button
          variant={isEmpty ? 'secondary' : 'primary'}
          glyph={Download}
          label={t`Save a backup`}
          isBusy={runningAction === 'save'}
          isDisabled={mutation.isPending || isEmpty}
          onPress={() => mutation.mutate('save')}
          testID="backup-save"
        />
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          label={t`Restore a backup`}
          isBusy={runningAction === 'restore'}
          isDisabled={mutation.isPending}
          onPress={() => mutation.mutate('restore')}
          testID="backup-restore"
        />
      </>
    );

  return (
    <Screen header={<Header title={t`Backup`} />} footer={!isLargeText && actions}>
      <EmptyState
        glyph={Archive}
        title={formatCounts(totals)}
        message={t`Your collection is only on this phone. Save it as one file to keep it safe or move it to a new phone.`}
      >
        <Card isList>
          <ListRow
            glyph={ArchiveRestore}
            title={t`Restoring adds what is missing and deletes nothing.`}
          />
          <Divider />
          <ListRow
            glyph={Lock}
            title={t`The file holds your photos and locations, so keep it private.`}
          />
        </Card>
      </EmptyState>
      {isLargeText && actions}
    </Screen>
  );
}
