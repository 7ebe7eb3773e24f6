import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../domain/types';
import { toExactBuffer } from './arrayBuffers';
import { getImageSize, readPixels } from './imageRenderer';
import { PhotoError } from './photoError';
import type { SkiaApi } from './runtime';

// Decoding takes 4 bytes a pixel, and mipmaps a third more.
const MAX_PIXEL_COUNT = 64_000_000;
const MAX_ASPECT_RATIO = 40;
const MIN_IMAGE_SIDE = 32;

function checkSize({ width, height }: Size): void {
  const shortSide = Math.min(width, height);
  const longSide = Math.max(width, height);
  const description = `image is ${width} x ${height} pixels`;
  if (width * height > MAX_PIXEL_COUNT) {
    throw new PhotoError('tooLarge', `${description}, more than ${MAX_PIXEL_COUNT} in all`);
  }
  if (longSide < MIN_IMAGE_SIDE) {
    throw new PhotoError('tooSmall', `${description}, less than ${MIN_IMAGE_SIDE} on each side`);
  }
  if (longSide > shortSide * MAX_ASPECT_RATIO) {
    throw new PhotoError('tooSmall', `${description}, narrower than 1:${MAX_ASPECT_RATIO}`);
  }
}

/**
 * Decodes an image upright; Skia applies the EXIF orientation. The caller disposes the result.
 * @throws PhotoError
 */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  if (bytes.length === 0) throw new PhotoError('empty', 'image has 0 bytes');
  const data = skia.Data.fromBytes(new Uint8Array(toExactBuffer(bytes)));
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new PhotoError('undecodable', `image of ${bytes.length} bytes has no known format`);
  }
  try {
    // Skia has read only the header so far, so an oversized image is never allocated.
    checkSize(getImageSize(image));
    if (!readPixels(image, { width: 1, height: 1 })) {
      throw new PhotoError('undecodable', `image of ${bytes.length} bytes has corrupt pixel data`);
    }
    return image;
  } catch (error) {
    image.dispose();
    throw error;
  }
}

/** Decodes `bytes` for the duration of `process`. */
export async function withDecodedImage<Result>(
  skia: SkiaApi,
  bytes: Uint8Array,
  process: (image: SkImage) => Promise<Result>,
): Promise<Result> {
  const image = decodeImage(skia, bytes);
  try {
    return await process(image);
  } finally {
    image.dispose();
  }
}
