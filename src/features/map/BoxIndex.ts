/** A centre and half sizes, in screen points. */
export interface Box {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
}

const ROW_HEIGHT = 32;

/** Keeps each box in the horizontal rows that it touches, so a lookup reads only a few boxes. */
export class BoxIndex<Entry extends Box> {
  private readonly rows = new Map<number, Entry[]>();

  add(box: Entry): void {
    const lastRow = Math.floor((box.y + box.halfHeight) / ROW_HEIGHT);
    for (let row = Math.floor((box.y - box.halfHeight) / ROW_HEIGHT); row <= lastRow; row++) {
      const boxes = this.rows.get(row);
      if (boxes) boxes.push(box);
      else this.rows.set(row, [box]);
    }
  }

  findOverlap(box: Box): Entry | undefined {
    const intersects = (other: Box): boolean =>
      Math.abs(box.x - other.x) < box.halfWidth + other.halfWidth &&
      Math.abs(box.y - other.y) < box.halfHeight + other.halfHeight;
    const lastRow = Math.floor((box.y + box.halfHeight) / ROW_HEIGHT);
    for (let row = Math.floor((box.y - box.halfHeight) / ROW_HEIGHT); row <= lastRow; row++) {
      const overlap = this.rows.get(row)?.find(intersects);
      if (overlap) return overlap;
    }
    return undefined;
  }
}
