import { compareIds, groupBy, removeDuplicates } from '../arrays';
import { findCountryCode } from '../museums/countries';
import { MIN_CHECKLIST_SIZE } from '../records/checklists';
import type { ImportContext } from '../types';
import { getCoordinates, type Entity } from './entities';
import { fetchHolders } from './holders';
import {
  buildBestKnownPaintingsQuery,
  buildCollectionsQuery,
  buildPaintingCountsQuery,
  buildPartsQuery,
} from './queries';
import { runBatchedQuery, runQuery, type SparqlRow } from './sparql';

export interface DiscoveryOptions {
  /** Replaces the selection of museums with this one. */
  museumWikidataId?: string;
  museumCount: number;
  worksPerMuseum: number;
}

/** Takes the best-known museum of every country first, then the best-known of the others. */
function selectMuseums(museums: readonly Entity[], museumCount: number): Entity[] {
  const ranked = [...museums].sort((a, b) => b.sitelinkCount - a.sitelinkCount || compareIds(a, b));
  const firstOfEachCountry = removeDuplicates(ranked, (museum) => {
    const coordinates = getCoordinates(museum);
    return coordinates && findCountryCode(coordinates);
  });
  return removeDuplicates([...firstOfEachCountry, ...ranked]).slice(0, museumCount);
}

function listLargeCollectionIds(rows: SparqlRow[], countVariable: string): string[] {
  return rows
    .filter((row) => Number(row[countVariable]) >= MIN_CHECKLIST_SIZE)
    .flatMap(({ collection }) => collection ?? []);
}

/** Returns the collection ids of each selected museum. */
async function discoverCollections(
  context: ImportContext,
  museumCount: number,
): Promise<string[][]> {
  const itemCounts = await runQuery(context, buildCollectionsQuery());
  const paintingCounts = await runBatchedQuery(
    context,
    'Wikidata collections',
    listLargeCollectionIds(itemCounts, 'itemCount'),
    buildPaintingCountsQuery,
  );
  const holders = await fetchHolders(
    context,
    listLargeCollectionIds(paintingCounts, 'paintingCount'),
  );
  const collectionIdsByMuseum = groupBy([...holders.keys()].sort(), (id) => holders.get(id)?.id);
  const museums = removeDuplicates([...holders.values()], ({ id }) => id);
  return selectMuseums(museums, museumCount).map(({ id }) => collectionIdsByMuseum.get(id) ?? []);
}

async function listMuseumCollections(context: ImportContext, museumId: string): Promise<string[]> {
  const rows = await runQuery(context, buildPartsQuery([museumId]));
  return [museumId, ...rows.flatMap(({ part }) => part ?? []).sort()];
}

/** Returns the ids of the best-known paintings with an image in each selected museum. */
export async function discoverPaintingIds(
  context: ImportContext,
  { museumWikidataId, museumCount, worksPerMuseum }: DiscoveryOptions,
): Promise<string[]> {
  const collectionGroups = museumWikidataId
    ? [await listMuseumCollections(context, museumWikidataId)]
    : await discoverCollections(context, museumCount);
  const paintingIds: string[] = [];
  for (const collectionIds of context.reporter.trackProgress(
    'Best-known works',
    collectionGroups,
  )) {
    const rows = await runQuery(
      context,
      buildBestKnownPaintingsQuery(collectionIds, worksPerMuseum),
    );
    paintingIds.push(...rows.flatMap(({ item }) => item ?? []));
  }
  return paintingIds;
}
