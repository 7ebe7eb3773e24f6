import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

interface RecordUnavailableScreenProps {
  title: string;
  /** The catalogue is on the device, so loading is too brief for an indicator. */
  isLoading: boolean;
}

/** Replaces a screen about a work while its record loads, or after a pack update removed it. */
export function RecordUnavailableScreen({
  title,
  isLoading,
}: RecordUnavailableScreenProps): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={<Header title={title} />}>
      {!isLoading && (
        <EmptyState glyph={ImageOff} title={t`This work is no longer in the catalogue`} />
      )}
    </Screen>
  );
}
