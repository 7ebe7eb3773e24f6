import type { ImportContext } from '../types';
import { fetchEntities, getCoordinates, type Entity, type EntityMap } from './entities';
import { buildClassesQuery, ITEM, PROPERTY } from './queries';
import { runBatchedQuery } from './sparql';

const MUSEUM_PROPERTIES = [
  PROPERTY.instanceOf,
  PROPERTY.coordinates,
  PROPERTY.partOf,
  PROPERTY.website,
  PROPERTY.address,
  PROPERTY.dissolutionDate,
  PROPERTY.closureDate,
];

/** The number of "part of" steps from a room or a department to its museum. */
const MAX_PARENT_DEPTH = 3;

export function fetchMuseumEntities(
  context: ImportContext,
  ids: readonly string[],
): Promise<EntityMap> {
  return fetchEntities(context, 'Wikidata museums', ids, MUSEUM_PROPERTIES);
}

export function listParentIds(entity: Entity | undefined): string[] {
  return entity?.claims[PROPERTY.partOf] ?? [];
}

async function fetchMuseumClassIds(
  context: ImportContext,
  entities: Entity[],
): Promise<Set<string | undefined>> {
  const classIds = entities.flatMap(({ claims }) => claims[PROPERTY.instanceOf] ?? []);
  const rows = await runBatchedQuery(context, 'Wikidata classes', classIds, buildClassesQuery);
  const museumRows = rows.filter(({ superclass }) => superclass === ITEM.museum);
  return new Set([ITEM.museum, ...museumRows.map((row) => row.class)]);
}

/**
 * Maps each collection or location to the open museum that it is, or that it is part of. Private
 * collections, churches and closed museums are absent from the result.
 */
export async function fetchHolders(
  context: ImportContext,
  ids: readonly string[],
): Promise<EntityMap> {
  const entities: EntityMap = new Map();
  let pendingIds = ids;
  for (let depth = 0; depth <= MAX_PARENT_DEPTH; depth++) {
    const fetchedEntities = await fetchMuseumEntities(context, pendingIds);
    fetchedEntities.forEach((entity, id) => entities.set(id, entity));
    pendingIds = [...fetchedEntities.values()]
      .flatMap(listParentIds)
      .filter((id) => !entities.has(id));
  }
  const museumClassIds = await fetchMuseumClassIds(context, [...entities.values()]);

  const isOpenMuseum = (entity: Entity): boolean =>
    getCoordinates(entity) !== undefined &&
    !entity.claims[PROPERTY.dissolutionDate] &&
    !entity.claims[PROPERTY.closureDate] &&
    (entity.claims[PROPERTY.instanceOf] ?? []).some((id) => museumClassIds.has(id));

  const findHolder = (id: string, depth: number): Entity | undefined => {
    const entity = entities.get(id);
    if (!entity || depth > MAX_PARENT_DEPTH) return undefined;
    if (isOpenMuseum(entity)) return entity;
    return listParentIds(entity)
      .map((parentId) => findHolder(parentId, depth + 1))
      .find(Boolean);
  };

  return new Map(
    ids.flatMap((id) => {
      const holder = findHolder(id, 0);
      return holder ? [[id, holder] as const] : [];
    }),
  );
}

/**
 * Selects the museum where a visitor finds the painting. Its location counts only when that is one
 * of the owning museums or a branch of one, so a loan stays with its owner.
 */
export function selectHolder(owners: Entity[], locations: Entity[]): Entity | undefined {
  const ownerIds = owners.map(({ id }) => id);
  const ownedLocation = locations.find((location) =>
    [location.id, ...listParentIds(location)].some((id) => ownerIds.includes(id)),
  );
  const parentIds = owners.flatMap(listParentIds);
  const branches = owners.filter(({ id }) => !parentIds.includes(id));
  return (
    ownedLocation ?? branches.sort((a, b) => b.sitelinkCount - a.sitelinkCount)[0] ?? owners[0]
  );
}
