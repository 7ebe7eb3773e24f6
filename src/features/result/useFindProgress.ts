import type { Find } from '../../domain/collection';
import { getProgress, type ChecklistProgress } from '../../domain/progress';
import type { Tier } from '../../domain/types';
import { useChecklist } from '../../hooks/useCatalogue';
import { useChecklistProgress } from '../../hooks/useChecklistProgress';

interface FindProgress {
  current: ChecklistProgress;
  /** The progress without this find. It equals `current` unless the work is a highlight. */
  previous: ChecklistProgress;
  earnedTier: Tier | null;
}

/** Null for a find with no museum, or at a museum with no checklist. */
export function useFindProgress({ museumId, recordId }: Find): FindProgress | null {
  const current = useChecklistProgress(museumId ?? '');
  const isHighlight = useChecklist(museumId).data?.some((item) => item.recordId === recordId);
  if (!current) return null;
  const previous = isHighlight
    ? getProgress(Math.max(0, current.foundCount - 1), current.highlightCount)
    : current;
  return { current, previous, earnedTier: current.tier === previous.tier ? null : current.tier };
}
