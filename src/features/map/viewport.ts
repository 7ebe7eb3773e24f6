import { getWorldScale, WORLD_SIZE, type WorldBounds } from '../../domain/mercator';
import type { Point, Size } from '../../domain/types';
import { MAX_ZOOM } from '../../pack/map/mapFormat';

/** Query bounds snap outwards to a grid of this many screen points, so a pan seldom changes them. */
const QUERY_GRID_SIZE = 128;
/** Screen points loaded beyond each edge, so that markers exist before they scroll in. */
const QUERY_MARGIN = 48;
/** Labels are laid out again at each such step. Zooming in within a step only spreads them. */
const ZOOM_STEP = 0.5;

/** From this zoom the map shows one city, and museums matter more than geography. */
export const MIN_CITY_ZOOM = 11;
/** Below it, clusters split this much later, which leaves room for the basemap and city names. */
const OVERVIEW_CLUSTER_DELAY = 0.5;

/** The centre of the map in world coordinates, and its zoom. */
export interface CameraPosition extends Point {
  zoom: number;
}

export interface Viewport extends WorldBounds {
  zoom: number;
}

/** At the minimum zoom, the world is as tall as the map. */
function clampZoom(zoom: number, size: Size): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(Math.log2(size.height / WORLD_SIZE), zoom));
}

/** Keeps the poles off screen. `x` is unbounded, because the world repeats. */
export function clampCamera({ x, y, zoom }: CameraPosition, size: Size): CameraPosition {
  'worklet';
  const clampedZoom = clampZoom(zoom, size);
  const halfHeight = size.height / 2 / getWorldScale(clampedZoom);
  return { x, y: Math.min(1 - halfHeight, Math.max(halfHeight, y)), zoom: clampedZoom };
}

export function projectScreenToWorld(point: Point, camera: CameraPosition, size: Size): Point {
  'worklet';
  const scale = getWorldScale(camera.zoom);
  return {
    x: camera.x + (point.x - size.width / 2) / scale,
    y: camera.y + (point.y - size.height / 2) / scale,
  };
}

/** The camera after a zoom that keeps the screen point `focus` over the same ground. */
export function zoomAround(
  camera: CameraPosition,
  focus: Point,
  zoomChange: number,
  size: Size,
): CameraPosition {
  'worklet';
  const zoom = clampZoom(camera.zoom + zoomChange, size);
  const anchor = projectScreenToWorld(focus, camera, size);
  const ratio = 2 ** (camera.zoom - zoom);
  const x = anchor.x + (camera.x - anchor.x) * ratio;
  const y = anchor.y + (camera.y - anchor.y) * ratio;
  return clampCamera({ x, y, zoom }, size);
}

export function getVisibleBounds({ x, y, zoom }: CameraPosition, size: Size): WorldBounds {
  'worklet';
  const halfWidth = size.width / 2 / getWorldScale(zoom);
  const halfHeight = size.height / 2 / getWorldScale(zoom);
  return { minX: x - halfWidth, maxX: x + halfWidth, minY: y - halfHeight, maxY: y + halfHeight };
}

/** The area to load for `camera`. It changes in steps, far less often than the camera. */
export function getViewport(camera: CameraPosition, size: Size): Viewport {
  'worklet';
  const zoom = Math.floor(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const paddedSize = {
    width: size.width + 2 * QUERY_MARGIN,
    height: size.height + 2 * QUERY_MARGIN,
  };
  const bounds = getVisibleBounds({ x: camera.x, y: camera.y, zoom }, paddedSize);
  const step = QUERY_GRID_SIZE / getWorldScale(zoom);
  return {
    zoom,
    minX: Math.floor(bounds.minX / step) * step,
    maxX: Math.ceil(bounds.maxX / step) * step,
    minY: Math.floor(bounds.minY / step) * step,
    maxY: Math.ceil(bounds.maxY / step) * step,
  };
}

/** The level of the pack's clusters to draw at `zoom`. */
export function getClusterLevel(zoom: number): number {
  return Math.floor(zoom < MIN_CITY_ZOOM ? zoom - OVERVIEW_CLUSTER_DELAY : zoom);
}

/** The lowest zoom that draws the clusters of `level`. */
export function getClusterLevelZoom(level: number): number {
  return level < MIN_CITY_ZOOM ? level + OVERVIEW_CLUSTER_DELAY : level;
}

export function containsPoint(bounds: WorldBounds, { x, y }: Point): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}
