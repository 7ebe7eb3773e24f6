import { Skia, type SkImage, type SkPicture } from '@shopify/react-native-skia';

import { readNodeCardFonts } from '../../../../tools/runtime/nodeCardFonts';
import { readPixels } from '../../../recognition/imageRenderer';
import type { CardContent } from '../cardContent';
import { createCardFonts } from './cardFonts';
import { recordCardPicture } from './cardPicture';
import { createWallOptions } from './wallColors';

const SCALE = 0.2;
const SIZE = { width: 1080 * SCALE, height: 1920 * SCALE };
const fonts = createCardFonts(readNodeCardFonts());
const [wall] = createWallOptions([]);

const BLANK_CONTENT: CardContent = {
  layout: 'work',
  eyebrow: null,
  title: '',
  subtitle: null,
  images: [],
  paletteRecordId: '',
  progress: null,
  totals: [],
  appName: '',
  language: 'en',
};
const LONG_TEXT = 'Portrait of the Children of Martin Anton Heckscher in a Garden '.repeat(3);

function createWhiteImage(aspectRatio: number): SkImage {
  const surface = Skia.Surface.Make(Math.round(20 * aspectRatio), 20)!;
  surface.getCanvas().clear(Skia.Color('white'));
  return surface.makeImageSnapshot();
}

function rasterizePicture(picture: SkPicture): Uint8Array {
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height)!;
  surface.getCanvas().scale(SCALE, SCALE);
  surface.getCanvas().drawPicture(picture);
  return readPixels(surface.makeImageSnapshot(), SIZE)!;
}

function renderPixels(content: Partial<CardContent>, aspectRatios: number[]): Uint8Array {
  const resources = { fonts, wall, palette: [], images: aspectRatios.map(createWhiteImage) };
  return rasterizePicture(recordCardPicture({ ...BLANK_CONTENT, ...content }, resources));
}

/** Text and frames are lighter than a dark wall, and shadows are darker. */
function getContentBounds(content: Partial<CardContent>, aspectRatios: number[]) {
  const blankPixels = renderPixels({}, []);
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const pixels = renderPixels(content, aspectRatios);
  for (let index = 0; index < SIZE.width * SIZE.height; index++) {
    if (pixels[index * 4 + 1]! - blankPixels[index * 4 + 1]! < 20) continue;
    const x = (index % SIZE.width) / SCALE;
    const y = Math.floor(index / SIZE.width) / SCALE;
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

const totals = Array.from({ length: 3 }, () => ({ countText: '10,000', unit: LONG_TEXT }));
const progress = {
  fraction: 1,
  percentText: '100%',
  tier: 'gold' as const,
  headline: LONG_TEXT,
  caption: LONG_TEXT,
};

it.each<[string, Partial<CardContent>, number[]]>([
  ['a 150-character title', { title: LONG_TEXT.slice(0, 150) }, [0.8]],
  ['text that needs an ellipsis', { title: LONG_TEXT.repeat(5), subtitle: LONG_TEXT }, [0.8]],
  ['a title with no spaces', { title: 'W'.repeat(150) }, [0.8]],
  ['a panorama', { title: 'Venice' }, [12]],
  ['a hanging scroll', { title: 'Waterfall' }, [0.15]],
  ['Arabic', { title: 'باقة من الزهور في مزهرية '.repeat(6), language: 'ar' }, [0.8]],
  ['Japanese', { title: 'アルク川渓谷の陸橋'.repeat(17), language: 'ja' }, [1.3]],
  ['a checklist', { layout: 'group', title: LONG_TEXT, progress }, [0.8, 1.3, 1]],
  ['a large collection', { layout: 'group', title: LONG_TEXT, totals }, Array(12).fill(0.8)],
])('keeps %s inside the safe area', (_caseName, content, aspectRatios) => {
  const fullContent = { eyebrow: LONG_TEXT, appName: 'Art Identifier', ...content };

  const { left, top, right, bottom } = getContentBounds(fullContent, aspectRatios);

  expect(right).toBeGreaterThan(left);
  expect(left).toBeGreaterThanOrEqual(65);
  expect(right).toBeLessThanOrEqual(1015);
  expect(top).toBeGreaterThanOrEqual(270);
  expect(bottom).toBeLessThanOrEqual(1536);
});
