import { colord, extend, type HslColor } from 'colord';
import xyzPlugin from 'colord/plugins/xyz';

import type { PaletteColor } from '../../../recognition/palette';
import { darkTheme, lightTheme, type Theme } from '../../../ui/themes';

extend([xyzPlugin]);

export interface WallColors {
  /** The lightest point of the wall, behind the artwork. */
  lit: string;
  base: string;
  shade: string;
  floor: string;
  text: string;
  secondaryText: string;
  /** The app theme whose tier colours are legible on this wall. */
  theme: Theme;
}

export const WALL_INDEXES = [0, 1, 2] as const;

export type WallIndex = (typeof WALL_INDEXES)[number];

/** Saturation is a percentage. Old paintings are mostly muted, so it is raised to a minimum. */
const MIN_SATURATION = 24;
const MAX_SATURATION = 46;
const MIN_HUE_DISTANCE = 70;
/** Dark yellows and oranges read as mud, so they rank below a less frequent colour. */
const MUDDY_HUES = { min: 15, max: 75, weight: 0.2 };
const DEFAULT_COLOR: HslColor = { h: 8, s: 40, l: 30 };

/** Finds the lightness at which a hue has a given luminance (0 to 1), which fixes its contrast. */
function createColor(hue: number, saturation: number, luminance: number): string {
  let [low, high] = [0, 100];
  while (high - low > 0.25) {
    const middle = (low + high) / 2;
    if (colord({ h: hue, s: saturation, l: middle }).toXyz().y / 100 < luminance) low = middle;
    else high = middle;
  }
  return colord({ h: hue, s: saturation, l: low }).toHex();
}

function createDarkWall({ h, s }: HslColor): WallColors {
  const saturation = Math.min(MAX_SATURATION, Math.max(MIN_SATURATION, s));
  return {
    lit: createColor(h, saturation, 0.07),
    base: createColor(h, saturation, 0.04),
    shade: createColor(h, saturation, 0.015),
    floor: createColor(h, saturation / 2, 0.008),
    text: darkTheme.colors.text,
    secondaryText: createColor(h, 30, 0.62),
    theme: darkTheme,
  };
}

function createLightWall({ h }: HslColor): WallColors {
  return {
    lit: createColor(h, 30, 0.92),
    base: createColor(h, 20, 0.83),
    shade: createColor(h, 14, 0.68),
    floor: createColor(h, 10, 0.42),
    text: lightTheme.colors.text,
    secondaryText: createColor(h, 18, 0.08),
    theme: lightTheme,
  };
}

function convertToHsl({ red, green, blue }: PaletteColor): HslColor {
  return colord({ r: red, g: green, b: blue }).toHsl();
}

export function getChroma({ red, green, blue }: PaletteColor): number {
  return Math.max(red, green, blue) - Math.min(red, green, blue);
}

function getVividness(color: PaletteColor): number {
  const { h } = convertToHsl(color);
  const isMuddy = h >= MUDDY_HUES.min && h <= MUDDY_HUES.max;
  return getChroma(color) * Math.sqrt(color.weight) * (isMuddy ? MUDDY_HUES.weight : 1);
}

function getHueDistance(first: HslColor, second: HslColor): number {
  return 180 - Math.abs(Math.abs(first.h - second.h) - 180);
}

/** Two dark walls and a light one. A palette of one hue gets its complement as the second. */
export function createWallOptions(palette: PaletteColor[]): [WallColors, WallColors, WallColors] {
  const [primary = DEFAULT_COLOR, ...others] = [...palette]
    .sort((first, second) => getVividness(second) - getVividness(first))
    .map(convertToHsl);
  const complement = { ...primary, h: (primary.h + 180) % 360 };
  const secondary = others.find((color) => getHueDistance(color, primary) >= MIN_HUE_DISTANCE);
  const dominant = palette[0] ? convertToHsl(palette[0]) : primary;
  return [
    createDarkWall(primary),
    createDarkWall(secondary ?? complement),
    createLightWall(dominant),
  ];
}
