import type { SkImage } from '@shopify/react-native-skia';

import { computeDescriptors, GRID_SIZE } from './descriptors';
import { mapUnitSquareTo, type Size } from './homography';
import { getImageSize } from './imageRenderer';
import type { RecognitionRuntime } from './runtime';
import { listTileSpans, type TileSpan } from './tiling';

export const WORD_COUNT = 512 * 512;
const WORDS_PER_CELL = 4;
// The model outputs a cell's words and then its signature.
const VALUES_PER_CELL = WORDS_PER_CELL + 1;

export interface WordCell {
  /** The nearest word first. */
  words: Int32Array;
  /** 32 sign bits of the descriptor; their Hamming distance tells apart cells of one word. */
  signature: number;
  /** In cells from the centre of the image. */
  column: number;
  row: number;
}

export interface Tile {
  columns: TileSpan;
  rows: TileSpan;
  cellSizePx: number;
}

/** A pyramid level's `resolution` is the square root of its cell count. */
export function getCellSizePx({ width, height }: Size, resolution: number): number {
  return Math.sqrt(width * height) / resolution;
}

/** Covers one pyramid level of `image` with tiles of the descriptor model's input size. */
export function listTiles(image: SkImage, resolution: number): Tile[] {
  const size = getImageSize(image);
  const cellSizePx = getCellSizePx(size, resolution);
  const columnSpans = listTileSpans(size.width / cellSizePx);
  return listTileSpans(size.height / cellSizePx).flatMap((rows) =>
    columnSpans.map((columns) => ({ columns, rows, cellSizePx })),
  );
}

export async function extractWordCells(
  runtime: RecognitionRuntime,
  image: SkImage,
  { columns, rows, cellSizePx }: Tile,
): Promise<WordCell[]> {
  const tileToImage = mapUnitSquareTo({
    x: image.width() / 2 + columns.origin * cellSizePx,
    y: image.height() / 2 + rows.origin * cellSizePx,
    width: GRID_SIZE * cellSizePx,
    height: GRID_SIZE * cellSizePx,
  });
  const descriptors = await computeDescriptors(runtime, image, tileToImage);
  const values = new Int32Array(await runtime.modelRunner.runModel('words', [descriptors]));

  const cells: WordCell[] = [];
  for (let row = rows.start; row < rows.end; row++) {
    for (let column = columns.start; column < columns.end; column++) {
      const offset = ((row - rows.origin) * GRID_SIZE + column - columns.origin) * VALUES_PER_CELL;
      const words = values.subarray(offset, offset + WORDS_PER_CELL);
      cells.push({ words, signature: values[offset + WORDS_PER_CELL]!, column, row });
    }
  }
  return cells;
}
