import { CELL_COUNT, DESCRIPTOR_LENGTH, GRID_SIZE } from './descriptors';
import { IDENTITY } from './homography';
import { isSamePicture } from './samePicture';

const PRECISE_ERROR_CELLS = 0.1;
const IMPRECISE_ERROR_CELLS = 0.4;

/** Every cell has the cosine `similarity` with the cells of `createGrid(1)`. */
function createGrid(similarity: number): Float32Array {
  const grid = new Float32Array(CELL_COUNT * DESCRIPTOR_LENGTH);
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    grid.set([similarity, Math.sqrt(1 - similarity ** 2)], cell * DESCRIPTOR_LENGTH);
  }
  return grid;
}

function isMatchAccepted(inlierCount: number, errorCells: number, similarity: number): boolean {
  const inlier = { source: { x: 0, y: 0 }, target: { x: errorCells / GRID_SIZE, y: 0 } };
  const fit = { homography: IDENTITY, inliers: new Array(inlierCount).fill(inlier) };
  return isSamePicture(createGrid(1), createGrid(similarity), fit);
}

describe('isSamePicture', () => {
  it('accepts many inliers, whatever the similarity', () => {
    expect(isMatchAccepted(200, IMPRECISE_ERROR_CELLS, 0.1)).toBe(true);
  });

  it('accepts precise inliers under a reflection that halves the similarity', () => {
    expect(isMatchAccepted(90, PRECISE_ERROR_CELLS, 0.5)).toBe(true);
  });

  it('accepts the imprecise inliers of a blurred view with a high similarity', () => {
    expect(isMatchAccepted(110, IMPRECISE_ERROR_CELLS, 0.76)).toBe(true);
  });

  it('rejects the imprecise inliers of a similar portrait', () => {
    expect(isMatchAccepted(130, IMPRECISE_ERROR_CELLS, 0.65)).toBe(false);
  });

  it('rejects the precise inliers of a frame around a different picture', () => {
    expect(isMatchAccepted(100, PRECISE_ERROR_CELLS, 0.1)).toBe(false);
  });

  it('rejects two nearly blank views, which are similar but have few inliers', () => {
    expect(isMatchAccepted(15, PRECISE_ERROR_CELLS, 0.95)).toBe(false);
  });
});
