import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { usePackUpdate } from '../../hooks/PackProvider';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { Button } from '../../ui/Button';

export function UpdateButton(): ReactElement {
  const { t } = useLingui();
  const { state, startUpdate, pauseUpdate } = usePackUpdate();
  const { isConnected } = useNetworkStatus();

  if (state.status === 'downloading') {
    const label = t({ message: 'Pause', comment: 'Button that pauses a download' });
    return <Button label={label} variant="secondary" onPress={pauseUpdate} testID="pause-update" />;
  }
  const labels: Partial<Record<typeof state.status, string>> = {
    paused: t({ message: 'Resume', comment: 'Button that continues a paused download' }),
    waitingForWifi: t`Download now`,
    failed: t`Try again`,
  };
  return (
    <Button
      label={labels[state.status] ?? t`Check for updates`}
      isBusy={state.status === 'checking'}
      isDisabled={!isConnected}
      onPress={() => void startUpdate({ allowsCellular: state.status === 'waitingForWifi' })}
      testID="start-update"
    />
  );
}
