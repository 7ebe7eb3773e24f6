import { type } from 'arktype';

import { removeDuplicates } from '../arrays';
import { QueryTimeoutError, TransientError } from '../http/errors';
import { POLICIES } from '../http/policies';
import { cleanText } from '../text';
import type { ImportContext } from '../types';

const TILE_SIZE_DEGREES = 60;
const MIN_TILE_SIZE_DEGREES = 2;
const QUERY_LIMIT_REMARK = /"remark":\s*"runtime error: Query (?:timed out|ran out of memory)/;

const boundsSchema = type({
  minlat: 'number',
  minlon: 'number',
  maxlat: 'number',
  maxlon: 'number',
});
const elementSchema = type({
  type: 'string',
  id: 'number',
  'lat?': 'number',
  'lon?': 'number',
  'center?': { lat: 'number', lon: 'number' },
  'bounds?': boundsSchema,
  'tags?': 'Record<string, string>',
});
const responseSchema = type({ elements: elementSchema.array(), 'remark?': 'string' });

type Bounds = typeof boundsSchema.infer;

export interface OsmMuseum {
  /** Includes the element type, because node, way and relation ids collide. */
  id: string;
  lat: number;
  lon: number;
  bounds: Bounds;
  name?: string;
  /** By lower-case language code. */
  names: Record<string, string>;
  wikidataId?: string;
  website?: string;
  hours?: string;
  address?: string;
}

interface Tile {
  south: number;
  west: number;
  size: number;
}

/** Prints bounds rather than centres, because the radius is derived from them. */
function buildQuery({ south, west, size }: Tile): string {
  return `[out:json][timeout:180][bbox:${south},${west},${south + size},${west + size}];
(nwr["tourism"="museum"]; nwr["tourism"="gallery"]["wikidata"];)->.museums;
node.museums; out body;
(way.museums; relation.museums;); out tags bb;`;
}

function formatAddress(tags: Record<string, string>): string | undefined {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const lines = [
    street && `${street} ${tags['addr:housenumber'] ?? ''}`,
    `${tags['addr:postcode'] ?? ''} ${tags['addr:city'] ?? ''}`,
  ];
  return cleanText(tags['addr:full'] ?? lines.map(cleanText).filter(Boolean).join(', '));
}

function getBounds(element: typeof elementSchema.infer): Bounds | undefined {
  const { lat, lon } = element.center ?? element;
  if (element.bounds || lat === undefined || lon === undefined) return element.bounds;
  return { minlat: lat, minlon: lon, maxlat: lat, maxlon: lon };
}

function toMuseum(element: typeof elementSchema.infer): OsmMuseum | null {
  const { tags = {} } = element;
  const bounds = getBounds(element);
  if (!bounds || tags.disused === 'yes' || tags.abandoned === 'yes') return null;
  const names = Object.entries(tags)
    .filter(([key]) => key.startsWith('name:'))
    .map(([key, name]) => [key.slice('name:'.length).toLowerCase(), name] as const);
  return {
    id: `osm-${element.type}-${element.id}`,
    lat: (bounds.minlat + bounds.maxlat) / 2,
    lon: (bounds.minlon + bounds.maxlon) / 2,
    bounds,
    name: cleanText(tags.name ?? tags['name:en']),
    names: Object.fromEntries(names),
    wikidataId: tags.wikidata?.match(/^Q\d+(?=;|$)/)?.[0],
    website: cleanText((tags.website ?? tags['contact:website'])?.split(';')[0]),
    hours: cleanText(tags.opening_hours),
    address: formatAddress(tags),
  };
}

function parseResponse(json: unknown): typeof responseSchema.infer | type.errors {
  const response = responseSchema(json);
  // A runtime error comes with status 200 and an incomplete list of elements.
  if ('remark' in response && response.remark?.includes('error')) {
    throw new TransientError(response.remark);
  }
  return response;
}

function splitTile({ south, west, size }: Tile): Tile[] {
  const half = size / 2;
  return [south, south + half].flatMap((tileSouth) =>
    [west, west + half].map((tileWest) => ({ south: tileSouth, west: tileWest, size: half })),
  );
}

async function fetchTile(context: ImportContext, tile: Tile): Promise<OsmMuseum[]> {
  try {
    const { elements } = await context.http.fetchJson(
      {
        policy: POLICIES.overpass,
        url: context.endpoints.overpass,
        form: { data: buildQuery(tile) },
        isQueryTimeout: (body) => QUERY_LIMIT_REMARK.test(body),
      },
      parseResponse,
    );
    return elements.flatMap((element) => toMuseum(element) ?? []);
  } catch (error) {
    if (!(error instanceof QueryTimeoutError) || tile.size <= MIN_TILE_SIZE_DEGREES) throw error;
    context.reporter.logWarning(`Overpass timed out; splitting tile ${JSON.stringify(tile)}`);
    const museumLists: OsmMuseum[][] = [];
    for (const quadrant of splitTile(tile)) museumLists.push(await fetchTile(context, quadrant));
    return museumLists.flat();
  }
}

export async function fetchOsmMuseums(context: ImportContext): Promise<OsmMuseum[]> {
  const tiles: Tile[] = [];
  for (let south = -90; south < 90; south += TILE_SIZE_DEGREES) {
    for (let west = -180; west < 180; west += TILE_SIZE_DEGREES) {
      tiles.push({ south, west, size: TILE_SIZE_DEGREES });
    }
  }
  const museumLists: OsmMuseum[][] = [];
  for (const tile of context.reporter.trackProgress('OpenStreetMap tiles', tiles)) {
    museumLists.push(await fetchTile(context, tile));
  }
  // An outline that crosses a tile edge is in both tiles.
  return removeDuplicates(museumLists.flat(), (museum) => museum.id);
}
