import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

export interface BarAction {
  label: string;
  glyph: Glyph;
  onPress: () => void;
}

/** A toolbar of equal columns, for a `Screen` footer. */
export function ActionBar({ actions }: { actions: readonly BarAction[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {actions.map(({ label, glyph, onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
          <Icon glyph={glyph} />
          <Text variant="barLabel" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margins cancel the footer's padding, so that the rule spans the screen.
  bar: {
    flexDirection: 'row',
    marginHorizontal: -spacing.margin,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
  },
}));
