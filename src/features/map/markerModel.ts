import { getWorldScale, projectToWorld, wrapNear } from '../../domain/mercator';
import type { Point } from '../../domain/types';
import { MAX_ZOOM } from '../../pack/map/mapFormat';
import type { MapMuseum } from '../../pack/map/mapMuseum';
import type { MapMarker } from '../../pack/map/markers';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { getClusterLevel, getClusterLevelZoom } from './viewport';

/** Splitting by one level often leaves one cluster; two levels always show a visible change. */
const MIN_EXPANSION_LEVEL_COUNT = 2;

export interface Marker extends MapMarker {
  /** Stable while the marker is on screen, across zooms and filters. */
  key: string;
  /** In screen points. */
  diameter: number;
  hasFinds: boolean;
}

export function sortByLeafIndex(museums: MapMuseum[]): MapMuseum[] {
  return [...museums].sort((a, b) => a.leafIndex - b.leafIndex);
}

function findLowerBound(sortedMuseums: MapMuseum[], leafIndex: number): number {
  let low = 0;
  let high = sortedMuseums.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedMuseums[middle]!.leafIndex < leafIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The members of `marker` among `sortedMuseums`, which are in leaf order. */
export function selectMembers(marker: MapMarker, sortedMuseums: MapMuseum[]): MapMuseum[] {
  return sortedMuseums.slice(
    findLowerBound(sortedMuseums, marker.firstLeafIndex),
    findLowerBound(sortedMuseums, marker.lastLeafIndex + 1),
  );
}

/** Reduces each marker to its members among `sortedMuseums`, so a filter needs no new clustering. */
function filterMarkers(markers: MapMarker[], sortedMuseums: MapMuseum[]): MapMarker[] {
  return markers.flatMap((marker) => {
    const members = selectMembers(marker, sortedMuseums);
    if (members.length === 0) return [];
    const topMuseum = members.reduce((a, b) => (a.museumIndex < b.museumIndex ? a : b));
    const positions = members.map(projectToWorld);
    const x = positions.reduce((sum, position) => sum + position.x, 0) / members.length;
    const y = positions.reduce((sum, position) => sum + position.y, 0) / members.length;
    return [{ ...marker, x: wrapNear(x, marker.x), y, museumCount: members.length, topMuseum }];
  });
}

function getDiameter({ museumCount, topMuseum }: MapMarker, hasFinds: boolean): number {
  if (museumCount === 1) return topMuseum.hasChecklist || hasFinds ? 34 : 26;
  if (museumCount < 10) return 30;
  if (museumCount < 100) return 34;
  return museumCount < 1000 ? 38 : 44;
}

/** `visitedMuseums` and `filterMuseums` are in leaf order. */
export function createMarkers(
  packMarkers: MapMarker[],
  visitedMuseums: MapMuseum[],
  filterMuseums: MapMuseum[] | null,
): Marker[] {
  const markers = filterMuseums ? filterMarkers(packMarkers, filterMuseums) : packMarkers;
  const eligibleMuseums = filterMuseums && new Set(filterMuseums.map(({ id }) => id));
  const markedMuseums = visitedMuseums.filter(({ id }) => eligibleMuseums?.has(id) ?? true);
  return markers.map((marker) => {
    const hasFinds = selectMembers(marker, markedMuseums).length > 0;
    return {
      ...marker,
      key: `${marker.topMuseum.id}/${Math.floor(marker.x)}`,
      diameter: getDiameter(marker, hasFinds),
      hasFinds,
    };
  });
}

/** The nearest marker whose touch target contains the world point `touch` at `zoom`. */
export function findMarkerAt(markers: Marker[], touch: Point, zoom: number): Marker | undefined {
  let nearest: Marker | undefined;
  let nearestDistance = MIN_TOUCH_SIZE / 2 / getWorldScale(zoom);
  for (const marker of markers) {
    const distance = Math.hypot(marker.x - touch.x, marker.y - touch.y);
    if (distance <= nearestDistance) [nearest, nearestDistance] = [marker, distance];
  }
  return nearest;
}

/** The zoom that splits `cluster`, or null when its members are coincident. */
export function getExpansionZoom(cluster: MapMarker, zoom: number): number | null {
  if (cluster.maxZoom >= MAX_ZOOM) return null;
  const minLevel = getClusterLevel(zoom) + MIN_EXPANSION_LEVEL_COUNT;
  return getClusterLevelZoom(Math.min(MAX_ZOOM, Math.max(cluster.maxZoom + 1, minLevel)));
}
