import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePackUpdate } from '../../hooks/PackProvider';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import type { UpdateProgress } from '../../pack/updatePack';
import { packStateSetting } from '../../store/packState';
import { useSetting } from '../../store/storeHooks';
import { Notice, OfflineNotice } from '../../ui/Notice';
import { getProgressBarProps, ProgressTrack } from '../../ui/ProgressTrack';
import { useUpdateText } from './useUpdateText';

const STATUS_APPEARANCES = {
  idle: { glyph: Clock, tone: 'info' },
  checking: { glyph: RefreshCw, tone: 'info' },
  current: { glyph: CircleCheck, tone: 'success' },
  updated: { glyph: CircleCheck, tone: 'success' },
  downloading: { glyph: Download, tone: 'info' },
  paused: { glyph: CirclePause, tone: 'info' },
  waitingForWifi: { glyph: Wifi, tone: 'info' },
  failed: { glyph: undefined, tone: 'danger' },
} as const;

function DownloadBar({ label, progress }: { label: string; progress: UpdateProgress }) {
  const { completedByteCount, totalByteCount } = progress;
  const percent = Math.round((100 * completedByteCount) / Math.max(totalByteCount, 1));
  return (
    <View {...getProgressBarProps(label, percent)}>
      <ProgressTrack percent={percent} />
    </View>
  );
}

export function UpdateStatus(): ReactElement {
  const { t } = useLingui();
  const formatDay = useDayFormatter();
  const { state } = usePackUpdate();
  const { isConnected } = useNetworkStatus();
  const { lastCheckedAt } = useSetting(packStateSetting);
  const { title, message } = useUpdateText(state) ?? {
    title: t({ message: 'Last checked', comment: 'Above the date of the last check for updates' }),
    message:
      lastCheckedAt === null
        ? t({ message: 'Not yet', comment: 'The app has never checked for updates' })
        : formatDay(lastCheckedAt),
  };

  if (!isConnected) return <OfflineNotice />;
  return (
    <Notice title={title} message={message} {...STATUS_APPEARANCES[state.status]}>
      {'progress' in state && <DownloadBar label={title} progress={state.progress} />}
    </Notice>
  );
}
