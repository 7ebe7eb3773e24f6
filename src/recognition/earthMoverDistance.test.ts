import { array, assert, integer, property } from 'fast-check';

import { computeEarthMoverDistance } from './earthMoverDistance';

function computeLineCosts(length: number): number[][] {
  return Array.from({ length }, (_, source) =>
    Array.from({ length }, (__, target) => Math.abs(source - target)),
  );
}

/** On a line, the distance is the area between the two cumulative distributions. */
function computeLineDistance(sourceCounts: number[], targetCounts: number[]): number {
  let surplus = 0;
  let area = 0;
  sourceCounts.forEach((count, index) => {
    surplus += count - targetCounts[index]!;
    area += Math.abs(surplus);
  });
  return area / sourceCounts.reduce((sum, count) => sum + count);
}

describe('computeEarthMoverDistance', () => {
  it('undoes a greedy choice that blocks a cheaper plan', () => {
    const costs = [
      [1, 2],
      [2, 100],
    ];

    expect(computeEarthMoverDistance([1, 1], [1, 1], costs)).toBe(2);
  });

  it('agrees with the closed form for points on a line', () => {
    assert(
      property(array(integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 8 }), (counts) => {
        const reversed = [...counts].reverse();

        expect(
          computeEarthMoverDistance(counts, reversed, computeLineCosts(counts.length)),
        ).toBeCloseTo(computeLineDistance(counts, reversed));
      }),
    );
  });
});
