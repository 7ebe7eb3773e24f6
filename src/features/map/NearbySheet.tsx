import BottomSheet, { BottomSheetFlatList, useBottomSheet } from '@gorhom/bottom-sheet';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { MapMuseum } from '../../pack/map/mapMuseum';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MuseumRow } from './MuseumRow';
import type { NearbyList } from './useNearbyList';

const INITIAL_ROW_COUNT = 8;

function SheetHeader({ title, isExpanded }: { title: string; isExpanded: boolean }): ReactElement {
  const styles = useStyles();
  const { expand, collapse } = useBottomSheet();
  return (
    <Touchable
      label={title}
      aria-expanded={isExpanded}
      onPress={() => (isExpanded ? collapse() : expand())}
      style={styles.header}
      testID="map-sheet-header"
    >
      <View style={styles.grabber} />
      <View style={styles.titleRow}>
        <Text variant="eyebrow" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        <Icon glyph={isExpanded ? ChevronDown : ChevronUp} color="textSecondary" size={18} />
      </View>
    </Touchable>
  );
}

interface NearbySheetProps {
  list: NearbyList | undefined;
  collapsedHeight: number;
  expandedHeight: number;
  /** Shown when `list` has no museums. */
  emptyMessage: string;
  onMuseumPress: (museum: MapMuseum) => void;
}

export const NearbySheet = memo(function NearbySheet(props: NearbySheetProps): ReactElement {
  const { list, collapsedHeight, expandedHeight, emptyMessage, onMuseumPress } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const titles = {
    user: t({ message: 'Nearby', comment: 'Heading: museums near the user' }),
    mapCenter: t`Near the centre of the map`,
    none: t`Well-known museums`,
  };
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which would hide its rows.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={[collapsedHeight, expandedHeight]}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <SheetHeader title={titles[list?.origin ?? 'user']} isExpanded={isExpanded} />
      <BottomSheetFlatList<NearbyList['museums'][number]>
        testID="map-nearby-list"
        contentContainerStyle={styles.list}
        data={list?.museums}
        keyExtractor={({ id }) => id}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        renderItem={({ item }) => (
          <MuseumRow museum={item} distanceM={item.distanceM} onPress={onMuseumPress} />
        )}
        ListEmptyComponent={
          list && (
            <Text color="textSecondary" style={styles.emptyMessage}>
              {emptyMessage}
            </Text>
          )
        }
      />
    </BottomSheet>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.surface,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    boxShadow: '0 -2px 14px rgba(12, 11, 9, 0.14)',
  },
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.margin },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The radius keeps the layer from being fully opaque; Chromium miscomposites a canvas under one.
  list: { backgroundColor: colors.surface, borderRadius: radii.sheet },
  emptyMessage: { paddingHorizontal: spacing.margin, paddingVertical: spacing.sm },
}));
