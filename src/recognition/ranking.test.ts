import { selectTopIndices } from './ranking';

const SCORES = Float32Array.of(2, 9, 4, 7, 1, 8);

describe('selectTopIndices', () => {
  it('returns the indices of the largest scores in order', () => {
    expect(selectTopIndices(SCORES.keys(), SCORES, 3)).toEqual([1, 5, 3]);
  });

  it('considers only the given indices', () => {
    expect(selectTopIndices([4, 2, 0], SCORES, 2)).toEqual([2, 0]);
  });

  it('leaves out scores that are not positive', () => {
    expect(selectTopIndices([0, 1, 2], Float32Array.of(0, -3, 5), 3)).toEqual([2]);
  });
});
