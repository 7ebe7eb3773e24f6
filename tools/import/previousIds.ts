import { getDistanceM } from '../../src/domain/geo';
import { groupBy, removeDuplicates } from './arrays';
import { SAME_SITE_DISTANCE_M } from './museums/joinMuseums';
import { getAccessionKey } from './records/mergePaintings';
import { foldName } from './text';
import type { ImportedMuseum, Painting } from './types';

interface IdentifiedRow {
  id: string;
  previousIds?: string[];
}

/** Adds the id and the `previousIds` of each previous row to the row that replaces it. */
function carryOverIds<Row extends IdentifiedRow>(
  rows: readonly Row[],
  previousRows: readonly Row[],
  findSuccessor: (previousRow: Row) => Row | undefined,
): Row[] {
  const currentIds = new Set(rows.map(({ id }) => id));
  const predecessors = groupBy(previousRows, (previousRow) =>
    currentIds.has(previousRow.id) ? previousRow.id : findSuccessor(previousRow)?.id,
  );
  return rows.map((row) => {
    const ids = (predecessors.get(row.id) ?? [])
      .flatMap(({ id, previousIds = [] }) => [id, ...previousIds])
      .filter((id) => !currentIds.has(id));
    return { ...row, previousIds: ids.length > 0 ? removeDuplicates(ids).sort() : undefined };
  });
}

/** Returns a function that finds the row sharing the first possible key with its argument. */
function createKeyMatcher<Row>(
  rows: readonly Row[],
  listKeys: (row: Row) => (string | undefined)[],
): (row: Row) => Row | undefined {
  const rowsByKey = new Map(rows.flatMap((row) => listKeys(row).map((key) => [key, row])));
  rowsByKey.delete(undefined);
  return (row) =>
    listKeys(row)
      .map((key) => rowsByKey.get(key))
      .find(Boolean);
}

/** A museum's id changes when its element is redrawn or gains, loses or changes its Wikidata item. */
export function carryOverMuseumIds(
  museums: readonly ImportedMuseum[],
  previousMuseums: readonly ImportedMuseum[],
): ImportedMuseum[] {
  const findByKey = createKeyMatcher(museums, ({ id, wikidataId, osmIds = [] }) => [
    wikidataId,
    id,
    ...osmIds,
  ]);
  const museumsByName = groupBy(museums, ({ name }) => foldName(name));
  const findByName = (previous: ImportedMuseum) =>
    museumsByName
      .get(foldName(previous.name))
      ?.find((museum) => getDistanceM(museum, previous) <= SAME_SITE_DISTANCE_M);
  return carryOverIds(museums, previousMuseums, (row) => findByKey(row) ?? findByName(row));
}

/** A record's id changes when another source takes the work over. */
export function carryOverPaintingIds(
  paintings: readonly Painting[],
  previousPaintings: readonly Painting[],
): Painting[] {
  const findByKey = createKeyMatcher(paintings, (painting) => [
    painting.wikidataId,
    painting.imageUrl,
    getAccessionKey(painting),
  ]);
  return carryOverIds(paintings, previousPaintings, findByKey);
}
