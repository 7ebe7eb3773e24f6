import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { radii, spacing } from './tokens';

interface CardProps extends ViewProps {
  /** Removes the padding, for `ListRow` children that bring their own. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, !isList && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
