import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { LocationProblem } from './useLocateUser';

interface LocationProblemSheetProps {
  problem: LocationProblem;
  onRetry: () => void;
  onClose: () => void;
}

export function LocationProblemSheet(props: LocationProblemSheetProps): ReactElement {
  const { problem, onRetry, onClose } = props;
  const { t } = useLingui();
  const { links } = useServices();
  const content = {
    denied: {
      title: t`Location is off`,
      message: t`Allow location to see the museums around you. It stays on your phone.`,
      actionLabel: t`Open Settings`,
      runAction: () => void links.openSystemSettings(),
    },
    unavailable: {
      title: t`Couldn't find your location`,
      message: t`Check that location services are on, or move closer to a window.`,
      actionLabel: t`Try again`,
      runAction: onRetry,
    },
  }[problem];
  return (
    <Sheet title={content.title} onClose={onClose}>
      <Text color="textSecondary">{content.message}</Text>
      <Button
        label={content.actionLabel}
        onPress={() => {
          onClose();
          content.runAction();
        }}
      />
    </Sheet>
  );
}
