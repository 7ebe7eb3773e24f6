import { getDistanceM } from '../../../src/domain/geo';
import type { ImportedMuseum } from '../types';
import type { Entity } from '../wikidata/entities';
import { listParentIds } from '../wikidata/holders';
import { DEFAULT_RADIUS_M } from './joinMuseums';
import { toMuseumId } from './museumIds';

/** A mapped museum this well known is a destination of its own, as on Berlin's Museum Island. */
const MIN_INDEPENDENT_SITELINK_COUNT = 10;

function isWing(museum: ImportedMuseum, parent: ImportedMuseum): boolean {
  const sitelinkCount = museum.sitelinkCount ?? 0;
  const isIndependent =
    museum.osmIds !== undefined && sitelinkCount >= MIN_INDEPENDENT_SITELINK_COUNT;
  return (
    !isIndependent &&
    // The strict order also rules out cycles of "part of" claims.
    sitelinkCount < (parent.sitelinkCount ?? 0) &&
    getDistanceM(museum, parent) <= (parent.radiusM ?? DEFAULT_RADIUS_M)
  );
}

/** Sets `parentMuseumId` where Wikidata says "part of" and the museum lies inside its parent. */
export function assignParentMuseums(
  museums: readonly ImportedMuseum[],
  entities: readonly Entity[],
): ImportedMuseum[] {
  const museumsById = new Map(museums.map((museum) => [museum.id, museum]));
  const entitiesByMuseumId = new Map(entities.map((entity) => [toMuseumId(entity.id), entity]));
  return museums.map((museum) => {
    const parent = listParentIds(entitiesByMuseumId.get(museum.id))
      .flatMap((wikidataId) => museumsById.get(toMuseumId(wikidataId)) ?? [])
      .find((candidate) => isWing(museum, candidate));
    return parent ? { ...museum, parentMuseumId: parent.id } : museum;
  });
}

/** Returns a function from a current or previous id to the id of the outermost museum, if any. */
export function createMuseumIdResolver(
  museums: readonly ImportedMuseum[],
): (museumId: string) => string | undefined {
  const museumsById = new Map(
    museums.flatMap((museum) =>
      [museum.id, ...(museum.previousIds ?? [])].map((id) => [id, museum]),
    ),
  );
  return (museumId) => {
    const visited = new Set<ImportedMuseum>();
    let museum = museumsById.get(museumId);
    while (museum?.parentMuseumId && !visited.has(museum)) {
      visited.add(museum);
      museum = museumsById.get(museum.parentMuseumId) ?? museum;
    }
    return museum?.id;
  };
}
