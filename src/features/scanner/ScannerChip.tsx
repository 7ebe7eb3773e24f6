import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

interface ScannerChipProps {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ScannerChip({
  label,
  leading,
  trailing,
  onPress,
  testID,
}: ScannerChipProps): ReactElement {
  const isLargeText = useIsLargeText();
  const chip = (
    <View style={styles.chip}>
      {leading}
      <Text
        variant="captionStrong"
        numberOfLines={isLargeText ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{chip}</View>;
  return (
    <Touchable label={label} onPress={onPress} testID={testID} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 38,
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: '#FFFFFF33',
    backgroundColor: overlayColors.scrim,
  },
  label: { flexShrink: 1 },
});
