import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from './tokens';

/** The width inside a `Screen`'s margins, known before layout. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.margin;
}
