import { find as findTimeZones } from 'geo-tz';
import type { Database } from 'node-sqlite3-wasm';

import type { Museum } from '../../../src/domain/catalogue';
import { projectToWorld } from '../../../src/domain/mercator';
import { parseOpeningHours } from '../../../src/domain/openingHours/parseOpeningHours';
import type { Point } from '../../../src/domain/types';
import type { SqlValue } from '../../../src/pack/database';
import { projectToSphere, WORLD_UNITS } from '../../../src/pack/map/mapFormat';
import { getTile } from '../../../src/pack/map/tileGrid';
import { foldSearchText } from '../../../src/pack/searchText';
import { insertRows } from '../sqliteWriter';
import { buildBasemapTiles } from './basemapTiles';
import { assignCities, type City, loadCities, selectCities } from './cities';
import { buildClusterTree, type ClusterNode } from './clusterTree';
import { MAP_INDEXES, MAP_SCHEMA } from './schema';
import { buildBucketGroups } from './spatialBuckets';

/** A smaller city is found by its own search result; indexing it with each museum costs megabytes. */
const MIN_SEARCHABLE_CITY_POPULATION = 100_000;

function writeRows(database: Database, table: string, rows: SqlValue[][]): void {
  insertRows(database, table, rows, (row) => row);
}

function encodePoint({ x, y }: Point): [number, number] {
  return [Math.round(x * WORLD_UNITS), Math.round(y * WORLD_UNITS)];
}

/** Only hours that the app understands need a zone. A disputed area has several, and gets none. */
function getTimeZone({ hours, lat, lon }: Museum): string | null {
  if (hours === null || parseOpeningHours(hours) === null) return null;
  const timeZones = findTimeZones(lat, lon);
  return timeZones.length === 1 ? timeZones[0]! : null;
}

function writeMarkers(database: Database, nodes: ClusterNode[]): void {
  const rows = nodes.map((node) => {
    const { tileX, tileY } = getTile(node, node.minZoom);
    const key = [node.minZoom, tileX, tileY, node.firstLeafIndex];
    return [...key, node.maxZoom, node.museumCount, node.topMuseumIndex, ...encodePoint(node)];
  });
  writeRows(database, 'map_markers', rows);
}

function writeBuckets(database: Database, museums: Museum[]): void {
  const groups = buildBucketGroups(
    museums.map((museum, museumIndex) => ({ museumIndex, position: projectToSphere(museum) })),
  );
  let bucketCount = 0;
  const groupRows = groups.map((group) => {
    const firstBucketId = bucketCount;
    bucketCount += group.buckets.length;
    return [firstBucketId, bucketCount - 1, ...group.ranges.flat()];
  });
  const buckets = groups.flatMap((group) => group.buckets);
  const bucketRows = buckets.map(({ ranges }, bucketId) => [bucketId, ...ranges.flat()]);
  const pointRows = buckets.flatMap(({ points }, bucketId) =>
    points.map(({ museumIndex, position }) => [bucketId, museumIndex, ...position]),
  );
  writeRows(database, 'map_bucket_groups', groupRows);
  writeRows(database, 'map_buckets', bucketRows);
  writeRows(database, 'map_bucket_points', pointRows);
}

/** Returns the `city_id` of each written city. */
function writeCities(
  database: Database,
  cities: City[],
  museumCities: (City | undefined)[],
): Map<City, number> {
  const museumCounts = new Map<City, number>();
  for (const city of museumCities) {
    if (city) museumCounts.set(city, (museumCounts.get(city) ?? 0) + 1);
  }
  const selected = [...selectCities(cities, new Set(museumCounts.keys()))];
  const cityRows = selected.map(([city, minZoom], cityId) => {
    const position = projectToWorld(city);
    const { tileX, tileY } = getTile(position, minZoom);
    const label = [...encodePoint(position), minZoom, tileX, tileY];
    return [cityId, city.name, ...label, museumCounts.get(city) ?? 0];
  });
  const searchRows = selected.flatMap(([city], cityId) =>
    museumCounts.has(city) ? [[cityId, foldSearchText(city.name)]] : [],
  );
  writeRows(database, 'map_cities', cityRows);
  writeRows(database, 'map_city_search (rowid, name)', searchRows);
  return new Map(selected.map(([city], cityId) => [city, cityId]));
}

function writeSearchIndex(
  database: Database,
  museums: Museum[],
  museumCities: (City | undefined)[],
): void {
  const rows = museums.map(({ name, localizedNames }, museumIndex) => {
    const names = new Set([name, ...Object.values(localizedNames)].map(foldSearchText));
    const city = museumCities[museumIndex];
    const cityName = city && city.population >= MIN_SEARCHABLE_CITY_POPULATION ? city.name : '';
    return [museumIndex, [...names].join(' '), foldSearchText(cityName)];
  });
  writeRows(database, 'map_museum_search (rowid, names, city)', rows);
}

/** Writes every `map_` table. A museum's index in `museums` is its `museums.museum_index`. */
export function writeMapTables(database: Database, museums: Museum[]): void {
  database.exec(MAP_SCHEMA);
  const { nodes, leaves } = buildClusterTree(museums);
  const cities = loadCities();
  const museumCities = assignCities(museums, cities);
  const cityIds = writeCities(database, cities, museumCities);
  const museumRows = leaves.map((museumIndex, leafIndex) => {
    const museum = museums[museumIndex]!;
    const city = museumCities[museumIndex];
    const cityId = city ? cityIds.get(city)! : null;
    return [museumIndex, leafIndex, Number(museum.hasChecklist), cityId, getTimeZone(museum)];
  });
  writeRows(database, 'map_museums', museumRows);
  writeMarkers(database, nodes);
  writeBuckets(database, museums);
  writeSearchIndex(database, museums, museumCities);
  writeRows(database, 'map_tiles', buildBasemapTiles(museums.map(projectToWorld)));
  database.exec(MAP_INDEXES);
}
