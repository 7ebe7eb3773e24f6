import { removeDuplicates } from '../arrays';
import {
  AIC_MUSEUM_ID,
  CLOISTERS_MUSEUM_ID,
  MET_MUSEUM_ID,
  toMuseumId,
} from '../museums/museumIds';
import type { ImportOptions } from '../options';
import { fetchAicPaintings } from '../sources/aic';
import { fetchMetPaintings } from '../sources/met';
import type { ImportContext, Painting, RecordSource } from '../types';
import { discoverPaintingIds } from '../wikidata/discovery';
import { enrichPaintings } from '../wikidata/enrichment';
import { fetchWikidataPaintings } from '../wikidata/paintings';
import { PROPERTY } from '../wikidata/queries';

/** Whether this run downloads the records of `source` at `museumId` again. */
export function isInScope(options: ImportOptions, source: RecordSource, museumId: string): boolean {
  const { sources, museumWikidataId } = options;
  return (
    sources.includes(source) && (!museumWikidataId || museumId === toMuseumId(museumWikidataId))
  );
}

async function importMet(context: ImportContext, options: ImportOptions): Promise<Painting[]> {
  const museumIds = [MET_MUSEUM_ID, CLOISTERS_MUSEUM_ID].filter((id) =>
    isInScope(options, 'met', id),
  );
  if (museumIds.length === 0) return [];
  return enrichPaintings(context, await fetchMetPaintings(context, museumIds), PROPERTY.metId);
}

async function importAic(context: ImportContext, options: ImportOptions): Promise<Painting[]> {
  if (!isInScope(options, 'aic', AIC_MUSEUM_ID)) return [];
  return enrichPaintings(context, await fetchAicPaintings(context), PROPERTY.aicId);
}

async function importWikidata(
  context: ImportContext,
  options: ImportOptions,
  previousPaintings: readonly Painting[],
): Promise<Painting[]> {
  if (!options.sources.includes('wikidata')) return [];
  // A work that users may have found stays in the catalogue when its rank drops.
  const previousIds = previousPaintings
    .filter(({ source, museumId }) => source === 'wikidata' && isInScope(options, source, museumId))
    .flatMap(({ wikidataId }) => wikidataId ?? []);
  const discoveredIds = await discoverPaintingIds(context, options);
  return fetchWikidataPaintings(context, [...discoveredIds, ...previousIds]);
}

/** Returns the downloaded paintings, and the previous ones that are outside this run's scope. */
export async function importPaintings(
  context: ImportContext,
  options: ImportOptions,
  previousPaintings: readonly Painting[],
): Promise<Painting[]> {
  const downloadedPaintings = [
    ...(await importWikidata(context, options, previousPaintings)),
    ...(await importAic(context, options)),
    ...(await importMet(context, options)),
  ];
  if (options.museumWikidataId && downloadedPaintings.length === 0) {
    throw new Error(
      `--museum ${options.museumWikidataId} has no public-domain painting in ${options.sources.join(', ')}`,
    );
  }
  const retainedPaintings = previousPaintings.filter(
    ({ source, museumId }) => !isInScope(options, source, museumId),
  );
  return removeDuplicates([...downloadedPaintings, ...retainedPaintings], ({ id }) => id);
}
