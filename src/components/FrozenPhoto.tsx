import { Canvas, Image, Skia } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../domain/types';
import { toExactBuffer } from '../recognition/arrayBuffers';

/** Covers its parent with a photo that has no file yet. Skia decodes it when it draws. */
export function FrozenPhoto({ photo }: { photo: Photo }): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const image = useMemo(() => {
    const bytes = new Uint8Array(toExactBuffer(photo.jpegBytes));
    return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  }, [photo]);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && (
        <Canvas style={{ width, height }}>
          <Image image={image} fit="cover" x={0} y={0} width={width} height={height} />
        </Canvas>
      )}
    </View>
  );
}
