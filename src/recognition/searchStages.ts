import { GRID_SIZE } from './descriptors';
import type { Homography } from './homography';
import type { SearchLevel } from './voting';

export interface SearchStage {
  levels: SearchLevel[];
  /** Weaker votes wait for a later stage, where a better vote may displace them. */
  minVoteScore: number;
  maxAttemptCount: number;
  /** Skipped when an earlier stage found a work anywhere in the photo. */
  isFallback?: boolean;
}

function createRotation(degrees: number): Homography {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

/** Distortions beyond what the descriptors tolerate. */
const TILTS: Homography[] = [
  // A canvas that hangs high, seen from either side.
  [0.85, -0.1, 0, -0.35, 1.1, 0, 0, 0, 1],
  [0.85, 0.1, 0, 0.35, 1.1, 0, 0, 0, 1],
  // A camera held askew or sideways.
  ...[-90, -40, -20, 20, 40, 90].map(createRotation),
];

/**
 * Cheap and probable levels come first. A canvas that spans the share `s` of the photo matches the
 * level whose resolution is the record's divided by `s`.
 */
export const SEARCH_STAGES: SearchStage[] = [
  {
    levels: [{ resolution: 24, scales: ['coarse', 'fine'], probeCount: 8 }],
    minVoteScore: 1.6,
    maxAttemptCount: 3,
  },
  {
    levels: [
      { resolution: 34, scales: ['coarse', 'fine'], probeCount: 6 },
      { resolution: 17, scales: ['coarse', 'fine'], probeCount: 8 },
    ],
    minVoteScore: 1.6,
    maxAttemptCount: 3,
  },
  {
    levels: [
      { resolution: 12, scales: ['coarse', 'fine'], probeCount: 16 },
      { resolution: 8.5, scales: ['fine'], probeCount: 16 },
      { resolution: 6, scales: ['fine'], probeCount: 16 },
    ],
    minVoteScore: 1.3,
    maxAttemptCount: 3,
  },
  {
    levels: [{ resolution: 48, scales: ['coarse', 'fine'], probeCount: 4 }],
    minVoteScore: 1.3,
    maxAttemptCount: 3,
  },
  {
    levels: [
      { resolution: 68, scales: ['coarse'], probeCount: 4 },
      // A work this small at the photo's edge is in the background, and not the visitor's subject.
      { resolution: 96, scales: ['coarse'], probeCount: 3, maxSide: 92 },
      { resolution: 136, scales: ['coarse'], probeCount: 3, maxSide: 56 },
    ],
    minVoteScore: 1.3,
    maxAttemptCount: 3,
  },
  {
    levels: TILTS.flatMap((tilt) =>
      [17, 24, 34, 48].map((resolution) => ({
        resolution,
        scales: ['coarse'],
        probeCount: 3,
        maxSide: GRID_SIZE,
        tilt,
      })),
    ),
    minVoteScore: 1.1,
    maxAttemptCount: 3,
    isFallback: true,
  },
];

/**
 * Another version of the work that `level` found may be cropped differently, and then matches an
 * adjacent level. Without it, the first version would have no close runner-up and be Verified.
 */
export function createAdjacentStage(level: SearchLevel): SearchStage {
  return {
    levels: [Math.SQRT1_2, Math.SQRT2].map((factor) => ({
      ...level,
      resolution: level.resolution * factor,
      maxSide: GRID_SIZE,
    })),
    minVoteScore: 2,
    maxAttemptCount: 3,
  };
}
