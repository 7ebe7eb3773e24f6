import type { SkImage } from '@shopify/react-native-skia';

import type { Homography } from './homography';
import { renderBlurredPixels, renderPixels } from './imageRenderer';
import type { RecognitionRuntime } from './runtime';

const VIEW_SIZE = 160;
// The descriptors tolerate the difference in sharpness above this resolution.
const MAX_BLURRED_DETAIL_SIDE = 110;
export const GRID_SIZE = 20;
export const CELL_COUNT = GRID_SIZE * GRID_SIZE;
export const DESCRIPTOR_LENGTH = 64;

/** One unit vector of `DESCRIPTOR_LENGTH` values for each cell of a view, in row-major order. */
export type DescriptorGrid = Float32Array;

/**
 * Describes the quad of `image` onto which `viewToImage` maps the unit square, with no more detail
 * than `detailSide` pixels a side can hold.
 */
export async function computeDescriptors(
  { skia, modelRunner }: RecognitionRuntime,
  image: SkImage,
  viewToImage: Homography,
  detailSide = VIEW_SIZE,
): Promise<DescriptorGrid> {
  const pixels =
    detailSide < MAX_BLURRED_DETAIL_SIDE
      ? renderBlurredPixels(skia, image, viewToImage, VIEW_SIZE, Math.ceil(detailSide))
      : renderPixels(skia, image, viewToImage, VIEW_SIZE);
  return new Float32Array(await modelRunner.runModel('descriptor', [pixels]));
}
