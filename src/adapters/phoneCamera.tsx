import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '../services/device';
import { deleteCachedFile, normalizePhoto } from './normalizePhoto';
import { toPermissionStatus } from './permissionStatus';

/**
 * expo-camera maps its `zoom` of 0 to 1 onto the lens's whole range, exponentially on iOS and
 * linearly on Android. These limits give about 3x on a typical phone.
 */
const MAX_NATIVE_ZOOM = Platform.OS === 'ios' ? 0.25 : 0.35;

const STARTUP_TIMEOUT_MS = 8_000;

/** `takePictureAsync` fails before `onCameraReady`, so an early shutter press waits for it. */
function createStartupSignal(): { result: Promise<boolean>; settle(hasStarted: boolean): void } {
  let settle!: (hasStarted: boolean) => void;
  const result = new Promise<boolean>((resolve) => {
    settle = resolve;
  });
  return { result, settle };
}

function CameraPreview({ ref, subject, zoom }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [startup] = useState(createStartupSignal);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // The timeout starts at the shutter press. Android opens the camera only in the foreground,
      // which can be long after the mount.
      const timeout = new Promise<boolean>((resolve) =>
        setTimeout(() => resolve(false), STARTUP_TIMEOUT_MS),
      );
      const hasStarted = await Promise.race([startup.result, timeout]);
      if (!hasStarted || !cameraRef.current) throw new Error('CameraView is not running');
      const { uri } = await cameraRef.current.takePictureAsync({
        quality: 0.9,
        shutterSound: false,
      });
      try {
        return await normalizePhoto(uri, subject);
      } finally {
        deleteCachedFile(uri);
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      zoom={zoom * MAX_NATIVE_ZOOM}
      onCameraReady={() => startup.settle(true)}
      onMountError={() => startup.settle(false)}
    />
  );
}

export const phoneCamera: CameraService = {
  Preview: CameraPreview,
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
};
