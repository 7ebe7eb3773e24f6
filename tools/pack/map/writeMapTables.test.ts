import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import type { Museum } from '../../../src/domain/catalogue';
import { getDistanceM } from '../../../src/domain/geo';
import { projectToWorld, type WorldBounds } from '../../../src/domain/mercator';
import type { Coordinates } from '../../../src/domain/types';
import type { Database } from '../../../src/pack/database';
import { listTiles, readTilePaths } from '../../../src/pack/map/basemap';
import { listCities, searchCities } from '../../../src/pack/map/cities';
import { listChecklistMuseums, listMapMuseums } from '../../../src/pack/map/mapMuseum';
import { listMarkerMuseums, listMarkers } from '../../../src/pack/map/markers';
import { listNearestMuseums } from '../../../src/pack/map/nearestMuseums';
import { searchMuseums } from '../../../src/pack/map/searchMuseums';
import { openNodeDatabase } from '../../runtime/nodeDatabase';
import { writeMuseumsDatabase } from '../writeMuseums';
import { createClusterIndex } from './clusterTree';

function createMuseum(id: string, lat: number, lon: number, fields: Partial<Museum> = {}): Museum {
  const absentFields = { countryCode: null, address: null, website: null, hours: null };
  const defaults = { localizedNames: {}, summaries: {}, radiusM: 150, sitelinkCount: 0 };
  return { id, name: id, lat, lon, hasChecklist: false, ...absentFields, ...defaults, ...fields };
}

const PARIS = { lat: 48.86, lon: 2.33 };
const HOURS = 'Tu-Su 10:00-18:00';

/** Best known first. The spiral fills several spatial buckets and every cluster zoom. */
const MUSEUMS = [
  createMuseum('louvre', 48.8611, 2.3358, {
    name: 'Musée du Louvre',
    localizedNames: { ru: 'Лувр', ja: 'ルーヴル美術館' },
    hasChecklist: true,
  }),
  createMuseum('orsay', 48.86, 2.3265, { name: 'Musée d’Orsay' }),
  createMuseum('korea', 37.5239, 126.9803, { name: '국립중앙박물관' }),
  createMuseum('paris-texas', 33.66, -95.55, { name: 'Paris "OR" Texas Gallery' }),
  createMuseum('elvas', 38.881, -7.163, { hours: HOURS }),
  createMuseum('badajoz', 38.879, -6.97, { hours: HOURS }),
  createMuseum('west-of-antimeridian', -16.8, 179.99),
  createMuseum('east-of-antimeridian', -16.8, -179.98),
  createMuseum('south-pole', -90, 0),
  createMuseum('coincident-1', 51.0519, 13.7444),
  createMuseum('coincident-2', 51.0519, 13.7444),
  ...Array.from({ length: 900 }, (_, index) => {
    const radius = 0.001 * 1.009 ** index;
    return createMuseum(`s${index}`, 44 + radius * Math.sin(index), 21 + radius * Math.cos(index));
  }),
];

function getBoundsAround(center: Coordinates, halfSize: number): WorldBounds {
  const { x, y } = projectToWorld(center);
  return { minX: x - halfSize, maxX: x + halfSize, minY: y - halfSize, maxY: y + halfSize };
}

let directory: string;
let database: Database;

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'map-tables-'));
  const filePath = path.join(directory, 'museums.db');
  await writeMuseumsDatabase(filePath, MUSEUMS);
  database = openNodeDatabase([filePath]);
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('listNearestMuseums', () => {
  function createOrigins(lat: number, lon: number, spread: number): fc.Arbitrary<Coordinates> {
    const offset = fc.integer({ min: -1e6, max: 1e6 }).map((value) => (value / 1e6) * spread);
    return fc.tuple(offset, offset).map(([a, b]) => ({ lat: lat + a, lon: lon + 2 * b }));
  }

  it('agrees with an exhaustive search to the 1 m resolution of the index', async () => {
    const origins = fc.oneof(createOrigins(0, 0, 90), createOrigins(44, 21, 0.5));
    await fc.assert(
      fc.asyncProperty(origins, fc.integer({ min: 1, max: 200 }), async (origin, limit) => {
        const expected = MUSEUMS.map((museum) => getDistanceM(origin, museum)).sort(
          (a, b) => a - b,
        );
        const nearest = await listNearestMuseums(database, origin, limit);
        const errors = nearest.map(({ distanceM }, index) => distanceM - expected[index]!);
        // Near the antipode, one metre of chord is many metres of arc.
        const toleranceM = 4 / Math.cos(expected[limit]! / 12_742_018);
        expect(nearest).toHaveLength(limit);
        expect(Math.max(...errors)).toBeLessThan(toleranceM);
      }),
    );
  });

  it('finds a museum across the antimeridian', async () => {
    const [nearest] = await listNearestMuseums(database, { lat: -16.8, lon: -179.999 }, 1);
    expect(nearest?.id).toBe('west-of-antimeridian');
  });
});

