import { getOutcome, getOutcomeReason } from './outcome';

const AT_THRESHOLDS = { likeness: 0.85, composition: 0.75, geometry: 0.3, palette: 0.7 };
const NO_SUPPORT = { likeness: 0.99, composition: 0.749, geometry: 0.299, palette: 0.699 };

describe('getOutcome', () => {
  it('verifies when every value equals its threshold', () => {
    expect(getOutcome(AT_THRESHOLDS, 0.05)).toBe('verified');
  });

  it.each(['composition', 'geometry', 'palette'])('verifies when only %s fails', (name) => {
    expect(getOutcome({ ...AT_THRESHOLDS, [name]: 0 }, 0.05)).toBe('verified');
  });

  it.each(['composition', 'geometry', 'palette'])('is likely when only %s passes', (name) => {
    expect(getOutcome({ ...NO_SUPPORT, [name]: 1 }, 0.5)).toBe('likely');
  });

  it('is likely at a likeness of 0.70', () => {
    expect(getOutcome({ ...AT_THRESHOLDS, likeness: 0.7 }, 0)).toBe('likely');
  });
});

describe('getOutcomeReason', () => {
  it('lists the signals that agree', () => {
    expect(getOutcomeReason({ ...AT_THRESHOLDS, geometry: 0 }, 0.05)).toEqual({
      outcome: 'verified',
      kind: 'signalsAgree',
      passingSignals: ['composition', 'palette'],
    });
  });

  it('reports a likeness just below 0.85', () => {
    expect(getOutcomeReason({ ...AT_THRESHOLDS, likeness: 0.849 }, 0.5)).toEqual({
      outcome: 'likely',
      kind: 'moderateLikeness',
    });
  });

  it('names the only signal that passes', () => {
    expect(getOutcomeReason({ ...NO_SUPPORT, geometry: 0.3 }, 0.5)).toEqual({
      outcome: 'likely',
      kind: 'singleSignal',
      passingSignal: 'geometry',
    });
  });

  it('reports a similar record at a margin just below 0.05', () => {
    expect(getOutcomeReason(AT_THRESHOLDS, 0.049)).toEqual({
      outcome: 'likely',
      kind: 'similarRecord',
    });
  });

  it('reports a likeness just below 0.70', () => {
    expect(getOutcomeReason({ ...AT_THRESHOLDS, likeness: 0.699 }, 0.5)).toEqual({
      outcome: 'none',
      kind: 'lowLikeness',
    });
  });

  it('reports a high likeness that no other signal supports', () => {
    expect(getOutcomeReason(NO_SUPPORT, 0.5)).toEqual({
      outcome: 'none',
      kind: 'noSupportingSignal',
    });
  });
});
