import { mapUnitSquareTo, UNIT_SQUARE } from './homography';
import { findVisibleRegion } from './visibleRegion';

const PHOTO_SIZE = { width: 400, height: 300 };

describe('findVisibleRegion', () => {
  it.each([
    ['all of a canvas inside the photo', 100, { x: 0, y: 0, width: 1, height: 1 }],
    [
      'the right half of a canvas cut by the left edge',
      -100,
      { x: 0.5, y: 0, width: 0.5, height: 1 },
    ],
    ['nothing of a canvas outside the photo', 500, null],
  ])('returns %s', (_, x, expected) => {
    const recordToPhoto = mapUnitSquareTo({ x, y: 50, width: 200, height: 200 });

    expect(findVisibleRegion(UNIT_SQUARE, recordToPhoto, PHOTO_SIZE)).toEqual(expected);
  });
});
