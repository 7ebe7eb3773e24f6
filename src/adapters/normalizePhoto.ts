import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getPhotoSize, JPEG_QUALITY, type CameraSubject } from '../domain/photoSize';
import type { Photo } from '../domain/types';
import { PhotoError } from '../recognition/photoError';

/** A picker can return the user's own file, so only files in the app's cache are deleted. */
export function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/**
 * Decodes natively (HEIC included), applies the EXIF orientation, downscales and re-encodes
 * without metadata. The size is read after decoding because sources report it before rotation.
 */
export async function normalizePhoto(uri: string, subject: CameraSubject): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const uprightImage = await context.renderAsync().catch(() => {
      throw new PhotoError('undecodable', `cannot decode the image at uri "${uri}"`);
    });
    const size = getPhotoSize(uprightImage, subject);
    uprightImage.release();
    const resizedImage = await context.resize(size).renderAsync();
    const saved = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    resizedImage.release();
    const jpegBytes = await new File(saved.uri).bytes();
    deleteCachedFile(saved.uri);
    return { jpegBytes, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}
