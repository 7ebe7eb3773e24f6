import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import type { ColorName } from './themes';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'onAccent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  glyph?: Glyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isBusy = false,
  isDisabled = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const variantStyles = useVariantStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      testID={testID}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && glyph && <Icon glyph={glyph} color={contentColor} size={19} />}
      <Text variant="bodyStrong" color={contentColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet + 2,
  },
  label: { flexShrink: 1 },
});

const useVariantStyles = createThemedStyles(({ colors }) => ({
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.textSecondary },
  plain: { minHeight: 48, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
}));
