import type { Point, Quad, Size } from '../../domain/types';
import {
  createScaling,
  invertHomography,
  multiplyHomographies,
  type Homography,
} from '../../recognition/homography';
import { fitHomography } from '../../recognition/homographyFit';

/** The canvas with its frame and some wall, as a multiple of the canvas's size. */
const CONTEXT_RATIO = 1.35;

const UNIT_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export interface Placement extends Point, Size {}

function getVisibleRange(values: number[]): { center: number; length: number } {
  const min = Math.max(0, Math.min(...values));
  const max = Math.min(1, Math.max(...values));
  return { center: (min + max) / 2, length: Math.min(1, (max - min) * CONTEXT_RATIO) };
}

/** Centres `focus` (0 to 1) in the pane, without uncovering an edge that the photo can cover. */
function getOffset(focus: number, photoLength: number, paneLength: number): number {
  const slack = paneLength - photoLength;
  if (slack >= 0) return slack / 2;
  return Math.min(0, Math.max(slack, paneLength / 2 - focus * photoLength));
}

/** Where to draw the photo so that the matched canvas, or else the whole photo, fills `pane`. */
export function getPhotoPlacement(photo: Size, canvasQuad: Quad | null, pane: Size): Placement {
  const quad = canvasQuad ?? UNIT_QUAD;
  const horizontal = getVisibleRange(quad.map(({ x }) => x));
  const vertical = getVisibleRange(quad.map(({ y }) => y));
  const scale = Math.min(
    pane.width / (photo.width * horizontal.length),
    pane.height / (photo.height * vertical.length),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: getOffset(horizontal.center, width, pane.width),
    y: getOffset(vertical.center, height, pane.height),
    width,
    height,
  };
}

/** Maps the photo's unit square so that the matched canvas covers `pane`. */
export function getAlignment(canvasQuad: Quad | null, pane: Size): Homography {
  const correspondences = UNIT_QUAD.map((source, index) => ({
    source,
    target: canvasQuad?.[index] ?? source,
  }));
  // With a stiffness of 0, the fit passes exactly through the four corners.
  const canvasToPhoto = fitHomography(correspondences, 0);
  return multiplyHomographies(
    createScaling(pane.width, pane.height),
    invertHomography(canvasToPhoto),
  );
}
