import { sampleEvenly } from './sampling';

export type Color = [number, number, number];

/** The indices of the colours in one cluster. */
export type Cluster = number[];

const ITERATION_COUNT = 5;

export function getSquaredColorDistance(first: Color, second: Color): number {
  const x = first[0] - second[0];
  const y = first[1] - second[1];
  const z = first[2] - second[2];
  return x * x + y * y + z * z;
}

export function getMeanColor(colors: readonly Color[], cluster: Cluster): Color {
  const sum: Color = [0, 0, 0];
  for (const index of cluster) {
    const color = colors[index]!;
    sum[0] += color[0];
    sum[1] += color[1];
    sum[2] += color[2];
  }
  return [sum[0] / cluster.length, sum[1] / cluster.length, sum[2] / cluster.length];
}

function groupByNearestCenter(colors: readonly Color[], centers: readonly Color[]): Cluster[] {
  const clusters = centers.map((): Cluster => []);
  colors.forEach((color, colorIndex) => {
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < centers.length; index++) {
      const distance = getSquaredColorDistance(color, centers[index]!);
      if (distance < nearestDistance) {
        nearestIndex = index;
        nearestDistance = distance;
      }
    }
    clusters[nearestIndex]!.push(colorIndex);
  });
  return clusters.filter((cluster) => cluster.length > 0);
}

/** Runs k-means from fixed samples. Few distinct colours yield fewer than `clusterCount` clusters. */
export function clusterColors(colors: readonly Color[], clusterCount: number): Cluster[] {
  let clusters = groupByNearestCenter(colors, sampleEvenly(colors, clusterCount));
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) {
    const centers = clusters.map((cluster) => getMeanColor(colors, cluster));
    clusters = groupByNearestCenter(colors, centers);
  }
  return clusters;
}
