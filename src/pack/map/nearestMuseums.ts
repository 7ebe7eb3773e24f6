import { getDistanceM } from '../../domain/geo';
import type { Coordinates } from '../../domain/types';
import type { Database } from '../database';
import { projectToSphere } from './mapFormat';
import { type MapMuseum, selectMapMuseums } from './mapMuseum';

export interface NearbyMuseum extends MapMuseum {
  distanceM: number;
}

/** Squared distances from the origin (?1, ?2, ?3): to a point, a box, and (times 4) its centre. */
const POINT_DISTANCE = '(x - ?1) * (x - ?1) + (y - ?2) * (y - ?2) + (z - ?3) * (z - ?3)';
const BOX_DISTANCE = `
  max(min_x - ?1, 0, ?1 - max_x) * max(min_x - ?1, 0, ?1 - max_x) +
  max(min_y - ?2, 0, ?2 - max_y) * max(min_y - ?2, 0, ?2 - max_y) +
  max(min_z - ?3, 0, ?3 - max_z) * max(min_z - ?3, 0, ?3 - max_z)`;
const CENTER_DISTANCE = `
  (min_x + max_x - 2 * ?1) * (min_x + max_x - 2 * ?1) +
  (min_y + max_y - 2 * ?2) * (min_y + max_y - 2 * ?2) +
  (min_z + max_z - 2 * ?3) * (min_z + max_z - 2 * ?3)`;

/**
 * The ?4-th nearest point of any few buckets bounds the distance of the result, so only groups and
 * buckets within that bound are read. Too few points give no bound (9e999 is infinity).
 */
const NEAREST_SQL = `
  WITH bucket_groups AS MATERIALIZED (
    SELECT first_bucket_id, last_bucket_id, ${BOX_DISTANCE} AS group_distance FROM map_bucket_groups
  ),
  seed_buckets AS (
    SELECT bucket_id FROM (SELECT * FROM bucket_groups ORDER BY group_distance LIMIT 4)
    CROSS JOIN map_buckets ON bucket_id BETWEEN first_bucket_id AND last_bucket_id
    ORDER BY ${CENTER_DISTANCE} LIMIT 2
  ),
  bound AS MATERIALIZED (
    SELECT coalesce((
      SELECT ${POINT_DISTANCE} FROM map_bucket_points WHERE bucket_id IN seed_buckets
      ORDER BY 1 LIMIT 1 OFFSET ?4 - 1
    ), 9e999) AS max_distance
  )
  SELECT museum_index FROM bound CROSS JOIN bucket_groups
  CROSS JOIN map_buckets ON bucket_id BETWEEN first_bucket_id AND last_bucket_id
  CROSS JOIN map_bucket_points USING (bucket_id)
  WHERE group_distance <= max_distance AND ${BOX_DISTANCE} <= max_distance
    AND ${POINT_DISTANCE} <= max_distance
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
