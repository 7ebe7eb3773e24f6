import { Skia, type SkPicture, type SkSize } from '@shopify/react-native-skia';

/** Draws on a CPU surface, which works on any thread. Skia's PNG encoder writes no metadata. */
export function encodePictureAsPng(picture: SkPicture, size: SkSize): Uint8Array {
  'worklet';
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width}x${size.height} surface`);
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const pngBytes = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return pngBytes;
}
