import { launchImageLibraryAsync } from 'expo-image-picker';

import { readExifLocation, readExifTime } from '../domain/exif';
import { MAX_IMPORT_PIXEL_COUNT } from '../domain/photoSize';
import { PhotoError } from '../recognition/photoError';
import type { PhotoLibraryService } from '../services/device';
import { deleteCachedFile, normalizePhoto } from './normalizePhoto';

export const phonePhotoLibrary: PhotoLibraryService = {
  async pickPhoto(subject) {
    // With quality 1 the picker copies the file instead of decoding and re-encoding it.
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true, quality: 1 });
    const asset = result.assets?.[0];
    if (!asset) return null;
    try {
      const pixelCount = asset.width * asset.height;
      if (pixelCount > MAX_IMPORT_PIXEL_COUNT) {
        throw new PhotoError(
          'tooLarge',
          `pixelCount ${pixelCount} exceeds ${MAX_IMPORT_PIXEL_COUNT}`,
        );
      }
      const tags = asset.exif ?? {};
      return {
        photo: await normalizePhoto(asset.uri, subject),
        takenAt: readExifTime(tags),
        location: readExifLocation(tags),
      };
    } finally {
      deleteCachedFile(asset.uri);
    }
  },
};
