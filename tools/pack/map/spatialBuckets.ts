import type { SpherePoint } from '../../../src/pack/map/mapFormat';

/** A split bucket keeps at least half of this, which exceeds the app's largest nearest query. */
const MIN_BUCKET_CAPACITY = 128;
const AXES = [0, 1, 2] as const;

export interface BucketPoint {
  museumIndex: number;
  position: SpherePoint;
}

export interface Bucket {
  ranges: [min: number, max: number][];
  points: BucketPoint[];
}

function getRange(points: BucketPoint[], axis: 0 | 1 | 2): [number, number] {
  let min = Infinity;
  let max = -Infinity;
  for (const { position } of points) {
    min = Math.min(min, position[axis]);
    max = Math.max(max, position[axis]);
  }
  return [min, max];
}

function splitBucket(points: BucketPoint[], capacity: number): Bucket[] {
  const ranges = AXES.map((axis) => getRange(points, axis));
  if (points.length <= capacity) return [{ ranges, points }];
  const lengths = ranges.map(([min, max]) => max - min);
  const axis = AXES[lengths.indexOf(Math.max(...lengths))]!;
  const sorted = [...points].sort((a, b) => a.position[axis] - b.position[axis]);
  const middle = sorted.length >> 1;
  return [sorted.slice(0, middle), sorted.slice(middle)].flatMap((half) =>
    splitBucket(half, capacity),
  );
}

/**
 * The leaves of a k-d tree. A nearest query reads every bucket's box and a few buckets' points, so
 * a capacity near the square root of the point count minimizes its cost.
 */
export function buildBuckets(points: BucketPoint[]): Bucket[] {
  if (points.length === 0) return [];
  return splitBucket(points, Math.max(MIN_BUCKET_CAPACITY, Math.sqrt(points.length)));
}
