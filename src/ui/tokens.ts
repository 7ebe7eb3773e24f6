/** Multiples of the 4-point grid. `margin` is the screen's side margin. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const radii = { image: 4, control: 10, card: 14, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;

/** Colours for content over a photo, identical in both themes. */
export const overlayColors = {
  scrim: 'rgba(12, 11, 9, 0.72)',
  backdrop: 'rgba(12, 11, 9, 0.55)',
  content: '#FFFFFF',
} as const;

export const fontFamilies = {
  heading: 'Newsreader_500Medium',
  headingItalic: 'Newsreader_500Medium_Italic',
  body: 'Inter_400Regular',
  bodyStrong: 'Inter_600SemiBold',
} as const;

export interface TextToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Upper limit of the system font scale. Headings start larger, so they grow less. */
  maxScale: number;
  /** React Native mirrors `left` in a right-to-left layout. */
  textAlign: 'left' | 'right';
}

function createTextToken(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxScale: number,
): TextToken {
  return { fontFamily, fontSize, lineHeight, maxScale, textAlign: 'left' };
}

export const typography = {
  display: createTextToken(fontFamilies.heading, 34, 42, 1.3),
  title: createTextToken(fontFamilies.heading, 28, 34, 1.4),
  workTitle: createTextToken(fontFamilies.headingItalic, 27, 33, 1.4),
  heading: createTextToken(fontFamilies.heading, 21, 27, 1.7),
  workHeading: createTextToken(fontFamilies.headingItalic, 18, 23, 1.9),
  body: createTextToken(fontFamilies.body, 16, 23, 2),
  bodyStrong: createTextToken(fontFamilies.bodyStrong, 16, 22, 2),
  caption: createTextToken(fontFamilies.body, 13, 18, 2),
  captionStrong: createTextToken(fontFamilies.bodyStrong, 13, 18, 2),
  eyebrow: createTextToken(fontFamilies.bodyStrong, 12, 17, 2),
  /** Labels of bars whose columns cannot grow, such as the tab bar. */
  barLabel: createTextToken(fontFamilies.bodyStrong, 12, 16, 1.2),
};

export type TextVariant = keyof typeof typography;
