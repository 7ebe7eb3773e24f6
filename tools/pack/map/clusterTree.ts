import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import { projectToWorld, WORLD_SIZE } from '../../../src/domain/mercator';
import type { Coordinates, Point } from '../../../src/domain/types';
import { MAX_ZOOM } from '../../../src/pack/map/mapFormat';

/** In screen points; wider than the largest cluster marker. */
const CLUSTER_RADIUS = 48;

type MuseumPoint = { museumIndex: number };
type ClusterIndex = Supercluster<MuseumPoint, object>;

export interface ClusterNode extends Point {
  minZoom: number;
  maxZoom: number;
  firstLeafIndex: number;
  museumCount: number;
  /** The lowest index among the members, which is the best-known one. */
  topMuseumIndex: number;
}

export interface ClusterTree {
  nodes: ClusterNode[];
  /** Museum indexes in depth-first order. */
  leaves: number[];
}

export function createClusterIndex(museums: Coordinates[]): ClusterIndex {
  const options = { extent: WORLD_SIZE, radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM };
  return new Supercluster<MuseumPoint, object>(options).load(
    museums.map(({ lat, lon }, museumIndex) => ({
      type: 'Feature',
      properties: { museumIndex },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );
}

/** Lists every marker once, with the range of zooms at which it is drawn. */
export function buildClusterTree(museums: Coordinates[]): ClusterTree {
  const index = createClusterIndex(museums);
  const nodes: ClusterNode[] = [];
  const leaves: number[] = [];

  function visitFeature(
    { properties, geometry }: ClusterFeature<object> | PointFeature<MuseumPoint>,
    minZoom: number,
  ): number {
    const firstLeafIndex = leaves.length;
    let maxZoom = MAX_ZOOM;
    let topMuseumIndex = Infinity;
    if ('cluster' in properties) {
      maxZoom = index.getClusterExpansionZoom(properties.cluster_id) - 1;
      for (const child of index.getChildren(properties.cluster_id)) {
        topMuseumIndex = Math.min(topMuseumIndex, visitFeature(child, maxZoom + 1));
      }
    } else {
      topMuseumIndex = properties.museumIndex;
      leaves.push(properties.museumIndex);
    }
    if (minZoom <= MAX_ZOOM) {
      const [lon, lat] = geometry.coordinates as [number, number];
      const museumCount = leaves.length - firstLeafIndex;
      const position = projectToWorld({ lat, lon });
      nodes.push({ ...position, minZoom, maxZoom, firstLeafIndex, museumCount, topMuseumIndex });
    }
    return topMuseumIndex;
  }

  for (const feature of index.getClusters([-180, -90, 180, 90], 0)) visitFeature(feature, 0);
  if (leaves.length !== museums.length) {
    throw new Error(`the cluster tree has ${leaves.length} leaves for ${museums.length} museums`);
  }
  return { nodes, leaves };
}
