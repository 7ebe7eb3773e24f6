import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import type { Color } from './colorClustering';
import { computePaletteSimilarity, extractDisplayPalette } from './palette';

const RED: Color = [200, 40, 40];
const GREEN: Color = [40, 160, 60];
const BLUE: Color = [30, 50, 180];
const WHITE: Color = [230, 230, 220];

/** Returns a 64 x 64 RGBA crop of four horizontal bands. */
function createBands(colors: Color[]): Uint8Array {
  const pixels = Array.from({ length: 64 * 64 }, (_, index) => [...colors[index >> 10]!, 255]);
  return Uint8Array.from(pixels.flat());
}

const RECORD_CROP = createBands([RED, GREEN, BLUE, WHITE]);

describe('computePaletteSimilarity', () => {
  it('is 1 for identical crops', () => {
    expect(computePaletteSimilarity(RECORD_CROP, RECORD_CROP)).toBeCloseTo(1);
  });

  it('ignores a colour cast and haze', () => {
    const gains = [0.6, 0.5, 0.3, 1];
    const photoCrop = RECORD_CROP.map((value, index) => value * gains[index % 4]! + 40);

    expect(computePaletteSimilarity(photoCrop, RECORD_CROP)).toBeGreaterThan(0.98);
  });

  it('fails the threshold for other colours', () => {
    const photoCrop = createBands([[20, 20, 20], [90, 90, 90], [160, 160, 160], WHITE]);

    expect(computePaletteSimilarity(photoCrop, RECORD_CROP)).toBeLessThan(0.7);
  });
});

describe('extractDisplayPalette', () => {
  it('returns the true colours, the most frequent first', () => {
    const image = Skia.Image.MakeImage(
      { width: 64, height: 64, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
      Skia.Data.fromBytes(createBands([RED, BLUE, BLUE, BLUE])),
      64 * 4,
    )!;

    expect(extractDisplayPalette(Skia, image)).toEqual([
      { red: 30, green: 50, blue: 180, weight: 0.75 },
      { red: 200, green: 40, blue: 40, weight: 0.25 },
    ]);
  });
});
