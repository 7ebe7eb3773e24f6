import { useLingui } from '@lingui/react/macro';
import Images from 'lucide-react-native/icons/images';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { overlayColors, radii, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const SHUTTER_SIZE = 76;
const ZOOM_STEP = 0.5;

interface CaptureControlsProps {
  zoom: number;
  isDisabled: boolean;
  onZoomChange: (zoom: number) => void;
  onShutter: () => void;
  onImport: () => void;
}

export function CaptureControls({
  zoom,
  isDisabled,
  onZoomChange,
  onShutter,
  onImport,
}: CaptureControlsProps): ReactElement {
  const { t } = useLingui();
  const isMaxZoom = zoom >= 1;
  return (
    <View style={styles.row}>
      <IconButton
        isOverlay
        glyph={Images}
        label={t`Choose a photo`}
        isDisabled={isDisabled}
        onPress={onImport}
        testID="import-photo"
      />
      <Touchable
        label={t`Take photo`}
        disabled={isDisabled}
        onPress={onShutter}
        style={styles.shutterRing}
        testID="shutter"
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <IconButton
        isOverlay
        glyph={isMaxZoom ? ZoomOut : ZoomIn}
        label={isMaxZoom ? t`Zoom out` : t`Zoom in`}
        isDisabled={isDisabled}
        onPress={() => onZoomChange(isMaxZoom ? 0 : Math.min(1, zoom + ZOOM_STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl + spacing.lg,
  },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 3,
    borderColor: overlayColors.content,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.scrim,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: overlayColors.content },
});
