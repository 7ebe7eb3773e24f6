import type { Rectangle } from './cardGeometry';

export interface ImageLayout {
  /** One rectangle per image, in order, relative to the layout's top-left corner. */
  rectangles: Rectangle[];
  height: number;
}

interface Bounds {
  width: number;
  height: number;
}

const MAX_ROW_COUNT = 4;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Splits the images, in order, into rows whose total aspect ratios are about equal. */
function splitRows(aspectRatios: number[], rowCount: number): number[][] {
  const rowTarget = sumValues(aspectRatios) / rowCount;
  const rows: number[][] = Array.from({ length: rowCount }, () => []);
  let precedingSum = 0;
  for (const aspectRatio of aspectRatios) {
    rows[Math.floor((precedingSum + aspectRatio / 2) / rowTarget)]?.push(aspectRatio);
    precedingSum += aspectRatio;
  }
  return rows.filter((row) => row.length > 0);
}

function layOutRows(rows: number[][], bounds: Bounds, gap: number): ImageLayout {
  const fullHeights = rows.map((row) => (bounds.width - gap * (row.length - 1)) / sumValues(row));
  const rowGaps = gap * (rows.length - 1);
  const scale = Math.min(1, (bounds.height - rowGaps) / sumValues(fullHeights));
  const rectangles: Rectangle[] = [];
  let y = 0;
  rows.forEach((row, rowIndex) => {
    const height = (fullHeights[rowIndex] ?? 0) * scale;
    let x = (bounds.width - sumValues(row) * height - gap * (row.length - 1)) / 2;
    for (const aspectRatio of row) {
      rectangles.push({ x, y, width: aspectRatio * height, height });
      x += aspectRatio * height + gap;
    }
    y += height + gap;
  });
  return { rectangles, height: y - gap };
}

/** Square roots favour even sizes over one large image among small ones. */
function scoreLayout({ rectangles }: ImageLayout): number {
  return sumValues(rectangles.map(({ width, height }) => Math.sqrt(width * height)));
}

/** Arranges one or more images in centred rows within `bounds`, without cropping any. */
export function layOutImages(aspectRatios: number[], bounds: Bounds, gap: number): ImageLayout {
  const layouts = Array.from({ length: MAX_ROW_COUNT }, (_, index) =>
    layOutRows(splitRows(aspectRatios, index + 1), bounds, gap),
  );
  return layouts.reduce((best, layout) =>
    scoreLayout(layout) > scoreLayout(best) ? layout : best,
  );
}
