import { getDistanceM } from '../../src/domain/geo';
import type { LocatedMuseumRow } from '../exports/readExports';

export const DEFAULT_RADIUS_M = 150;

/** A merged row farther away than this is another site, and does not extend the radius. */
const MAX_EXTENDED_RADIUS_M = 600;

/** Groups rows that are linked by `parentMuseumId` or share a `wikidataId`, with union-find. */
function groupRows(rows: LocatedMuseumRow[]): LocatedMuseumRow[][] {
  const parentIds = new Map<string, string>();
  function findRootId(id: string): string {
    let rootId = id;
    for (let next = parentIds.get(rootId); next !== undefined; next = parentIds.get(rootId)) {
      rootId = next;
    }
    return rootId;
  }
  function joinGroups(id: string, otherId: string): void {
    const [rootId, otherRootId] = [findRootId(id), findRootId(otherId)];
    if (rootId !== otherRootId) parentIds.set(rootId, otherRootId);
  }

  const idsByWikidataId = new Map<string, string>();
  for (const { id, parentMuseumId, wikidataId } of rows) {
    if (parentMuseumId !== undefined) joinGroups(id, parentMuseumId);
    if (wikidataId === undefined) continue;
    const firstId = idsByWikidataId.get(wikidataId);
    if (firstId === undefined) idsByWikidataId.set(wikidataId, id);
    else joinGroups(id, firstId);
  }

  const groups = new Map<string, LocatedMuseumRow[]>();
  for (const row of rows) {
    const rootId = findRootId(row.id);
    const group = groups.get(rootId);
    if (group) group.push(row);
    else groups.set(rootId, [row]);
  }
  return [...groups.values()];
}

function mergeRow(primary: LocatedMuseumRow, other: LocatedMuseumRow): LocatedMuseumRow {
  const previousIds = [...(primary.previousIds ?? []), other.id, ...(other.previousIds ?? [])];
  const coveringRadiusM = getDistanceM(primary, other) + (other.radiusM ?? DEFAULT_RADIUS_M);
  const radiusM = Math.max(
    primary.radiusM ?? DEFAULT_RADIUS_M,
    coveringRadiusM <= MAX_EXTENDED_RADIUS_M ? coveringRadiusM : 0,
  );
  // A wing's name, hours and summary do not describe its parent.
  if (other.wikidataId === undefined || other.wikidataId !== primary.wikidataId) {
    return { ...primary, previousIds, radiusM };
  }
  const isSameSite = coveringRadiusM <= MAX_EXTENDED_RADIUS_M;
  return {
    ...(isSameSite && other),
    ...primary,
    previousIds,
    radiusM,
    summaries: { ...other.summaries, ...primary.summaries },
    localizedNames: { ...other.localizedNames, ...primary.localizedNames },
    sitelinkCount: Math.max(primary.sitelinkCount ?? 0, other.sitelinkCount ?? 0),
  };
}

/**
 * Returns one row for each museum, with the ids of the merged rows in `previousIds`. The row that
 * keeps its id has no parent, then the most records, then the most sitelinks, then the lowest id.
 */
export function mergeMuseums(
  rows: LocatedMuseumRow[],
  recordCounts: Map<string, number>,
): LocatedMuseumRow[] {
  const compareRows = (a: LocatedMuseumRow, b: LocatedMuseumRow): number =>
    Number(a.parentMuseumId !== undefined) - Number(b.parentMuseumId !== undefined) ||
    (recordCounts.get(b.id) ?? 0) - (recordCounts.get(a.id) ?? 0) ||
    (b.sitelinkCount ?? 0) - (a.sitelinkCount ?? 0) ||
    (a.id < b.id ? -1 : 1);
  return groupRows(rows).map((group) => group.sort(compareRows).reduce(mergeRow));
}
