import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { LoadErrorState } from './LoadErrorState';

interface RecordUnavailableScreenProps {
  title: string;
  /** The catalogue query that has no data. It is local, so loading needs no indicator. */
  query: UseQueryResult;
}

/** Replaces a screen about a work whose record is loading, unreadable or no longer in the pack. */
export function RecordUnavailableScreen({
  title,
  query,
}: RecordUnavailableScreenProps): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={<Header title={title} />}>
      {query.isError && <LoadErrorState onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState glyph={ImageOff} title={t`This work is no longer in the catalogue`} />
      )}
    </Screen>
  );
}
