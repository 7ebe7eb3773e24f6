import {
  ImageFormat,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from '@shopify/react-native-skia';

import type { Photo } from '../../src/domain/types';

export type GalleryView = 'framed' | 'angled' | 'glare' | 'obscured';

const WIDTH = 720;
const HEIGHT = 1280;
const MAX_CANVAS_WIDTH = 420;
const MAX_CANVAS_HEIGHT = 520;
const JPEG_QUALITY = 85;

/** From the outside in: colour, and distance from the canvas in pixels. */
const FRAME_MOULDINGS = [
  ['#5E4518', 30],
  ['#C9A24B', 27],
  ['#8A6A26', 18],
  ['#E3C574', 12],
  ['#4A3612', 4],
] as const;

function createPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

function drawSpotlight(
  canvas: SkCanvas,
  x: number,
  y: number,
  radius: number,
  color: string,
): void {
  const paint = Skia.Paint();
  const colors = [Skia.Color(color), Skia.Color(`${color.slice(0, 7)}00`)];
  paint.setShader(Skia.Shader.MakeRadialGradient({ x, y }, radius, colors, null, TileMode.Clamp));
  canvas.drawCircle(x, y, radius, paint);
}

function expandRect({ x, y, width, height }: SkRect, margin: number): SkRect {
  return Skia.XYWHRect(x - margin, y - margin, width + 2 * margin, height + 2 * margin);
}

/** A head and shoulders that hide enough of most paintings to give a Likely result. */
function drawVisitor(canvas: SkCanvas, { width, height }: SkRect): void {
  const paint = createPaint('#1B1719');
  canvas.drawOval(Skia.XYWHRect(width * 0.09, -height * 0.12, width * 0.34, width * 0.42), paint);
  canvas.drawOval(
    Skia.XYWHRect(-width * 0.19, -height * 0.12 + width * 0.38, width * 0.9, HEIGHT),
    paint,
  );
}

function drawPainting(canvas: SkCanvas, painting: SkImage, view: GalleryView): void {
  const scale = Math.min(
    MAX_CANVAS_WIDTH / painting.width(),
    MAX_CANVAS_HEIGHT / painting.height(),
  );
  const [width, height] = [painting.width() * scale, painting.height() * scale];
  const bounds = Skia.XYWHRect(-width / 2, -height / 2, width, height);
  canvas.translate(WIDTH / 2, HEIGHT / 2);
  canvas.concat(
    view === 'angled'
      ? [0.84, 0, 0, 0.06, 1, 0, -0.0006, 0, 1]
      : [1, 0, 0, -0.012, 1, 0, -0.00008, 0, 1],
  );
  canvas.drawRect(
    expandRect({ x: bounds.x + 4, y: bounds.y + 12, width, height }, 30),
    createPaint('#00000055'),
  );
  for (const [color, margin] of FRAME_MOULDINGS)
    canvas.drawRect(expandRect(bounds, margin), createPaint(color));
  canvas.drawImageRectCubic(
    painting,
    Skia.XYWHRect(0, 0, painting.width(), painting.height()),
    bounds,
    1 / 3,
    1 / 3,
  );
  if (view === 'glare') drawSpotlight(canvas, width * 0.2, -height * 0.2, width * 0.5, '#FFF6E099');
  if (view === 'obscured') drawVisitor(canvas, bounds);
}

function renderWall(drawForeground: (canvas: SkCanvas) => void, scale = 1): Photo {
  const [width, height] = [WIDTH * scale, HEIGHT * scale];
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a ${width}x${height} surface`);
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  canvas.clear(Skia.Color('#24161A'));
  drawSpotlight(canvas, WIDTH / 2, HEIGHT * 0.44, HEIGHT * 0.55, '#5B3236FF');
  drawForeground(canvas);
  const image = surface.makeImageSnapshot();
  const jpegBytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  surface.dispose();
  return { jpegBytes, width, height };
}

export function renderBlankWall(): Photo {
  return renderWall(() => undefined);
}

/** Simulates a phone photo of the encoded image `paintingBytes`, framed on a gallery wall. */
export function renderGalleryScene(paintingBytes: Uint8Array, view: GalleryView, scale = 1): Photo {
  const painting = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(paintingBytes));
  if (!painting) throw new Error(`paintingBytes (${paintingBytes.length} bytes) is not an image`);
  const photo = renderWall((canvas) => drawPainting(canvas, painting, view), scale);
  painting.dispose();
  return photo;
}
