import { getDistanceM } from '../../domain/geo';
import type { Coordinates } from '../../domain/types';
import type { Database } from '../database';
import { projectToSphere } from './mapFormat';
import { type MapMuseum, selectMapMuseums } from './mapMuseum';

export interface NearbyMuseum extends MapMuseum {
  distanceM: number;
}

/** Squared distances from the origin (?1, ?2, ?3) to a point and to a bucket's box. */
const POINT_DISTANCE = '(x - ?1) * (x - ?1) + (y - ?2) * (y - ?2) + (z - ?3) * (z - ?3)';
const BOX_DISTANCE = `
  max(min_x - ?1, 0, ?1 - max_x) * max(min_x - ?1, 0, ?1 - max_x) +
  max(min_y - ?2, 0, ?2 - max_y) * max(min_y - ?2, 0, ?2 - max_y) +
  max(min_z - ?3, 0, ?3 - max_z) * max(min_z - ?3, 0, ?3 - max_z)`;

/**
 * The nearest bucket's ?4-th point bounds the distance of the result, so only buckets within that
 * bound are read. A bucket with fewer points gives no bound (9e999 is infinity).
 */
const NEAREST_SQL = `
  WITH buckets AS MATERIALIZED (SELECT bucket_id, ${BOX_DISTANCE} AS box_distance FROM map_buckets),
  bound AS MATERIALIZED (
    SELECT coalesce((
      SELECT ${POINT_DISTANCE} FROM map_bucket_points
      WHERE bucket_id = (SELECT bucket_id FROM buckets ORDER BY box_distance LIMIT 1)
      ORDER BY 1 LIMIT 1 OFFSET ?4 - 1
    ), 9e999) AS max_distance
  )
  SELECT museum_index FROM bound CROSS JOIN buckets CROSS JOIN map_bucket_points USING (bucket_id)
  WHERE box_distance <= max_distance AND ${POINT_DISTANCE} <= max_distance
  ORDER BY ${POINT_DISTANCE}, museum_index LIMIT ?4`;

export function sortByDistance(museums: MapMuseum[], origin: Coordinates): NearbyMuseum[] {
  return museums
    .map((museum) => ({ ...museum, distanceM: getDistanceM(origin, museum) }))
    .sort((a, b) => a.distanceM - b.distanceM || a.museumIndex - b.museumIndex);
}

/** The `limit` nearest museums at any distance, nearest first. */
export async function listNearestMuseums(
  database: Database,
  origin: Coordinates,
  limit: number,
): Promise<NearbyMuseum[]> {
  const params = [...projectToSphere(origin), limit];
  return sortByDistance(await selectMapMuseums(database, NEAREST_SQL, params), origin);
}
