import type { SkImage } from '@shopify/react-native-skia';

import type { Homography } from './homography';
import { renderPixels } from './imageRenderer';
import type { RecognitionRuntime } from './runtime';

const VIEW_SIZE = 160;
export const GRID_SIZE = 20;
export const CELL_COUNT = GRID_SIZE * GRID_SIZE;
export const DESCRIPTOR_LENGTH = 64;

/** One unit vector of `DESCRIPTOR_LENGTH` values for each cell of a view, in row-major order. */
export type DescriptorGrid = Float32Array;

/** Describes the quad of `image` onto which `viewToImage` maps the unit square. */
export async function computeDescriptors(
  { skia, modelRunner }: RecognitionRuntime,
  image: SkImage,
  viewToImage: Homography,
): Promise<DescriptorGrid> {
  const pixels = renderPixels(skia, image, viewToImage, VIEW_SIZE);
  return new Float32Array(await modelRunner.runModel('descriptor', [pixels]));
}
