import { useMemo } from 'react';

import { getChecklistProgress, type ChecklistProgress } from '../domain/progress';
import { useAlbumFinds } from '../store/collectionQueries';
import { useChecklist } from './useCatalogue';

/** Null while the checklist loads, and for a museum that has none. */
export function useChecklistProgress(museumId: string): ChecklistProgress | null {
  const { data: checklist = null } = useChecklist(museumId);
  const finds = useAlbumFinds(museumId);
  return useMemo(
    () =>
      checklist &&
      getChecklistProgress(
        checklist.map((item) => item.recordId),
        finds.map((find) => find.recordId),
      ),
    [checklist, finds],
  );
}
