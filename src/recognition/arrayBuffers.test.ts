import { toExactBuffer } from './arrayBuffers';

describe('toExactBuffer', () => {
  it('copies only the bytes of a partial view', () => {
    const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

    expect([...new Uint8Array(toExactBuffer(view))]).toEqual([2, 3]);
  });

  it('does not copy a view of a whole buffer', () => {
    const view = Uint8Array.of(1, 2, 3, 4);

    expect(toExactBuffer(view)).toBe(view.buffer);
  });
});
