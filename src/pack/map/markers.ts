import type { Museum } from '../../domain/catalogue';
import type { WorldBounds } from '../../domain/mercator';
import type { Point } from '../../domain/types';
import type { Database } from '../database';
import { parseLocalizedText } from '../museums';
import { WORLD_UNITS } from './mapFormat';
import { type MapMuseum, selectMapMuseums } from './mapMuseum';
import { listPyramidColumns, TILE_COLUMNS_SQL } from './tileGrid';

/** A pin when `museumCount` is 1, and otherwise a cluster. The position is in world coordinates. */
export interface MapMarker extends Point {
  museumCount: number;
  /** The members' leaf indexes run from this one to `lastLeafIndex`. */
  firstLeafIndex: number;
  lastLeafIndex: number;
  /** The last zoom at which the members are one marker. */
  maxZoom: number;
  /** The best-known member. */
  topMuseum: Pick<Museum, 'id' | 'name' | 'localizedNames' | 'hasChecklist'>;
}

interface MarkerRow extends Omit<MapMarker, 'topMuseum' | 'lastLeafIndex'> {
  id: string;
  name: string;
  localizedNames: string | null;
  hasChecklist: number;
}

const MARKERS_SQL = `
  WITH ${TILE_COLUMNS_SQL},
  markers AS (
    SELECT x / ${WORLD_UNITS}.0 + world_copy AS x, y / ${WORLD_UNITS}.0 AS y,
      museum_count, first_leaf_index, max_zoom, top_museum_index
    FROM tile_columns CROSS JOIN map_markers
    WHERE min_zoom = level AND map_markers.tile_x = tile_columns.tile_x
      AND tile_y BETWEEN min_tile_y AND max_tile_y AND max_zoom >= ?2
  )
  SELECT x, y, museum_count AS museumCount, first_leaf_index AS firstLeafIndex,
    max_zoom AS maxZoom, id, name, localized_names AS localizedNames, has_checklist AS hasChecklist
  FROM markers CROSS JOIN museums ON museum_index = top_museum_index
  WHERE x BETWEEN ?3 AND ?4 AND y BETWEEN ?5 AND ?6
  ORDER BY top_museum_index`;

/** The markers in `bounds` at the integer `zoom`, best known first. */
export async function listMarkers(
  database: Database,
  bounds: WorldBounds,
  zoom: number,
): Promise<MapMarker[]> {
  const columns = JSON.stringify(listPyramidColumns(bounds, zoom));
  const params = [columns, zoom, bounds.minX, bounds.maxX, bounds.minY, bounds.maxY];
  const rows = await database.all<MarkerRow>(MARKERS_SQL, params);
  return rows.map((row) => ({
    x: row.x,
    y: row.y,
    museumCount: row.museumCount,
    firstLeafIndex: row.firstLeafIndex,
    lastLeafIndex: row.firstLeafIndex + row.museumCount - 1,
    maxZoom: row.maxZoom,
    topMuseum: {
      id: row.id,
      name: row.name,
      localizedNames: parseLocalizedText(row.localizedNames),
      hasChecklist: row.hasChecklist === 1,
    },
  }));
}

/** The members of a small cluster, best known first. It scans the table; an index costs 1 MB. */
export function listMarkerMuseums(database: Database, marker: MapMarker): Promise<MapMuseum[]> {
  return selectMapMuseums(
    database,
    'SELECT museum_index FROM map_museums WHERE leaf_index BETWEEN ? AND ?',
    [marker.firstLeafIndex, marker.lastLeafIndex],
  );
}
