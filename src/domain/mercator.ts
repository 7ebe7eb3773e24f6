import { EARTH_RADIUS_M, toRadians } from './geo';
import type { Coordinates, Point } from './types';

/** The width of the world at zoom 0, in screen points. */
export const WORLD_SIZE = 256;

/**
 * A rectangle in world coordinates: Web Mercator, 0 to 1 from the north-west corner. An `x`
 * outside that range lies in a copy of the world, beyond the antimeridian.
 */
export interface WorldBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Latitudes beyond 85.05 degrees are clamped to the edge of the world. */
export function projectToWorld({ lat, lon }: Coordinates): Point {
  const y = 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

export function projectToCoordinates({ x, y }: Point): Coordinates {
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI,
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Screen points per world unit. */
export function getWorldScale(zoom: number): number {
  'worklet';
  return WORLD_SIZE * 2 ** zoom;
}

/** Ground distance of one screen point at the world coordinate `y`. */
export function getMetersPerPoint(y: number, zoom: number): number {
  'worklet';
  return (2 * Math.PI * EARTH_RADIUS_M) / Math.cosh(Math.PI * (1 - 2 * y)) / getWorldScale(zoom);
}

/** Moves `x` into the copy of the world in which it is closest to `referenceX`. */
export function wrapNear(x: number, referenceX: number): number {
  'worklet';
  return x + Math.round(referenceX - x);
}
