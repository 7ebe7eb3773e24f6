import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { usePack } from '../../hooks/PackProvider';
import { synchronizeCollection } from '../../hooks/synchronizeCollection';
import { useServices } from '../../services/services';
import type { BackupCounts } from '../../store/backup/backupFormat';
import { restoreBackup } from '../../store/backup/restoreBackup';
import { saveBackup } from '../../store/backup/saveBackup';
import { useAppStore } from '../../store/StoreProvider';

export type BackupAction = 'save' | 'restore';

export type BackupMutation = UseMutationResult<BackupCounts | null, Error, BackupAction>;

interface BackupTask {
  mutation: BackupMutation;
  /** Null until the user has picked a file or a destination. */
  percent: number | null;
  cancelTask: () => void;
}

export function useBackupTask(): BackupTask {
  const store = useAppStore();
  const pack = usePack();
  const { backupFiles } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  async function runAction(action: BackupAction): Promise<BackupCounts | null> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    if (action === 'save') return saveBackup(store, backupFiles, { signal, onProgress });

    const counts = await restoreBackup(store, backupFiles, { signal, onProgress });
    // The backup can hold ids of an older pack.
    if (counts) await synchronizeCollection(store, pack, signal);
    return signal.aborted ? null : counts;
  }

  const mutation = useMutation({ mutationFn: runAction, onSettled: () => setPercent(null) });
  useEffect(() => () => controllerRef.current?.abort(), []);
  return { mutation, percent, cancelTask: () => controllerRef.current?.abort() };
}
