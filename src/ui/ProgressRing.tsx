import { useLingui } from '@lingui/react/macro';
import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Tier } from '../domain/types';
import { getProgressBarProps } from './ProgressTrack';
import { Text } from './Text';
import { TIER_COLORS } from './TierBadge';
import { useTheme } from './useTheme';

const ANIMATION_CONFIG = { duration: 700, easing: Easing.out(Easing.cubic) };
const MAX_FONT_SCALE = 1.4;
const STROKE_WIDTH_RATIO = 0.085;
const MIN_SIZE_FOR_BODY_TEXT = 68;
/** Absorbs floating-point error: 0.29 * 100 is 28.999…. */
const PERCENT_EPSILON = 1e-9;

/** Rounds down, so that the figure never reaches a tier's threshold before the tier is earned. */
function getPercent(progress: number): number {
  return Math.floor(progress * 100 + PERCENT_EPSILON);
}

/** A circle that starts at 12 o'clock and runs clockwise. */
function createCirclePath(size: number, strokeWidth: number): string {
  const center = size / 2;
  const radius = center - strokeWidth / 2 - 1;
  const arc = `A ${radius} ${radius} 0 0 1 ${center}`;
  return `M ${center} ${center - radius} ${arc} ${center + radius} ${arc} ${center - radius}`;
}

interface ProgressRingProps {
  /** In the range 0 to 1. */
  progress: number;
  tier: Tier | null;
  /** The arc animates from this value when the ring mounts. */
  initialProgress?: number;
  /** Diameter in points at the default text size. */
  size?: number;
  /** Replaces the percentage in the centre. */
  centerText?: string;
}

export function ProgressRing({
  progress,
  tier,
  initialProgress = progress,
  size = 56,
  centerText,
}: ProgressRingProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const animatedProgress = useSharedValue(initialProgress);

  useEffect(() => {
    animatedProgress.set(withTiming(progress, ANIMATION_CONFIG));
  }, [animatedProgress, progress]);

  const scaledSize = Math.round(size * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
  const dimensions = { width: scaledSize, height: scaledSize };
  const strokeWidth = scaledSize * STROKE_WIDTH_RATIO;
  const path = createCirclePath(scaledSize, strokeWidth);
  const percent = getPercent(progress);
  const percentText = i18n.number(percent / 100, { style: 'percent' });
  return (
    <View
      {...getProgressBarProps(t`Checklist`, percent)}
      aria-valuetext={percentText}
      style={dimensions}
    >
      <Canvas style={dimensions} pointerEvents="none">
        <Path path={path} style="stroke" strokeWidth={strokeWidth} color={colors.border} />
        <Path
          path={path}
          style="stroke"
          strokeWidth={strokeWidth}
          strokeCap="round"
          color={colors[tier ? TIER_COLORS[tier] : 'accent']}
          end={isReducedMotion ? progress : animatedProgress}
        />
      </Canvas>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text
          variant={size >= MIN_SIZE_FOR_BODY_TEXT ? 'bodyStrong' : 'captionStrong'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {centerText ?? percentText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
