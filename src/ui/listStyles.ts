import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from './tokens';

/** Gives a virtualized list the same column as a scrollable `Screen`. */
export const listStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.xl,
  },
});
