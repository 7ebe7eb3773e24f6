import { getDistanceM } from '../../../src/domain/geo';
import type { Coordinates } from '../../../src/domain/types';
import { compareIds, groupBy, removeDuplicates } from '../arrays';
import type { OsmMuseum } from '../sources/overpass';
import { cleanText, foldName, selectLocalizedText } from '../text';
import type { ImportedMuseum } from '../types';
import { getCoordinates, getDefaultLabel, type Entity, type EntityMap } from '../wikidata/entities';
import { ITEM, PROPERTY } from '../wikidata/queries';
import { findCountryCode } from './countries';
import { toMuseumId } from './museumIds';

export const DEFAULT_RADIUS_M = 150;
const MAX_RADIUS_M = 1000;
/** Added to an outline's radius for the error of a location fix indoors. */
const RADIUS_MARGIN_M = 50;
/** Elements of one museum that are closer than this are one site; others are branches. */
export const SAME_SITE_DISTANCE_M = 500;
/** A `wikidata` tag on an element this far from the item names an operator, not the museum. */
const MAX_TAG_DISTANCE_M = 5000;

function getCornerDistanceM(center: Coordinates, { bounds }: OsmMuseum): number {
  const distances = [bounds.minlat, bounds.maxlat].flatMap((lat) =>
    [bounds.minlon, bounds.maxlon].map((lon) => getDistanceM(center, { lat, lon })),
  );
  return Math.max(...distances);
}

/** The bounds of a relation that spans several sites say nothing about any one building. */
function isCompact(element: OsmMuseum): boolean {
  return getCornerDistanceM(element, element) <= MAX_RADIUS_M;
}

/** Returns undefined when the default radius covers the site. */
function getRadiusM(center: Coordinates, elements: OsmMuseum[]): number | undefined {
  const distances = elements
    .filter(isCompact)
    .map((element) => getCornerDistanceM(center, element));
  const radiusM = Math.min(Math.round(Math.max(0, ...distances)) + RADIUS_MARGIN_M, MAX_RADIUS_M);
  return radiusM > DEFAULT_RADIUS_M ? radiusM : undefined;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

/** Returns no row for a museum without a name or a position. OpenStreetMap values take precedence. */
function createMuseumRows(siteElements: OsmMuseum[], entity?: Entity): ImportedMuseum[] {
  const elements = [...siteElements].sort(
    (a, b) => getCornerDistanceM(b, b) - getCornerDistanceM(a, a) || compareIds(a, b),
  );
  const findValue = (key: 'name' | 'address' | 'website' | 'hours') =>
    elements.map((element) => element[key]).find(Boolean);
  const id = entity ? toMuseumId(entity.id) : elements[0]?.id;
  const center = elements.find(isCompact) ?? getCoordinates(entity) ?? elements[0];
  const name = findValue('name') ?? getDefaultLabel(entity);
  if (!id || !center || !name) return [];
  const museum = {
    id,
    name,
    lat: roundDegrees(center.lat),
    lon: roundDegrees(center.lon),
    radiusM: getRadiusM(center, elements),
    countryCode: findCountryCode(center),
    address: findValue('address') ?? cleanText(entity?.claims[PROPERTY.address]?.[0]),
    website: findValue('website') ?? entity?.claims[PROPERTY.website]?.[0],
    opening_hours: findValue('hours'),
    localizedNames: selectLocalizedText({ ...entity?.labels, ...elements[0]?.names }, name),
    wikidataId: entity?.id,
    sitelinkCount: entity?.sitelinkCount,
    osmIds: elements.length > 0 ? elements.map((element) => element.id).sort() : undefined,
  };
  return [museum];
}

/** Returns the elements at the item's own site. */
function selectSiteElements(entity: Entity, candidates: OsmMuseum[]): OsmMuseum[] {
  const position = getCoordinates(entity) ?? candidates[0];
  if (!position) return [];
  const [nearest] = [...candidates].sort(
    (a, b) => getDistanceM(position, a) - getDistanceM(position, b),
  );
  if (!nearest || getDistanceM(position, nearest) > MAX_TAG_DISTANCE_M) return [];
  return candidates.filter((element) => getDistanceM(nearest, element) <= SAME_SITE_DISTANCE_M);
}

/** Maps the ids of untagged elements to the nearby holder that has the same name. */
function matchHoldersByName(elements: OsmMuseum[], holders: Entity[]): Map<string, Entity> {
  const elementsByName = groupBy(elements, ({ name = '' }) => foldName(name));
  const matches = holders.flatMap((holder) => {
    const position = getCoordinates(holder);
    return Object.values(holder.labels)
      .flatMap((label) => (foldName(label) ? (elementsByName.get(foldName(label)) ?? []) : []))
      .filter((element) => position && getDistanceM(position, element) <= SAME_SITE_DISTANCE_M)
      .map((element) => [element.id, holder] as const);
  });
  return new Map(matches);
}

/**
 * Returns one row for each site in OpenStreetMap, and one for each of the `holders` (the museums
 * with records) that is missing there.
 */
export function joinMuseums(
  osmMuseums: readonly OsmMuseum[],
  entities: EntityMap,
  holders: Entity[],
): ImportedMuseum[] {
  const elements = [...osmMuseums].sort(compareIds);
  const holdersByElementId = matchHoldersByName(elements, holders);
  const findEntity = (element: OsmMuseum): Entity | undefined => {
    const entity = holdersByElementId.get(element.id) ?? entities.get(element.wikidataId ?? '');
    // House museums are often tagged with the person that they commemorate.
    return entity?.claims[PROPERTY.instanceOf]?.includes(ITEM.human) ? undefined : entity;
  };
  const candidatesByEntityId = groupBy(elements, (element) => findEntity(element)?.id);
  const linkedEntities = removeDuplicates(
    [...holders, ...elements.flatMap((element) => findEntity(element) ?? [])],
    ({ id }) => id,
  );
  const holderIds = new Set(holders.map(({ id }) => id));
  const linkedRows = linkedEntities.flatMap((entity) => {
    const siteElements = selectSiteElements(entity, candidatesByEntityId.get(entity.id) ?? []);
    const isIncluded = siteElements.length > 0 || holderIds.has(entity.id);
    return isIncluded ? createMuseumRows(siteElements, entity) : [];
  });
  const linkedElementIds = new Set(linkedRows.flatMap(({ osmIds = [] }) => osmIds));
  const unlinkedRows = elements
    .filter(({ id }) => !linkedElementIds.has(id))
    .flatMap((element) => createMuseumRows([element]));
  return [...linkedRows, ...unlinkedRows];
}
