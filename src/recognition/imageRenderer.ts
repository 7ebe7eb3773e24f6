import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkImage,
  TileMode,
} from '@shopify/react-native-skia';

import type { Size } from '../domain/types';
import {
  createScaling,
  invertHomography,
  mapUnitSquareTo,
  multiplyHomographies,
  type Homography,
} from './homography';
import { getBounds, getMeanSides, projectUnitSquare } from './quad';
import type { SkiaApi } from './runtime';

// Importing Skia's enums would load its native module in Node; the types check these values.
const RGBA_8888: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED: AlphaType.Premul = 2;
const CLAMP: TileMode.Clamp = 0;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
const WEBP: ImageFormat.WEBP = 6;

export const BYTES_PER_PIXEL = 4;
// Skia's bilinear filter starts to alias beyond this reduction.
const MAX_UNFILTERED_REDUCTION = 1.6;

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Returns the transform from the unit square to the pixels of `image`. */
export function mapUnitSquareToImage(image: SkImage): Homography {
  return createScaling(image.width(), image.height());
}

/** Calls `read` and then frees the native memory of `image`. */
export function consumeImage<Result>(image: SkImage, read: (image: SkImage) => Result): Result {
  try {
    return read(image);
  } finally {
    image.dispose();
  }
}

/** Returns RGBA bytes from the top-left corner, or null when a lazy decode fails. */
export function readPixels(image: SkImage, size: Size): Uint8Array | null {
  const format = { ...size, colorType: RGBA_8888, alphaType: PREMULTIPLIED };
  return image.readPixels(0, 0, format) as Uint8Array | null;
}

export function encodeWebp(image: SkImage, quality: number): Uint8Array {
  return image.encodeToBytes(WEBP, quality);
}

/**
 * Renders the quad of `image` onto which `viewToImage` maps the unit square. Edge pixels extend
 * beyond the image, and transparent pixels become white. The caller disposes the result.
 */
export function renderImage(
  skia: SkiaApi,
  image: SkImage,
  viewToImage: Homography,
  { width, height }: Size,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate a surface of ${width} x ${height} pixels`);
  const shader = image.makeShaderOptions(CLAMP, CLAMP, LINEAR_FILTER, NEAREST_MIPMAP);
  const paint = skia.Paint();
  try {
    const canvas = surface.getCanvas();
    paint.setShader(shader);
    canvas.clear(skia.Color('white'));
    canvas.concat([
      ...multiplyHomographies(createScaling(width, height), invertHomography(viewToImage)),
    ]);
    canvas.drawPaint(paint);
    return surface.makeImageSnapshot();
  } finally {
    paint.dispose();
    shader.dispose();
    surface.dispose();
  }
}

/** Skia skips mipmaps under perspective, so a large quad is first reduced by an affine draw. */
function renderAntialiasedImage(
  skia: SkiaApi,
  image: SkImage,
  viewToImage: Homography,
  size: Size,
): SkImage {
  const hasPerspective = viewToImage[6] !== 0 || viewToImage[7] !== 0;
  const quad = projectUnitSquare(viewToImage);
  const [quadWidth, quadHeight] = getMeanSides(quad);
  const reduction = Math.max(quadWidth / size.width, quadHeight / size.height);
  if (!hasPerspective || reduction <= MAX_UNFILTERED_REDUCTION) {
    return renderImage(skia, image, viewToImage, size);
  }
  const bounds = getBounds(quad);
  const boundsToImage = mapUnitSquareTo(bounds);
  const reducedSize = {
    width: Math.ceil((size.width * bounds.width) / Math.max(quadWidth, bounds.width / 2)),
    height: Math.ceil((size.height * bounds.height) / Math.max(quadHeight, bounds.height / 2)),
  };
  const viewToBounds = multiplyHomographies(invertHomography(boundsToImage), viewToImage);
  return consumeImage(renderImage(skia, image, boundsToImage, reducedSize), (reduced) => {
    const viewToReduced = multiplyHomographies(mapUnitSquareToImage(reduced), viewToBounds);
    return renderImage(skia, reduced, viewToReduced, size);
  });
}

/** Returns the RGBA bytes of a square view of `image`, `side` pixels wide. */
export function renderPixels(
  skia: SkiaApi,
  image: SkImage,
  viewToImage: Homography,
  side: number,
): Uint8Array {
  const size = { width: side, height: side };
  const view = renderAntialiasedImage(skia, image, viewToImage, size);
  const pixels = consumeImage(view, () => readPixels(view, size));
  if (!pixels) throw new Error(`Skia could not read a view of ${side} x ${side} pixels`);
  return pixels;
}

/** Like `renderPixels`, but enlarged from a view that is only `detailSide` pixels wide. */
export function renderBlurredPixels(
  skia: SkiaApi,
  image: SkImage,
  viewToImage: Homography,
  side: number,
  detailSide: number,
): Uint8Array {
  const size = { width: detailSide, height: detailSide };
  return consumeImage(renderAntialiasedImage(skia, image, viewToImage, size), (view) =>
    renderPixels(skia, view, mapUnitSquareToImage(view), side),
  );
}
