export const CARD_SIZE = { width: 1080, height: 1920 };

/** Story apps draw their own controls outside this rectangle. */
export const SAFE_AREA = { x: 65, y: 270, width: 950, height: 1266 };

export const CENTER_X = CARD_SIZE.width / 2;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One full-width item of the card's vertical stack. */
export interface Block {
  height: number;
  draw(top: number): void;
}

export function createSpacer(height: number): Block {
  return { height, draw: () => undefined };
}

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, { height }) => sum + height, 0);
}

export function drawBlocks(blocks: Block[], top: number): void {
  blocks.forEach((block, index) => block.draw(top + sumHeights(blocks.slice(0, index))));
}

export function insetRectangle({ x, y, width, height }: Rectangle, inset: number): Rectangle {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}
