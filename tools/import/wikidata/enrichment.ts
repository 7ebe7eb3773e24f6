import { selectLocalizedText } from '../text';
import type { ImportContext, Painting } from '../types';
import { fetchEntities } from './entities';
import { buildExternalIdsQuery } from './queries';
import { fetchSales } from './sales';
import { runBatchedQuery } from './sparql';

function getExternalId({ id, source }: Painting): string {
  return id.slice(`${source}-`.length);
}

/**
 * Adds translated titles, sitelink counts and sales to a museum's own records.
 * `externalIdProperty` is the Wikidata property that holds that museum's object ids.
 */
export async function enrichPaintings(
  context: ImportContext,
  paintings: readonly Painting[],
  externalIdProperty: string,
): Promise<Painting[]> {
  const links = await runBatchedQuery(
    context,
    'Wikidata links',
    paintings.map(getExternalId),
    (ids) => buildExternalIdsQuery(ids, externalIdProperty),
  );
  const linkedIds = new Map(links.map(({ externalId, item }) => [externalId, item]));
  const getWikidataId = (painting: Painting) =>
    painting.wikidataId ?? linkedIds.get(getExternalId(painting));
  const wikidataIds = paintings.flatMap((painting) => getWikidataId(painting) ?? []);
  const entities = await fetchEntities(context, 'Translated titles', wikidataIds);
  const sales = await fetchSales(
    context,
    [...entities.values()].map(({ id }) => id),
  );
  return paintings.map((painting) => {
    const entity = entities.get(getWikidataId(painting) ?? '');
    if (!entity) return painting;
    // The museum's own title is the English one, as on its wall label.
    const labels = { ...entity.labels, en: painting.title };
    return {
      ...painting,
      wikidataId: entity.id,
      localizedTitles: selectLocalizedText(labels, painting.title),
      sitelinkCount: entity.sitelinkCount,
      sales: [...painting.sales, ...(sales.get(entity.id) ?? [])],
    };
  });
}
