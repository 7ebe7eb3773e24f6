import { darkTheme, lightTheme } from './themes';

const AA_MIN_CONTRAST = 4.5;
const BACKGROUNDS = ['background', 'surface', 'surfaceSunken'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'caution',
  'danger',
  'tierBronze',
  'tierSilver',
  'tierGold',
];

/** WCAG 2.2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it('computes 21:1 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each(TEXT_COLORS)('%s meets AA on every background', (colorName) => {
    const contrasts = BACKGROUNDS.map((background) =>
      getContrast(colors[colorName], colors[background]),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(AA_MIN_CONTRAST);
  });

  it.each(['accent', 'danger'])('a button label meets AA on %s', (colorName) => {
    expect(getContrast(colors.onAccent, colors[colorName])).toBeGreaterThanOrEqual(AA_MIN_CONTRAST);
  });
});
