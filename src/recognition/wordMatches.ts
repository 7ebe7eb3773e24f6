import {
  getFirstList,
  RECORD_SHIFT,
  type RecognitionIndex,
  type RecordScale,
} from './recognitionIndex';
import { WORD_COUNT, type WordCell } from './visualWords';

const MAX_HAMMING_DISTANCE = 5;
// This limit on a signature's low half rejects nine postings in ten with a single table read.
const MAX_LOW_HALF_DISTANCE = 2;
const HAMMING_SIGMA = 6;
// A word in many records is a stop word: it costs the most and tells the least. The limit is this
// share of the records for each probe, so the small levels that afford more probes skip fewer words.
const MAX_RECORD_SHARE_PER_PROBE = 0.001;
const MIN_STOP_WORD_POSTING_COUNT = 20;
// Words of a small pack are weighted as in a pack of this size, so that scores stay comparable.
const MIN_WEIGHTING_RECORD_COUNT = 5000;

const HAMMING_WEIGHTS = Float32Array.from({ length: MAX_HAMMING_DISTANCE + 1 }, (_, distance) =>
  Math.exp(-((distance / HAMMING_SIGMA) ** 2)),
);

let cachedBitCounts: Uint8Array | undefined;

/** Returns the number of set bits of each 16-bit value. */
function getBitCounts(): Uint8Array {
  if (cachedBitCounts) return cachedBitCounts;
  const bitCounts = new Uint8Array(1 << 16);
  for (let value = 1; value < bitCounts.length; value++) {
    bitCounts[value] = bitCounts[value >> 1]! + (value & 1);
  }
  cachedBitCounts = bitCounts;
  return bitCounts;
}

interface WordMatch {
  cell: WordCell;
  /** Of the record's cell, as `packLocation` encodes it. */
  location: number;
  weight: number;
}

/** The matches between the cells of one pyramid level and the index. */
export interface WordMatches {
  scale: RecordScale;
  items: WordMatch[];
  /** The total weight of the matches of each record. */
  recordScores: Float32Array;
  /** The `recordIndex` of each record with a match. */
  matchedRecords: number[];
  /** 1 for each word already looked up; repeats would let flat areas outvote detail. */
  isWordSeen: Uint8Array;
}

export function createWordMatches(
  { recordCount }: RecognitionIndex,
  scale: RecordScale,
): WordMatches {
  return {
    scale,
    items: [],
    recordScores: new Float32Array(recordCount),
    matchedRecords: [],
    isWordSeen: new Uint8Array(WORD_COUNT),
  };
}

/** Adds each posting with one of the first `probeCount` words of a cell and a similar signature. */
export function addWordMatches(
  matches: WordMatches,
  { postingStarts, locations, signatures }: RecognitionIndex,
  cells: readonly WordCell[],
  probeCount: number,
): void {
  const { items, recordScores, matchedRecords, isWordSeen } = matches;
  const bitCounts = getBitCounts();
  const firstList = getFirstList(matches.scale);
  const maxPostingCount = Math.max(
    MIN_STOP_WORD_POSTING_COUNT,
    recordScores.length * MAX_RECORD_SHARE_PER_PROBE * probeCount,
  );
  const weightingRecordCount = Math.max(recordScores.length, MIN_WEIGHTING_RECORD_COUNT);

  function addMatchIfSimilar(cell: WordCell, posting: number, postingCount: number): void {
    const difference = (signatures[posting]! ^ cell.signature) & cell.signatureMask;
    const distance = bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
    if (distance > MAX_HAMMING_DISTANCE) return;
    const location = locations[posting]!;
    const weight = Math.log(weightingRecordCount / postingCount) * HAMMING_WEIGHTS[distance]!;
    const recordIndex = location >> RECORD_SHIFT;
    if (recordScores[recordIndex] === 0) matchedRecords.push(recordIndex);
    recordScores[recordIndex]! += weight;
    items.push({ cell, location, weight });
  }

  function lookUpWord(cell: WordCell, word: number): void {
    isWordSeen[word] = 1;
    const start = postingStarts[firstList + word]!;
    const end = postingStarts[firstList + word + 1]!;
    if (end - start > maxPostingCount) return;
    const { signature, signatureMask } = cell;
    const lowMask = signatureMask & 0xffff;
    for (let posting = start; posting < end; posting++) {
      const lowDistance = bitCounts[(signatures[posting]! ^ signature) & lowMask]!;
      if (lowDistance <= MAX_LOW_HALF_DISTANCE) addMatchIfSimilar(cell, posting, end - start);
    }
  }

  for (const cell of cells) {
    for (let rank = 0; rank < probeCount; rank++) {
      const word = cell.values[cell.offset + rank]!;
      if (!isWordSeen[word]) lookUpWord(cell, word);
    }
  }
}
