import type { WorldBounds } from '../../domain/mercator';
import type { Database } from '../database';
import { BASEMAP_LEVELS } from './mapFormat';
import { listTileColumns, TILE_COLUMNS_SQL, type TileColumn } from './tileGrid';

/** A level is drawn from this many zooms above it, where a tile is 512 points wide. */
const LEVEL_ZOOM_OFFSET = 1;

export interface TileReference {
  tileId: number;
  level: number;
  /** Outside 0 to `2 ** level - 1` in a copy of the world. */
  tileX: number;
  tileY: number;
}

/** SVG path data in `TILE_EXTENT` units; a layer with nothing in the tile is empty. */
export interface TilePaths {
  land: string;
  lakes: string;
  rivers: string;
  borders: string;
}

function countTiles(columns: TileColumn[]): number {
  return columns.reduce((count, [, , minTileY, maxTileY]) => count + maxTileY - minTileY + 1, 0);
}

/**
 * The tiles to paint in order, coarsest first. Deep levels exist only near museums, so the list
 * starts at the deepest level that covers all of `bounds`. It is empty when the pack has no basemap.
 */
export async function listTiles(
  database: Database,
  bounds: WorldBounds,
  zoom: number,
): Promise<TileReference[]> {
  const levels = BASEMAP_LEVELS.filter(
    (level, index) => index === 0 || level + LEVEL_ZOOM_OFFSET <= zoom,
  );
  const columnsByLevel = levels.map((level) => listTileColumns(bounds, level));
  const tiles = await database.all<TileReference>(
    `WITH ${TILE_COLUMNS_SQL}
     SELECT map_tiles.rowid AS tileId, level, tile_x + world_copy * (1 << level) AS tileX,
       tile_y AS tileY
     FROM tile_columns CROSS JOIN map_tiles USING (level, tile_x)
     WHERE tile_y BETWEEN min_tile_y AND max_tile_y
     ORDER BY level, tileX, tileY`,
    [JSON.stringify(columnsByLevel.flat())],
  );
  const completeLevels = levels.filter(
    (level, index) =>
      tiles.filter((tile) => tile.level === level).length === countTiles(columnsByLevel[index]!),
  );
  const baseLevel = Math.max(0, ...completeLevels);
  return tiles.filter(({ level }) => level >= baseLevel);
}

export async function readTilePaths(database: Database, tileId: number): Promise<TilePaths> {
  const [paths] = await database.all<TilePaths>(
    'SELECT land, lakes, rivers, borders FROM map_tiles WHERE rowid = ?',
    [tileId],
  );
  if (!paths) throw new Error(`tileId ${tileId} is not in map_tiles`);
  return paths;
}
