import type { Point } from '../domain/types';
import { IDENTITY, type Homography } from './homography';
import { sampleEvenly } from './sampling';

/** Coordinates are of the order of 1, which keeps the normal equations well conditioned. */
export interface Correspondence {
  source: Point;
  target: Point;
}

export interface HomographyFit {
  homography: Homography;
  inliers: Correspondence[];
}

const UNKNOWN_COUNT = 8;
// These decide the linear and perspective terms where the points leave them free.
const PROJECTIVE_RIDGE_WEIGHTS = [1e-3, 1e-3, 0, 1e-3, 1e-3, 0, 2e-3, 2e-3];
const AFFINE_RIDGE_WEIGHTS = [0.03, 0.03, 0, 0.03, 0.03, 0, 1e9, 1e9];
const MIN_CORRESPONDENCE_COUNT = 4;
const SEED_COUNT = 12;
// Multiples of the inlier tolerance; a translation explains only the neighbourhood of its seed.
const SEED_TOLERANCE_FACTOR = 2.5;
const REFINEMENT_TOLERANCE_FACTORS = [2, 1.5, 1];

/** Solves a symmetric positive-definite system, given as rows with the right-hand side appended. */
function solveLinearSystem(rows: number[][]): number[] {
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[pivot]! / pivotRow[pivot]!;
      for (let column = pivot; column <= UNKNOWN_COUNT; column++) {
        row[column]! -= factor * pivotRow[column]!;
      }
    }
  });
  return rows.map((row, pivot) => row[UNKNOWN_COUNT]! / row[pivot]!);
}

type Vector = [number, number, number];

/** Returns the weighted sum of the outer products of each source, (x, y, 1), with itself. */
function sumMoments(
  correspondences: readonly Correspondence[],
  getWeight: (target: Point) => number,
): [Vector, Vector, Vector] {
  let [sumXX, sumXY, sumYY, sumX, sumY, sum] = [0, 0, 0, 0, 0, 0];
  for (const { source, target } of correspondences) {
    const { x, y } = source;
    const weight = getWeight(target);
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
    sumX += weight * x;
    sumY += weight * y;
    sum += weight;
  }
  return [
    [sumXX, sumXY, sumX],
    [sumXY, sumYY, sumY],
    [sumX, sumY, sum],
  ];
}

/**
 * Returns the normal equations of the direct linear transform, in which a source (x, y) and its
 * target (u, v) give ax + by + c - gxu - hyu = u and dx + ey + f - gxv - hyv = v.
 */
function buildNormalRows(correspondences: readonly Correspondence[]): number[][] {
  const moments = sumMoments(correspondences, () => 1);
  const uMoments = sumMoments(correspondences, (target) => target.x);
  const vMoments = sumMoments(correspondences, (target) => target.y);
  const squaredNormMoments = sumMoments(correspondences, ({ x, y }) => x * x + y * y);
  const getLastColumns = (row: Vector): Vector => [-row[0], -row[1], row[2]];
  return [
    ...moments.map((row, index) => [...row, 0, 0, 0, ...getLastColumns(uMoments[index]!)]),
    ...moments.map((row, index) => [0, 0, 0, ...row, ...getLastColumns(vMoments[index]!)]),
    ...([0, 1] as const).map((index) =>
      [...uMoments[index], ...vMoments[index], ...getLastColumns(squaredNormMoments[index])].map(
        (value) => -value,
      ),
    ),
  ];
}

/** Fits by least squares; each of `ridgeWeights` pulls one element towards the identity's. */
function fitWithRidge(
  correspondences: readonly Correspondence[],
  ridgeWeights: number[],
): Homography {
  const normalRows = buildNormalRows(correspondences);
  ridgeWeights.forEach((weight, unknown) => {
    const row = normalRows[unknown]!;
    row[unknown]! += weight;
    row[UNKNOWN_COUNT]! += weight * IDENTITY[unknown]!;
  });
  const [a = 1, b = 0, c = 0, d = 0, e = 1, f = 0, g = 0, h = 0] = solveLinearSystem(normalRows);
  return [a, b, c, d, e, f, g, h, 1];
}

/** `stiffness` scales the pull towards a translation; at 0, four points are fitted exactly. */
export function fitHomography(
  correspondences: readonly Correspondence[],
  stiffness = 1,
): Homography {
  return fitWithRidge(
    correspondences,
    PROJECTIVE_RIDGE_WEIGHTS.map((weight) => weight * stiffness),
  );
}

/** Fits an affine transform that stays near a translation unless many points show otherwise. */
export function fitAffine(correspondences: readonly Correspondence[]): Homography {
  const [a, b, c, d, e, f] = fitWithRidge(correspondences, AFFINE_RIDGE_WEIGHTS);
  return [a, b, c, d, e, f, 0, 0, 1];
}

export function listInliers(
  correspondences: readonly Correspondence[],
  homography: Homography,
  tolerance: number,
): Correspondence[] {
  const [a, b, c, d, e, f, g, h, i] = homography;
  return correspondences.filter(({ source: { x, y }, target }) => {
    const depth = g * x + h * y + i;
    const errorX = (a * x + b * y + c) / depth - target.x;
    const errorY = (d * x + e * y + f) / depth - target.y;
    return errorX * errorX + errorY * errorY <= tolerance * tolerance;
  });
}

/** Returns the largest set of correspondences that share the translation of one of them. */
function findTranslationConsensus(
  correspondences: readonly Correspondence[],
  tolerance: number,
): Correspondence[] {
  let consensus: Correspondence[] = [];
  for (const { source, target } of sampleEvenly(correspondences, SEED_COUNT)) {
    const translation: Homography = [1, 0, target.x - source.x, 0, 1, target.y - source.y, 0, 0, 1];
    const inliers = listInliers(correspondences, translation, tolerance);
    if (inliers.length > consensus.length) consensus = inliers;
  }
  return consensus;
}

/**
 * Fits a homography between two roughly aligned views, ignoring outliers. This is locally
 * optimized RANSAC with one-point samples, which is deterministic and cheap without a JIT.
 */
export function fitRobustHomography(
  correspondences: readonly Correspondence[],
  tolerance: number,
): HomographyFit | null {
  let homography = IDENTITY;
  let inliers = findTranslationConsensus(correspondences, tolerance * SEED_TOLERANCE_FACTOR);
  for (const factor of REFINEMENT_TOLERANCE_FACTORS) {
    if (inliers.length < MIN_CORRESPONDENCE_COUNT) return null;
    homography = fitHomography(inliers);
    inliers = listInliers(correspondences, homography, tolerance * factor);
  }
  return { homography, inliers };
}
