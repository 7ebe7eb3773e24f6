import { Store } from 'oxigraph';

import { TURTLE_PREFIXES } from './wikidataGraph';

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: Buffer | string | object;
}

export interface OsmElement {
  type: 'node' | 'way' | 'relation';
  id: number;
  lat?: number;
  lon?: number;
  bounds?: { minlat: number; minlon: number; maxlat: number; maxlon: number };
  tags: Record<string, string>;
}

export interface SourceData {
  metObjects: { objectID: number; departmentId: number }[];
  aicArtworks: { id: number; [field: string]: unknown }[];
  osmElements: OsmElement[];
  turtle: string[];
  /** Commons files with a licence other than public domain. */
  licensedFileNames: string[];
}

const MET_MAX_LIMIT = 500;
const AIC_MAX_LIMIT = 100;
/** Small, so that every test with several pages follows a continuation. */
const MEDIAWIKI_PAGES_PER_RESPONSE = 3;

export function replyToMet(
  { metObjects }: SourceData,
  route: string,
  query: URLSearchParams,
): Reply {
  if (route === 'v1/departments') {
    return { body: { departments: [7, 11, 19].map((departmentId) => ({ departmentId })) } };
  }
  if (route === 'v1.1/search') {
    const ids = metObjects
      .filter(({ departmentId }) => String(departmentId) === query.get('departmentId'))
      .map(({ objectID }) => objectID);
    const offset = Number(query.get('offset'));
    const pageIds = ids.slice(offset, offset + Math.min(Number(query.get('limit')), MET_MAX_LIMIT));
    return { body: { total: ids.length, objectIDs: pageIds.length > 0 ? pageIds : null } };
  }
  const object = metObjects.find(({ objectID }) => route === `v1/objects/${objectID}`);
  return object ? { body: object } : { status: 404, body: { message: 'ObjectID not found' } };
}

export function replyToAic(
  { aicArtworks }: SourceData,
  query: URLSearchParams,
  origin: string,
): Reply {
  const params = JSON.parse(query.get('params') ?? '') as {
    query: { bool: { filter: { range?: { id: { gt: number } } }[] } };
    fields: string[];
    limit: number;
  };
  if (params.limit > AIC_MAX_LIMIT) return { status: 403, body: { error: 'Invalid limit' } };
  const afterId = params.query.bool.filter.find(({ range }) => range)?.range?.id.gt ?? 0;
  const matches = aicArtworks.filter(({ id }) => id > afterId);
  const data = matches
    .slice(0, params.limit)
    .map((artwork) => Object.fromEntries(params.fields.map((key) => [key, artwork[key] ?? null])));
  const config = { iiif_url: `${origin}/images/iiif/2` };
  return { body: { pagination: { total: matches.length }, data, config } };
}

export function replyToOverpass({ osmElements }: SourceData, form: URLSearchParams): Reply {
  const bbox = /\[bbox:(.+?)\]/.exec(form.get('data') ?? '')?.[1] ?? '';
  const [south = 0, west = 0, north = 0, east = 0] = bbox.split(',').map(Number);
  const elements = osmElements.filter(({ lat = 0, lon = 0, bounds }) => {
    const box = bounds ?? { minlat: lat, maxlat: lat, minlon: lon, maxlon: lon };
    return box.maxlat >= south && box.minlat <= north && box.maxlon >= west && box.minlon <= east;
  });
  return { body: { version: 0.6, generator: 'Overpass API', elements } };
}

/** Executes the importer's query with Oxigraph. */
export function replyToSparql({ turtle }: SourceData, form: URLSearchParams): Reply {
  const graph = new Store();
  graph.load(TURTLE_PREFIXES + turtle.join('\n'), { format: 'text/turtle' });
  return { body: graph.query(form.get('query') ?? '', { results_format: 'json' }) as string };
}

function replyWithPages(form: URLSearchParams, describePage: (title: string) => object): Reply {
  const titles = (form.get('titles') ?? '').split('|');
  const start = Number(form.get('excontinue') ?? 0);
  const end = start + MEDIAWIKI_PAGES_PER_RESPONSE;
  const pages = titles.map((title, index) => ({
    title,
    ...(index >= start && index < end && describePage(title)),
  }));
  const continuation = end < titles.length ? { excontinue: end, continue: '||' } : undefined;
  return { body: { continue: continuation, query: { pages } } };
}

export function replyToCommons(data: SourceData, form: URLSearchParams, origin: string): Reply {
  return replyWithPages(form, (title) => {
    const fileName = title.slice('File:'.length);
    const isLicensed = data.licensedFileNames.includes(fileName);
    const extmetadata = {
      Copyrighted: { value: isLicensed ? 'True' : 'False' },
      LicenseShortName: { value: isLicensed ? 'CC BY-SA 4.0' : 'Public domain' },
    };
    const thumburl = `${origin}/images/${form.get('iiurlwidth')}px-${encodeURIComponent(fileName)}`;
    return { imageinfo: [{ thumburl, extmetadata }] };
  });
}

export function replyToWikipedia(subdomain: string, form: URLSearchParams): Reply {
  return replyWithPages(form, (title) => ({
    extract: `${title} in ${form.get('variant') ?? subdomain}.\nSecond paragraph.`,
  }));
}
