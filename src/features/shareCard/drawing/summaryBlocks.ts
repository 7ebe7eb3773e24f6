import { PaintStyle, StrokeCap } from '@shopify/react-native-skia';

import type { PaletteColor } from '../../../recognition/palette';
import { TIER_COLORS } from '../../../ui/TierBadge';
import type { CardProgress, CardTotal } from '../cardContent';
import { CENTER_X, drawBlocks, sumHeights, type Block } from './cardGeometry';
import { createFillPaint } from './paints';
import { createTextBlock, type TextContext } from './textBlock';
import { getChroma, type WallColors } from './wallColors';

const RING = { diameter: 148, strokeWidth: 11, textGap: 36 };
const TOTAL_COLUMN_WIDTH = 300;
const SWATCH = { count: 5, radius: 13, spacing: 38 };

/** A ring, with the tier and the count of highlights beside it. */
export function createProgressBlock(
  context: TextContext,
  progress: CardProgress,
  wall: WallColors,
): Block {
  const color = progress.tier ? wall.theme.colors[TIER_COLORS[progress.tier]] : wall.text;
  const textStyle = { width: 680, centerX: 0 };
  const texts = [
    createTextBlock(context, progress.headline, {
      ...textStyle,
      face: 'heading',
      color,
      sizes: [64, 48].map((fontSize) => ({ fontSize, maxLines: 1 })),
    }),
    createTextBlock(context, progress.caption, {
      ...textStyle,
      face: 'body',
      color: wall.secondaryText,
      sizes: [34, 28].map((fontSize) => ({ fontSize, maxLines: 1 })),
    }),
  ];
  const textWidth = Math.max(...texts.map(({ width }) => width));
  const left = CENTER_X - (RING.diameter + RING.textGap + textWidth) / 2;
  const percent = createTextBlock(context, progress.percentText, {
    face: 'strong',
    color: wall.text,
    sizes: [36, 28].map((fontSize) => ({ fontSize, maxLines: 1 })),
    centerX: left + RING.diameter / 2,
    width: RING.diameter - 3 * RING.strokeWidth,
  });

  function drawArc(top: number, fraction: number, arcColor: string, opacity: number): void {
    const paint = createFillPaint(arcColor, opacity);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(RING.strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    const oval = { x: left, y: top, width: RING.diameter, height: RING.diameter };
    context.canvas.drawArc(oval, -90, 360 * fraction, false, paint);
  }

  return {
    height: RING.diameter,
    draw(top) {
      drawArc(top, 1, wall.text, 0.16);
      drawArc(top, progress.fraction, color, 1);
      percent.draw(top + (RING.diameter - percent.height) / 2);
      let textTop = top + (RING.diameter - sumHeights(texts)) / 2;
      for (const text of texts) {
        context.canvas.save();
        context.canvas.translate(left + RING.diameter + RING.textGap + text.width / 2, 0);
        text.draw(textTop);
        context.canvas.restore();
        textTop += text.height;
      }
    },
  };
}

/** Large numbers in columns, each above its unit. */
export function createTotalsBlock(
  context: TextContext,
  totals: CardTotal[],
  wall: WallColors,
): Block {
  const columns = totals.map(({ countText, unit }, index) => {
    const centerX = CENTER_X + (index - (totals.length - 1) / 2) * TOTAL_COLUMN_WIDTH;
    const column = { centerX, width: TOTAL_COLUMN_WIDTH - 24 };
    return [
      createTextBlock(context, countText, {
        ...column,
        face: 'heading',
        color: wall.text,
        sizes: [104, 80].map((fontSize) => ({ fontSize, maxLines: 1 })),
      }),
      createTextBlock(context, unit, {
        ...column,
        face: 'body',
        color: wall.secondaryText,
        sizes: [
          { fontSize: 32, maxLines: 1 },
          { fontSize: 28, maxLines: 2 },
        ],
      }),
    ];
  });
  return {
    height: Math.max(0, ...columns.map(sumHeights)),
    draw: (top) => columns.forEach((column) => drawBlocks(column, top)),
  };
}

/** The artwork's most saturated colours, from dark to light. */
export function createPaletteBlock(
  { canvas }: TextContext,
  palette: PaletteColor[],
  wall: WallColors,
): Block {
  const sumChannels = ({ red, green, blue }: PaletteColor) => red + green + blue;
  const colors = [...palette]
    .sort((first, second) => getChroma(second) - getChroma(first))
    .slice(0, SWATCH.count)
    .sort((first, second) => sumChannels(first) - sumChannels(second));
  return {
    height: 2 * SWATCH.radius,
    draw(top) {
      colors.forEach(({ red, green, blue }, index) => {
        const x = CENTER_X + (index - (colors.length - 1) / 2) * SWATCH.spacing;
        const y = top + SWATCH.radius;
        canvas.drawCircle(x, y, SWATCH.radius + 1.5, createFillPaint(wall.text, 0.5));
        canvas.drawCircle(x, y, SWATCH.radius, createFillPaint(`rgb(${red}, ${green}, ${blue})`));
      });
    },
  };
}
