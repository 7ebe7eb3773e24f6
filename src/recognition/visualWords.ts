import type { SkImage } from '@shopify/react-native-skia';

import { computeDescriptors, GRID_SIZE } from './descriptors';
import { mapUnitSquareTo, multiplyHomographies, type Homography } from './homography';
import { getImageSize } from './imageRenderer';
import type { RecognitionRuntime } from './runtime';
import { listTileSpans, type TileSpan } from './tiling';

export const WORD_COUNT = 512 * 512;
const WORDS_PER_CELL = 16;
// The model outputs a cell's words and then its signature.
const VALUES_PER_CELL = WORDS_PER_CELL + 1;

export interface WordCell {
  /** The cell's words start at `offset`, in descending order of the chance of a match. */
  values: Int32Array;
  offset: number;
  /** 32 sign bits of the descriptor; their Hamming distance tells apart cells of one word. */
  signature: number;
  /** In cells from the centre of the image. */
  column: number;
  row: number;
}

export interface Tile {
  columns: TileSpan;
  rows: TileSpan;
}

/** An image resampled into cells. */
export interface PyramidLevel {
  /** From cell coordinates, whose origin is the image's centre, to image pixels. */
  cellsToImage: Homography;
  tiles: Tile[];
}

/** Covers `image` with about `resolution` x `resolution` square cells. */
export function createPyramidLevel(image: SkImage, resolution: number): PyramidLevel {
  const { width, height } = getImageSize(image);
  const cellSize = Math.sqrt(width * height) / resolution;
  const columnSpans = listTileSpans(width / cellSize);
  return {
    cellsToImage: [cellSize, 0, width / 2, 0, cellSize, height / 2, 0, 0, 1],
    tiles: listTileSpans(height / cellSize).flatMap((rows) =>
      columnSpans.map((columns) => ({ columns, rows })),
    ),
  };
}

/** Covers only the centre of `image`, with one tile whose cells are distorted by `tilt`. */
export function createTiltedLevel(
  image: SkImage,
  resolution: number,
  tilt: Homography,
): PyramidLevel {
  const { cellsToImage } = createPyramidLevel(image, resolution);
  return {
    cellsToImage: multiplyHomographies(cellsToImage, tilt),
    tiles: listTileSpans(GRID_SIZE).map((span) => ({ columns: span, rows: span })),
  };
}

export async function extractWordCells(
  runtime: RecognitionRuntime,
  image: SkImage,
  cellsToImage: Homography,
  { columns, rows }: Tile,
): Promise<WordCell[]> {
  const bounds = { x: columns.origin, y: rows.origin, width: GRID_SIZE, height: GRID_SIZE };
  const tileToImage = multiplyHomographies(cellsToImage, mapUnitSquareTo(bounds));
  const descriptors = await computeDescriptors(runtime, image, tileToImage);
  const values = new Int32Array(await runtime.modelRunner.runModel('words', [descriptors]));

  const cells: WordCell[] = [];
  for (let row = rows.start; row < rows.end; row++) {
    for (let column = columns.start; column < columns.end; column++) {
      const offset = ((row - rows.origin) * GRID_SIZE + column - columns.origin) * VALUES_PER_CELL;
      cells.push({ values, offset, signature: values[offset + WORDS_PER_CELL]!, column, row });
    }
  }
  return cells;
}
