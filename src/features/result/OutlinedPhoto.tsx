import { useLingui } from '@lingui/react/macro';
import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Path,
  useImage,
} from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Scan } from '../../domain/collection';
import type { Size } from '../../domain/types';
import { usePhotoUri } from '../../store/photos';
import { darkTheme } from '../../ui/themes';
import { overlayColors, radii } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { getPhotoPlacement } from './photoPlacement';

const OUTLINE_ANIMATION = { duration: 800, easing: Easing.inOut(Easing.cubic) };

export const SMOOTH_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** The user's photo, with the matched canvas outlined. */
export function OutlinedPhoto({ scan, size }: { scan: Scan; size: Size }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const image = useImage(usePhotoUri(scan));
  const isReducedMotion = useReducedMotion();
  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    if (image) drawnFraction.set(withTiming(1, OUTLINE_ANIMATION));
  }, [drawnFraction, image]);

  const isMatch = scan.outcome !== 'none' && scan.userDecision !== 'rejected';
  const quad = scan.outcome === 'none' ? null : scan.canvasQuad;
  const placement = getPhotoPlacement(
    { width: scan.photoWidth, height: scan.photoHeight },
    quad,
    size,
  );
  const corners = quad?.map(
    ({ x, y }) => `${placement.x + x * placement.width} ${placement.y + y * placement.height}`,
  );
  const outline = {
    path: `M ${corners?.join(' L ')} Z`,
    style: 'stroke',
    strokeJoin: 'round',
    end: isReducedMotion ? 1 : drawnFraction,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t`Your photo`}
      style={{
        ...size,
        borderRadius: radii.image,
        overflow: 'hidden',
        backgroundColor: colors.surfaceSunken,
      }}
    >
      <Canvas style={size}>
        <Image image={image} fit="fill" sampling={SMOOTH_SAMPLING} {...placement} />
        {isMatch && corners && (
          <Group clip={placement}>
            <Path {...outline} strokeWidth={4} color={overlayColors.backdrop} />
            <Path {...outline} strokeWidth={2} color={darkTheme.colors.success} />
          </Group>
        )}
      </Canvas>
    </View>
  );
}
