import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { insetRectangle, type Rectangle } from './cardGeometry';
import { createFillPaint, createGradientPaint, createShadowPaint } from './paints';

/** A photo already shows the painting's own frame, so it gets a white mount instead. */
export type FrameStyle = 'gilt' | 'mount';

/** Concentric bands, lit from above; `inset` is a fraction of the frame's width. */
const FRAME_BANDS: Record<FrameStyle, { inset: number; colors: string[] }[]> = {
  gilt: [
    { inset: 0, colors: ['#F3DFA6', '#B48C3E', '#D9B86A', '#7A5922'] },
    { inset: 0.22, colors: ['#7C5B23', '#A9833A', '#8C6A2B', '#CFAE62'] },
    { inset: 0.62, colors: ['#EBD292', '#C19A48', '#DDBF78', '#8F6C2C'] },
    { inset: 0.86, colors: ['#3A2A10', '#5E461C'] },
  ],
  mount: [{ inset: 0, colors: ['#FFFDF8', '#ECE6DA'] }],
};
/** Catmull-Rom coefficients, which keep an enlarged image sharp. */
const CUBIC_B = 0;
const CUBIC_C = 0.5;

function drawImage(canvas: SkCanvas, image: SkImage, bounds: Rectangle): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const paint = createFillPaint('black');
  if (bounds.width > source.width * 0.7) {
    canvas.drawImageRectCubic(image, source, bounds, CUBIC_B, CUBIC_C, paint);
  } else {
    canvas.drawImageRectOptions(image, source, bounds, FilterMode.Linear, MipmapMode.Linear, paint);
  }
}

/** Draws `image` whole at `bounds`, with the frame and its shadow around them. */
export function drawFramedImage(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Rectangle,
  frameWidth: number,
  frameStyle: FrameStyle,
): void {
  const frame = insetRectangle(bounds, -frameWidth);
  const { x, y, width, height } = frame;
  canvas.drawRect({ ...frame, y: y + frameWidth * 1.1 }, createShadowPaint(frameWidth, 0.42));
  canvas.drawRect({ ...frame, y: y + frameWidth * 0.3 }, createShadowPaint(frameWidth / 5, 0.4));
  for (const { inset, colors } of FRAME_BANDS[frameStyle]) {
    const paint = createGradientPaint({ x, y }, { x: x + width * 0.6, y: y + height }, colors);
    canvas.drawRect(insetRectangle(frame, inset * frameWidth), paint);
  }
  drawImage(canvas, image, bounds);
}
