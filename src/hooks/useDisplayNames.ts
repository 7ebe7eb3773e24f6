import { useLingui } from '@lingui/react/macro';

import { getMuseumName, getRecordTitle } from '../domain/catalogue';
import type { RecordSnapshot } from '../domain/collection';
import { useMuseum, useRecord } from './useCatalogue';

/** The title in the interface language, or the stored one if the pack lacks the record. */
export function useRecordTitle(snapshot: RecordSnapshot | null): string | null {
  const { i18n } = useLingui();
  const { data: record } = useRecord(snapshot?.id);
  return record ? getRecordTitle(record, i18n.locale) : (snapshot?.title ?? null);
}

/** The name in the interface language, or `storedName` if the pack lacks the museum. */
export function useMuseumName<StoredName extends string | null>(
  museumId: string | null,
  storedName: StoredName,
): string | StoredName {
  const { i18n } = useLingui();
  const { data: museum } = useMuseum(museumId);
  return museum ? getMuseumName(museum, i18n.locale) : storedName;
}
