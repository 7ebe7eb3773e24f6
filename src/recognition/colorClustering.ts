export type Color = [number, number, number];

export interface ColorCluster {
  color: Color;
  pixelCount: number;
}

const ITERATION_COUNT = 5;

export function getSquaredColorDistance(first: Color, second: Color): number {
  const x = first[0] - second[0];
  const y = first[1] - second[1];
  const z = first[2] - second[2];
  return x * x + y * y + z * z;
}

export function getMeanColor(colors: readonly Color[]): Color {
  const sum: Color = [0, 0, 0];
  for (const color of colors) {
    sum[0] += color[0];
    sum[1] += color[1];
    sum[2] += color[2];
  }
  return [sum[0] / colors.length, sum[1] / colors.length, sum[2] / colors.length];
}

function groupByNearestCenter(colors: readonly Color[], centers: readonly Color[]): Color[][] {
  const groups = centers.map((): Color[] => []);
  for (const color of colors) {
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < centers.length; index++) {
      const distance = getSquaredColorDistance(color, centers[index]!);
      if (distance < nearestDistance) {
        nearestIndex = index;
        nearestDistance = distance;
      }
    }
    groups[nearestIndex]!.push(color);
  }
  return groups.filter((group) => group.length > 0);
}

/**
 * Runs k-means from evenly spaced samples, so the result is deterministic and two aligned images
 * start from the same points. An image with few colours yields fewer than `clusterCount` clusters.
 */
export function clusterColors(colors: readonly Color[], clusterCount: number): ColorCluster[] {
  // The golden ratio spreads the samples over both axes of a row-major image.
  const seeds = Array.from(
    { length: clusterCount },
    (_, index) => colors[Math.floor((((index + 0.5) * 0.618034) % 1) * colors.length)]!,
  );
  let groups = groupByNearestCenter(colors, seeds);
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) {
    groups = groupByNearestCenter(colors, groups.map(getMeanColor));
  }
  return groups.map((group) => ({ color: getMeanColor(group), pixelCount: group.length }));
}
