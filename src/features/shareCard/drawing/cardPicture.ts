import { Skia, type SkImage, type SkPicture } from '@shopify/react-native-skia';

import type { PaletteColor } from '../../../recognition/palette';
import type { CardContent } from '../cardContent';
import type { CardFonts } from './cardFonts';
import {
  CARD_SIZE,
  createSpacer,
  drawBlocks,
  SAFE_AREA,
  sumHeights,
  type Block,
} from './cardGeometry';
import { drawFramedImage, type FrameStyle } from './framedImage';
import { drawGalleryRoom } from './galleryRoom';
import { layOutImages } from './imageRows';
import { createPaletteBlock, createProgressBlock, createTotalsBlock } from './summaryBlocks';
import { createTextBlock, type TextContext } from './textBlock';
import type { WallColors } from './wallColors';

export interface CardResources {
  fonts: CardFonts;
  /** Those of `content.images` that could be read. */
  images: SkImage[];
  palette: PaletteColor[];
  wall: WallColors;
}

const IMAGE_AREA_WIDTH = 930;
const WORK_TITLE_SIZES = [
  { fontSize: 84, maxLines: 1 },
  { fontSize: 72, maxLines: 2 },
  { fontSize: 58, maxLines: 3 },
  { fontSize: 48, maxLines: 4 },
  { fontSize: 42, maxLines: 5 },
];
const GROUP_TITLE_SIZES = [
  { fontSize: 96, maxLines: 1 },
  { fontSize: 76, maxLines: 2 },
  { fontSize: 56, maxLines: 3 },
];
const SUBTITLE_SIZES = [
  { fontSize: 36, maxLines: 1 },
  { fontSize: 30, maxLines: 2 },
];

function getFrameWidth(imageCount: number): number {
  return Math.round(Math.max(8, 24 / Math.sqrt(imageCount)));
}

function createImagesBlock(
  { canvas }: TextContext,
  images: SkImage[],
  maxHeight: number,
  frameStyle: FrameStyle,
): Block {
  if (images.length === 0) return createSpacer(0);
  const frameWidth = getFrameWidth(images.length);
  const bounds = { width: IMAGE_AREA_WIDTH - 2 * frameWidth, height: maxHeight - 2 * frameWidth };
  const aspectRatios = images.map((image) => image.width() / image.height());
  const { rectangles, height } = layOutImages(aspectRatios, bounds, 4.4 * frameWidth);
  return {
    height: height + 2 * frameWidth,
    draw(top) {
      canvas.save();
      canvas.translate((CARD_SIZE.width - bounds.width) / 2, top + frameWidth);
      rectangles.forEach((rectangle, index) => {
        const image = images[index];
        if (image) drawFramedImage(canvas, image, rectangle, frameWidth, frameStyle);
      });
      canvas.restore();
    },
  };
}

function createEyebrowBlock(context: TextContext, text: string, wall: WallColors): Block {
  return createTextBlock(context, text, {
    face: 'strong',
    color: wall.secondaryText,
    isEyebrow: true,
    sizes: [
      { fontSize: 28, maxLines: 1 },
      { fontSize: 25, maxLines: 2 },
    ],
  });
}

/** The blocks above and below the images. */
function createTextBlocks(
  context: TextContext,
  content: CardContent,
  { palette, wall }: CardResources,
): { above: Block[]; below: Block[] } {
  const isWork = content.layout === 'work';
  const eyebrow = content.eyebrow ? [createEyebrowBlock(context, content.eyebrow, wall)] : [];
  const title = createTextBlock(context, content.title, {
    face: isWork ? 'title' : 'heading',
    color: wall.text,
    sizes: isWork ? WORK_TITLE_SIZES : GROUP_TITLE_SIZES,
  });
  if (!isWork) {
    const summary = content.progress
      ? createProgressBlock(context, content.progress, wall)
      : createTotalsBlock(context, content.totals, wall);
    return {
      above: [...eyebrow, createSpacer(20), title, createSpacer(36)],
      below: [createSpacer(60), summary],
    };
  }
  const subtitleStyle = { face: 'body', color: wall.secondaryText, sizes: SUBTITLE_SIZES } as const;
  const subtitle = content.subtitle
    ? [createTextBlock(context, content.subtitle, subtitleStyle)]
    : [];
  return {
    above: [...eyebrow, createSpacer(36)],
    below: [
      createSpacer(66),
      title,
      createSpacer(10),
      ...subtitle,
      createSpacer(26),
      createPaletteBlock(context, palette, wall),
    ],
  };
}

/** Records the card's drawing commands, which is fast; nothing is rasterized here. */
export function recordCardPicture(content: CardContent, resources: CardResources): SkPicture {
  const { fonts, images, wall } = resources;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, ...CARD_SIZE });
  const context = { canvas, fonts, language: content.language };
  drawGalleryRoom(canvas, wall);

  const signature = createTextBlock(context, content.appName, {
    face: 'title',
    color: wall.secondaryText,
    sizes: [{ fontSize: 32, maxLines: 1 }],
  });
  signature.draw(SAFE_AREA.y + SAFE_AREA.height - signature.height);

  const stackHeight = SAFE_AREA.height - signature.height - 36;
  const { above, below } = createTextBlocks(context, content, resources);
  const imageHeight = stackHeight - sumHeights([...above, ...below]);
  const frameStyle = content.images[0]?.kind === 'photo' ? 'mount' : 'gilt';
  const blocks = [...above, createImagesBlock(context, images, imageHeight, frameStyle), ...below];
  drawBlocks(blocks, SAFE_AREA.y + (stackHeight - sumHeights(blocks)) / 2);

  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
