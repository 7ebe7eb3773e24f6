import type { WorldBounds } from '../../domain/mercator';
import type { Point } from '../../domain/types';
import type { Database } from '../database';
import { buildMatchQuery } from '../searchText';
import { WORLD_UNITS } from './mapFormat';
import { listPyramidColumns, TILE_COLUMNS_SQL } from './tileGrid';

/** The position is in world coordinates. */
export interface MapCity extends Point {
  id: number;
  name: string;
  museumCount: number;
}

const CITY_COLUMNS = `city_id AS id, map_cities.name, museum_count AS museumCount,
  y / ${WORLD_UNITS}.0 AS y`;

/** The cities to label in `bounds` at the integer `zoom`, most populous first. */
export function listCities(
  database: Database,
  bounds: WorldBounds,
  zoom: number,
): Promise<MapCity[]> {
  return database.all<MapCity>(
    `WITH ${TILE_COLUMNS_SQL}
     SELECT * FROM (
       SELECT ${CITY_COLUMNS}, x / ${WORLD_UNITS}.0 + world_copy AS x
       FROM tile_columns CROSS JOIN map_cities
       WHERE min_zoom = level AND map_cities.tile_x = tile_columns.tile_x
         AND tile_y BETWEEN min_tile_y AND max_tile_y)
     WHERE x BETWEEN ?2 AND ?3 AND y BETWEEN ?4 AND ?5
     ORDER BY id`,
    [
      JSON.stringify(listPyramidColumns(bounds, zoom)),
      bounds.minX,
      bounds.maxX,
      bounds.minY,
      bounds.maxY,
    ],
  );
}

/** Cities that have a museum and whose name starts with `text`, most populous first. */
export async function searchCities(
  database: Database,
  text: string,
  limit: number,
): Promise<MapCity[]> {
  const query = buildMatchQuery(text);
  if (query === null) return [];
  return database.all<MapCity>(
    `SELECT ${CITY_COLUMNS}, x / ${WORLD_UNITS}.0 AS x FROM map_cities
     WHERE city_id IN (
       SELECT rowid FROM map_city_search WHERE map_city_search MATCH ? ORDER BY rowid LIMIT ?)
     ORDER BY city_id`,
    [`^${query}`, limit],
  );
}
