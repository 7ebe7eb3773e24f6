import type { SkImage } from '@shopify/react-native-skia';

import {
  clusterColors,
  getMeanColor,
  getSquaredColorDistance,
  type Color,
  type ColorCluster,
} from './colorClustering';
import { computeEarthMoverDistance } from './earthMoverDistance';
import { CROP_SIZE, renderCrop } from './embedding';
import { UNIT_SQUARE } from './homography';
import { BYTES_PER_PIXEL, mapUnitSquareToImage } from './imageRenderer';
import type { SkiaApi } from './runtime';

const PALETTE_SIZE = 8;
const SAMPLE_STRIDE = 4;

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

function normalizeColors(colors: Color[]): Color[] {
  const mean = getMeanColor(colors);
  const variance = colors.reduce((s, c) => s + getSquaredColorDistance(c, mean), 0) / colors.length;
  const scale = 1 / Math.sqrt(variance + 10);
  return colors.map((c) => [
    (c[0] - mean[0]) * scale,
    (c[1] - mean[1]) * scale,
    (c[2] - mean[2]) * scale,
  ]);
}

function extractComparablePalette(crop: Uint8Array): ColorCluster[] {
  return clusterColors(normalizeColors(sampleColors(crop)), PALETTE_SIZE);
}

/** Returns 1 minus the normalized earth-mover distance between the palettes of two crops. */
export function computePaletteSimilarity(firstCrop: Uint8Array, secondCrop: Uint8Array): number {
  const first = extractComparablePalette(firstCrop);
  const second = extractComparablePalette(secondCrop);
  const costs = first.map((source) =>
    second.map((target) => Math.sqrt(getSquaredColorDistance(source.color, target.color))),
  );
  const distance = computeEarthMoverDistance(
    first.map(({ pixelCount }) => pixelCount),
    second.map(({ pixelCount }) => pixelCount),
    costs,
  );
  return 1 - distance;
}

/** Returns up to eight dominant colours of `image`, the most frequent first. */
export function extractDisplayPalette(skia: SkiaApi, image: SkImage): PaletteColor[] {
  const colors = sampleColors(renderCrop(skia, image, mapUnitSquareToImage(image), UNIT_SQUARE));
  return clusterColors(colors, PALETTE_SIZE)
    .sort((first, second) => second.pixelCount - first.pixelCount)
    .map(({ color: [red, green, blue], pixelCount }) => ({
      red: Math.round(red),
      green: Math.round(green),
      blue: Math.round(blue),
      weight: pixelCount / colors.length,
    }));
}
