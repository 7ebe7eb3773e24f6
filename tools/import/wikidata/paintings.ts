import { groupBy, removeDuplicates } from '../arrays';
import { toMuseumId } from '../museums/museumIds';
import { fetchPublicDomainImageUrls } from '../sources/commons';
import { cleanText, selectLocalizedText } from '../text';
import type { ImportContext, Painting } from '../types';
import { formatInception } from './dates';
import { fetchEntities, getDefaultLabel, type Entity, type EntityMap } from './entities';
import { fetchHolders, listParentIds, selectHolder } from './holders';
import {
  buildCurrentCollectionsQuery,
  buildInceptionsQuery,
  buildInventoryNumbersQuery,
  PROPERTY,
} from './queries';
import { fetchSales } from './sales';
import { runBatchedQuery, type SparqlRow } from './sparql';

const PAINTING_PROPERTIES = [PROPERTY.image, PROPERTY.creator, PROPERTY.location];

/** An image claim is the URL of Special:FilePath, followed by the encoded file name. */
function listFileNames(painting: Entity): string[] {
  return (painting.claims[PROPERTY.image] ?? []).map((url) =>
    decodeURIComponent(url.slice(url.lastIndexOf('/') + 1)),
  );
}

function lookUpEntities(entities: EntityMap, ids: readonly (string | undefined)[] = []): Entity[] {
  return ids.flatMap((id) => entities.get(id ?? '') ?? []);
}

/** A former owner's number is never used. A number without a collection is the last choice. */
function selectAccessionNumber(
  rows: SparqlRow[],
  museum: Entity,
  holders: EntityMap,
): string | undefined {
  const numberedRows = rows.filter(({ number }) => number);
  const findRow = (museumIds: string[]) =>
    numberedRows.find(({ collection = '' }) =>
      museumIds.includes(holders.get(collection)?.id ?? ''),
    );
  const row =
    findRow([museum.id]) ??
    findRow(listParentIds(museum)) ??
    numberedRows.find(({ collection }) => !collection);
  return cleanText(row?.number);
}

/** Omits a painting without a title, a public-domain image or an open museum that holds it. */
export async function fetchWikidataPaintings(
  context: ImportContext,
  requestedIds: readonly string[],
): Promise<Painting[]> {
  const entityMap = await fetchEntities(context, 'Paintings', requestedIds, PAINTING_PROPERTIES);
  const entities = removeDuplicates([...entityMap.values()], ({ id }) => id);
  const ids = entities.map(({ id }) => id);
  const listClaims = (propertyId: string) =>
    entities.flatMap(({ claims }) => claims[propertyId] ?? []);
  const fetchRowsByItem = async (label: string, buildQuery: (ids: string[]) => string) =>
    groupBy(await runBatchedQuery(context, label, ids, buildQuery), ({ item }) => item);

  const collections = await fetchRowsByItem('Current collections', buildCurrentCollectionsQuery);
  const inventoryNumbers = await fetchRowsByItem('Inventory numbers', buildInventoryNumbersQuery);
  const inceptions = await fetchRowsByItem('Dates', buildInceptionsQuery);
  const sales = await fetchSales(context, ids);
  const creators = await fetchEntities(context, 'Artists', listClaims(PROPERTY.creator));
  const holders = await fetchHolders(context, [
    ...[...collections.values()].flat().flatMap(({ collection }) => collection ?? []),
    ...listClaims(PROPERTY.location),
  ]);
  const imageUrls = await fetchPublicDomainImageUrls(
    context,
    entities.flatMap(listFileNames).sort(),
  );

  return entities.flatMap((entity): Painting | [] => {
    const { id, labels, claims, sitelinkCount } = entity;
    const collectionRows = collections.get(id) ?? [];
    const ownerIds = collectionRows.map(({ collection }) => collection);
    const museum = selectHolder(
      lookUpEntities(holders, ownerIds),
      lookUpEntities(holders, claims[PROPERTY.location]),
    );
    const title = getDefaultLabel(entity);
    const [imageUrl] = listFileNames(entity).flatMap((fileName) => imageUrls.get(fileName) ?? []);
    if (!museum || !title || !imageUrl) return [];
    const artists = lookUpEntities(creators, claims[PROPERTY.creator]).map(getDefaultLabel);
    const numberRows = [...(inventoryNumbers.get(id) ?? []), ...collectionRows];
    return {
      id: `wd-${id}`,
      source: 'wikidata',
      title,
      artist: cleanText(artists.filter(Boolean).join(', ')),
      date: inceptions.get(id)?.map(formatInception).find(Boolean),
      accessionNumber: selectAccessionNumber(numberRows, museum, holders),
      imageUrl,
      recordUrl: `https://www.wikidata.org/wiki/${id}`,
      wikidataId: id,
      localizedTitles: selectLocalizedText(labels, title),
      sitelinkCount,
      museumId: toMuseumId(museum.id),
      sales: sales.get(id) ?? [],
    };
  });
}
