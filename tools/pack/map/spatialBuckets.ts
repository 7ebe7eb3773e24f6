import type { SpherePoint } from '../../../src/pack/map/mapFormat';

/** A split bucket keeps at least half of this, which exceeds the app's largest nearest query. */
const BUCKET_CAPACITY = 128;
const GROUP_CAPACITY = 64 * BUCKET_CAPACITY;
const AXES = [0, 1, 2] as const;

export interface BucketPoint {
  museumIndex: number;
  position: SpherePoint;
}

export interface Bucket {
  ranges: [min: number, max: number][];
  points: BucketPoint[];
}

export interface BucketGroup {
  ranges: Bucket['ranges'];
  buckets: Bucket[];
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

/** Two levels of a k-d tree: groups of up to 64 buckets, and buckets of up to 128 points. */
export function buildBucketGroups(points: BucketPoint[]): BucketGroup[] {
  if (points.length === 0) return [];
  return splitBucket(points, GROUP_CAPACITY).map((group) => ({
    ranges: group.ranges,
    buckets: splitBucket(group.points, BUCKET_CAPACITY),
  }));
}
