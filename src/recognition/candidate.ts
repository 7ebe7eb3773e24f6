import type { SkImage } from '@shopify/react-native-skia';

import { LIKELY_MIN_LIKENESS } from '../domain/outcome';
import type { Point, Size } from '../domain/types';
import { alignRecord, type Alignment } from './alignment';
import { INNER_REGION } from './embedding';
import {
  getArea,
  invertHomography,
  projectPoint,
  UNIT_SQUARE,
  type Homography,
  type Rectangle,
} from './homography';
import { getImageSize } from './imageRenderer';
import { containsPoint, getDistance } from './quad';
import type { ScanContext } from './scanContext';
import { compareCrop, createCrop, type CropPair } from './signals';
import { findVisibleRegion } from './visibleRegion';

const MIN_INNER_AREA = 0.12;

/** A record that was aligned with a canvas in the photo. */
export interface Candidate extends Alignment, CropPair {
  recordIndex: number;
}

/** Returns the visible inner canvas, or all that is visible of a small close-up. */
function findCropRegion(
  { recordToPhoto, comparedRegion }: Alignment,
  photoSize: Size,
): Rectangle | null {
  const innerRegion = findVisibleRegion(INNER_REGION, recordToPhoto, photoSize);
  return innerRegion && getArea(innerRegion) >= MIN_INNER_AREA
    ? innerRegion
    : findVisibleRegion(comparedRegion, recordToPhoto, photoSize);
}

/** Aligns a record from `estimate` and measures its likeness; null when it does not align. */
export async function examineRecord(
  { runtime, photo }: ScanContext,
  recordIndex: number,
  thumbnail: SkImage,
  estimate: Homography,
): Promise<Candidate | null> {
  const alignment = await alignRecord(runtime, photo, thumbnail, estimate);
  if (!alignment) return null;
  const region = findCropRegion(alignment, getImageSize(photo));
  if (!region) return null;
  const photoCrop = await createCrop(runtime, photo, alignment.recordToPhoto, region);
  return { recordIndex, ...alignment, ...(await compareCrop(runtime, photoCrop, thumbnail)) };
}

export function getPhotoCenter(photo: SkImage): Point {
  return { x: photo.width() / 2, y: photo.height() / 2 };
}

/** Tells whether the candidate's canvas covers `point`, which is in photo pixels. */
export function coversPoint({ recordToPhoto }: Candidate, point: Point): boolean {
  return containsPoint(UNIT_SQUARE, projectPoint(invertHomography(recordToPhoto), point));
}

function getVisibleCenter({ recordToPhoto, photoCrop: { region } }: Candidate): Point {
  const center = { x: region.x + region.width / 2, y: region.y + region.height / 2 };
  return projectPoint(recordToPhoto, center);
}

/** Tells whether two candidates claim one canvas, rather than two works side by side. */
function isSameCanvas(first: Candidate, second: Candidate): boolean {
  return (
    coversPoint(first, getVisibleCenter(second)) || coversPoint(second, getVisibleCenter(first))
  );
}

/** Returns the pixel distance from `point` to the candidate's canvas, which is 0 inside it. */
function getDistanceToCanvas({ recordToPhoto }: Candidate, point: Point): number {
  const { x, y } = projectPoint(invertHomography(recordToPhoto), point);
  const nearest = { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
  return getDistance(projectPoint(recordToPhoto, nearest), point);
}

export function compareByLikeness(
  first: { likeness: number },
  second: { likeness: number },
): number {
  return second.likeness - first.likeness;
}

/**
 * Returns the candidates of one canvas, the most alike first. The canvas is the recognizable one
 * nearest `center`, or else that of the most alike candidate.
 */
export function selectCanvas(candidates: readonly Candidate[], center: Point): Candidate[] {
  const ranked = [...candidates].sort(compareByLikeness);
  const [nearest = ranked[0]] = ranked
    .filter(({ likeness }) => likeness >= LIKELY_MIN_LIKENESS)
    .sort(
      (first, second) => getDistanceToCanvas(first, center) - getDistanceToCanvas(second, center),
    );
  return nearest ? ranked.filter((candidate) => isSameCanvas(candidate, nearest)) : [];
}
