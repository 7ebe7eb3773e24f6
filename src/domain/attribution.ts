import { getDistanceM } from './geo';
import type { Coordinates, LocationFix } from './types';

const MAX_ACCURACY_M = 200;

export interface AttributionCandidate extends Coordinates {
  radiusM: number;
}

/** The nearest candidate whose radius contains `fix`. A fix worse than 200 m is no location. */
export function attributeMuseum<Candidate extends AttributionCandidate>(
  fix: LocationFix | null,
  candidates: readonly Candidate[],
): Candidate | null {
  if (!fix || (fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_M)) return null;
  const [nearest] = candidates
    .map((candidate) => ({ candidate, distanceM: getDistanceM(fix, candidate) }))
    .filter(({ candidate, distanceM }) => distanceM <= candidate.radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.candidate ?? null;
}
