import type { Outcome, Signals } from './types';

const VERIFIED_MIN_LIKENESS = 0.85;
export const LIKELY_MIN_LIKENESS = 0.7;
const VERIFIED_MIN_MARGIN = 0.05;
const VERIFIED_MIN_SUPPORTING_COUNT = 2;

/** The value at which each signal passes. Likeness has a lower threshold for Likely. */
export const SIGNAL_THRESHOLDS: Readonly<Signals> = {
  likeness: VERIFIED_MIN_LIKENESS,
  composition: 0.75,
  geometry: 0.3,
  palette: 0.7,
};

const SUPPORTING_SIGNALS = ['composition', 'geometry', 'palette'] as const;

export type SupportingSignal = (typeof SUPPORTING_SIGNALS)[number];

export type OutcomeReason =
  | { outcome: 'verified'; kind: 'signalsAgree'; passingSignals: SupportingSignal[] }
  | { outcome: 'likely'; kind: 'moderateLikeness' }
  | { outcome: 'likely'; kind: 'singleSignal'; passingSignal: SupportingSignal }
  | { outcome: 'likely'; kind: 'similarRecord' }
  | { outcome: 'none'; kind: 'lowLikeness' }
  | { outcome: 'none'; kind: 'noSupportingSignal' };

/**
 * Returns the outcome with the rule that decided it.
 * `margin` is the best candidate's likeness minus the second candidate's.
 */
export function getOutcomeReason(signals: Signals, margin: number): OutcomeReason {
  const passingSignals = SUPPORTING_SIGNALS.filter(
    (name) => signals[name] >= SIGNAL_THRESHOLDS[name],
  );
  const [passingSignal] = passingSignals;

  if (signals.likeness < LIKELY_MIN_LIKENESS) return { outcome: 'none', kind: 'lowLikeness' };
  if (!passingSignal) return { outcome: 'none', kind: 'noSupportingSignal' };
  if (signals.likeness < VERIFIED_MIN_LIKENESS) {
    return { outcome: 'likely', kind: 'moderateLikeness' };
  }
  if (passingSignals.length < VERIFIED_MIN_SUPPORTING_COUNT) {
    return { outcome: 'likely', kind: 'singleSignal', passingSignal };
  }
  if (margin < VERIFIED_MIN_MARGIN) return { outcome: 'likely', kind: 'similarRecord' };
  return { outcome: 'verified', kind: 'signalsAgree', passingSignals };
}

export function getOutcome(signals: Signals, margin: number): Outcome {
  return getOutcomeReason(signals, margin).outcome;
}
