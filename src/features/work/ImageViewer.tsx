import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, type ReactElement } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { RecordImage } from '../../components/RecordImage';
import { IconButton } from '../../ui/IconButton';
import { darkTheme } from '../../ui/themes';
import { spacing } from '../../ui/tokens';

const MAX_SCALE = 5;
const ZOOM_STEP_FACTOR = 1.8;

interface ImageViewerProps {
  recordId: string;
  title: string;
  aspectRatio: number;
  onClose: () => void;
}

/** A full-screen image with pinch, pan and double tap, and buttons as their alternative. */
export function ImageViewer({
  recordId,
  title,
  aspectRatio,
  onClose,
}: ImageViewerProps): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isReducedMotion = useReducedMotion();
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <StatusBar barStyle="light-content" />
        <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} decay={!isReducedMotion} extendGestures>
          <View accessible role="img" aria-label={title}>
            <RecordImage recordId={recordId} size="full" style={fitContainer(aspectRatio, frame)} />
          </View>
        </ResumableZoom>
        <View style={[styles.close, { top: insets.top + spacing.xs }]}>
          <IconButton isOverlay label={t`Close`} glyph={X} onPress={onClose} />
        </View>
        <View style={[styles.zoomButtons, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            isOverlay
            label={t`Zoom out`}
            glyph={ZoomOut}
            onPress={() => multiplyScale(1 / ZOOM_STEP_FACTOR)}
          />
          <IconButton
            isOverlay
            label={t`Zoom in`}
            glyph={ZoomIn}
            testID="zoom-in"
            onPress={() => multiplyScale(ZOOM_STEP_FACTOR)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: darkTheme.colors.surfaceSunken },
  close: { position: 'absolute', start: spacing.sm },
  zoomButtons: { position: 'absolute', alignSelf: 'center', flexDirection: 'row', gap: spacing.md },
});
