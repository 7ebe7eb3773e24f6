import { CELL_COUNT, GRID_SIZE, type DescriptorGrid } from './descriptors';
import type { Correspondence } from './homographyFit';
import type { ModelRunner } from './modelRunner';

// The model outputs a column, a row and a confidence for each record cell.
const VALUES_PER_CELL = 3;
const MIN_CONFIDENCE = 0.5;
// The outermost cells see the network's zero padding and, in many records, a frame.
const BORDER_CELLS = 1;

/** Returns the distinctive mutual nearest neighbours between two views, in their unit squares. */
export async function matchCells(
  modelRunner: ModelRunner,
  recordDescriptors: DescriptorGrid,
  photoDescriptors: DescriptorGrid,
): Promise<Correspondence[]> {
  const output = await modelRunner.runModel('match', [recordDescriptors, photoDescriptors]);
  const values = new Float32Array(output, 0, CELL_COUNT * VALUES_PER_CELL);
  const correspondences: Correspondence[] = [];
  for (let row = BORDER_CELLS; row < GRID_SIZE - BORDER_CELLS; row++) {
    for (let column = BORDER_CELLS; column < GRID_SIZE - BORDER_CELLS; column++) {
      const offset = (row * GRID_SIZE + column) * VALUES_PER_CELL;
      if (values[offset + 2]! < MIN_CONFIDENCE) continue;
      correspondences.push({
        source: { x: (column + 0.5) / GRID_SIZE, y: (row + 0.5) / GRID_SIZE },
        target: {
          x: (values[offset]! + 0.5) / GRID_SIZE,
          y: (values[offset + 1]! + 0.5) / GRID_SIZE,
        },
      });
    }
  }
  return correspondences;
}
