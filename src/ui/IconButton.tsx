import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { overlayColors, radii } from './tokens';
import { Touchable } from './Touchable';
import { DarkThemeScope } from './useTheme';

interface IconButtonProps {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  /** Draws a scrim behind the icon, for use over a photo. */
  isOverlay?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  label,
  glyph,
  onPress,
  isOverlay,
  isDisabled,
  testID,
}: IconButtonProps): ReactElement {
  const icon = <Icon glyph={glyph} />;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={[styles.button, isOverlay && styles.overlay]}
    >
      {isOverlay ? <DarkThemeScope>{icon}</DarkThemeScope> : icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  overlay: { backgroundColor: overlayColors.scrim },
});
