import { projectPoint } from '../../recognition/homography';
import { getAlignment, getPhotoPlacement } from './photoPlacement';

const PHOTO = { width: 1000, height: 2000 };
const PANE = { width: 200, height: 200 };

function createQuad(left, top, right, bottom) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

it('fits the whole photo when no canvas was located', () => {
  expect(getPhotoPlacement(PHOTO, null, PANE)).toEqual({ x: 50, y: 0, width: 100, height: 200 });
});

it('centres the located canvas in the pane', () => {
  const { x, width } = getPhotoPlacement(PHOTO, createQuad(0.2, 0.4, 0.6, 0.6), PANE);
  expect(x + 0.4 * width).toBeCloseTo(100);
});

it('keeps the photo against the edge for a canvas in its corner', () => {
  expect(getPhotoPlacement(PHOTO, createQuad(0, 0, 0.4, 0.2), PANE)).toMatchObject({ x: 0, y: 0 });
});

it('aligns the last canvas corner with the last pane corner', () => {
  const alignment = getAlignment(createQuad(0.2, 0.4, 0.6, 0.6), PANE);
  expect(projectPoint(alignment, { x: 0.2, y: 0.6 })).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(200),
  });
});
