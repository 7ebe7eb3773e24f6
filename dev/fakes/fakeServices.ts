import type { AppConfig, SystemLocale } from '../../src/services/device';
import { FakeAiService } from './FakeAiService';
import { createFakeBackupFiles, type FakeBackupFiles } from './fakeBackupFiles';
import { FakeCamera } from './FakeCamera';
import { FakeHaptics, FakeLinks, FakeLocation, FakeNetwork, FakePhotoLibrary } from './fakeDevice';
import { FakePurchaseService } from './FakePurchaseService';
import { createMemoryUserStorage, type MemoryUserStorage } from './memoryUserStorage';

/** The stand-ins that run in both jest and the browser, typed so that a scenario can set them up. */
export interface FakeServices {
  config: AppConfig;
  systemLocale: SystemLocale;
  camera: FakeCamera;
  photoLibrary: FakePhotoLibrary;
  location: FakeLocation;
  network: FakeNetwork;
  haptics: FakeHaptics;
  links: FakeLinks;
  userStorage: MemoryUserStorage;
  backupFiles: FakeBackupFiles;
  ai: FakeAiService;
  purchases: FakePurchaseService;
}

export function createFakeServices(): FakeServices {
  return {
    config: {
      appVersion: '1.0.0',
      serverUrl: 'http://127.0.0.1:8787',
      supportEmail: 'support@example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    systemLocale: { languageTags: ['en-GB'], measurementSystem: 'metric' },
    camera: new FakeCamera(),
    photoLibrary: new FakePhotoLibrary(),
    location: new FakeLocation(),
    network: new FakeNetwork(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    userStorage: createMemoryUserStorage(),
    backupFiles: createFakeBackupFiles(),
    ai: new FakeAiService(),
    purchases: new FakePurchaseService(),
  };
}
