import { useLingui } from '@lingui/react/macro';

import type { PackUpdateState } from '../../hooks/usePackUpdater';
import type { UpdateProgress } from '../../pack/updatePack';

const BYTES_PER_MEGABYTE = 1e6;

interface UpdateText {
  title: string;
  message?: string;
}

export function useByteCountFormatter(): (byteCount: number) => string {
  const { t, i18n } = useLingui();
  return (byteCount) => {
    const megabytes = byteCount / BYTES_PER_MEGABYTE;
    const size = i18n.number(megabytes, { maximumFractionDigits: megabytes < 10 ? 1 : 0 });
    return t({ message: `${size} MB`, comment: 'A file size in megabytes' });
  };
}

/** Null while no update has been attempted since launch. */
export function useUpdateText(state: PackUpdateState): UpdateText | null {
  const { t } = useLingui();
  const formatByteCount = useByteCountFormatter();

  function formatProgress(progress: UpdateProgress): string {
    const downloadedSize = formatByteCount(progress.completedByteCount);
    const totalSize = formatByteCount(progress.totalByteCount);
    return t({ message: `${downloadedSize} of ${totalSize}`, comment: 'Download progress' });
  }

  switch (state.status) {
    case 'idle':
      return null;
    case 'checking':
      return { title: t`Checking for updates…` };
    case 'current':
      return { title: t`Up to date` };
    case 'updated':
      return { title: t`Update installed` };
    case 'downloading':
      return { title: t`Downloading update`, message: formatProgress(state.progress) };
    case 'paused':
      return { title: t`Download paused`, message: formatProgress(state.progress) };
    case 'waitingForWifi':
      return { title: t`Update waiting for Wi-Fi`, message: formatProgress(state.progress) };
    case 'failed': {
      const mismatchMessage = t`The new data needs a different version of the app. Check your app store for an update.`;
      const damageMessage = t`The download was damaged. Your current data still works.`;
      const messages = {
        network: t`The server couldn't be reached. Your current data still works.`,
        storage: t`Your phone may be out of space. Free some and try again.`,
        'corrupt-file': damageMessage,
        'invalid-manifest': damageMessage,
        'format-mismatch': mismatchMessage,
        'model-mismatch': mismatchMessage,
      };
      return { title: t`Couldn't update`, message: messages[state.reason] };
    }
  }
}
