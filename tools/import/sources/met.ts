import { type } from 'arktype';

import { removeDuplicates } from '../arrays';
import { NotFoundError } from '../http/errors';
import { POLICIES } from '../http/policies';
import { CLOISTERS_MUSEUM_ID, MET_MUSEUM_ID } from '../museums/museumIds';
import { cleanText } from '../text';
import type { ImportContext, Painting } from '../types';

const PAGE_SIZE = 500;
const SEARCH_WINDOW_SIZE = 10_000;
const CLOISTERS_DEPARTMENT_ID = 7;

const departmentsSchema = type({ departments: type({ departmentId: 'number' }).array() });
const searchPageSchema = type({ total: 'number', objectIDs: 'number[] | null' });
const objectSchema = type({
  objectID: 'number',
  isPublicDomain: 'boolean',
  'isHighlight?': 'boolean | null',
  'title?': 'string | null',
  'artistPrefix?': 'string | null',
  'artistDisplayName?': 'string | null',
  'objectDate?': 'string | null',
  'accessionNumber?': 'string | null',
  'medium?': 'string | null',
  'dimensions?': 'string | null',
  'primaryImageSmall?': 'string | null',
  'objectURL?': 'string | null',
  'objectWikidata_URL?': 'string | null',
});

function toPainting(object: typeof objectSchema.infer, museumId: string): Painting | null {
  const title = cleanText(object.title);
  const imageUrl = cleanText(object.primaryImageSmall);
  // The search ignores its isPublicDomain filter, and hasImages also matches restricted images.
  if (!object.isPublicDomain || !title || !imageUrl || !URL.canParse(imageUrl)) return null;
  const artistName = cleanText(object.artistDisplayName);
  return {
    id: `met-${object.objectID}`,
    source: 'met',
    title,
    artist: artistName && cleanText(`${object.artistPrefix ?? ''} ${artistName}`),
    date: cleanText(object.objectDate),
    accessionNumber: cleanText(object.accessionNumber),
    medium: cleanText(object.medium),
    dimensions: cleanText(object.dimensions),
    imageUrl: new URL(imageUrl).href,
    recordUrl: cleanText(object.objectURL),
    wikidataId: object.objectWikidata_URL?.match(/Q\d+$/)?.[0],
    isHighlight: object.isHighlight || undefined,
    museumId,
    sales: [],
  };
}

async function searchDepartment(context: ImportContext, departmentId: number): Promise<number[]> {
  const objectIds: number[] = [];
  let total: number | undefined;
  for (;;) {
    const query = {
      departmentId: String(departmentId),
      medium: 'Paintings',
      hasImages: 'true',
      offset: String(objectIds.length),
      limit: String(PAGE_SIZE),
    };
    const { objectIDs, total: pageTotal } = await context.http.fetchJson(
      { policy: POLICIES.met, url: `${context.endpoints.met}/v1.1/search`, query },
      searchPageSchema,
    );
    // Only the first page's total is reliable: an empty page can report 0.
    total ??= pageTotal;
    if (total > SEARCH_WINDOW_SIZE) {
      throw new Error(
        `Met departmentId ${departmentId} has ${total} paintings; the search window is ${SEARCH_WINDOW_SIZE}`,
      );
    }
    objectIds.push(...(objectIDs ?? []));
    if (objectIds.length >= total) return objectIds;
    if (!objectIDs?.length) {
      context.reporter.logWarning(
        `Met departmentId ${departmentId} ended after ${objectIds.length} of ${total} results`,
      );
      return objectIds;
    }
  }
}

async function fetchPainting(
  context: ImportContext,
  objectId: number,
  museumId: string,
): Promise<Painting | null> {
  try {
    const url = `${context.endpoints.met}/v1/objects/${objectId}`;
    const object = await context.http.fetchJson({ policy: POLICIES.met, url }, objectSchema);
    return toPainting(object, museumId);
  } catch (error) {
    // The search index still lists withdrawn objects.
    if (error instanceof NotFoundError) return null;
    throw error;
  }
}

/** Searches each department separately, because all paintings together exceed the search window. */
export async function fetchMetPaintings(
  context: ImportContext,
  museumIds: readonly string[],
): Promise<Painting[]> {
  const { http, endpoints, reporter } = context;
  const { departments } = await http.fetchJson(
    { policy: POLICIES.met, url: `${endpoints.met}/v1/departments` },
    departmentsSchema,
  );
  const results: { objectId: number; museumId: string }[] = [];
  for (const { departmentId } of reporter.trackProgress('Met departments', departments)) {
    const museumId = departmentId === CLOISTERS_DEPARTMENT_ID ? CLOISTERS_MUSEUM_ID : MET_MUSEUM_ID;
    if (!museumIds.includes(museumId)) continue;
    const objectIds = await searchDepartment(context, departmentId);
    results.push(...objectIds.map((objectId) => ({ objectId, museumId })));
  }
  const paintings: Painting[] = [];
  const uniqueResults = removeDuplicates(results, (result) => result.objectId);
  for (const { objectId, museumId } of reporter.trackProgress('Met objects', uniqueResults)) {
    const painting = await fetchPainting(context, objectId, museumId);
    if (painting) paintings.push(painting);
  }
  return paintings;
}
