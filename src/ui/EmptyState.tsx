import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { createTint } from './themes';
import { radii, spacing } from './tokens';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

/** A centred explanation that fills the available space. */
export function EmptyState({ glyph, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <Icon glyph={glyph} color="accent" size={30} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  emblem: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: createTint(colors.accent),
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
