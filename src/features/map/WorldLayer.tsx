import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { getWorldScale } from '../../domain/mercator';
import type { MapCamera } from './useMapCamera';

interface LayerFrame {
  originX: DerivedValue<number>;
  originY: DerivedValue<number>;
  zoom: DerivedValue<number>;
}

const LayerFrameContext = createContext<LayerFrame | null>(null);

/** Rounds a world coordinate to a grid of about 1,000 screen points. */
function snapOrigin(coordinate: number, zoom: number): number {
  'worklet';
  const cellCount = 2 ** (Math.floor(zoom) - 2);
  return Math.round(coordinate * cellCount) / cellCount;
}

/**
 * Holds native views, which can show any script, at world positions. Items are placed relative to
 * an origin near the camera, so a pan updates this one view and offsets stay within float range.
 */
export function WorldLayer({
  camera: { x, y, zoom },
  children,
}: {
  camera: MapCamera;
  children: ReactNode;
}): ReactElement {
  const originX = useDerivedValue(() => snapOrigin(x.get(), zoom.get()));
  const originY = useDerivedValue(() => snapOrigin(y.get(), zoom.get()));
  const frame = useMemo(() => ({ originX, originY, zoom }), [originX, originY, zoom]);
  const animatedStyle = useAnimatedStyle(() => {
    const scale = getWorldScale(zoom.get());
    return {
      transform: [
        { translateX: (originX.get() - x.get()) * scale },
        { translateY: (originY.get() - y.get()) * scale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
      <LayerFrameContext value={frame}>{children}</LayerFrameContext>
    </Animated.View>
  );
}

interface WorldItemProps {
  x: number;
  y: number;
  /** Screen points from the world position to the item's centre. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function WorldItem({ x, y, offsetY = 0, style, ...props }: WorldItemProps): ReactElement {
  const frame = use(LayerFrameContext);
  if (!frame) throw new Error('WorldItem requires a WorldLayer ancestor');
  const { originX, originY, zoom } = frame;
  const animatedStyle = useAnimatedStyle(() => {
    const scale = getWorldScale(zoom.get());
    return {
      transform: [
        { translateX: (x - originX.get()) * scale },
        { translateY: (y - originY.get()) * scale + offsetY },
      ],
    };
  });
  return <Animated.View style={[styles.item, style, animatedStyle]} {...props} />;
}

// Items are centred and then translated, because a right-to-left layout mirrors `left`.
const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  item: { position: 'absolute' },
});
