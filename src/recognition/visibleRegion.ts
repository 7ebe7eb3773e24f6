import type { Size } from '../domain/types';
import { projectPoint, type Homography, type Rectangle } from './homography';
import { containsPoint } from './quad';

const SAMPLE_COUNT = 20;
// A row or column counts as visible when it has this share of the most visible one's samples.
const MIN_VISIBLE_SHARE = 0.7;

/** Returns the start and the length, as fractions of the axis, of its mostly visible lines. */
function findVisibleSpan(visibleCounts: number[]): [number, number] {
  const minCount = Math.max(...visibleCounts) * MIN_VISIBLE_SHARE;
  const isVisible = visibleCounts.map((count) => count >= minCount);
  const first = isVisible.indexOf(true);
  return [first / SAMPLE_COUNT, (isVisible.lastIndexOf(true) + 1 - first) / SAMPLE_COUNT];
}

/** Returns the rectangle within `region` of the record that the photo shows, or null if none. */
export function findVisibleRegion(
  region: Rectangle,
  recordToPhoto: Homography,
  photoSize: Size,
): Rectangle | null {
  const photoBounds = { x: 0, y: 0, ...photoSize };
  const columnCounts = new Array<number>(SAMPLE_COUNT).fill(0);
  const rowCounts = new Array<number>(SAMPLE_COUNT).fill(0);
  for (let row = 0; row < SAMPLE_COUNT; row++) {
    for (let column = 0; column < SAMPLE_COUNT; column++) {
      const x = region.x + (region.width * (column + 0.5)) / SAMPLE_COUNT;
      const y = region.y + (region.height * (row + 0.5)) / SAMPLE_COUNT;
      if (!containsPoint(photoBounds, projectPoint(recordToPhoto, { x, y }))) continue;
      columnCounts[column]!++;
      rowCounts[row]!++;
    }
  }
  if (rowCounts.every((count) => count === 0)) return null;
  const [left, width] = findVisibleSpan(columnCounts);
  const [top, height] = findVisibleSpan(rowCounts);
  return {
    x: region.x + region.width * left,
    y: region.y + region.height * top,
    width: region.width * width,
    height: region.height * height,
  };
}
