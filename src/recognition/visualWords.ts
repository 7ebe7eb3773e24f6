import type { SkImage } from '@shopify/react-native-skia';

import { computeDescriptors, GRID_SIZE } from './descriptors';
import { IDENTITY, mapUnitSquareTo, multiplyHomographies, type Homography } from './homography';
import { getImageSize } from './imageRenderer';
import type { RecognitionRuntime } from './runtime';
import { listTileSpans, type TileSpan } from './tiling';

export const WORD_COUNT = 512 * 512;
const WORDS_PER_CELL = 16;
// The model outputs a cell's words, its signature and its signature mask.
const VALUES_PER_CELL = WORDS_PER_CELL + 2;

export interface WordCell {
  /** The cell's words start at `offset`, in descending order of the chance of a match. */
  values: Int32Array;
  offset: number;
  /** 32 sign bits of the descriptor; their Hamming distance tells apart cells of one word. */
  signature: number;
  /** Selects the 20 bits of `signature` that noise is least likely to have flipped. */
  signatureMask: number;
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

export interface LevelOptions {
  /** A level of resolution 24 has about 24 x 24 cells. */
  resolution: number;
  /** Limits the level to a square of this many cells a side, at the centre of the image. */
  maxSide?: number;
  /** Distorts the cells by a linear map, to find a canvas that is distorted by it. */
  tilt?: Homography;
}

export function createPyramidLevel(
  image: SkImage,
  { resolution, maxSide = Infinity, tilt = IDENTITY }: LevelOptions,
): PyramidLevel {
  const { width, height } = getImageSize(image);
  const cellSize = Math.sqrt(width * height) / resolution;
  const listSpans = (length: number): TileSpan[] =>
    listTileSpans(Math.min(length / cellSize, maxSide));
  const uprightCellsToImage: Homography = [
    cellSize,
    0,
    width / 2,
    0,
    cellSize,
    height / 2,
    0,
    0,
    1,
  ];
  return {
    cellsToImage: multiplyHomographies(uprightCellsToImage, tilt),
    tiles: listSpans(height).flatMap((rows) =>
      listSpans(width).map((columns) => ({ columns, rows })),
    ),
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
      const signature = values[offset + WORDS_PER_CELL]!;
      const signatureMask = values[offset + WORDS_PER_CELL + 1]!;
      cells.push({ values, offset, signature, signatureMask, column, row });
    }
  }
  return cells;
}
