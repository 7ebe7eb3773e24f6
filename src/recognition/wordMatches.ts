import {
  getFirstList,
  RECORD_SHIFT,
  type RecognitionIndex,
  type RecordScale,
} from './recognitionIndex';
import type { WordCell } from './visualWords';

const MAX_HAMMING_DISTANCE = 10;
const HAMMING_SIGMA = 9;
// A word in more records than this share is a stop word: it costs the most and tells the least.
const MAX_RECORD_SHARE = 0.02;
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

/** The matches between the cells of one pyramid level and the index, as parallel arrays. */
export interface WordMatches {
  scale: RecordScale;
  cells: WordCell[];
  locations: number[];
  weights: number[];
  /** The total weight of the matches of each record. */
  recordScores: Float32Array;
  seenWords: Set<number>;
}

export function createWordMatches(
  { recordCount }: RecognitionIndex,
  scale: RecordScale,
): WordMatches {
  const recordScores = new Float32Array(recordCount);
  return { scale, cells: [], locations: [], weights: [], recordScores, seenWords: new Set() };
}

/** Adds each posting with one of the first `probeCount` words of a cell and a similar signature. */
export function addWordMatches(
  matches: WordMatches,
  { postingStarts, locations, signatures }: RecognitionIndex,
  cells: readonly WordCell[],
  probeCount: number,
): void {
  const { recordScores, seenWords } = matches;
  const bitCounts = getBitCounts();
  const firstList = getFirstList(matches.scale);
  const maxPostingCount = Math.max(
    MIN_STOP_WORD_POSTING_COUNT,
    recordScores.length * MAX_RECORD_SHARE,
  );

  for (const cell of cells) {
    const { words, signature } = cell;
    for (let rank = 0; rank < probeCount; rank++) {
      const word = words[rank]!;
      const start = postingStarts[firstList + word]!;
      const end = postingStarts[firstList + word + 1]!;
      if (start === end || end - start > maxPostingCount || seenWords.has(word)) continue;
      seenWords.add(word);
      const inverseFrequency = Math.log(
        Math.max(recordScores.length, MIN_WEIGHTING_RECORD_COUNT) / (end - start),
      );

      for (let posting = start; posting < end; posting++) {
        const difference = signatures[posting]! ^ signature;
        const distance = bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
        if (distance > MAX_HAMMING_DISTANCE) continue;
        const location = locations[posting]!;
        const weight = inverseFrequency * HAMMING_WEIGHTS[distance]!;
        recordScores[location >> RECORD_SHIFT]! += weight;
        matches.cells.push(cell);
        matches.locations.push(location);
        matches.weights.push(weight);
      }
    }
  }
}
