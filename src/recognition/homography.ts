import type { Point, Size } from '../domain/types';

/** A row-major 3 x 3 projective transform, in the element order that Skia uses. */
export type Homography = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

export interface Rectangle extends Size, Point {}

export const IDENTITY: Homography = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export const UNIT_SQUARE: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function createScaling(scaleX: number, scaleY: number = scaleX): Homography {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

/** Returns the transform that maps the unit square onto `rectangle`. */
export function mapUnitSquareTo({ x, y, width, height }: Rectangle): Homography {
  return [width, 0, x, 0, height, y, 0, 0, 1];
}

/** Returns the transform that applies `inner` and then `outer`. */
export function multiplyHomographies(outer: Homography, inner: Homography): Homography {
  const computeElement = (row: number, column: number): number =>
    outer[row * 3]! * inner[column]! +
    outer[row * 3 + 1]! * inner[column + 3]! +
    outer[row * 3 + 2]! * inner[column + 6]!;
  const computeRow = (row: number): [number, number, number] => [
    computeElement(row, 0),
    computeElement(row, 1),
    computeElement(row, 2),
  ];
  return [...computeRow(0), ...computeRow(1), ...computeRow(2)];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    (e * i - f * h) / determinant,
    (c * h - b * i) / determinant,
    (b * f - c * e) / determinant,
    (f * g - d * i) / determinant,
    (a * i - c * g) / determinant,
    (c * d - a * f) / determinant,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}

export function projectPoint(homography: Homography, { x, y }: Point): Point {
  const depth = homography[6] * x + homography[7] * y + homography[8];
  return {
    x: (homography[0] * x + homography[1] * y + homography[2]) / depth,
    y: (homography[3] * x + homography[4] * y + homography[5]) / depth,
  };
}
