import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getChecklistProgress, type ChecklistProgress } from '../domain/progress';
import type { Tier } from '../domain/types';
import { getChecklistRecordIds } from '../pack/records';
import type { CollectedMuseum } from '../store/collectionQueries';
import { usePack } from './PackProvider';

/** A tier includes those below it. */
const EARNED_TIER_COUNTS: Record<Tier, number> = { bronze: 1, silver: 2, gold: 3 };

interface CollectionProgress {
  /** Has no entry for a museum without a checklist. */
  progressByMuseumId: ReadonlyMap<string, ChecklistProgress>;
  tierCount: number;
}

function getCollectionProgress(
  museums: readonly CollectedMuseum[],
  checklists: ReadonlyMap<string, string[]>,
): CollectionProgress {
  const progressByMuseumId = new Map<string, ChecklistProgress>();
  let tierCount = 0;
  for (const { museumId, recordIds } of museums) {
    const progress = getChecklistProgress(checklists.get(museumId) ?? [], recordIds);
    if (progress) progressByMuseumId.set(museumId, progress);
    if (progress?.tier) tierCount += EARNED_TIER_COUNTS[progress.tier];
  }
  return { progressByMuseumId, tierCount };
}

/** Null until the checklists of `museums` are read. */
export function useCollectionProgress(
  museums: readonly CollectedMuseum[],
): CollectionProgress | null {
  const { manifest, database } = usePack();
  const museumIds = useMemo(() => museums.map(({ museumId }) => museumId).sort(), [museums]);
  const { data: checklists } = useQuery({
    queryKey: ['checklistRecordIds', manifest.version, museumIds],
    queryFn: () => getChecklistRecordIds(database, museumIds),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return useMemo(
    () => (checklists ? getCollectionProgress(museums, checklists) : null),
    [museums, checklists],
  );
}
