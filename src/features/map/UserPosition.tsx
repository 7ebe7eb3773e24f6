import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getMetersPerPoint, projectToWorld, wrapNear } from '../../domain/mercator';
import type { LocationFix } from '../../domain/types';
import { overlayColors, radii } from '../../ui/tokens';
import { FLOATING_SHADOW, useMapColors } from './mapColors';
import type { MapCamera } from './useMapCamera';
import { WorldItem } from './WorldLayer';

const DOT_SIZE = 18;
/** The accuracy circle is drawn at this size and scaled, which needs no layout. */
const CIRCLE_SIZE = 256;
const MIN_CIRCLE_SIZE = 44;

interface UserPositionProps {
  fix: LocationFix;
  camera: MapCamera;
  /** Selects the copy of the world. */
  centerX: number;
}

export function UserPosition({ fix, camera: { zoom }, centerX }: UserPositionProps): ReactElement {
  const backgroundColor = useMapColors().userPosition;
  const { x, y } = projectToWorld(fix);
  const accuracyM = fix.accuracyM ?? 0;
  const circleStyle = useAnimatedStyle(() => {
    const diameter = Math.max(MIN_CIRCLE_SIZE, (2 * accuracyM) / getMetersPerPoint(y, zoom.get()));
    return { transform: [{ scale: diameter / CIRCLE_SIZE }] };
  });
  return (
    <WorldItem x={wrapNear(x, centerX)} y={y} style={styles.position} testID="map-user-position">
      <Animated.View style={[styles.circle, { backgroundColor }, circleStyle]} />
      <View style={[styles.dot, { backgroundColor }]} />
    </WorldItem>
  );
}

const styles = StyleSheet.create({
  position: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: radii.pill, opacity: 0.16 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: overlayColors.content,
    boxShadow: FLOATING_SHADOW,
  },
});