describe('listMarkers', () => {
  it.each([0, 4, 8, 12, 15, 18])(
    'returns the clusters of supercluster at zoom %i',
    async (zoom) => {
      const degrees = Math.min(20, 400 / 2 ** zoom);
      const northWest = projectToWorld({ lat: 44 + degrees, lon: 21 - degrees });
      const southEast = projectToWorld({ lat: 44 - degrees, lon: 21 + degrees });
      const bounds = { minX: northWest.x, minY: northWest.y, maxX: southEast.x, maxY: southEast.y };
      const expectedCounts = createClusterIndex(MUSEUMS)
        .getClusters([21 - degrees, 44 - degrees, 21 + degrees, 44 + degrees], zoom)
        .map(({ properties }) => ('point_count' in properties ? properties.point_count : 1));
      const markers = await listMarkers(database, bounds, zoom);
      expect(markers).not.toHaveLength(0);
      expect(markers.map(({ museumCount }) => museumCount).sort()).toEqual(expectedCounts.sort());
    },
  );

  it('names a cluster after its best-known museum', async () => {
    expect(await listMarkers(database, getBoundsAround(PARIS, 0.001), 8)).toMatchObject([
      { museumCount: 2, topMuseum: { id: 'louvre', hasChecklist: true } },
    ]);
  });

  it('places museums on both sides of the antimeridian next to each other', async () => {
    const bounds = getBoundsAround({ lat: -16.8, lon: 180 }, 0.0002);
    const markers = await listMarkers(database, bounds, 12);
    expect(markers.map(({ x }) => x.toFixed(5))).toEqual(['0.99997', '1.00006']);
  });

  it('lists the members of a coincident cluster', async () => {
    const bounds = getBoundsAround({ lat: 51.0519, lon: 13.7444 }, 0.00001);
    const [marker] = await listMarkers(database, bounds, 18);
    const members = await listMarkerMuseums(database, marker!);
    expect(members.map(({ id }) => id)).toEqual(['coincident-1', 'coincident-2']);
  });
});

describe('searchMuseums', () => {
  it.each([
    ['ignores case, accents and the kind of apostrophe', "MUSEE d'orsay", ['orsay']],
    ['matches prefixes in any order', 'lou mus', ['louvre']],
    ['returns the best-known museum first', 'mus', ['louvre', 'orsay']],
    ['matches inside a Korean compound', '박물관', ['korea']],
    ['matches a Japanese localized name', '美術館', ['louvre']],
    ['matches a Cyrillic localized name', 'лув', ['louvre']],
    ['matches a name with its city', 'orsay paris', ['orsay']],
    ['ranks a name above a city', 'paris', ['paris-texas', 'louvre', 'orsay']],
    ['treats an operator as text', 'louvre OR orsay', []],
    ['treats quotes as text', '"OR" tex', ['paris-texas']],
    ['treats a column filter as text', 'city:paris', []],
    ['returns nothing for punctuation alone', '"*(^', []],
  ])('%s', async (_, text, expectedIds) => {
    expect((await searchMuseums(database, text, 10)).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('accepts any text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        await expect(searchMuseums(database, text, 5)).resolves.toBeInstanceOf(Array);
        await expect(searchCities(database, text, 5)).resolves.toBeInstanceOf(Array);
      }),
    );
  });
});

describe('museum details', () => {
  it('gives neighbouring museums the time zones of their own countries', async () => {
    const museums = await listMapMuseums(database, ['elvas', 'badajoz']);
    expect(museums.map(({ timeZone }) => timeZone)).toEqual(['Europe/Lisbon', 'Europe/Madrid']);
  });

  it('gives no city to a remote museum', async () => {
    expect(await listMapMuseums(database, ['south-pole'])).toMatchObject([{ cityName: null }]);
  });

  it('lists only museums with a checklist', async () => {
    expect(await listChecklistMuseums(database)).toMatchObject([{ id: 'louvre' }]);
  });
});

describe('cities', () => {
  it('labels only the largest city of a region when zoomed out', async () => {
    const cities = await listCities(database, getBoundsAround(PARIS, 0.001), 5);
    expect(cities.map(({ name }) => name)).toEqual(['Paris']);
  });

  it('finds a city with the count of its museums', async () => {
    expect(await searchCities(database, 'pari', 1)).toMatchObject([
      { name: 'Paris', museumCount: 2 },
    ]);
  });
});

describe('basemap', () => {
  it('has the deepest level around a museum', async () => {
    const tiles = await listTiles(database, getBoundsAround(PARIS, 0.00001), 15);
    expect(tiles).toMatchObject([{ level: 9, tileX: 259, tileY: 176 }]);
  });

  it('falls back to a worldwide level far from museums', async () => {
    const tiles = await listTiles(database, getBoundsAround({ lat: 20, lon: 10 }, 0.00001), 15);
    expect(tiles).toMatchObject([{ level: 5 }]);
  });

  it('continues past the antimeridian', async () => {
    const tiles = await listTiles(database, getBoundsAround({ lat: -16, lon: -180 }, 0.001), 4);
    expect(tiles.map(({ tileX }) => tileX)).toEqual([-1, 0]);
  });

  it('has land, lakes, rivers and borders in central Europe', async () => {
    const [tile] = await listTiles(database, getBoundsAround({ lat: 46.5, lon: 7 }, 0.00001), 6);
    const pathData = expect.stringMatching(/^M[-\d Ml]+$/);
    expect(await readTilePaths(database, tile!.tileId)).toEqual({
      land: pathData,
      lakes: pathData,
      rivers: pathData,
      borders: pathData,
    });
  });
});
