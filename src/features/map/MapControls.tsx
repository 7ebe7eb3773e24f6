import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { fontFamilies, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';
import { FLOATING_SHADOW } from './mapColors';
import { ScaleBar } from './ScaleBar';
import type { MapCamera } from './useMapCamera';

interface MapControlsProps {
  camera: MapCamera;
  isLocating: boolean;
  onLocatePress: () => void;
}

export function MapControls({ camera, isLocating, onLocatePress }: MapControlsProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors } = useTheme();

  function changeZoom(zoomChange: number): void {
    const position = camera.getPosition();
    camera.flyTo({ ...position, zoom: Math.round(position.zoom + zoomChange) });
  }

  return (
    <View style={styles.controls}>
      <View style={styles.legend}>
        <ScaleBar camera={camera} />
        <Text variant="barLabel" color="textSecondary" style={styles.attribution}>
          {t`© OpenStreetMap contributors`}
        </Text>
      </View>
      <View style={styles.buttons}>
        <View style={styles.floating}>
          <IconButton label={t`Zoom in`} glyph={Plus} onPress={() => changeZoom(1)} />
          <Divider />
          <IconButton label={t`Zoom out`} glyph={Minus} onPress={() => changeZoom(-1)} />
        </View>
        <Touchable
          label={t`Near me`}
          aria-busy={isLocating}
          onPress={onLocatePress}
          style={[styles.floating, styles.locate]}
          testID="map-locate"
        >
          {isLocating ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon glyph={LocateFixed} />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  legend: {
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  attribution: {
    fontFamily: fontFamilies.body,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
  floating: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  locate: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
}));
