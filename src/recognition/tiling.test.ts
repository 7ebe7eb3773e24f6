import { assert, double, property } from 'fast-check';

import { listTileSpans } from './tiling';

describe('listTileSpans', () => {
  it('centres a short axis in one tile', () => {
    expect(listTileSpans(12)).toEqual([{ origin: -10, start: -6, end: 6 }]);
  });

  it('splits the overlap of two tiles in the middle', () => {
    expect(listTileSpans(28)).toEqual([
      { origin: -14, start: -14, end: 0 },
      { origin: -6, start: 0, end: 14 },
    ]);
  });

  it('reports each cell once, from inside its own tile', () => {
    assert(
      property(double({ min: 0.1, max: 700, noNaN: true }), (cellCount) =>
        listTileSpans(cellCount).every(
          ({ origin, start, end }, index, spans) =>
            start >= origin && end <= origin + 20 && start === (spans[index - 1]?.end ?? start),
        ),
      ),
    );
  });
});
