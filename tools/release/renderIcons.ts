import path from 'node:path';

import sharp from 'sharp';

import { createSvg, drawColorMark, drawIconBackground, drawMonochromeMark } from './iconArtwork';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
const PAPER = '#F8F5EF';
const OXBLOOD = '#8A2F23';

/** Keeps the mark inside the 66 dp circle that every launcher mask leaves of a 108 dp layer. */
const ADAPTIVE_SCALE = 0.67;
/** Android 12 and later clip the splash image to a circle. */
const SPLASH_SCALE = 1.05;

const TRANSPARENT_IMAGES = {
  'adaptive-foreground.png': createSvg(drawColorMark(PAPER), ADAPTIVE_SCALE),
  'adaptive-monochrome.png': createSvg(drawMonochromeMark(), ADAPTIVE_SCALE),
  'splash-light.png': createSvg(drawColorMark(OXBLOOD), SPLASH_SCALE),
  'splash-dark.png': createSvg(drawColorMark(PAPER), SPLASH_SCALE),
};

async function renderIcons(): Promise<void> {
  // App Store Connect rejects an icon that has an alpha channel.
  await sharp(Buffer.from(createSvg(drawColorMark(PAPER), 1.04, drawIconBackground())))
    .removeAlpha()
    .toFile(path.join(OUTPUT_DIRECTORY, 'icon.png'));
  for (const [fileName, svg] of Object.entries(TRANSPARENT_IMAGES)) {
    await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderIcons();
