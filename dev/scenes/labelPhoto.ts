import type {
  AlphaType,
  ColorType,
  ImageFormat,
  SkCanvas,
  SkParagraph,
  SkSize,
  TileMode,
} from '@shopify/react-native-skia';

import type { Photo } from '../../src/domain/types';
import type { SkiaApi } from '../../src/recognition/runtime';
import type { CardFace, CardFontFiles } from '../../src/services/cardSharing';

// Importing Skia's enums would load its native module in Node; the types check these values.
const GRAY_8: ColorType.Gray_8 = 14;
const OPAQUE: AlphaType.Opaque = 1;
const CLAMP: TileMode.Clamp = 0;
const DECAL: TileMode.Decal = 3;
const JPEG: ImageFormat.JPEG = 3;

export interface LabelParagraph {
  text: string;
  face: CardFace;
  /** Pixels, before perspective. */
  fontSize: number;
  spaceAbove: number;
}

export interface LabelAppearance {
  wallColor: string;
  paperColor: string;
  inkColor: string;
  rotationDegrees: number;
  /** Fraction by which the scale changes between the photo's centre and its side or top edge. */
  perspectiveX: number;
  perspectiveY: number;
  blurSigma: number;
  /** Opacity, 0 to 1, of uniform luminance noise. */
  noiseOpacity: number;
  /** Opacity, 0 to 1, of the shadow at the photo's darkest corner. */
  shadowOpacity: number;
}

/** The label is laid out for this size, and scaled to the photo's width. */
const DEFAULT_SIZE = { width: 1200, height: 1200 };
const TEXT_WIDTH = 800;
const PAPER_MARGIN = 64;
const NOISE_TILE_SIZE = 200;
const JPEG_QUALITY = 80;

function layOutParagraphs(
  skia: SkiaApi,
  faces: CardFontFiles['faces'],
  paragraphs: LabelParagraph[],
  inkColor: string,
): SkParagraph[] {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [face, bytes] of Object.entries(faces)) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`faces.${face} is not a font file`);
    fontProvider.registerFont(typeface, face);
  }
  return paragraphs.map(({ text, face, fontSize }) => {
    const paragraph = skia.ParagraphBuilder.Make({}, fontProvider)
      .pushStyle({
        color: skia.Color(inkColor),
        fontFamilies: [face, 'body'],
        fontSize,
        heightMultiplier: 1.3,
      })
      .addText(text)
      .build();
    paragraph.layout(TEXT_WIDTH);
    return paragraph;
  });
}

function drawNoise(skia: SkiaApi, canvas: SkCanvas, size: SkSize, opacity: number): void {
  let state = 1;
  const pixels = Uint8Array.from({ length: NOISE_TILE_SIZE ** 2 }, () => {
    state = (state * 48271) % 2147483647;
    return state % 256;
  });
  const tileSize = { width: NOISE_TILE_SIZE, height: NOISE_TILE_SIZE };
  const imageInfo = { ...tileSize, colorType: GRAY_8, alphaType: OPAQUE };
  const tile = skia.Image.MakeImage(imageInfo, skia.Data.fromBytes(pixels), NOISE_TILE_SIZE);
  if (!tile) throw new Error(`Cannot allocate a ${NOISE_TILE_SIZE} px noise tile`);
  const paint = skia.Paint();
  paint.setAlphaf(opacity);
  for (let y = 0; y < size.height; y += NOISE_TILE_SIZE) {
    for (let x = 0; x < size.width; x += NOISE_TILE_SIZE) canvas.drawImage(tile, x, y, paint);
  }
  tile.dispose();
}

function drawShadow(skia: SkiaApi, canvas: SkCanvas, size: SkSize, opacity: number): void {
  const paint = skia.Paint();
  const colors = [skia.Color('transparent'), skia.Color(`rgba(0, 0, 0, ${opacity.toFixed(2)})`)];
  const end = { x: size.width, y: size.height };
  paint.setShader(skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, end, colors, null, CLAMP));
  canvas.drawPaint(paint);
}

/** Simulates a hand-held photo of a wall label. */
export function renderLabelPhoto(
  skia: SkiaApi,
  faces: CardFontFiles['faces'],
  paragraphs: LabelParagraph[],
  appearance: LabelAppearance,
  size: SkSize = DEFAULT_SIZE,
): Photo {
  const { blurSigma, perspectiveX, perspectiveY } = appearance;
  const laidOut = layOutParagraphs(skia, faces, paragraphs, appearance.inkColor);
  const blocks = laidOut.map((paragraph, index) => ({
    paragraph,
    height: paragraph.getHeight() + (paragraphs[index]?.spaceAbove ?? 0),
  }));
  const textHeight = blocks.reduce((sum, { height }) => sum + height, 0);

  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width}x${size.height} surface`);
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(appearance.wallColor));

  const blurPaint = skia.Paint();
  blurPaint.setImageFilter(skia.ImageFilter.MakeBlur(blurSigma, blurSigma, DECAL, null));
  canvas.saveLayer(blurPaint);
  canvas.translate(size.width / 2, size.height / 2);
  const bottomRow = [(2 * perspectiveX) / size.width, (2 * perspectiveY) / size.height, 1];
  canvas.concat([1, 0, 0, 0, 1, 0, ...bottomRow]);
  canvas.scale(size.width / DEFAULT_SIZE.width, size.width / DEFAULT_SIZE.width);
  canvas.rotate(appearance.rotationDegrees, 0, 0);
  canvas.translate(-TEXT_WIDTH / 2, -textHeight / 2);

  const paperPaint = skia.Paint();
  paperPaint.setColor(skia.Color(appearance.paperColor));
  const paperWidth = TEXT_WIDTH + 2 * PAPER_MARGIN;
  const paperHeight = textHeight + 2 * PAPER_MARGIN;
  canvas.drawRect(skia.XYWHRect(-PAPER_MARGIN, -PAPER_MARGIN, paperWidth, paperHeight), paperPaint);
  let bottom = 0;
  for (const { paragraph, height } of blocks) {
    bottom += height;
    paragraph.paint(canvas, 0, bottom - paragraph.getHeight());
    paragraph.dispose();
  }
  canvas.restore();

  drawShadow(skia, canvas, size, appearance.shadowOpacity);
  drawNoise(skia, canvas, size, appearance.noiseOpacity);

  const image = surface.makeImageSnapshot();
  const jpegBytes = image.encodeToBytes(JPEG, JPEG_QUALITY);
  image.dispose();
  surface.dispose();
  return { jpegBytes, ...size };
}
