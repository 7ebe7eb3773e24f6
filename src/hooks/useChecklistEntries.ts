import { useMemo } from 'react';

import type { ArtRecord } from '../domain/catalogue';
import { useAlbumFinds, useFoundRecordIds } from '../store/collectionQueries';
import { useChecklist } from './useCatalogue';

/** `seenElsewhere` is a work that was found, but not at this museum; it adds no progress. */
export type HighlightStatus = 'found' | 'seenElsewhere' | 'notFound';

export interface ChecklistEntry {
  record: ArtRecord;
  status: HighlightStatus;
}

/** Ordered by rank. Empty while the checklist loads, and for a museum that has none. */
export function useChecklistEntries(museumId: string): ChecklistEntry[] {
  const { data: checklist } = useChecklist(museumId);
  const albumFinds = useAlbumFinds(museumId);
  const foundRecordIds = useFoundRecordIds();
  return useMemo(() => {
    const albumRecordIds = new Set(albumFinds.map((find) => find.recordId));
    function getStatus(recordId: string): HighlightStatus {
      if (albumRecordIds.has(recordId)) return 'found';
      return foundRecordIds.has(recordId) ? 'seenElsewhere' : 'notFound';
    }
    return (checklist ?? []).map(({ record }) => ({ record, status: getStatus(record.id) }));
  }, [checklist, albumFinds, foundRecordIds]);
}
