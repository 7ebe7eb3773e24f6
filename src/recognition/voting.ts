import type { SkImage } from '@shopify/react-native-skia';

import { multiplyHomographies, type Homography } from './homography';
import { fitHomography, listInliers, type Correspondence } from './homographyFit';
import { getImageSize } from './imageRenderer';
import { listTopIndices } from './ranking';
import {
  getLocationColumn,
  getLocationRow,
  MAP_SHIFT,
  RECORD_RESOLUTIONS,
  type RecognitionIndex,
} from './recognitionIndex';
import type { RecognitionRuntime } from './runtime';
import { extractWordCells, getCellSizePx, listTiles } from './visualWords';
import { addWordMatches, createWordMatches, type WordMatches } from './wordMatches';

const SHORTLIST_LENGTH = 40;
const VOTES_PER_LEVEL = 6;
const OFFSET_BIN_CELLS = 2;
const BIN_ROW_STRIDE = 1024;
const WINDOW_BIN_OFFSETS = [0, 1, BIN_ROW_STRIDE, BIN_ROW_STRIDE + 1];
const INLIER_TOLERANCE_CELLS = 1.5;
// Word matches are few and whole-cell, so their fit stays closer to a translation.
const FIT_STIFFNESS = 30;

/** A hypothesis that a record is in the photo, and where. */
export interface Vote {
  recordIndex: number;
  score: number;
  /** From offsets from the record's centre, in units of √(width × height), to photo pixels. */
  centeredRecordToPhoto: Homography;
}

/** `source` is a record cell and `target` a photo cell, both in record units. */
interface WordCorrespondence extends Correspondence {
  weight: number;
  bin: number;
}

interface Cluster {
  mapIndex: number;
  score: number;
  members: WordCorrespondence[];
  correspondences: WordCorrespondence[];
}

function getMapResolution(mapIndex: number): number {
  return RECORD_RESOLUTIONS[mapIndex % RECORD_RESOLUTIONS.length]!;
}

function groupShortlistedMatches(matches: WordMatches): Map<number, WordCorrespondence[]> {
  const shortlist = listTopIndices(matches.mapScores, SHORTLIST_LENGTH);
  const groups = new Map<number, WordCorrespondence[]>(shortlist.map((index) => [index, []]));
  const { locations, cells, weights } = matches;
  for (let index = 0; index < locations.length; index++) {
    const location = locations[index]!;
    const group = groups.get(location >> MAP_SHIFT);
    if (!group) continue;
    const resolution = getMapResolution(location >> MAP_SHIFT);
    const cell = cells[index]!;
    const column = getLocationColumn(location);
    const row = getLocationRow(location);
    group.push({
      source: { x: (column + 0.5) / resolution, y: (row + 0.5) / resolution },
      target: { x: (cell.column + 0.5) / resolution, y: (cell.row + 0.5) / resolution },
      weight: weights[index]!,
      bin:
        Math.floor((cell.row - row) / OFFSET_BIN_CELLS) * BIN_ROW_STRIDE +
        Math.floor((cell.column - column) / OFFSET_BIN_CELLS),
    });
  }
  return groups;
}

/** Finds the heaviest of the overlapping 2 x 2 windows of offset bins (a Hough transform). */
function findCluster(mapIndex: number, correspondences: WordCorrespondence[]): Cluster {
  const windowScores = new Map<number, number>();
  let bestWindow = 0;
  let bestScore = 0;
  for (const { bin, weight } of correspondences) {
    for (let index = 0; index < WINDOW_BIN_OFFSETS.length; index++) {
      const window = bin + WINDOW_BIN_OFFSETS[index]!;
      const score = (windowScores.get(window) ?? 0) + weight;
      windowScores.set(window, score);
      if (score > bestScore) {
        bestScore = score;
        bestWindow = window;
      }
    }
  }
  const members = correspondences.filter(({ bin }) =>
    WINDOW_BIN_OFFSETS.includes(bestWindow - bin),
  );
  return { mapIndex, score: bestScore, members, correspondences };
}

/** Grows the cluster to the matches that a homography explains, which a translation may not. */
function createVote(cluster: Cluster, photo: SkImage, photoResolution: number): Vote {
  const { mapIndex, members, correspondences } = cluster;
  const resolution = getMapResolution(mapIndex);
  const seedHomography = fitHomography(members, FIT_STIFFNESS);
  const inliers = listInliers(correspondences, seedHomography, INLIER_TOLERANCE_CELLS / resolution);
  const homography =
    inliers.length >= members.length / 2 ? fitHomography(inliers, FIT_STIFFNESS) : seedHomography;

  const { width, height } = getImageSize(photo);
  const scale = resolution * getCellSizePx({ width, height }, photoResolution);
  const levelToPhoto: Homography = [scale, 0, width / 2, 0, scale, height / 2, 0, 0, 1];
  return {
    recordIndex: Math.floor(mapIndex / RECORD_RESOLUTIONS.length),
    score: cluster.score,
    centeredRecordToPhoto: multiplyHomographies(levelToPhoto, homography),
  };
}

/** Looks up one pyramid level of `photo` in the index and returns the best votes, the best first. */
export async function collectVotes(
  runtime: RecognitionRuntime,
  index: RecognitionIndex,
  photo: SkImage,
  resolution: number,
): Promise<Vote[]> {
  const matches = createWordMatches(index);
  for (const tile of listTiles(photo, resolution)) {
    addWordMatches(matches, index, await extractWordCells(runtime, photo, tile));
  }
  return [...groupShortlistedMatches(matches)]
    .map(([mapIndex, correspondences]) => findCluster(mapIndex, correspondences))
    .sort((first, second) => second.score - first.score)
    .slice(0, VOTES_PER_LEVEL)
    .map((cluster) => createVote(cluster, photo, resolution));
}
