import { EARTH_RADIUS_M, toRadians } from '../../domain/geo';
import type { Coordinates } from '../../domain/types';

/** Museums that are still clustered at this zoom are coincident. */
export const MAX_ZOOM = 18;

/** World coordinates are stored as integers in these units; one unit is at most 4 cm. */
export const WORLD_UNITS = 2 ** 30;

/** The zoom levels for which the pack has basemap tiles. */
export const BASEMAP_LEVELS = [1, 2, 3, 5, 7, 9];

/** The width of a basemap tile in path units. */
export const TILE_EXTENT = 2048;

export type SpherePoint = [x: number, y: number, z: number];

/**
 * Earth-centred coordinates in whole metres. Straight-line distance between them has the same order
 * as great-circle distance, needs no trigonometry in SQL, and has no seam at the antimeridian.
 */
export function projectToSphere({ lat, lon }: Coordinates): SpherePoint {
  const parallelRadius = EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return [
    Math.round(parallelRadius * Math.cos(toRadians(lon))),
    Math.round(parallelRadius * Math.sin(toRadians(lon))),
    Math.round(EARTH_RADIUS_M * Math.sin(toRadians(lat))),
  ];
}
