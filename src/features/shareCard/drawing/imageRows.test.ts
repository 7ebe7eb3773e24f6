import fc from 'fast-check';

import { layOutImages } from './imageRows';

const BOUNDS = { width: 900, height: 600 };
const TOLERANCE = 1e-6;
const aspectRatioLists = fc.array(fc.double({ min: 0.1, max: 12, noNaN: true }), {
  minLength: 1,
  maxLength: 12,
});

it('gives a panorama the full width', () => {
  expect(layOutImages([6], BOUNDS, 30)).toEqual({
    rectangles: [{ x: 0, y: 0, width: 900, height: 150 }],
    height: 150,
  });
});

it('keeps the aspect ratio of every image', () => {
  fc.assert(
    fc.property(aspectRatioLists, (aspectRatios) => {
      const { rectangles } = layOutImages(aspectRatios, BOUNDS, 30);
      expect(rectangles.map(({ width, height }) => width / height)).toEqual(
        aspectRatios.map((aspectRatio) => expect.closeTo(aspectRatio)),
      );
    }),
  );
});

it('keeps every image within the bounds', () => {
  fc.assert(
    fc.property(aspectRatioLists, (aspectRatios) => {
      for (const { x, y, width, height } of layOutImages(aspectRatios, BOUNDS, 30).rectangles) {
        expect(Math.min(x, y, 900 - x - width, 600 - y - height)).toBeGreaterThan(-TOLERANCE);
      }
    }),
  );
});
