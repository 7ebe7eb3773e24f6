import { DESCRIPTOR_LENGTH, GRID_SIZE, type DescriptorGrid } from './descriptors';
import { computeCosine } from './embedding';

const TILES_PER_SIDE = 4;
const TILE_CELLS = 4;
// The tiles leave out the view's border, for the same reason as `INNER_REGION`.
const BORDER_CELLS = (GRID_SIZE - TILES_PER_SIDE * TILE_CELLS) / 2;

/** Sums the descriptors of one tile. */
function computeTileEmbedding(
  descriptors: DescriptorGrid,
  tileColumn: number,
  tileRow: number,
): Float32Array {
  const embedding = new Float32Array(DESCRIPTOR_LENGTH);
  for (let cell = 0; cell < TILE_CELLS * TILE_CELLS; cell++) {
    const row = BORDER_CELLS + tileRow * TILE_CELLS + Math.floor(cell / TILE_CELLS);
    const column = BORDER_CELLS + tileColumn * TILE_CELLS + (cell % TILE_CELLS);
    const offset = (row * GRID_SIZE + column) * DESCRIPTOR_LENGTH;
    for (let index = 0; index < DESCRIPTOR_LENGTH; index++) {
      embedding[index]! += descriptors[offset + index]!;
    }
  }
  return embedding;
}

/** Returns the mean of the cosines between the 16 tile embeddings of two aligned views. */
export function computeComposition(first: DescriptorGrid, second: DescriptorGrid): number {
  let cosineSum = 0;
  for (let row = 0; row < TILES_PER_SIDE; row++) {
    for (let column = 0; column < TILES_PER_SIDE; column++) {
      cosineSum += computeCosine(
        computeTileEmbedding(first, column, row),
        computeTileEmbedding(second, column, row),
      );
    }
  }
  return cosineSum / TILES_PER_SIDE ** 2;
}
