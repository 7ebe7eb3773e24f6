import type { Homography } from './homography';
import { isPlausibleQuad, projectUnitSquare } from './quad';

describe('isPlausibleQuad', () => {
  it.each<[string, Homography, boolean]>([
    ['a frontal view', [100, 0, 0, 0, 100, 0, 0, 0, 1], true],
    ['a view from the side', [70, 0, 0, 10, 100, 0, 0.3, 0, 1], true],
    ['a mirror image', [-100, 0, 0, 0, 100, 0, 0, 0, 1], false],
    ['a sliver', [10, 0, 0, 0, 100, 0, 0, 0, 1], false],
    ['a strong shear', [100, 200, 0, 0, 100, 0, 0, 0, 1], false],
    ['a corner behind the camera', [100, 0, 0, 0, 100, 0, -0.7, -0.7, 1], false],
    ['a degenerate transform', [0, 0, 0, 0, 0, 0, 0, 0, 0], false],
  ])('judges %s of a square canvas', (_, homography, expected) => {
    expect(isPlausibleQuad(projectUnitSquare(homography), 1)).toBe(expected);
  });
});
