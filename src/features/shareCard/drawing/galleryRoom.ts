import { Skia, TileMode, type SkCanvas } from '@shopify/react-native-skia';

import { CARD_SIZE, CENTER_X } from './cardGeometry';
import { createFillPaint, createGradientPaint, createShadowPaint } from './paints';
import type { WallColors } from './wallColors';

const FLOOR_TOP = 1700;
const SKIRTING_HEIGHT = 34;
const SPOTLIGHT = { center: { x: CENTER_X, y: 700 }, radius: 1080 };
const BENCH = { x: 290, y: 1688, width: 500, height: 46 };
const BENCH_LEG = { inset: 44, width: 12, height: 84 };

function drawWall(canvas: SkCanvas, wall: WallColors): void {
  const paint = createFillPaint('black');
  const colors = [wall.lit, wall.base, wall.shade].map((color) => Skia.Color(color));
  const { center, radius } = SPOTLIGHT;
  paint.setShader(Skia.Shader.MakeRadialGradient(center, radius, colors, null, TileMode.Clamp));
  paint.setDither(true);
  canvas.drawPaint(paint);
}

function drawFloor(canvas: SkCanvas, wall: WallColors): void {
  const { width, height } = CARD_SIZE;
  const skirtingTop = FLOOR_TOP - SKIRTING_HEIGHT;
  const skirting = { x: 0, y: skirtingTop, width, height: SKIRTING_HEIGHT };
  canvas.drawRect(skirting, createFillPaint('black', 0.1));
  canvas.drawRect({ ...skirting, height: 2 }, createFillPaint('white', 0.08));
  canvas.drawRect(
    { x: 0, y: FLOOR_TOP, width, height: height - FLOOR_TOP },
    createGradientPaint({ x: 0, y: FLOOR_TOP }, { x: 0, y: height }, [wall.floor, wall.shade]),
  );
}

function drawBench(canvas: SkCanvas, wall: WallColors): void {
  const { x, y, width, height } = BENCH;
  const legBottom = y + height + BENCH_LEG.height;
  canvas.drawOval({ x, y: legBottom - 26, width, height: 44 }, createShadowPaint(16, 0.45));
  const legPaint = createFillPaint('#9C7C42');
  for (const legX of [x + BENCH_LEG.inset, x + width - BENCH_LEG.inset - BENCH_LEG.width]) {
    canvas.drawRect({ x: legX, y, width: BENCH_LEG.width, height: legBottom - y }, legPaint);
  }
  const rail = { x: x + 14, y: y + height - 4, width: width - 28, height: 12 };
  canvas.drawRect(rail, legPaint);
  const cushionColors = wall.theme.isDark
    ? [wall.lit, wall.shade]
    : [wall.secondaryText, wall.text];
  canvas.drawRRect(
    Skia.RRectXY(BENCH, 16, 16),
    createGradientPaint({ x, y }, { x, y: y + height }, cushionColors),
  );
}

/** A lit gallery wall. The floor and bench fill the area that story controls can cover. */
export function drawGalleryRoom(canvas: SkCanvas, wall: WallColors): void {
  drawWall(canvas, wall);
  drawFloor(canvas, wall);
  drawBench(canvas, wall);
}
