import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const MIN_REGULAR_WIDTH = 360;

/** True when a line holds few words, because the text is large or the phone is narrow. */
export function useIsCompact(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_WIDTH || isLargeText;
}
