import { useLingui } from '@lingui/react/macro';
import { useLocale } from '@react-navigation/native';
import { Canvas, Fill, Group, Image, Skia, useImage } from '@shopify/react-native-skia';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RecordImage } from '../../components/RecordImage';
import type { Scan } from '../../domain/collection';
import { useRecord } from '../../hooks/useCatalogue';
import { createScaling, multiplyHomographies } from '../../recognition/homography';
import { usePhotoUri } from '../../store/photos';
import { Text } from '../../ui/Text';
import { lightTheme } from '../../ui/themes';
import { MIN_TOUCH_SIZE, overlayColors, radii, spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { SMOOTH_SAMPLING } from './OutlinedPhoto';
import { getAlignment } from './photoPlacement';
import { useContentWidth } from '../../ui/useContentWidth';

const MAX_HEIGHT = 320;
const ACCESSIBILITY_STEP = 0.25;
/** Horizontal travel in points before a drag moves the slider instead of scrolling the screen. */
const DRAG_THRESHOLD = 6;

/** The user's photo, rectified to the record's geometry, over the museum's image. */
export function ComparisonSlider({
  scan,
  recordId,
}: {
  scan: Scan;
  recordId: string;
}): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const isRightToLeft = useLocale().direction === 'rtl';
  const image = useImage(usePhotoUri(scan));
  const aspectRatio = useRecord(recordId).data?.aspectRatio ?? 1;
  const width = Math.min(useContentWidth(), MAX_HEIGHT * aspectRatio);
  const size = { width, height: width / aspectRatio };
  const alignment = getAlignment(scan.canvasQuad, size);
  const photoToUnitSquare = createScaling(1 / scan.photoWidth, 1 / scan.photoHeight);

  // The shared value follows the finger on the UI thread; the state is for the screen reader.
  const photoFraction = useSharedValue(0.5);
  const [settledFraction, setSettledFraction] = useState(0.5);

  function moveToTouch({ x }: { x: number }): void {
    'worklet';
    photoFraction.set(clamp(isRightToLeft ? 1 - x / width : x / width, 0, 1));
  }

  function settleAtTouch(touch: { x: number }): void {
    'worklet';
    moveToTouch(touch);
    scheduleOnRN(setSettledFraction, photoFraction.get());
  }

  function moveByStep(step: number): void {
    const fraction = clamp(settledFraction + step, 0, 1);
    photoFraction.set(fraction);
    setSettledFraction(fraction);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveToTouch)
      .onEnd(settleAtTouch),
    Gesture.Tap().onEnd(settleAtTouch),
  );
  const clip = useDerivedValue(() => {
    const photoWidth = photoFraction.get() * width;
    return {
      x: isRightToLeft ? width - photoWidth : 0,
      y: 0,
      width: photoWidth,
      height: size.height,
    };
  });
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: photoFraction.get() * (isRightToLeft ? -width : width) }],
  }));

  return (
    <View style={styles.container}>
      <View style={[styles.stage, { backgroundColor: colors.surfaceSunken }]}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
            accessibilityRole="adjustable"
            aria-label={t`Compare your photo with the museum record`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(settledFraction * 100)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveByStep(
                nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
              )
            }
            collapsable={false}
            style={size}
          >
            <RecordImage
              recordId={recordId}
              size="full"
              contentFit="fill"
              style={StyleSheet.absoluteFill}
            />
            <Canvas style={size}>
              <Group clip={clip}>
                <Fill color={colors.surfaceSunken} />
                <Group
                  matrix={Skia.Matrix([...multiplyHomographies(alignment, photoToUnitSquare)])}
                >
                  <Image
                    image={image}
                    x={0}
                    y={0}
                    width={scan.photoWidth}
                    height={scan.photoHeight}
                    fit="fill"
                    sampling={SMOOTH_SAMPLING}
                  />
                </Group>
              </Group>
            </Canvas>
            <Animated.View style={[styles.divider, dividerStyle]}>
              <View style={styles.handle}>
                <ChevronsLeftRight color={lightTheme.colors.text} size={22} />
              </View>
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <View style={styles.captions}>
        <Text
          variant="caption"
          color="textSecondary"
          style={styles.caption}
        >{t`Your photo, aligned`}</Text>
        <Text
          variant="caption"
          color="textSecondary"
          style={styles.caption}
        >{t`Museum record`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs + 2 },
  stage: { alignItems: 'center', borderRadius: radii.image, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overlayColors.content,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColors.content,
    boxShadow: '0 1px 6px rgba(0, 0, 0, 0.35)',
  },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  caption: { flexShrink: 1 },
});
