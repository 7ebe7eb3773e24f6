import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './themes';
import { typography, type TextVariant } from './tokens';
import { useTheme } from './useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { maxScale, ...textStyle } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        textStyle,
        { color: colors[color] },
        variant === 'eyebrow' && styles.eyebrow,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.6 },
  centered: { textAlign: 'center' },
});
