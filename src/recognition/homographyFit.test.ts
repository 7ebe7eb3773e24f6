import { projectPoint, type Homography } from './homography';
import { fitRobustHomography, type Correspondence } from './homographyFit';

const PERSPECTIVE: Homography = [0.9, 0.05, 0.04, -0.03, 1.05, 0.02, 0.1, -0.05, 1];
const TOLERANCE = 0.03;

const GRID_POINTS = Array.from({ length: 100 }, (_, index) => ({
  x: (index % 10) / 9,
  y: Math.floor(index / 10) / 9,
}));

/** Every third correspondence points at the mirrored position. */
const CORRESPONDENCES: Correspondence[] = GRID_POINTS.map((source, index) => ({
  source,
  target: index % 3 === 0 ? { x: 1.5 - source.y, y: source.x } : projectPoint(PERSPECTIVE, source),
}));

describe('fitRobustHomography', () => {
  it('recovers a perspective transform despite outliers', () => {
    const { homography } = fitRobustHomography(CORRESPONDENCES, TOLERANCE)!;

    expect(projectPoint(homography, { x: 1, y: 0 })).toEqual({
      x: expect.closeTo(0.8545, 2),
      y: expect.closeTo(-0.0091, 2),
    });
  });

  it('counts only the consistent correspondences as inliers', () => {
    expect(fitRobustHomography(CORRESPONDENCES, TOLERANCE)?.inliers).toHaveLength(66);
  });

  it('stays finite when all points lie on one line', () => {
    const row = GRID_POINTS.slice(0, 10).map((source) => ({ source, target: source }));

    expect(fitRobustHomography(row, TOLERANCE)?.homography.every(Number.isFinite)).toBe(true);
  });

  it.each([0, 3])('returns null for %i correspondences', (count) => {
    expect(fitRobustHomography(CORRESPONDENCES.slice(0, count), TOLERANCE)).toBeNull();
  });
});
