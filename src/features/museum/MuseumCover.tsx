import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordImage } from '../../components/RecordImage';
import type { RecordImageSize } from '../../hooks/useRecordImage';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { BackButton, Header } from '../../ui/Header';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { TopScrim } from '../../ui/TopScrim';

/** Both heights exclude the status bar. */
const COVER_HEIGHT = 168;
const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

/** The scroll offset at which the cover has passed under the top bar. */
export const COVER_SCROLL_DISTANCE = COVER_HEIGHT - TOP_BAR_HEIGHT;

interface MuseumCoverProps {
  recordId: string | undefined;
  size: RecordImageSize;
}

/** A detail of one of the museum's works, or only the room for the top bar when it has none. */
export function MuseumCover({ recordId, size }: MuseumCoverProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (recordId === undefined) return <View style={{ height: insets.top + MIN_TOUCH_SIZE }} />;
  return (
    <View aria-hidden style={[styles.cover, { height: insets.top + COVER_HEIGHT }]}>
      <RecordImage
        recordId={recordId}
        size={size}
        contentFit="cover"
        style={[StyleSheet.absoluteFill, styles.coverImage]}
      />
      <TopScrim height={insets.top + TOP_BAR_HEIGHT} />
    </View>
  );
}

interface MuseumTopBarProps {
  /** Null while the museum's own heading is visible. */
  title: string | null;
  isOverCover: boolean;
}

/** Stays at the top of the screen while the content scrolls under it. */
export function MuseumTopBar({ title, isOverCover }: MuseumTopBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (isOverCover) {
    return (
      <View style={[styles.floatingButton, { top: insets.top + spacing.xs }]}>
        {isFocused && <StatusBar barStyle="light-content" />}
        <BackButton isOverlay />
      </View>
    );
  }
  return (
    <View style={[styles.bar, title !== null && styles.ruled, { paddingTop: insets.top }]}>
      <Header
        title={
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    marginHorizontal: -spacing.margin,
    backgroundColor: colors.surfaceSunken,
    overflow: 'hidden',
  },
  // Crops the dark border that many museum photographs have.
  coverImage: { transform: [{ scale: 1.1 }] },
  floatingButton: { position: 'absolute', start: spacing.sm, zIndex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    backgroundColor: colors.background,
  },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
