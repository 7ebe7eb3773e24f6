import type { Size } from './types';

export type CameraSubject = 'painting' | 'label';

/** Small print needs more pixels than the matcher does. */
const MAX_LONG_SIDE_PX: Record<CameraSubject, number> = { painting: 1280, label: 2048 };

/** A decoded image needs 4 bytes a pixel; phones can fail to allocate more than this. */
export const MAX_IMPORT_PIXEL_COUNT = 64_000_000;

export const JPEG_QUALITY = 0.85;

/** The size at which a photo is processed and stored. Never enlarges. */
export function getPhotoSize({ width, height }: Size, subject: CameraSubject): Size {
  const scale = Math.min(1, MAX_LONG_SIDE_PX[subject] / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
