import { DESCRIPTOR_LENGTH, GRID_SIZE, type DescriptorGrid } from './descriptors';
import { computeCosine } from './embedding';

const TILES_PER_SIDE = 4;
const TILE_CELLS = 4;
// The tiles leave out the view's border, where a frame or a mat may differ.
const BORDER_CELLS = 2;
const CENTER_CELLS = 6;

/** Returns the offsets in a `DescriptorGrid` of a square of cells. */
function listCellOffsets(firstColumn: number, firstRow: number, side: number): number[] {
  return Array.from({ length: side * side }, (_, cell) => {
    const row = firstRow + Math.floor(cell / side);
    return (row * GRID_SIZE + firstColumn + (cell % side)) * DESCRIPTOR_LENGTH;
  });
}

function sumDescriptors(descriptors: DescriptorGrid, offsets: number[]): Float32Array {
  const sum = new Float32Array(DESCRIPTOR_LENGTH);
  for (const offset of offsets) {
    for (let index = 0; index < DESCRIPTOR_LENGTH; index++) {
      sum[index]! += descriptors[offset + index]!;
    }
  }
  return sum;
}

/** Returns the mean of the cosines between the 16 tile embeddings of two aligned views. */
export function computeComposition(first: DescriptorGrid, second: DescriptorGrid): number {
  let cosineSum = 0;
  for (let row = 0; row < TILES_PER_SIDE; row++) {
    for (let column = 0; column < TILES_PER_SIDE; column++) {
      const offsets = listCellOffsets(
        BORDER_CELLS + column * TILE_CELLS,
        BORDER_CELLS + row * TILE_CELLS,
        TILE_CELLS,
      );
      cosineSum += computeCosine(sumDescriptors(first, offsets), sumDescriptors(second, offsets));
    }
  }
  return cosineSum / TILES_PER_SIDE ** 2;
}

/** Returns the mean cosine between corresponding cells in the middle of two aligned views. */
export function computeCenterSimilarity(first: DescriptorGrid, second: DescriptorGrid): number {
  const firstCell = (GRID_SIZE - CENTER_CELLS) / 2;
  const cosines = listCellOffsets(firstCell, firstCell, CENTER_CELLS).map((offset) => {
    const end = offset + DESCRIPTOR_LENGTH;
    return computeCosine(first.subarray(offset, end), second.subarray(offset, end));
  });
  return cosines.reduce((sum, cosine) => sum + cosine) / cosines.length;
}
