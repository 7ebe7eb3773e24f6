import { EMBEDDING_LENGTH } from './embedding';
import { WORD_COUNT } from './visualWords';

/** Each record is indexed twice: coarsely for distant views, and finely for close-ups. */
export const RECORD_SCALES = ['coarse', 'fine'] as const;

export type RecordScale = (typeof RECORD_SCALES)[number];

export const RECORD_RESOLUTIONS: Record<RecordScale, number> = { coarse: 14, fine: 24 };

/** One posting list for each word at each scale. */
export const LIST_COUNT = RECORD_SCALES.length * WORD_COUNT;

const FORMAT_MARKER = 0x31584952; // "RIX1"
const HEADER_LENGTH = 3;

// A location packs a record index, a row and a column into 32 bits.
const COORDINATE_BITS = 6;
export const RECORD_SHIFT = 2 * COORDINATE_BITS;
const COORDINATE_MASK = (1 << COORDINATE_BITS) - 1;
export const MAX_COORDINATE = 1 << (COORDINATE_BITS - 1);
const MAX_RECORD_COUNT = 2 ** (31 - RECORD_SHIFT);

/** An inverted file of visual words, and one quantized embedding for each record. */
export interface RecognitionIndex {
  recordCount: number;
  /** The postings of `list` run from `postingStarts[list]` up to `postingStarts[list + 1]`. */
  postingStarts: Int32Array;
  locations: Int32Array;
  signatures: Int32Array;
  embeddings: Uint8Array;
}

/** Returns the list of word 0 at `scale`; the other words follow it. */
export function getFirstList(scale: RecordScale): number {
  return RECORD_SCALES.indexOf(scale) * WORD_COUNT;
}

/** `column` and `row` count from the record's centre and are within ±`MAX_COORDINATE`. */
export function packLocation(recordIndex: number, column: number, row: number): number {
  const coordinates = ((row + MAX_COORDINATE) << COORDINATE_BITS) | (column + MAX_COORDINATE);
  return (recordIndex << RECORD_SHIFT) | coordinates;
}

export function getLocationColumn(location: number): number {
  return (location & COORDINATE_MASK) - MAX_COORDINATE;
}

export function getLocationRow(location: number): number {
  return ((location >> COORDINATE_BITS) & COORDINATE_MASK) - MAX_COORDINATE;
}

function getByteLength(recordCount: number, postingCount: number): number {
  const integerCount = HEADER_LENGTH + LIST_COUNT + 1 + 2 * postingCount;
  return integerCount * Int32Array.BYTES_PER_ELEMENT + recordCount * EMBEDDING_LENGTH;
}

export function allocateIndexBytes(recordCount: number, postingCount: number): Uint8Array {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new RangeError(`recordCount ${recordCount} exceeds the maximum of ${MAX_RECORD_COUNT}`);
  }
  const bytes = new Uint8Array(getByteLength(recordCount, postingCount));
  new Int32Array(bytes.buffer, 0, HEADER_LENGTH).set([FORMAT_MARKER, recordCount, postingCount]);
  return bytes;
}

/** Returns views of `indexBytes`, which are little-endian, as on every supported device. */
export function readRecognitionIndex(indexBytes: Uint8Array): RecognitionIndex {
  const isAligned = indexBytes.byteOffset % Int32Array.BYTES_PER_ELEMENT === 0;
  const bytes = isAligned ? indexBytes : new Uint8Array(indexBytes);
  const integerCount = Math.floor(bytes.length / Int32Array.BYTES_PER_ELEMENT);
  const integers = new Int32Array(bytes.buffer, bytes.byteOffset, integerCount);
  const [marker, recordCount = 0, postingCount = 0] = integers.subarray(0, HEADER_LENGTH);
  if (marker !== FORMAT_MARKER || bytes.length !== getByteLength(recordCount, postingCount)) {
    throw new Error(`indexBytes of length ${bytes.length} are not a complete recognition index`);
  }
  const locationsStart = HEADER_LENGTH + LIST_COUNT + 1;
  const signaturesStart = locationsStart + postingCount;
  return {
    recordCount,
    postingStarts: integers.subarray(HEADER_LENGTH, locationsStart),
    locations: integers.subarray(locationsStart, signaturesStart),
    signatures: integers.subarray(signaturesStart, signaturesStart + postingCount),
    embeddings: bytes.subarray(bytes.length - recordCount * EMBEDDING_LENGTH),
  };
}
