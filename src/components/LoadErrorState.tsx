import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** For a failed read of the data pack. */
export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyState glyph={CircleAlert} title={t`Couldn't read the catalogue`}>
      <Button label={t`Try again`} onPress={() => onRetry()} />
    </EmptyState>
  );
}
