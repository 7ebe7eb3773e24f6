import type { SkImage } from '@shopify/react-native-skia';

import { matchCells } from './cellMatching';
import { computeDescriptors, GRID_SIZE, type DescriptorGrid } from './descriptors';
import {
  getArea,
  invertHomography,
  mapUnitSquareTo,
  multiplyHomographies,
  projectPoint,
  UNIT_SQUARE,
  type Homography,
  type Rectangle,
} from './homography';
import { fitRobustHomography, type HomographyFit } from './homographyFit';
import { getImageSize, mapUnitSquareToImage } from './imageRenderer';
import { getDistance, isPlausibleQuad, projectUnitSquare } from './quad';
import type { RecognitionRuntime } from './runtime';
import { isSamePicture } from './samePicture';
import { findVisibleRegion } from './visibleRegion';

const INLIER_TOLERANCE = 0.5 / GRID_SIZE;
const CONVERGED_SHIFT = 0.3 / GRID_SIZE;
// A true match gains inliers as the view is rectified, so each pass demands more of them.
const MIN_INLIER_COUNTS = [10, 40, 72];
const MIN_VISIBLE_AREA = 0.025;

/** A record's view and the photo's view of the same region. */
export interface ViewComparison {
  recordDescriptors: DescriptorGrid;
  photoDescriptors: DescriptorGrid;
  matchCount: number;
  fit: HomographyFit | null;
}

export interface Alignment {
  /** From the record's unit square to photo pixels. */
  recordToPhoto: Homography;
  /** The part of the record that `comparison` covers. */
  comparedRegion: Rectangle;
  comparison: ViewComparison;
}

export function describeRegion(
  runtime: RecognitionRuntime,
  image: SkImage,
  recordToImage: Homography,
  region: Rectangle,
  detailSide?: number,
): Promise<DescriptorGrid> {
  const viewToImage = multiplyHomographies(recordToImage, mapUnitSquareTo(region));
  return computeDescriptors(runtime, image, viewToImage, detailSide);
}

export async function compareViews(
  { modelRunner }: RecognitionRuntime,
  recordDescriptors: DescriptorGrid,
  photoDescriptors: DescriptorGrid,
): Promise<ViewComparison> {
  const correspondences = await matchCells(modelRunner, recordDescriptors, photoDescriptors);
  const fit = fitRobustHomography(correspondences, INLIER_TOLERANCE);
  return { recordDescriptors, photoDescriptors, matchCount: correspondences.length, fit };
}

function getMeanShift({ homography, inliers }: HomographyFit): number {
  const shifts = inliers.map(({ source }) => getDistance(source, projectPoint(homography, source)));
  return shifts.reduce((sum, shift) => sum + shift, 0) / shifts.length;
}

/** Applies `correction`, which is in the unit square of `region`, to `recordToPhoto`. */
function applyCorrection(
  recordToPhoto: Homography,
  region: Rectangle,
  correction: Homography,
): Homography {
  const viewToRecord = mapUnitSquareTo(region);
  return [viewToRecord, correction, invertHomography(viewToRecord)].reduce(
    multiplyHomographies,
    recordToPhoto,
  );
}

/**
 * Refines `estimate` by rectifying the photo with it and matching the result to the record.
 * Resolves to null when too few cells agree, or when no camera could produce the homography.
 */
export async function alignRecord(
  runtime: RecognitionRuntime,
  photo: SkImage,
  thumbnail: SkImage,
  estimate: Homography,
): Promise<Alignment | null> {
  const region = findVisibleRegion(UNIT_SQUARE, estimate, getImageSize(photo));
  if (!region || getArea(region) < MIN_VISIBLE_AREA) return null;
  const aspectRatio = (thumbnail.width() * region.width) / (thumbnail.height() * region.height);
  const isPlausible = (recordToPhoto: Homography): boolean => {
    const viewToPhoto = multiplyHomographies(recordToPhoto, mapUnitSquareTo(region));
    return isPlausibleQuad(projectUnitSquare(viewToPhoto), aspectRatio);
  };
  if (!isPlausible(estimate)) return null;

  const recordToThumbnail = mapUnitSquareToImage(thumbnail);
  const recordDescriptors = await describeRegion(runtime, thumbnail, recordToThumbnail, region);
  // A close-up shows detail that the thumbnail lacks, which would only lower the similarity.
  const recordSide = Math.sqrt(getArea(region) * getArea(getImageSize(thumbnail)));
  let recordToPhoto = estimate;
  for (const [pass, minInlierCount] of MIN_INLIER_COUNTS.entries()) {
    const photoDescriptors = await describeRegion(
      runtime,
      photo,
      recordToPhoto,
      region,
      recordSide,
    );
    const comparison = await compareViews(runtime, recordDescriptors, photoDescriptors);
    const { fit } = comparison;
    if (!fit || fit.inliers.length < minInlierCount) return null;
    recordToPhoto = applyCorrection(recordToPhoto, region, fit.homography);
    if (!isPlausible(recordToPhoto)) return null;
    const isFinal = pass === MIN_INLIER_COUNTS.length - 1 || getMeanShift(fit) < CONVERGED_SHIFT;
    if (isFinal && isSamePicture(recordDescriptors, photoDescriptors, fit)) {
      return { recordToPhoto, comparedRegion: region, comparison };
    }
  }
  return null;
}
