import type { SkImage } from '@shopify/react-native-skia';

import {
  computeEmbedding,
  EMBEDDING_LENGTH,
  INNER_REGION,
  quantizeEmbedding,
  renderCrop,
} from './embedding';
import { withDecodedImage } from './imageDecoder';
import {
  consumeImage,
  encodeWebp,
  getImageSize,
  mapUnitSquareToImage,
  renderImage,
} from './imageRenderer';
import {
  allocateIndexBytes,
  getFirstList,
  LIST_COUNT,
  MAX_COORDINATE,
  packLocation,
  readRecognitionIndex,
  RECORD_RESOLUTIONS,
  RECORD_SCALES,
  RECORD_SHIFT,
} from './recognitionIndex';
import type { RecognitionRuntime, SkiaApi } from './runtime';
import { createPyramidLevel, extractWordCells } from './visualWords';

const THUMBNAIL_PIXEL_COUNT = 256 * 200;
const THUMBNAIL_QUALITY = 60;
// A posting in `features` is three integers: list, location and signature.
const POSTING_LENGTH = 3;
export const POSTING_BYTE_LENGTH = POSTING_LENGTH * Int32Array.BYTES_PER_ELEMENT;

export interface RecordFeatures {
  /** WebP. The matcher verifies candidates against it. */
  thumbnail: Uint8Array;
  /** The quantized embedding, then the postings. Depends only on the image and the models. */
  features: Uint8Array;
  /** Of the upright source image, in pixels. */
  width: number;
  height: number;
}

function encodeThumbnail(skia: SkiaApi, image: SkImage): Uint8Array {
  const { width, height } = getImageSize(image);
  const scale = Math.min(1, Math.sqrt(THUMBNAIL_PIXEL_COUNT / (width * height)));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return consumeImage(renderImage(skia, image, mapUnitSquareToImage(image), size), (thumbnail) =>
    encodeWebp(thumbnail, THUMBNAIL_QUALITY),
  );
}

/** Lists each word once for each scale; repeats would let flat areas outvote detail. */
async function computePostings(runtime: RecognitionRuntime, image: SkImage): Promise<Int32Array> {
  const postings: number[] = [];
  for (const scale of RECORD_SCALES) {
    const seenWords = new Set<number>();
    const { cellsToImage, tiles } = createPyramidLevel(image, {
      resolution: RECORD_RESOLUTIONS[scale],
    });
    for (const tile of tiles) {
      const cells = await extractWordCells(runtime, image, cellsToImage, tile);
      for (const { values, offset, signature, column, row } of cells) {
        const word = values[offset]!;
        const isAddressable = Math.max(Math.abs(column), Math.abs(row)) < MAX_COORDINATE;
        if (seenWords.has(word) || !isAddressable) continue;
        seenWords.add(word);
        postings.push(getFirstList(scale) + word, packLocation(0, column, row), signature);
      }
    }
  }
  return Int32Array.from(postings);
}

async function computeIndexFeatures(
  runtime: RecognitionRuntime,
  image: SkImage,
): Promise<Uint8Array> {
  const crop = renderCrop(runtime.skia, image, mapUnitSquareToImage(image), INNER_REGION);
  const embedding = await computeEmbedding(runtime.modelRunner, crop);
  const postings = await computePostings(runtime, image);
  const features = new Uint8Array(EMBEDDING_LENGTH + postings.byteLength);
  features.set(quantizeEmbedding(embedding));
  features.set(new Uint8Array(postings.buffer), EMBEDDING_LENGTH);
  return features;
}

/** @throws PhotoError when `imageBytes` are not a usable image. */
export async function computeRecordFeatures(
  runtime: RecognitionRuntime,
  imageBytes: Uint8Array,
): Promise<RecordFeatures> {
  return withDecodedImage(runtime.skia, imageBytes, async (image) => ({
    thumbnail: encodeThumbnail(runtime.skia, image),
    features: await computeIndexFeatures(runtime, image),
    ...getImageSize(image),
  }));
}

function readPostings(features: Uint8Array, recordIndex: number): Int32Array {
  const postingBytes = features.length - EMBEDDING_LENGTH;
  if (postingBytes < 0 || postingBytes % POSTING_BYTE_LENGTH !== 0) {
    throw new RangeError(`features[${recordIndex}] has an invalid length of ${features.length}`);
  }
  // The copy aligns the integers, whatever the offset of `features` in its buffer.
  return new Int32Array(new Uint8Array(features.subarray(EMBEDDING_LENGTH)).buffer);
}

function computePostingStarts(features: readonly Uint8Array[]): Int32Array {
  const starts = new Int32Array(LIST_COUNT + 1);
  features.forEach((recordFeatures, recordIndex) => {
    const postings = readPostings(recordFeatures, recordIndex);
    for (let offset = 0; offset < postings.length; offset += POSTING_LENGTH) {
      starts[postings[offset]! + 1]!++;
    }
  });
  for (let list = 0; list < LIST_COUNT; list++) starts[list + 1]! += starts[list]!;
  return starts;
}

/** A record's position in `features` is its `recordIndex` in the matcher's results. */
export function buildRecognitionIndex(features: readonly Uint8Array[]): Uint8Array {
  const nextPostings = computePostingStarts(features);
  const indexBytes = allocateIndexBytes(features.length, nextPostings[LIST_COUNT]!);
  const index = readRecognitionIndex(indexBytes);
  index.postingStarts.set(nextPostings);

  features.forEach((recordFeatures, recordIndex) => {
    const embedding = recordFeatures.subarray(0, EMBEDDING_LENGTH);
    index.embeddings.set(embedding, recordIndex * EMBEDDING_LENGTH);
    const postings = readPostings(recordFeatures, recordIndex);
    for (let offset = 0; offset < postings.length; offset += POSTING_LENGTH) {
      const posting = nextPostings[postings[offset]!]!++;
      index.locations[posting] = (recordIndex << RECORD_SHIFT) | postings[offset + 1]!;
      index.signatures[posting] = postings[offset + 2]!;
    }
  });
  return indexBytes;
}
