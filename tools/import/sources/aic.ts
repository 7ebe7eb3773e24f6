import { type } from 'arktype';

import { POLICIES } from '../http/policies';
import { AIC_MUSEUM_ID } from '../museums/museumIds';
import { cleanText } from '../text';
import type { ImportContext, Painting } from '../types';
import { parseProvenanceSales } from './provenanceSales';

const PAGE_SIZE = 100;
const PAINTING_TYPE_ID = 1;

const artworkSchema = type({
  id: 'number',
  is_public_domain: 'boolean | null',
  is_boosted: 'boolean | null',
  title: 'string | null',
  artist_title: 'string | null',
  artist_display: 'string | null',
  date_display: 'string | null',
  main_reference_number: 'string | null',
  medium_display: 'string | null',
  dimensions: 'string | null',
  image_id: 'string | null',
  provenance_text: 'string | null',
})
  .partial()
  .and({ id: 'number' });

const pageSchema = type({
  pagination: { total: 'number' },
  data: artworkSchema.array(),
  config: { iiif_url: 'string' },
});

function toPainting(artwork: typeof artworkSchema.infer, iiifUrl: string): Painting | null {
  const title = cleanText(artwork.title);
  if (!artwork.is_public_domain || !title || !artwork.image_id) return null;
  const recordUrl = `https://www.artic.edu/artworks/${artwork.id}`;
  return {
    id: `aic-${artwork.id}`,
    source: 'aic',
    title,
    artist: cleanText(artwork.artist_title ?? artwork.artist_display?.split('\n')[0]),
    date: cleanText(artwork.date_display),
    accessionNumber: cleanText(artwork.main_reference_number),
    medium: cleanText(artwork.medium_display),
    dimensions: cleanText(artwork.dimensions),
    imageUrl: `${iiifUrl}/${artwork.image_id}/full/843,/0/default.jpg`,
    recordUrl,
    isHighlight: artwork.is_boosted || undefined,
    museumId: AIC_MUSEUM_ID,
    sales: parseProvenanceSales(artwork.provenance_text ?? '').map((sale) => ({
      ...sale,
      sourceName: 'Art Institute of Chicago',
      sourceUrl: recordUrl,
    })),
  };
}

/** Pages by id, because the search rejects offsets beyond its result window. */
function fetchPage(context: ImportContext, afterId: number): Promise<typeof pageSchema.infer> {
  const filter = [
    { term: { is_public_domain: true } },
    { term: { artwork_type_id: PAINTING_TYPE_ID } },
    { exists: { field: 'image_id' } },
    { range: { id: { gt: afterId } } },
  ];
  const params = JSON.stringify({
    query: { bool: { filter } },
    sort: [{ id: 'asc' }],
    fields: artworkSchema.props.map(({ key }) => key),
    limit: PAGE_SIZE,
  });
  const url = `${context.endpoints.aic}/artworks/search`;
  return context.http.fetchJson({ policy: POLICIES.aic, url, query: { params } }, pageSchema);
}

export async function fetchAicPaintings(context: ImportContext): Promise<Painting[]> {
  const paintings: Painting[] = [];
  let lastId = 0;
  let page = await fetchPage(context, lastId);
  const pageIndexes = [...Array(Math.ceil(page.pagination.total / PAGE_SIZE)).keys()];
  for (const pageIndex of context.reporter.trackProgress('Art Institute pages', pageIndexes)) {
    if (pageIndex > 0) page = await fetchPage(context, lastId);
    for (const artwork of page.data) {
      if (artwork.id <= lastId) {
        throw new Error(`Art Institute results are not sorted: id ${artwork.id} follows ${lastId}`);
      }
      lastId = artwork.id;
      const painting = toPainting(artwork, page.config.iiif_url);
      if (painting) paintings.push(painting);
    }
  }
  return paintings;
}
