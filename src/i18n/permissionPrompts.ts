/**
 * The purpose strings of the iOS permission prompts, by Info.plist key. The app config reads this
 * file without Babel, so the messages carry Lingui's `i18n` marker comment instead of a macro.
 */
export const PERMISSION_PROMPTS = {
  NSCameraUsageDescription: /* i18n */ {
    id: 'The camera identifies paintings and reads wall labels.',
    comment: 'System prompt for camera access',
  },
  NSLocationWhenInUseUsageDescription: /* i18n */ {
    id: 'Your location shows nearby museums and files each find under the right one. It stays on your phone.',
    comment: 'System prompt for location access. A find is a painting that the user identified.',
  },
  NSPhotoLibraryUsageDescription: /* i18n */ {
    id: 'Choose a photo of a painting to identify it.',
    comment: 'System prompt for photo library access',
  },
};
