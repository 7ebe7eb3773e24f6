import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Library from 'lucide-react-native/icons/library-big';
import MapGlyph from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../ui/createThemedStyles';
import { Icon } from '../ui/Icon';
import { TAB_LIST_ROLE } from '../ui/tabListRole';
import { Text } from '../ui/Text';
import { createTint } from '../ui/themes';
import { radii, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { DarkThemeScope } from '../ui/useTheme';

function TabItems({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const tabs = [
    {
      name: 'Scanner',
      glyph: ScanLine,
      label: t({ message: 'Scan', comment: 'Name of the camera tab' }),
    },
    { name: 'Map', glyph: MapGlyph, label: t`Map` },
    { name: 'Collection', glyph: Library, label: t`Collection` },
  ];
  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map(({ name, glyph, label }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            testID={`tab-${name}`}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon glyph={glyph} color={color} />
            </View>
            <Text variant="barLabel" color={color} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Dark under the camera, and in the system theme elsewhere. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const isScanner = props.state.routes[props.state.index]?.name === 'Scanner';
  return (
    <DarkThemeScope isEnabled={isScanner}>
      <TabItems {...props} />
    </DarkThemeScope>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: createTint(colors.accent) },
}));
