import type { Point, Quad } from '../domain/types';
import { projectPoint, type Homography, type Rectangle } from './homography';

// A view from 70 degrees to the side narrows a canvas to a third of its width.
const MAX_ASPECT_CHANGE = 3;
const MAX_OPPOSITE_SIDE_RATIO = 2.2;
const MIN_CORNER_SINE = 0.55;

/** Returns the image of the unit square: top-left, top-right, bottom-right, bottom-left. */
export function projectUnitSquare(homography: Homography): Quad {
  return [
    projectPoint(homography, { x: 0, y: 0 }),
    projectPoint(homography, { x: 1, y: 0 }),
    projectPoint(homography, { x: 1, y: 1 }),
    projectPoint(homography, { x: 0, y: 1 }),
  ];
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getBounds(points: readonly Point[]): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the mean lengths of the horizontal sides and of the vertical sides. */
export function getMeanSides([topLeft, topRight, bottomRight, bottomLeft]: Quad): [number, number] {
  return [
    (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
    (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
  ];
}

/** The sine is negative where the outline turns anticlockwise, as in a mirrored or folded quad. */
function getCornerSine(previous: Point, corner: Point, next: Point): number {
  const crossProduct =
    (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x);
  return crossProduct / (getDistance(previous, corner) * getDistance(corner, next));
}

function isRatioWithin(ratio: number, maxRatio: number): boolean {
  return ratio <= maxRatio && ratio >= 1 / maxRatio;
}

/** Tells whether a camera could see a flat rectangle of `aspectRatio` (width / height) as `quad`. */
export function isPlausibleQuad(quad: Quad, aspectRatio: number): boolean {
  const [a, b, c, d] = quad;
  const [width, height] = getMeanSides(quad);
  const cornerSines = [
    getCornerSine(d, a, b),
    getCornerSine(a, b, c),
    getCornerSine(b, c, d),
    getCornerSine(c, d, a),
  ];
  return (
    cornerSines.every((sine) => sine >= MIN_CORNER_SINE) &&
    isRatioWithin(getDistance(a, b) / getDistance(d, c), MAX_OPPOSITE_SIDE_RATIO) &&
    isRatioWithin(getDistance(a, d) / getDistance(b, c), MAX_OPPOSITE_SIDE_RATIO) &&
    isRatioWithin(width / height / aspectRatio, MAX_ASPECT_CHANGE)
  );
}
