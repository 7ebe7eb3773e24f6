import { clampCamera, getViewport, projectScreenToWorld, zoomAround } from './viewport';

const SIZE = { width: 400, height: 1024 };
const CAMERA = { x: 0.5, y: 0.4, zoom: 10 };

it('keeps the ground under the focus of a zoom', () => {
  const focus = { x: 50, y: 700 };
  const before = projectScreenToWorld(focus, CAMERA, SIZE);
  const after = projectScreenToWorld(focus, zoomAround(CAMERA, focus, 1.3, SIZE), SIZE);
  expect(after).toEqual({ x: expect.closeTo(before.x, 12), y: expect.closeTo(before.y, 12) });
});

it('does not move for a zoom beyond the maximum', () => {
  const camera = { x: 0.5, y: 0.5, zoom: 18 };
  expect(zoomAround(camera, { x: 0, y: 0 }, 1, SIZE)).toEqual(camera);
});

it('stops zooming out when the world fills the height', () => {
  expect(clampCamera({ x: 0.5, y: 0.1, zoom: 0 }, SIZE)).toEqual({ x: 0.5, y: 0.5, zoom: 2 });
});

it('lets the camera pass the antimeridian', () => {
  expect(clampCamera({ ...CAMERA, x: 1.2 }, SIZE).x).toBe(1.2);
});

it('keeps the viewport during a pan of a few points', () => {
  expect(getViewport({ ...CAMERA, x: 0.50001 }, SIZE)).toEqual(getViewport(CAMERA, SIZE));
});
