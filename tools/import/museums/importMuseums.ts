import { removeDuplicates } from '../arrays';
import { carryOverMuseumIds } from '../previousIds';
import { fetchOsmMuseums, type OsmMuseum } from '../sources/overpass';
import { fetchSummaries } from '../sources/wikipedia';
import type { ImportContext, ImportedMuseum } from '../types';
import type { Entity } from '../wikidata/entities';
import { fetchMuseumEntities } from '../wikidata/holders';
import { joinMuseums } from './joinMuseums';
import { toWikidataId } from './museumIds';
import { assignParentMuseums, createMuseumIdResolver } from './parentMuseums';

async function buildMuseums(
  context: ImportContext,
  osmMuseums: readonly OsmMuseum[],
  holderIds: readonly string[],
): Promise<{ museums: ImportedMuseum[]; entities: Entity[] }> {
  const holderWikidataIds = holderIds.flatMap((id) => toWikidataId(id) ?? []);
  const taggedIds = osmMuseums.flatMap(({ wikidataId }) => wikidataId ?? []);
  const entities = await fetchMuseumEntities(context, [...holderWikidataIds, ...taggedIds]);
  const holders = holderWikidataIds.flatMap((id) => entities.get(id) ?? []);
  const museums = joinMuseums(osmMuseums, entities, holders);
  const wikidataIds = museums.flatMap(({ wikidataId }) => wikidataId ?? []);
  const summaries = await fetchSummaries(context, wikidataIds);
  return {
    museums: museums.map((row) => ({ ...row, summaries: summaries.get(row.wikidataId ?? '') })),
    entities: [...entities.values()],
  };
}

/** Rebuilds the whole index. `holderIds` are the museums that have records. */
export async function importAllMuseums(
  context: ImportContext,
  previousMuseums: readonly ImportedMuseum[],
  holderIds: readonly string[],
): Promise<ImportedMuseum[]> {
  const osmMuseums = await fetchOsmMuseums(context);
  const { museums, entities } = await buildMuseums(
    context,
    osmMuseums,
    removeDuplicates(holderIds),
  );
  return carryOverMuseumIds(assignParentMuseums(museums, entities), previousMuseums);
}

/** Keeps the previous index, and adds from Wikidata the holders that it lacks. */
export async function addMissingHolders(
  context: ImportContext,
  previousMuseums: readonly ImportedMuseum[],
  holderIds: readonly string[],
): Promise<ImportedMuseum[]> {
  const resolveMuseumId = createMuseumIdResolver(previousMuseums);
  const missingIds = removeDuplicates(holderIds).filter((id) => !resolveMuseumId(id));
  const { museums, entities } = await buildMuseums(context, [], missingIds);
  const allMuseums = removeDuplicates([...previousMuseums, ...museums], ({ id }) => id);
  return assignParentMuseums(allMuseums, entities);
}
