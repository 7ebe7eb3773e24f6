import { Skia, type SkPath } from '@shopify/react-native-skia';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePack } from '../../hooks/PackProvider';
import type { Database } from '../../pack/database';
import {
  listTiles,
  readTilePaths,
  type TilePaths,
  type TileReference,
} from '../../pack/map/basemap';
import type { Viewport } from './viewport';

const TILE_CACHE_TIME_MS = 30_000;

type TileLayers = Record<keyof TilePaths, SkPath | null>;

export interface BasemapTile extends TileReference {
  layers: TileLayers;
}

function parsePath(pathData: string): SkPath | null {
  return pathData === '' ? null : Skia.Path.MakeFromSVGString(pathData);
}

async function loadTileLayers(database: Database, tileId: number): Promise<TileLayers> {
  const { land, lakes, rivers, borders } = await readTilePaths(database, tileId);
  return {
    land: parsePath(land),
    lakes: parsePath(lakes),
    rivers: parsePath(rivers),
    borders: parsePath(borders),
  };
}

/** The previous tiles stay until the next have loaded. Undefined if the basemap is unreadable. */
export function useBasemapTiles(viewport: Viewport): BasemapTile[] | undefined {
  const { manifest, database } = usePack();
  const queryClient = useQueryClient();

  async function loadTile(tile: TileReference): Promise<BasemapTile> {
    const layers = await queryClient.fetchQuery({
      queryKey: ['basemapTile', manifest.version, tile.tileId],
      queryFn: () => loadTileLayers(database, tile.tileId),
      gcTime: TILE_CACHE_TIME_MS,
      structuralSharing: false,
    });
    return { ...tile, layers };
  }

  return useQuery({
    queryKey: ['basemap', manifest.version, viewport],
    queryFn: async () =>
      Promise.all((await listTiles(database, viewport, viewport.zoom)).map(loadTile)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
