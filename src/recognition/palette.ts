import type { SkImage } from '@shopify/react-native-skia';

import {
  clusterColors,
  getMeanColor,
  getSquaredColorDistance,
  type Color,
} from './colorClustering';
import { computeEarthMoverDistance } from './earthMoverDistance';
import { CROP_SIZE, renderCrop } from './embedding';
import { UNIT_SQUARE } from './homography';
import { BYTES_PER_PIXEL, mapUnitSquareToImage } from './imageRenderer';
import type { SkiaApi } from './runtime';

const PALETTE_SIZE = 8;
const SAMPLE_STRIDE = 4;
// In squared 8-bit levels; keeps the noise of a flat channel from being stretched.
const NOISE_VARIANCE = 4;
// Normalizes the distance between standardized palettes; unrelated works stay below it.
const MAX_DISTANCE = 1.2;

export interface PaletteColor {
  /** 0 to 255. */
  red: number;
  green: number;
  blue: number;
  /** The share of the image; the weights of a palette sum to 1. */
  weight: number;
}

/** Reduces an RGBA crop by averaging the central 2 x 2 pixels of each block. */
function sampleColors(crop: Uint8Array): Color[] {
  const rowBytes = CROP_SIZE * BYTES_PER_PIXEL;
  const readChannel = (offset: number): number =>
    (crop[offset]! +
      crop[offset + BYTES_PER_PIXEL]! +
      crop[offset + rowBytes]! +
      crop[offset + rowBytes + BYTES_PER_PIXEL]!) /
    4;
  const colors: Color[] = [];
  for (let y = 1; y < CROP_SIZE; y += SAMPLE_STRIDE) {
    for (let x = 1; x < CROP_SIZE; x += SAMPLE_STRIDE) {
      const offset = y * rowBytes + x * BYTES_PER_PIXEL;
      colors.push([readChannel(offset), readChannel(offset + 1), readChannel(offset + 2)]);
    }
  }
  return colors;
}

/**
 * Gives each channel a mean of 0 and an equal variance, which removes exposure, white balance and
 * haze. The colours then lie at a root-mean-square distance of 1 from their mean.
 */
function standardizeColors(colors: Color[]): Color[] {
  const [red, green, blue] = [0, 1, 2].map((channel) => {
    const values = colors.map((color) => color[channel]!);
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
    const deviation = Math.sqrt(3 * (variance + NOISE_VARIANCE));
    return values.map((value) => (value - mean) / deviation);
  });
  return colors.map((_, index) => [red![index]!, green![index]!, blue![index]!]);
}

/**
 * Returns 1 minus the normalized earth-mover distance between the palettes of two aligned crops.
 * The photo's palette is measured over the areas of the record's eight colours. Clustering each
 * crop separately adds more noise than two different paintings differ by.
 */
export function computePaletteSimilarity(photoCrop: Uint8Array, recordCrop: Uint8Array): number {
  const photoColors = standardizeColors(sampleColors(photoCrop));
  const recordColors = standardizeColors(sampleColors(recordCrop));
  const clusters = clusterColors(recordColors, PALETTE_SIZE);
  const photoPalette = clusters.map((cluster) => getMeanColor(photoColors, cluster));
  const recordPalette = clusters.map((cluster) => getMeanColor(recordColors, cluster));
  const pixelCounts = clusters.map((cluster) => cluster.length);
  const costs = photoPalette.map((source) =>
    recordPalette.map((target) => Math.sqrt(getSquaredColorDistance(source, target))),
  );
  return 1 - computeEarthMoverDistance(pixelCounts, pixelCounts, costs) / MAX_DISTANCE;
}

/** Returns up to eight dominant colours of `image`, the most frequent first. */
export function extractDisplayPalette(skia: SkiaApi, image: SkImage): PaletteColor[] {
  const colors = sampleColors(renderCrop(skia, image, mapUnitSquareToImage(image), UNIT_SQUARE));
  return clusterColors(colors, PALETTE_SIZE)
    .sort((first, second) => second.length - first.length)
    .map((cluster) => {
      const [red, green, blue] = getMeanColor(colors, cluster);
      return {
        red: Math.round(red),
        green: Math.round(green),
        blue: Math.round(blue),
        weight: cluster.length / colors.length,
      };
    });
}
