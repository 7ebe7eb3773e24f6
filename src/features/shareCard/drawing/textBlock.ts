import {
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
} from '@shopify/react-native-skia';

import type { CardFace } from '../../../services/cardSharing';
import type { CardFonts } from './cardFonts';
import { CENTER_X, type Block } from './cardGeometry';

export interface TextContext {
  canvas: SkCanvas;
  fonts: CardFonts;
  /** Selects among the regional forms of Han characters, and the rules of capitalization. */
  language: string;
}

export interface TextStyle {
  face: CardFace;
  color: string;
  /** The first size at which the text fits `maxLines` is used; the last one adds an ellipsis. */
  sizes: { fontSize: number; maxLines: number }[];
  /** Uppercase and letter-spaced, in the scripts that allow it. */
  isEyebrow?: boolean;
  centerX?: number;
  width?: number;
}

export interface TextBlock extends Block {
  /** The width of the longest line. */
  width: number;
}

const DEFAULT_WIDTH = 900;
const EYEBROW_TRACKING = 0.14;
/** A script without capitals needs a larger size to carry the same weight. */
const UNCASED_EYEBROW_SCALE = 1.3;
const BALANCE_STEP_COUNT = 5;
/** Latin, Greek, Cyrillic and punctuation. Spacing would break the joins of other scripts. */
const ALPHABETIC_TEXT_PATTERN = /^[ -\u052F\u1E00-\u206F]*$/;
const RIGHT_TO_LEFT_TEXT_PATTERN = /^[^A-Za-z]*[\u0590-\u08FF]/;

function buildParagraph(
  { fonts, language }: TextContext,
  text: string,
  style: TextStyle,
  fontSize: number,
  maxLines?: number,
): SkParagraph {
  const isAlphabetic = ALPHABETIC_TEXT_PATTERN.test(text);
  const isTracked = style.isEyebrow === true && isAlphabetic;
  const isDisplayFace = style.face === 'title' || style.face === 'heading';
  const paragraphStyle = {
    textAlign: TextAlign.Center,
    textDirection: RIGHT_TO_LEFT_TEXT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
    // Native Skia rejects a key whose value is undefined.
    ...(maxLines === undefined ? {} : { maxLines, ellipsis: '…' }),
  };
  return Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider)
    .pushStyle({
      color: Skia.Color(style.color),
      fontFamilies: [style.face, ...fonts.fallbackFamilies],
      fontSize: style.isEyebrow && !isAlphabetic ? fontSize * UNCASED_EYEBROW_SCALE : fontSize,
      heightMultiplier: isDisplayFace && isAlphabetic ? 1.12 : 1.35,
      letterSpacing: isTracked ? fontSize * EYEBROW_TRACKING : 0,
      locale: language,
    })
    .addText(isTracked ? text.toLocaleUpperCase(language) : text)
    .build();
}

function countLines(paragraph: SkParagraph, width: number): number {
  paragraph.layout(width);
  return paragraph.getLineMetrics().length;
}

/** Narrows the paragraph while its line count holds, so that no line is left with one word. */
function balanceLines(paragraph: SkParagraph, maxWidth: number): void {
  const lineCount = countLines(paragraph, maxWidth);
  let [narrow, wide] = [Math.min(maxWidth, paragraph.getMinIntrinsicWidth()), maxWidth];
  for (let step = 0; lineCount > 1 && step < BALANCE_STEP_COUNT; step++) {
    const middle = Math.ceil((narrow + wide) / 2);
    if (countLines(paragraph, middle) > lineCount) narrow = middle;
    else wide = middle;
  }
  paragraph.layout(wide);
}

function fitParagraph(context: TextContext, text: string, style: TextStyle): SkParagraph {
  const width = style.width ?? DEFAULT_WIDTH;
  for (const { fontSize, maxLines } of style.sizes) {
    const paragraph = buildParagraph(context, text, style, fontSize);
    if (countLines(paragraph, width) <= maxLines && paragraph.getMinIntrinsicWidth() <= width) {
      balanceLines(paragraph, width);
      return paragraph;
    }
    paragraph.dispose();
  }
  const smallest = style.sizes.at(-1);
  if (!smallest) throw new Error('style.sizes is empty');
  const paragraph = buildParagraph(context, text, style, smallest.fontSize, smallest.maxLines);
  paragraph.layout(width);
  return paragraph;
}

/** Centred text. The block can be drawn once. */
export function createTextBlock(context: TextContext, text: string, style: TextStyle): TextBlock {
  const paragraph = fitParagraph(context, text, style);
  return {
    width: paragraph.getLongestLine(),
    height: paragraph.getHeight(),
    draw(top) {
      const left = (style.centerX ?? CENTER_X) - paragraph.getMaxWidth() / 2;
      paragraph.paint(context.canvas, left, top);
      paragraph.dispose();
    },
  };
}
