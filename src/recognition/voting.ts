import type { SkImage } from '@shopify/react-native-skia';

import { createScaling, multiplyHomographies, type Homography } from './homography';
import { fitAffine, listInliers, type Correspondence } from './homographyFit';
import { selectTopIndices } from './ranking';
import {
  getLocationColumn,
  getLocationRow,
  RECORD_RESOLUTIONS,
  RECORD_SHIFT,
  type RecognitionIndex,
  type RecordScale,
} from './recognitionIndex';
import type { RecognitionRuntime } from './runtime';
import { createPyramidLevel, extractWordCells, type LevelOptions } from './visualWords';
import { addWordMatches, createWordMatches, type WordMatches } from './wordMatches';

const SHORTLIST_LENGTH = 20;
const VOTES_PER_SCALE = 4;
const OFFSET_BIN_CELLS = 2;
const BIN_ROW_STRIDE = 1024;
const WINDOW_BIN_OFFSETS = [0, 1, BIN_ROW_STRIDE, BIN_ROW_STRIDE + 1];
const INLIER_TOLERANCE_CELLS = 1.5;
// The cluster at this rank shows what chance achieves, which varies with the level and the pack.
const CHANCE_RANK = 6;
const CHANCE_WEIGHT_OFFSET = 4;

/** One level of the photo's pyramid, and how to look it up. */
export interface SearchLevel extends LevelOptions {
  scales: RecordScale[];
  /** How many words to try for each cell; more find more matches and cost more. */
  probeCount: number;
}

/** A hypothesis that a record is in the photo, and where. */
export interface Vote {
  recordIndex: number;
  level: SearchLevel;
  /** The weight of the matches that agree on the position, as a multiple of chance. */
  score: number;
  /** Maps offsets from the record's centre, in units of √(width × height), to photo pixels. */
  fitCenteredRecordToPhoto(): Homography;
}

/** `source` is a record cell and `target` a photo cell, both in record units. */
interface WordCorrespondence extends Correspondence {
  weight: number;
  bin: number;
}

interface Cluster {
  recordIndex: number;
  weight: number;
  members: WordCorrespondence[];
  correspondences: WordCorrespondence[];
}

function groupShortlistedMatches(matches: WordMatches): Map<number, WordCorrespondence[]> {
  const { items, matchedRecords, recordScores } = matches;
  const shortlist = selectTopIndices(matchedRecords, recordScores, SHORTLIST_LENGTH);
  const groups = new Map<number, WordCorrespondence[]>(shortlist.map((index) => [index, []]));
  const minScore = Math.min(...shortlist.map((recordIndex) => recordScores[recordIndex]!));
  const resolution = RECORD_RESOLUTIONS[matches.scale];
  for (let index = 0; index < items.length; index++) {
    const { cell, location, weight } = items[index]!;
    const recordIndex = location >> RECORD_SHIFT;
    // The comparison rejects most matches, and costs far less than the lookup on Hermes.
    const group = recordScores[recordIndex]! >= minScore ? groups.get(recordIndex) : undefined;
    if (!group) continue;
    const column = getLocationColumn(location);
    const row = getLocationRow(location);
    group.push({
      source: { x: (column + 0.5) / resolution, y: (row + 0.5) / resolution },
      target: { x: (cell.column + 0.5) / resolution, y: (cell.row + 0.5) / resolution },
      weight,
      bin:
        Math.floor((cell.row - row) / OFFSET_BIN_CELLS) * BIN_ROW_STRIDE +
        Math.floor((cell.column - column) / OFFSET_BIN_CELLS),
    });
  }
  return groups;
}

/** Finds the heaviest of the overlapping 2 x 2 windows of offset bins (a Hough transform). */
function findCluster(recordIndex: number, correspondences: WordCorrespondence[]): Cluster {
  const windowWeights = new Map<number, number>();
  let bestWindow = 0;
  let bestWeight = 0;
  for (const { bin, weight } of correspondences) {
    for (let index = 0; index < WINDOW_BIN_OFFSETS.length; index++) {
      const window = bin + WINDOW_BIN_OFFSETS[index]!;
      const windowWeight = (windowWeights.get(window) ?? 0) + weight;
      windowWeights.set(window, windowWeight);
      if (windowWeight > bestWeight) {
        bestWeight = windowWeight;
        bestWindow = window;
      }
    }
  }
  const members = correspondences.filter(({ bin }) =>
    WINDOW_BIN_OFFSETS.includes(bestWindow - bin),
  );
  return { recordIndex, weight: bestWeight, members, correspondences };
}

/** Returns the affine transform from record units to the cells of the photo's level. */
function fitCluster({ members, correspondences }: Cluster, resolution: number): Homography {
  // A second fit takes in the matches that a shear or a scale error moved out of the window.
  const seed = fitAffine(members);
  const inliers = listInliers(correspondences, seed, INLIER_TOLERANCE_CELLS / resolution);
  const affine = inliers.length >= members.length / 2 ? fitAffine(inliers) : seed;
  return multiplyHomographies(createScaling(resolution), affine);
}

function listVotes(matches: WordMatches, level: SearchLevel, cellsToPhoto: Homography): Vote[] {
  const clusters = [...groupShortlistedMatches(matches)]
    .map(([recordIndex, correspondences]) => findCluster(recordIndex, correspondences))
    .sort((first, second) => second.weight - first.weight);
  const chanceWeight = (clusters[CHANCE_RANK]?.weight ?? 0) + CHANCE_WEIGHT_OFFSET;
  return clusters
    .slice(0, VOTES_PER_SCALE)
    .filter(({ weight }) => weight > chanceWeight)
    .map((cluster) => ({
      recordIndex: cluster.recordIndex,
      level,
      score: cluster.weight / chanceWeight,
      fitCenteredRecordToPhoto: () =>
        multiplyHomographies(cellsToPhoto, fitCluster(cluster, RECORD_RESOLUTIONS[matches.scale])),
    }));
}

/** Looks up one pyramid level of `photo` in the index and returns its best votes. */
export async function collectVotes(
  runtime: RecognitionRuntime,
  index: RecognitionIndex,
  photo: SkImage,
  level: SearchLevel,
): Promise<Vote[]> {
  const { scales, probeCount } = level;
  const { cellsToImage, tiles } = createPyramidLevel(photo, level);
  const matchesByScale = scales.map((scale) => createWordMatches(index, scale));
  for (const tile of tiles) {
    const cells = await extractWordCells(runtime, photo, cellsToImage, tile);
    for (const matches of matchesByScale) addWordMatches(matches, index, cells, probeCount);
  }
  return matchesByScale.flatMap((matches) => listVotes(matches, level, cellsToImage));
}
