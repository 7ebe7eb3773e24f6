import { computeCenterSimilarity, computeComposition } from './composition';
import { GRID_SIZE, type DescriptorGrid } from './descriptors';
import { listInliers, type HomographyFit } from './homographyFit';

const MIN_INLIER_COUNT = 77;
// A similar portrait, or a record that shares only a frame, earns up to about 160 inliers.
const UNAMBIGUOUS_INLIER_COUNT = 175;
// Fewer inliers must be precise, which those of a similar portrait are not.
const PRECISE_TOLERANCE = 0.2 / GRID_SIZE;
// A frame's inliers are precise too, so the middle of the view must make up the rest of this score.
const MIN_AGREEMENT_SCORE = 120;
const SCORE_PER_CENTER_SIMILARITY = 100;
// Motion blur makes inliers imprecise, but leaves the middle and the tiles this similar.
const MIN_BLURRED_SIMILARITY = 0.72;

/** Tells whether `fit` shows the same picture in two aligned views, rather than a similar one. */
export function isSamePicture(
  recordDescriptors: DescriptorGrid,
  photoDescriptors: DescriptorGrid,
  { homography, inliers }: HomographyFit,
): boolean {
  if (inliers.length >= UNAMBIGUOUS_INLIER_COUNT) return true;
  if (inliers.length < MIN_INLIER_COUNT) return false;
  const centerSimilarity = computeCenterSimilarity(recordDescriptors, photoDescriptors);
  const preciseCount = listInliers(inliers, homography, PRECISE_TOLERANCE).length;
  if (preciseCount >= MIN_INLIER_COUNT) {
    return preciseCount + centerSimilarity * SCORE_PER_CENTER_SIMILARITY >= MIN_AGREEMENT_SCORE;
  }
  return (
    centerSimilarity >= MIN_BLURRED_SIMILARITY &&
    computeComposition(recordDescriptors, photoDescriptors) >= MIN_BLURRED_SIMILARITY
  );
}
