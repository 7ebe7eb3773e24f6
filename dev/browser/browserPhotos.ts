import { getPhotoSize, JPEG_QUALITY, type CameraSubject } from '../../src/domain/photoSize';
import type { Photo } from '../../src/domain/types';
import { PhotoError } from '../../src/recognition/photoError';
import type { PhotoLibraryService } from '../../src/services/device';

/** Applies the EXIF orientation, crops the centre by `zoomFactor`, downscales and re-encodes. */
export async function normalizePhoto(
  blob: Blob,
  subject: CameraSubject,
  zoomFactor = 1,
): Promise<Photo> {
  if (blob.size === 0) throw new PhotoError('empty', 'blob.size is 0');
  const bitmap = await createImageBitmap(blob).catch(() => {
    throw new PhotoError('undecodable', `cannot decode a blob of type "${blob.type}"`);
  });
  const { width, height } = getPhotoSize(bitmap, subject);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot allocate a ${width}x${height} canvas`);
  const offsetRatio = (1 - zoomFactor) / 2;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    width * offsetRatio,
    height * offsetRatio,
    width * zoomFactor,
    height * zoomFactor,
  );
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { jpegBytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Browsers expose no EXIF tags, so an imported photo has no time and no location. */
export const browserPhotoLibrary: PhotoLibraryService = {
  async pickPhoto(subject) {
    const file = await chooseImageFile();
    if (!file) return null;
    return { photo: await normalizePhoto(file, subject), takenAt: null, location: null };
  },
};
