import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getScaleDistanceM } from '../../domain/distance';
import { getMetersPerPoint } from '../../domain/mercator';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { useServices } from '../../services/services';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import type { MapCamera } from './useMapCamera';

const MAX_BAR_WIDTH = 96;
/** Below this zoom the scale varies too much across the screen for one bar. */
const MIN_ZOOM = 5;

export function ScaleBar({ camera: { y, zoom } }: { camera: MapCamera }): ReactElement | null {
  const styles = useStyles();
  const formatDistance = useDistanceFormatter();
  const { measurementSystem } = useServices().systemLocale;
  const [distanceM, setDistanceM] = useState(0);
  const metersPerPoint = useDerivedValue(() => getMetersPerPoint(y.get(), zoom.get()));

  useAnimatedReaction(
    () =>
      zoom.get() < MIN_ZOOM
        ? 0
        : getScaleDistanceM(metersPerPoint.get() * MAX_BAR_WIDTH, measurementSystem),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDistanceM, current);
    },
  );
  const barStyle = useAnimatedStyle(() => ({
    width: Math.round(distanceM / metersPerPoint.get()),
  }));

  if (distanceM === 0) return null;
  return (
    <View aria-hidden style={styles.scale} testID="map-scale">
      <Animated.View style={[styles.bar, barStyle]} />
      <Text variant="barLabel" color="textSecondary">
        {formatDistance(distanceM)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
