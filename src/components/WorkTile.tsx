import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { HighlightStatus } from '../hooks/useChecklistEntries';
import { isolateText } from '../i18n/isolateText';
import { createThemedStyles } from '../ui/createThemedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useIsCompact } from '../ui/useIsCompact';
import { useIsLargeText } from '../ui/useIsLargeText';
import { RecordImage } from './RecordImage';

const TILE_PADDING = 5;
const BADGE_SIZE = 24;

/** The style of a container of tiles; it cancels their outer padding. */
export const TILE_ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  marginHorizontal: -TILE_PADDING,
};

export function useTileColumnCount(): number {
  return useIsCompact() ? 2 : 3;
}

interface WorkTileProps {
  recordId: string;
  title: string;
  /** Set on a checklist. */
  status?: HighlightStatus;
  /** Set in an album. */
  findId?: string;
}

/** One cell of a checklist or album grid. It opens the work. */
export function WorkTile({ recordId, title, status, findId }: WorkTileProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useNavigation();
  const columnCount = useTileColumnCount();
  const isLargeText = useIsLargeText();
  const statusLabels: Record<HighlightStatus, string> = {
    found: t({ message: 'Found', comment: 'A painting that the user has identified' }),
    seenElsewhere: t`Seen elsewhere`,
    notFound: t`Still to find`,
  };
  return (
    <Touchable
      label={status ? `${title}, ${statusLabels[status]}` : title}
      testID={`work-${recordId}`}
      onPress={() => navigation.navigate('Work', { recordId, findId })}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      <View style={styles.mat}>
        <View style={[styles.image, status === 'notFound' && styles.faded]}>
          <RecordImage
            recordId={recordId}
            size="thumbnail"
            contentFit="contain"
            style={styles.image}
          />
        </View>
        {status === 'found' && (
          <View style={[styles.badge, styles.foundBadge]}>
            <Icon glyph={Check} color="surface" size={15} />
          </View>
        )}
        {status === 'seenElsewhere' && (
          <View style={styles.badge}>
            <Icon glyph={Eye} color="surface" size={15} />
          </View>
        )}
      </View>
      <View>
        <Text
          variant="caption"
          color={status === 'notFound' ? 'textSecondary' : 'text'}
          numberOfLines={isLargeText ? undefined : 2}
        >
          {isolateText(title)}
        </Text>
        {status === 'seenElsewhere' && (
          <Text variant="captionStrong" color="textSecondary">
            {statusLabels.seenElsewhere}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  tile: { gap: 6, paddingHorizontal: TILE_PADDING, paddingBottom: spacing.lg },
  mat: {
    aspectRatio: 1,
    padding: spacing.sm,
    borderRadius: radii.image,
    backgroundColor: isDark ? colors.surface : colors.surfaceSunken,
  },
  image: { flex: 1 },
  // iOS ignores the grayscale filter, which leaves the opacity.
  faded: { opacity: isDark ? 0.7 : 0.6, filter: 'grayscale(1)' },
  badge: {
    position: 'absolute',
    bottom: spacing.xs,
    end: spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  foundBadge: { backgroundColor: colors.success },
}));
