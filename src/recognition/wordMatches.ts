import { MAP_SHIFT, RECORD_RESOLUTIONS, type RecognitionIndex } from './recognitionIndex';
import type { WordCell } from './visualWords';

const MAX_HAMMING_DISTANCE = 10;
const HAMMING_SIGMA = 8;
// A word in more maps than this share is a stop word: it costs the most and tells the least.
const MAX_MAP_SHARE = 0.01;
const MIN_STOP_WORD_POSTING_COUNT = 20;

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
  cells: WordCell[];
  locations: number[];
  weights: number[];
  /** The total weight of the matches of each map. */
  mapScores: Float32Array;
  seenWords: Set<number>;
}

export function createWordMatches({ recordCount }: RecognitionIndex): WordMatches {
  const mapScores = new Float32Array(recordCount * RECORD_RESOLUTIONS.length);
  return { cells: [], locations: [], weights: [], mapScores, seenWords: new Set() };
}

/** Adds to `matches` each posting that shares a word and a similar signature with one of `cells`. */
export function addWordMatches(
  matches: WordMatches,
  { postingStarts, locations, signatures }: RecognitionIndex,
  cells: readonly WordCell[],
): void {
  const { mapScores, seenWords } = matches;
  const bitCounts = getBitCounts();
  const maxPostingCount = Math.max(MIN_STOP_WORD_POSTING_COUNT, mapScores.length * MAX_MAP_SHARE);

  for (const cell of cells) {
    const { words, signature } = cell;
    for (let rank = 0; rank < words.length; rank++) {
      const word = words[rank]!;
      const start = postingStarts[word]!;
      const end = postingStarts[word + 1]!;
      if (start === end || end - start > maxPostingCount || seenWords.has(word)) continue;
      seenWords.add(word);
      // Scores stay comparable between packs: a small pack counts as one of 10,000 maps.
      const inverseFrequency = Math.log(Math.max(mapScores.length, 10_000) / (end - start));

      for (let posting = start; posting < end; posting++) {
        const difference = signatures[posting]! ^ signature;
        const distance = bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
        if (distance > MAX_HAMMING_DISTANCE) continue;
        const location = locations[posting]!;
        const weight = inverseFrequency * HAMMING_WEIGHTS[distance]!;
        mapScores[location >> MAP_SHIFT]! += weight;
        matches.cells.push(cell);
        matches.locations.push(location);
        matches.weights.push(weight);
      }
    }
  }
}
