import type { SkImage } from '@shopify/react-native-skia';

import {
  mapUnitSquareTo,
  multiplyHomographies,
  type Homography,
  type Rectangle,
} from './homography';
import { renderPixels } from './imageRenderer';
import type { ModelRunner } from './modelRunner';
import type { SkiaApi } from './runtime';

export const EMBEDDING_LENGTH = 512;
export const CROP_SIZE = 64;

/** Frames, mats and the corners of oval canvases differ between a photo and its record. */
export const INNER_REGION: Rectangle = { x: 0.12, y: 0.12, width: 0.76, height: 0.76 };

// Components of a unit embedding have a standard deviation of 0.044 and rarely exceed 0.2.
const QUANTIZATION_SCALE = 600;
const QUANTIZATION_ZERO_POINT = 128;
const ROWS_PER_RUN = 512;

/** Returns the RGBA bytes of `region` of a canvas, as the embedding model and palette take them. */
export function renderCrop(
  skia: SkiaApi,
  image: SkImage,
  canvasToImage: Homography,
  region: Rectangle,
): Uint8Array {
  const cropToImage = multiplyHomographies(canvasToImage, mapUnitSquareTo(region));
  return renderPixels(skia, image, cropToImage, CROP_SIZE);
}

export async function computeEmbedding(
  modelRunner: ModelRunner,
  crop: Uint8Array,
): Promise<Float32Array> {
  return new Float32Array(await modelRunner.runModel('embedding', [crop]));
}

export function quantizeEmbedding(embedding: Float32Array): Uint8Array {
  const levels = embedding.map((value) => value * QUANTIZATION_SCALE + QUANTIZATION_ZERO_POINT);
  return new Uint8Array(new Uint8ClampedArray(levels));
}

export function computeCosine(first: Float32Array, second: Float32Array): number {
  let product = 0;
  let firstSquares = 0;
  let secondSquares = 0;
  for (let index = 0; index < first.length; index++) {
    const firstValue = first[index]!;
    const secondValue = second[index]!;
    product += firstValue * secondValue;
    firstSquares += firstValue * firstValue;
    secondSquares += secondValue * secondValue;
  }
  return product === 0 ? 0 : product / Math.sqrt(firstSquares * secondSquares);
}

/** Returns the dot product of `query` with each of the quantized `embeddings`, up to a scale. */
export async function scoreEmbeddings(
  modelRunner: ModelRunner,
  embeddings: Uint8Array,
  query: Float32Array,
): Promise<Float32Array> {
  const scores = new Float32Array(embeddings.length / EMBEDDING_LENGTH);
  const rows = new Uint8Array(ROWS_PER_RUN * EMBEDDING_LENGTH);
  for (let start = 0; start < scores.length; start += ROWS_PER_RUN) {
    const end = Math.min(start + ROWS_PER_RUN, scores.length);
    rows.set(embeddings.subarray(start * EMBEDDING_LENGTH, end * EMBEDDING_LENGTH));
    const products = await modelRunner.runModel('dotProducts', [rows, query]);
    scores.set(new Float32Array(products, 0, end - start), start);
  }
  return scores;
}
