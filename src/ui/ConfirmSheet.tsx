import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { SaveErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows a save error when it rejects. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before a destructive change. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useLingui();
  const confirmation = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {confirmation.isError && <SaveErrorNotice />}
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate()}
      />
      <Button
        variant="secondary"
        label={t`Cancel`}
        isDisabled={confirmation.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
