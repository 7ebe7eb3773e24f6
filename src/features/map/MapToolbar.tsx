import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { FLOATING_SHADOW } from './mapColors';
import type { MapFilter } from './useMapContent';

interface MapToolbarProps {
  filter: MapFilter | null;
  onFilterChange: (filter: MapFilter | null) => void;
  onSearchPress: () => void;
}

export function MapToolbar(props: MapToolbarProps): ReactElement {
  const { filter, onFilterChange, onSearchPress } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const chips = [
    { value: 'checklist', glyph: Star, color: 'accent', label: t`Checklist` },
    {
      value: 'visited',
      glyph: Check,
      color: 'success',
      label: t({ message: 'Visited', comment: 'Map filter: museums where the user found works' }),
    },
  ] as const;
  return (
    <>
      <Touchable
        label={t`Search museums`}
        onPress={onSearchPress}
        style={[styles.pill, styles.search]}
        testID="map-search"
      >
        <Icon glyph={Search} color="textSecondary" size={20} />
        <Text color="textSecondary" style={styles.label}>{t`Search museums`}</Text>
      </Touchable>
      <View style={styles.chips}>
        {chips.map(({ value, glyph, color, label }) => {
          const isChecked = filter === value;
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-checked={isChecked}
              label={label}
              onPress={() => onFilterChange(isChecked ? null : value)}
              style={styles.chipTarget}
              testID={`map-filter-${value}`}
            >
              <View style={[styles.pill, styles.chip, isChecked && styles.checkedChip]}>
                <Icon glyph={glyph} color={isChecked ? 'background' : color} size={16} />
                <Text variant="captionStrong" color={isChecked ? 'background' : 'text'}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sheet + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  search: { minHeight: 50, gap: spacing.sm, paddingHorizontal: spacing.lg },
  label: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
  chipTarget: { justifyContent: 'center', paddingVertical: spacing.xs + 2 },
  chip: { gap: spacing.xs + 2, paddingHorizontal: spacing.md, paddingVertical: spacing.xs + 2 },
  checkedChip: { backgroundColor: colors.text, borderColor: colors.text },
}));
