import { fromByteArray } from 'base64-js';
import { useImperativeHandle, useSyncExternalStore, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraSubject } from '../../src/domain/photoSize';
import type { Photo } from '../../src/domain/types';
import type { CameraPreviewProps, CameraService } from '../../src/services/device';
import { createObservable, type Observable } from '../../src/services/observable';
import { FakePermission } from './fakeDevice';

const MAX_ZOOM_FACTOR = 3;

interface Scene {
  photo: Photo;
  uri: string;
}

/** Shows a fixed photo for each subject and returns it from the shutter. */
export class FakeCamera extends FakePermission implements CameraService {
  private readonly scenes = createObservable<Partial<Record<CameraSubject, Scene>>>({});
  captureCount = 0;
  /** Replace to fail a capture or to crop it by `zoomFactor`. */
  capturePhoto = async (photo: Photo, _zoomFactor: number): Promise<Photo> => photo;

  countCapture(): void {
    this.captureCount += 1;
  }

  setScene(subject: CameraSubject, photo: Photo): void {
    const uri = `data:image/jpeg;base64,${fromByteArray(photo.jpegBytes)}`;
    this.scenes.setValue({ ...this.scenes.getValue(), [subject]: { photo, uri } });
  }

  readonly Preview = (props: CameraPreviewProps): ReactElement => (
    <FakePreview {...props} camera={this} scenes={this.scenes} />
  );
}

interface FakePreviewProps extends CameraPreviewProps {
  camera: FakeCamera;
  scenes: Observable<Partial<Record<CameraSubject, Scene>>>;
}

function FakePreview({ ref, subject, zoom, camera, scenes }: FakePreviewProps): ReactElement {
  const scene = useSyncExternalStore(scenes.subscribe, scenes.getValue)[subject];
  const zoomFactor = 1 + zoom * (MAX_ZOOM_FACTOR - 1);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!scene) throw new Error(`FakeCamera has no scene for subject "${subject}"`);
      camera.countCapture();
      return camera.capturePhoto(scene.photo, zoomFactor);
    },
  }));

  return (
    <View aria-hidden style={styles.frame}>
      {scene && (
        <Image
          source={{ uri: scene.uri }}
          style={[styles.image, { transform: [{ scale: zoomFactor }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
