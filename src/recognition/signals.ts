import type { SkImage } from '@shopify/react-native-skia';

import type { Signals } from '../domain/types';
import type { ViewComparison } from './alignment';
import { computeComposition } from './composition';
import { computeCosine, computeEmbedding, renderCrop } from './embedding';
import type { Homography, Rectangle } from './homography';
import { mapUnitSquareToImage } from './imageRenderer';
import { computePaletteSimilarity } from './palette';
import type { RecognitionRuntime } from './runtime';

// Without a floor, a handful of chance matches that all agree would score an inlier ratio of 1.
const MIN_GEOMETRY_DENOMINATOR = 160;

/** A region of a canvas, cut from the photo or from a thumbnail. */
export interface Crop {
  region: Rectangle;
  pixels: Uint8Array;
  embedding: Float32Array;
}

export interface CropPair {
  photoCrop: Crop;
  recordCrop: Crop;
  likeness: number;
}

function clampSignal(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export async function createCrop(
  { skia, modelRunner }: RecognitionRuntime,
  image: SkImage,
  canvasToImage: Homography,
  region: Rectangle,
): Promise<Crop> {
  const pixels = renderCrop(skia, image, canvasToImage, region);
  return { region, pixels, embedding: await computeEmbedding(modelRunner, pixels) };
}

/** Compares `photoCrop` with the same region of a record. */
export async function compareCrop(
  runtime: RecognitionRuntime,
  photoCrop: Crop,
  thumbnail: SkImage,
): Promise<CropPair> {
  const recordToThumbnail = mapUnitSquareToImage(thumbnail);
  const recordCrop = await createCrop(runtime, thumbnail, recordToThumbnail, photoCrop.region);
  const likeness = clampSignal(computeCosine(photoCrop.embedding, recordCrop.embedding));
  return { photoCrop, recordCrop, likeness };
}

export function computeGeometry({ fit, matchCount }: ViewComparison): number {
  return (fit?.inliers.length ?? 0) / Math.max(matchCount, MIN_GEOMETRY_DENOMINATOR);
}

export function computeSignals(crops: CropPair, comparison: ViewComparison): Signals {
  const { recordDescriptors, photoDescriptors } = comparison;
  return {
    likeness: crops.likeness,
    composition: clampSignal(computeComposition(recordDescriptors, photoDescriptors)),
    geometry: computeGeometry(comparison),
    palette: clampSignal(computePaletteSimilarity(crops.photoCrop.pixels, crops.recordCrop.pixels)),
  };
}
