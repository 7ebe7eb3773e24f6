import { Skia } from '@shopify/react-native-skia';

import type { Services } from '../services/services';
import { readAppConfig } from './appConfig';
import { createHttpAiService } from './httpAiService';
import { createPhoneBackupFiles } from './phoneBackupFiles';
import { phoneCamera } from './phoneCamera';
import { createPhoneCardSharing } from './phoneCardSharing';
import { phoneHaptics } from './phoneHaptics';
import { phoneLinks } from './phoneLinks';
import { phoneLocation } from './phoneLocation';
import { createPhoneNetwork } from './phoneNetwork';
import { createPhonePackService } from './phonePackService';
import { phonePhotoLibrary } from './phonePhotoLibrary';
import { createPhoneTextRecognition } from './phoneTextRecognition';
import { createPhoneUserStorage } from './phoneUserStorage';
import { createPhoneWindow } from './phoneWindow';
import { createStorePurchaseService } from './storePurchaseService';
import { readSystemLocale } from './systemLocale';
import { createTfliteModelRunner } from './tfliteModelRunner';

/** Call at module scope: the pack service defines a background task, which must exist at launch. */
export function createPhoneServices(): Services {
  const config = readAppConfig();
  return {
    config,
    systemLocale: readSystemLocale(),
    window: createPhoneWindow(),
    camera: phoneCamera,
    photoLibrary: phonePhotoLibrary,
    location: phoneLocation,
    network: createPhoneNetwork(),
    haptics: phoneHaptics,
    links: phoneLinks,
    recognition: { skia: Skia, modelRunner: createTfliteModelRunner() },
    pack: createPhonePackService(config),
    userStorage: createPhoneUserStorage(),
    backupFiles: createPhoneBackupFiles(),
    ai: createHttpAiService(config),
    purchases: createStorePurchaseService(),
    textRecognition: createPhoneTextRecognition(),
    cardSharing: createPhoneCardSharing(),
  };
}
