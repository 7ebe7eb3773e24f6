import type { WorldBounds } from '../../domain/mercator';
import type { Point } from '../../domain/types';

/** A run of tiles in one column. `worldCopy` is the integer to add to their world `x`. */
export type TileColumn = [
  level: number,
  tileX: number,
  minTileY: number,
  maxTileY: number,
  worldCopy: number,
];

function getTileIndex(coordinate: number, level: number): number {
  return Math.min(2 ** level - 1, Math.max(0, Math.floor(coordinate * 2 ** level)));
}

export function getTile({ x, y }: Point, level: number): { tileX: number; tileY: number } {
  return { tileX: getTileIndex(x, level), tileY: getTileIndex(y, level) };
}

/** The tiles of `level` that intersect `bounds`, on both sides of the antimeridian. */
export function listTileColumns(bounds: WorldBounds, level: number): TileColumn[] {
  const tileCount = 2 ** level;
  const minTileY = getTileIndex(bounds.minY, level);
  const maxTileY = getTileIndex(bounds.maxY, level);
  const columns: TileColumn[] = [];
  for (let x = Math.floor(bounds.minX * tileCount); x < bounds.maxX * tileCount; x++) {
    const worldCopy = Math.floor(x / tileCount);
    columns.push([level, x - worldCopy * tileCount, minTileY, maxTileY, worldCopy]);
  }
  return columns;
}

/** The tiles of levels 0 to `maxLevel` that intersect `bounds`. */
export function listPyramidColumns(bounds: WorldBounds, maxLevel: number): TileColumn[] {
  const columns: TileColumn[] = [];
  for (let level = 0; level <= maxLevel; level++) columns.push(...listTileColumns(bounds, level));
  return columns;
}

/** A common table expression that unpacks parameter 1, a JSON array of `TileColumn`. */
export const TILE_COLUMNS_SQL = `tile_columns AS MATERIALIZED (
  SELECT value ->> 0 AS level, value ->> 1 AS tile_x, value ->> 2 AS min_tile_y,
    value ->> 3 AS max_tile_y, value ->> 4 AS world_copy
  FROM json_each(?1))`;
