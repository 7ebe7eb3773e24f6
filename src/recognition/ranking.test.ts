import { listTopIndices } from './ranking';

describe('listTopIndices', () => {
  it('returns the indices of the largest scores in order', () => {
    expect(listTopIndices(Float32Array.of(2, 9, 4, 7, 1, 8), 3)).toEqual([1, 5, 3]);
  });

  it('leaves out scores that are not positive', () => {
    expect(listTopIndices(Float32Array.of(0, -3, 5), 3)).toEqual([2]);
  });
});
