import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Tier } from '../../domain/types';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createTint } from '../../ui/themes';
import { TIER_COLORS, TIER_GLYPHS } from '../../ui/TierBadge';
import { radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useTheme } from '../../ui/useTheme';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
const MEDAL_SIZE = 44;
/** The celebration follows the outline and the ring, so that the three do not compete. */
const DELAY_MS = 700;
const ANIMATION = { duration: 700, easing: Easing.out(Easing.back(2.5)) };

function Ray({
  angle,
  color,
  progress,
}: {
  angle: number;
  color: string;
  progress: SharedValue<number>;
}): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ rotate: `${angle}deg` }, { translateY: -progress.get() * MEDAL_SIZE * 0.7 }],
  }));
  return <Animated.View style={[styles.ray, { backgroundColor: color }, style]} />;
}

export function TierCelebration({ tier }: { tier: Tier }): ReactElement {
  const { t } = useLingui();
  const { haptics } = useServices();
  const color = useTheme().colors[TIER_COLORS[tier]];
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const title = {
    bronze: t`You earned Bronze`,
    silver: t`You earned Silver`,
    gold: t`You earned Gold`,
  }[tier];
  useAnnouncement(title);

  useEffect(() => {
    progress.set(withDelay(DELAY_MS, withTiming(1, ANIMATION)));
    const timer = setTimeout(() => haptics.playEffect('success'), DELAY_MS);
    return () => clearTimeout(timer);
  }, [haptics, progress]);

  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));
  return (
    <View style={[styles.banner, { backgroundColor: createTint(color) }]}>
      <View style={styles.burst}>
        {RAY_ANGLES.map((angle) => (
          <Ray key={angle} angle={angle} color={color} progress={progress} />
        ))}
        <Animated.View style={[styles.medal, { backgroundColor: color }, medalStyle]}>
          <Icon glyph={TIER_GLYPHS[tier]} color="background" size={24} />
        </Animated.View>
      </View>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  burst: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center' },
  ray: { position: 'absolute', width: 2, height: 7, borderRadius: 1 },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  title: { flex: 1 },
});
