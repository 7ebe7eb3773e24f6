import fc from 'fast-check';

import { getChecklistProgress, getProgress } from './progress';
import type { Tier } from './types';

const PARAMETERS = { seed: 1, numRuns: 500 };
const TIER_ORDER: (Tier | null)[] = [null, 'bronze', 'silver', 'gold'];

const countsArbitrary = fc
  .integer({ min: 1, max: 200 })
  .chain((highlightCount) => fc.tuple(fc.nat(highlightCount), fc.constant(highlightCount)));
const incompleteCountsArbitrary = countsArbitrary.filter(([found, total]) => found < total);
const recordIdsArbitrary = fc.array(fc.constantFrom(...'abcdefgh'));

describe('getProgress', () => {
  it.each([
    [4, null],
    [5, 'bronze'],
    [9, 'bronze'],
    [10, 'silver'],
    [19, 'silver'],
    [20, 'gold'],
  ])('gives %i of 20 the tier %s', (foundCount, tier) => {
    expect(getProgress(foundCount, 20).tier).toBe(tier);
  });

  it('rounds the next goal up to a whole work', () => {
    expect(getProgress(0, 7).nextGoal).toEqual({ tier: 'bronze', remainingCount: 2 });
  });

  it('has no next goal at gold', () => {
    expect(getProgress(4, 4).nextGoal).toBeNull();
  });

  it('rejects more finds than highlights', () => {
    expect(() => getProgress(5, 4)).toThrow('foundCount 5 is invalid for highlightCount 4');
  });

  it('awards exactly the tiers whose fraction is reached', () => {
    const property = fc.property(countsArbitrary, ([foundCount, highlightCount]) => {
      const reachedCount = [4, 2, 1].filter((divisor) => foundCount * divisor >= highlightCount);
      expect(getProgress(foundCount, highlightCount).tier).toBe(TIER_ORDER[reachedCount.length]);
    });
    fc.assert(property, PARAMETERS);
  });

  it('changes the tier after exactly the remaining count', () => {
    const property = fc.property(incompleteCountsArbitrary, ([foundCount, highlightCount]) => {
      const { tier, nextGoal } = getProgress(foundCount, highlightCount);
      const goalCount = foundCount + (nextGoal?.remainingCount ?? 0);
      expect(getProgress(goalCount - 1, highlightCount).tier).toBe(tier);
      expect(getProgress(goalCount, highlightCount).tier).not.toBe(tier);
    });
    fc.assert(property, PARAMETERS);
  });
});

describe('getChecklistProgress', () => {
  it('is null for a museum without a checklist', () => {
    expect(getChecklistProgress([], ['a'])).toBeNull();
  });

  it('counts each found highlight once and no other work', () => {
    const property = fc.property(recordIdsArbitrary, (foundIds) => {
      const highlightIds = ['a', 'b', 'c', 'd'];
      const expectedCount = highlightIds.filter((id) => foundIds.includes(id)).length;
      expect(getChecklistProgress(highlightIds, foundIds)?.foundCount).toBe(expectedCount);
    });
    fc.assert(property, PARAMETERS);
  });
});
