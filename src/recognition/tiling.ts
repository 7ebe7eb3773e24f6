import { GRID_SIZE } from './descriptors';

const MIN_OVERLAP_CELLS = 2;
// Dropping one cell at each end of an axis is cheaper than adding a tile for them.
const MAX_DROPPED_CELLS = 2;

/** One tile along one axis. Coordinates are in cells from the centre of the image. */
export interface TileSpan {
  origin: number;
  /** The tile reports cells from `start` up to `end`; a neighbour reports the rest of the overlap. */
  start: number;
  end: number;
}

/** Covers an axis of about `cellCount` cells with the fewest overlapping tiles. */
export function listTileSpans(cellCount: number): TileSpan[] {
  const evenCount = 2 * Math.max(1, Math.round(cellCount / 2));
  const maxStride = GRID_SIZE - MIN_OVERLAP_CELLS;
  const strideCount = Math.ceil((evenCount - MAX_DROPPED_CELLS - GRID_SIZE) / maxStride);
  if (strideCount <= 0) {
    const halfCount = Math.min(evenCount, GRID_SIZE) / 2;
    return [{ origin: -GRID_SIZE / 2, start: -halfCount, end: halfCount }];
  }
  const coveredCount = Math.min(evenCount, GRID_SIZE + strideCount * maxStride);
  const getOrigin = (index: number): number =>
    Math.round((index * (coveredCount - GRID_SIZE)) / strideCount) - coveredCount / 2;
  const getSeam = (index: number): number =>
    Math.floor((getOrigin(index - 1) + GRID_SIZE + getOrigin(index)) / 2);
  return Array.from({ length: strideCount + 1 }, (_, index) => ({
    origin: getOrigin(index),
    start: index === 0 ? -coveredCount / 2 : getSeam(index),
    end: index === strideCount ? coveredCount / 2 : getSeam(index + 1),
  }));
}
