import sharp from 'sharp';

import { centerPainting, simulatePhoto } from '../../bench/recognition/simulatedPhoto';
import type { Matcher } from '../../src/recognition/matcher';
import { createTestMatcher, getSampleImagePath } from '../../test/support/testMatcher';

const GARDEN = getSampleImagePath('met-436965');
const ORGAN = getSampleImagePath('met-436880');
const MOUNTAIN = getSampleImagePath('met-435877');
const UNINDEXED = getSampleImagePath('met-11938');
const VERIFIED_GARDEN = { outcome: 'verified', recordIndex: 0 };

let matcher: Matcher;
let gardenPhoto: Buffer;

beforeAll(async () => {
  matcher = await createTestMatcher([GARDEN, ORGAN, MOUNTAIN]);
  gardenPhoto = await simulatePhoto([centerPainting(GARDEN)]);
});

describe('a gallery photo', () => {
  it('verifies a framed painting', async () => {
    expect(await matcher.identifyPhoto(gardenPhoto)).toMatchObject(VERIFIED_GARDEN);
  });

  it('verifies a distant painting off the centre', async () => {
    const photo = await simulatePhoto([
      { imagePath: GARDEN, centerX: 200, centerY: 180, longSide: 190 },
    ]);

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it('verifies a painting that covers 1% of the photo', async () => {
    const photo = await simulatePhoto([centerPainting(GARDEN, 104)]);

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it('verifies a photo from a camera held askew', async () => {
    const photo = await sharp(gardenPhoto).rotate(35, { background: 'gray' }).toBuffer();

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it('verifies a close-up of a detail', async () => {
    const photo = await sharp(GARDEN)
      .resize(1200, 900, { fit: 'cover' })
      .extract({ left: 350, top: 300, width: 560, height: 420 })
      .jpeg()
      .toBuffer();

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it('gives Likely when half of the canvas is hidden', async () => {
    const obstruction = await sharp(UNINDEXED).resize(320, 480).toBuffer();
    const photo = await sharp(GARDEN)
      .resize(640, 480, { fit: 'fill' })
      .composite([{ input: obstruction, left: 0, top: 0 }])
      .jpeg()
      .toBuffer();

    expect(await matcher.identifyPhoto(photo)).toMatchObject({ outcome: 'likely', recordIndex: 0 });
  });

  it('prefers the work nearest the centre to a larger one beside it', async () => {
    const photo = await simulatePhoto([
      { imagePath: ORGAN, centerX: 210, centerY: 360, longSide: 360 },
      { imagePath: GARDEN, centerX: 560, centerY: 360, longSide: 200 },
    ]);

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it('prefers a distant work at the centre to a near one beside it', async () => {
    const photo = await simulatePhoto([
      { imagePath: ORGAN, centerX: 200, centerY: 360, longSide: 340 },
      centerPainting(GARDEN, 104),
    ]);

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it('outlines the canvas', async () => {
    const photo = await sharp(GARDEN)
      .resize(480, 300, { fit: 'fill' })
      .extend({ left: 200, right: 120, top: 120, bottom: 180, background: 'gray' })
      .jpeg()
      .toBuffer();

    const { canvasQuad } = await matcher.identifyPhoto(photo);

    expect(
      canvasQuad?.map(({ x, y }) => [Math.round(x * 20) / 20, Math.round(y * 20) / 20]),
    ).toEqual([
      [0.25, 0.2],
      [0.85, 0.2],
      [0.85, 0.7],
      [0.25, 0.7],
    ]);
  });

  it('does not recognise a painting outside the index', async () => {
    const photo = await simulatePhoto([centerPainting(UNINDEXED)]);

    expect(await matcher.identifyPhoto(photo)).toMatchObject({
      outcome: 'none',
      recordIndex: null,
    });
  });

  it('keeps overlapping scans apart', async () => {
    const photos = [await simulatePhoto([centerPainting(MOUNTAIN)]), gardenPhoto];

    const results = await Promise.all(photos.map((photo) => matcher.identifyPhoto(photo)));

    expect(results.map(({ recordIndex }) => recordIndex)).toEqual([2, 0]);
  });
});

describe('an unusual index', () => {
  it('gives Likely when a near-identical copy is indexed too', async () => {
    const copy = await sharp(GARDEN).modulate({ saturation: 0.8 }).toBuffer();
    const copyMatcher = await createTestMatcher([GARDEN, copy]);

    expect((await copyMatcher.identifyPhoto(gardenPhoto)).outcome).toBe('likely');
  });

  it('gives Likely when a version with wider margins is indexed too', async () => {
    const photo = await simulatePhoto([centerPainting(GARDEN, 370)]);
    const widerVersion = await sharp(photo)
      .extract({ left: 190, top: 170, width: 580, height: 380 })
      .toBuffer();
    const versionMatcher = await createTestMatcher([GARDEN, widerVersion]);

    expect((await versionMatcher.identifyPhoto(photo)).outcome).toBe('likely');
  });

  it('verifies a canvas four times as high as it is wide', async () => {
    const panel = await sharp(ORGAN).resize(150, 600, { fit: 'cover' }).toBuffer();
    const panelMatcher = await createTestMatcher([panel, MOUNTAIN]);
    const photo = await sharp(panel)
      .extend({ left: 405, right: 405, top: 60, bottom: 60, background: 'gray' })
      .jpeg()
      .toBuffer();

    expect(await panelMatcher.identifyPhoto(photo)).toMatchObject({
      outcome: 'verified',
      recordIndex: 0,
    });
  });

  it('does not match a blank wall to a blank record', async () => {
    const blankWall = await simulatePhoto([]);
    const blankMatcher = await createTestMatcher([blankWall]);

    expect((await blankMatcher.identifyPhoto(blankWall)).outcome).toBe('none');
  });

  it('does not match a painting to a record that shares only its frame and wall', async () => {
    const framedMatcher = await createTestMatcher([
      await simulatePhoto([centerPainting(MOUNTAIN)]),
    ]);

    expect((await framedMatcher.identifyPhoto(gardenPhoto)).outcome).toBe('none');
  });

  it('recognises nothing with no records', async () => {
    const emptyMatcher = await createTestMatcher([]);

    expect((await emptyMatcher.identifyPhoto(gardenPhoto)).outcome).toBe('none');
  });
});

describe('an unusual image', () => {
  // The mirroring and clockwise rotation whose result each EXIF orientation shows upright.
  it.each([
    [1, false, 0],
    [2, true, 0],
    [3, false, 180],
    [4, true, 180],
    [5, true, 270],
    [6, false, 270],
    [7, true, 90],
    [8, false, 90],
  ])('verifies EXIF orientation %i', async (orientation, isMirrored, degrees) => {
    const mirrored = await sharp(gardenPhoto).flop(isMirrored).toBuffer();
    const photo = await sharp(mirrored).rotate(degrees).withMetadata({ orientation }).toBuffer();

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it.each<[string, (image: sharp.Sharp) => sharp.Sharp]>([
    ['CMYK', (image) => image.toColorspace('cmyk').jpeg()],
    ['greyscale', (image) => image.toColorspace('b-w').jpeg()],
    ['translucent', (image) => image.ensureAlpha(0.8).png()],
    ['16-bit', (image) => image.toColorspace('rgb16').png()],
    ['12-megapixel', (image) => image.resize(4000, 3000).jpeg()],
  ])('verifies a %s photo', async (_, convert) => {
    const photo = await convert(sharp(gardenPhoto)).toBuffer();

    expect(await matcher.identifyPhoto(photo)).toMatchObject(VERIFIED_GARDEN);
  });

  it('does not recognise a fully transparent photo', async () => {
    const photo = await sharp(gardenPhoto).ensureAlpha(0).png().toBuffer();

    expect((await matcher.identifyPhoto(photo)).outcome).toBe('none');
  });

  it.each([
    ['tooSmall', 1, 1],
    ['tooSmall', 5000, 2],
    ['tooLarge', 10_000, 10_000],
  ])('reports %s for %i x %i pixels', async (reason, width, height) => {
    const photo = await sharp({ create: { width, height, channels: 3, background: 'gray' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

    await expect(matcher.identifyPhoto(photo)).rejects.toMatchObject({ reason });
  });

  it('reports an empty file', async () => {
    await expect(matcher.identifyPhoto(new Uint8Array())).rejects.toMatchObject({
      reason: 'empty',
    });
  });

  it('reports a file that is not an image', async () => {
    await expect(matcher.identifyPhoto(Buffer.from('not an image'))).rejects.toMatchObject({
      reason: 'undecodable',
    });
  });

  it('reports a JPEG that ends inside its header', async () => {
    await expect(matcher.identifyPhoto(gardenPhoto.subarray(0, 100))).rejects.toMatchObject({
      reason: 'undecodable',
    });
  });
});
