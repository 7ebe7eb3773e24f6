const lightColors = {
  background: '#F8F5EF',
  surface: '#FFFFFF',
  surfaceSunken: '#ECE7DD',
  border: '#DDD6C8',
  text: '#1F1B16',
  textSecondary: '#655D52',
  accent: '#8A2F23',
  onAccent: '#FFFFFF',
  success: '#256B43',
  caution: '#755A08',
  danger: '#B3261E',
  tierBronze: '#915426',
  tierSilver: '#5F666E',
  tierGold: '#7D6210',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#141210',
    surface: '#211E1A',
    surfaceSunken: '#0C0B09',
    border: '#39342D',
    text: '#F4EFE6',
    textSecondary: '#ABA295',
    accent: '#E2BB6B',
    onAccent: '#1F1B16',
    success: '#7CCB9A',
    caution: '#E2BB6B',
    danger: '#F2968C',
    tierBronze: '#D99A66',
    tierSilver: '#C3C8CF',
    tierGold: '#E8C547',
  },
};

/** Returns the six-digit `hexColor` at 12% opacity, as a background for text of that colour. */
export function createTint(hexColor: string): string {
  return `${hexColor}1F`;
}
