import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { TAB_LIST_ROLE } from './tabListRole';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View accessibilityRole={TAB_LIST_ROLE} style={[styles.track, !isLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            label={option.label}
            testID={`segment-${option.value}`}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.flexible, isSelected && styles.selected]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { padding: 2, borderRadius: radii.card, backgroundColor: colors.surfaceSunken },
  row: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  selected: { backgroundColor: colors.surface, borderColor: colors.border },
}));
