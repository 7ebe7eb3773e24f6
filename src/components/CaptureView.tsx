import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraSubject } from '../domain/photoSize';
import type { Photo } from '../domain/types';
import { usePermission } from '../hooks/usePermission';
import type { CameraHandle, ImportedPhoto } from '../services/device';
import { useServices } from '../services/services';
import { Loading } from '../ui/Loading';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { darkTheme } from '../ui/themes';
import { MAX_CONTENT_WIDTH, overlayColors, radii, spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { DarkThemeScope } from '../ui/useTheme';
import { CameraPermissionExplainer } from './CameraPermissionExplainer';
import { CaptureControls } from './CaptureControls';
import { FrameGuide } from './FrameGuide';
import { FrozenPhoto } from './FrozenPhoto';

/** Zoom added by a pinch that doubles the distance between the fingers. */
const PINCH_ZOOM_RATE = 0.6;

export type PhotoSource = 'camera' | 'library';

/** Resolves to null when the user cancels the picker. A camera photo has no EXIF time or location. */
export type AcquirePhoto = () => Promise<ImportedPhoto | null>;

interface CaptureViewProps {
  subject: CameraSubject;
  hint: string;
  header: ReactNode;
  /** Non-null while a photo is processed; replaces the hint and disables the controls. */
  busyLabel: string | null;
  /** Covers the live preview while it is processed. */
  frozenPhoto?: Photo | null;
  /** Replaces the hint. */
  notice?: ReactNode;
  edges: readonly ('top' | 'bottom')[];
  /** The caller decides whether and when to call `acquirePhoto`. */
  onCapture: (source: PhotoSource, acquirePhoto: AcquirePhoto) => void;
}

function StatusPill({ label, isBusy }: { label: string; isBusy: boolean }): ReactElement {
  useAnnouncement(isBusy ? label : null);
  return (
    <View style={styles.pill}>
      {isBusy && <ActivityIndicator aria-hidden size="small" color={darkTheme.colors.accent} />}
      <Text variant="captionStrong" isCentered style={styles.pillText}>
        {label}
      </Text>
    </View>
  );
}

/** A full-screen camera with a frame guide, zoom and library import. */
export function CaptureView({
  subject,
  hint,
  header,
  busyLabel,
  frozenPhoto,
  notice,
  edges,
  onCapture,
}: CaptureViewProps): ReactElement {
  const { camera, photoLibrary, haptics } = useServices();
  const { status } = usePermission('camera');
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [zoom, setZoom] = useState(0);
  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => {
          setZoom((previous) =>
            Math.min(1, Math.max(0, previous + Math.log2(scaleChange) * PINCH_ZOOM_RATE)),
          );
        }),
    [],
  );

  async function takePhoto(): Promise<ImportedPhoto> {
    if (!cameraRef.current) throw new Error('takePhoto requires a mounted camera preview');
    haptics.playEffect('impact');
    return { photo: await cameraRef.current.takePhoto(), takenAt: null, location: null };
  }

  const importPhoto = (): void => onCapture('library', () => photoLibrary.pickPhoto(subject));

  if (status === 'requestable' || status === 'blocked') {
    return (
      <DarkThemeScope>
        <Screen header={header} edges={edges}>
          {notice}
          {busyLabel === null ? (
            <CameraPermissionExplainer onImport={importPhoto} />
          ) : (
            <Loading label={busyLabel} />
          )}
        </Screen>
      </DarkThemeScope>
    );
  }

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: spacing.margin + (edges.includes('bottom') ? insets.bottom : 0),
  };
  return (
    <DarkThemeScope>
      <View style={[styles.screen, safeAreaPadding]}>
        {isFocused && <StatusBar barStyle="light-content" />}
        <GestureDetector gesture={pinch}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {/* Unmounting releases the camera while another screen is in front. */}
            {isFocused && status === 'granted' && (
              <camera.Preview ref={cameraRef} subject={subject} zoom={zoom} />
            )}
            {frozenPhoto && <FrozenPhoto photo={frozenPhoto} />}
          </View>
        </GestureDetector>
        <FrameGuide subject={subject} />
        {header}
        <View style={styles.footer}>
          {notice || <StatusPill label={busyLabel ?? hint} isBusy={busyLabel !== null} />}
          <CaptureControls
            zoom={zoom}
            isDisabled={busyLabel !== null || status !== 'granted'}
            onZoomChange={setZoom}
            onShutter={() => onCapture('camera', takePhoto)}
            onImport={importPhoto}
          />
        </View>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: darkTheme.colors.surfaceSunken,
  },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.margin,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 36,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: overlayColors.scrim,
  },
  pillText: { flexShrink: 1 },
});
