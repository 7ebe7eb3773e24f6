import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { BackupError, type BackupErrorCode } from '../../store/backup/backupErrors';
import { StoreError } from '../../store/storeErrors';
import { Notice, SaveErrorNotice } from '../../ui/Notice';
import type { BackupMutation } from './useBackupTask';
import { useCountsFormatter } from './useCountsFormatter';

const REFUSAL_TITLES: Record<BackupErrorCode, MessageDescriptor> = {
  foreign: msg`This file is not a backup from this app`,
  truncated: msg`This backup is incomplete`,
  damaged: msg`This backup is damaged`,
  newerVersion: msg`Update the app to restore this backup`,
};

/** The result of the last save or restore. */
export function BackupStatus({ mutation }: { mutation: BackupMutation }): ReactElement | null {
  const { t } = useLingui();
  const formatCounts = useCountsFormatter();
  const { data: counts, error, variables: action } = mutation;

  if (error instanceof BackupError) {
    return (
      <Notice
        tone="danger"
        title={t(REFUSAL_TITLES[error.code])}
        message={t`Your collection has not changed.`}
      />
    );
  }
  if (error && (action === 'save' || error instanceof StoreError)) return <SaveErrorNotice />;
  if (error) {
    return (
      <Notice
        tone="danger"
        title={t`Couldn't read the file`}
        message={t`Your phone may be out of space. Free some and try again.`}
      />
    );
  }
  if (!counts) return null;
  const isUnchanged = counts.findCount + counts.scanCount === 0;
  return (
    <Notice
      tone="success"
      glyph={CircleCheck}
      title={action === 'save' ? t`Backup saved` : t`Backup restored`}
      message={isUnchanged ? t`You already had everything in it.` : formatCounts(counts)}
    />
  );
}
