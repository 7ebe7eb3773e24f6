import type { ChecklistExportRow } from '../../exports/rows';
import { compareIds, groupBy } from '../arrays';
import type { Painting } from '../types';

export const MIN_CHECKLIST_SIZE = 4;
const MAX_CHECKLIST_SIZE = 20;

/** A museum's own highlight flag counts as this many Wikipedia articles. */
const HIGHLIGHT_SITELINK_BONUS = 10;

function getFameScore({ sitelinkCount = 0, isHighlight }: Painting): number {
  return sitelinkCount + (isHighlight ? HIGHLIGHT_SITELINK_BONUS : 0);
}

/** `paintings` must all have a usable image, so that every checklist can be completed. */
export function buildChecklists(paintings: readonly Painting[]): ChecklistExportRow[] {
  return [...groupBy(paintings, ({ museumId }) => museumId).values()]
    .filter((group) => group.length >= MIN_CHECKLIST_SIZE)
    .flatMap((group) =>
      group
        .sort((a, b) => getFameScore(b) - getFameScore(a) || compareIds(a, b))
        .slice(0, MAX_CHECKLIST_SIZE)
        .map(({ id, museumId }, index) => ({ museumId, recordId: id, rank: index + 1 })),
    );
}
