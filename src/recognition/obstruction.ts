import type { Candidate } from './candidate';
import type { Rectangle } from './homography';
import { withThumbnail, type ScanContext } from './scanContext';
import { compareCrop, createCrop } from './signals';

const SUBREGION_SHARE = 0.6;

/** Returns the left, right, upper and lower parts of `region`. */
function listSubregions(region: Rectangle): Rectangle[] {
  const width = region.width * SUBREGION_SHARE;
  const height = region.height * SUBREGION_SHARE;
  return [
    { ...region, width },
    { ...region, width, x: region.x + region.width - width },
    { ...region, height },
    { ...region, height, y: region.y + region.height - height },
  ];
}

/**
 * Measures a canvas of which a reflection or a visitor hides one side: the mean of the candidate's
 * likeness and that of its most alike subregion. From a likeness under 0.70 the mean stays under
 * 0.85, so a match that rests on a subregion can be Likely but never Verified.
 */
export function measureObstructedLikeness(
  context: ScanContext,
  { recordIndex, recordToPhoto, photoCrop, likeness }: Candidate,
): Promise<number> {
  const { runtime, photo } = context;
  return withThumbnail(context, recordIndex, async (thumbnail) => {
    let maxLikeness = likeness;
    for (const subregion of listSubregions(photoCrop.region)) {
      const crop = await createCrop(runtime, photo, recordToPhoto, subregion);
      maxLikeness = Math.max(maxLikeness, (await compareCrop(runtime, crop, thumbnail)).likeness);
    }
    return (likeness + maxLikeness) / 2;
  });
}
