import { groupBy } from './arrays';
import type { ImportOptions } from './options';
import { isInScope } from './records/importPaintings';
import type { Catalogue } from './types';

const MAX_LOST_FRACTION = 0.1;

type IdentifiedRow = { id: string; previousIds?: string[] };

function assertRowsRetained(
  label: string,
  previousRows: readonly IdentifiedRow[],
  rows: readonly IdentifiedRow[],
): void {
  const knownIds = new Set(rows.flatMap(({ id, previousIds = [] }) => [id, ...previousIds]));
  const lostCount = previousRows.filter(({ id }) => !knownIds.has(id)).length;
  if (lostCount > previousRows.length * MAX_LOST_FRACTION) {
    throw new Error(
      `${lostCount} of ${previousRows.length} previous ${label} are gone. ` +
        'Pass --restart to download again, or --allow-shrink to publish this result',
    );
  }
}

/** Rejects a result that lost many rows, as when a source answers with valid but empty pages. */
export function assertNoShrinkage(
  previous: Catalogue,
  next: Catalogue,
  options: ImportOptions,
): void {
  assertRowsRetained('museums', previous.museums, next.museums);
  const groups = groupBy(previous.paintings, ({ source, museumId }) =>
    isInScope(options, source, museumId) ? `${source} records` : `${source} records out of scope`,
  );
  groups.forEach((previousRows, label) => assertRowsRetained(label, previousRows, next.paintings));
}
