import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { GateStatus } from '../domain/gating';
import { Text } from '../ui/Text';

/** Tells a user without a subscription what the adjacent action costs. */
export function GateCaption({ status }: { status: GateStatus }): ReactElement | null {
  const { t } = useLingui();
  if (status === 'premium') return null;
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {status === 'free' ? t`Your first try is free` : t`Included with Premium`}
    </Text>
  );
}
