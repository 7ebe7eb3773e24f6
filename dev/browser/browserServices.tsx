import { createAiClient } from '../../src/adapters/aiClient';
import { readAppConfig } from '../../src/adapters/appConfig';
import type { CameraService, LinkService } from '../../src/services/device';
import type { Services } from '../../src/services/services';
import { fromByteArray } from 'base64-js';
import type { FakeCamera } from '../fakes/FakeCamera';
import { createFakeServices } from '../fakes/fakeServices';
import { MET_LOCATION } from '../sampleData';
import type { ScenarioServices } from '../scenario';
import { createBrowserBackupFiles } from './browserBackupFiles';
import { createBrowserCardSharing } from './browserCardSharing';
import { createBrowserPackService } from './browserPackService';
import { browserPhotoLibrary, normalizePhoto } from './browserPhotos';
import { createBrowserRecognition } from './browserRecognition';
import { createBrowserTextRecognition } from './browserTextRecognition';
import { createBrowserUserStorage } from './browserUserStorage';
import { browserLocale, browserWindow } from './displaySettings';
import { ScenePicker } from './ScenePicker';

const browserLinks: LinkService = {
  canOpenUrl: async (url) => /^(https?|mailto):/.test(url),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
};

/** Real recognition and pack; everything else is a fake that keeps its data in memory. */
export function createScenarioServices(): ScenarioServices {
  const config = readAppConfig();
  return {
    ...createFakeServices(),
    config,
    systemLocale: browserLocale,
    window: browserWindow,
    recognition: createBrowserRecognition(),
    pack: createBrowserPackService(config),
    textRecognition: createBrowserTextRecognition(),
    cardSharing: createBrowserCardSharing(),
  };
}

function createGalleryCamera(camera: FakeCamera): CameraService {
  camera.capturePhoto = (photo, zoomFactor) =>
    normalizePhoto(new Blob([photo.jpegBytes.slice()]), 'label', zoomFactor);
  return {
    getPermission: () => camera.getPermission(),
    requestPermission: () => camera.requestPermission(),
    Preview: (props) => (
      <>
        <camera.Preview {...props} />
        <ScenePicker camera={camera} subject={props.subject} />
      </>
    ),
  };
}

/** The interactive preview: a visitor at the Met, with persistent data and the dev server. */
export function createPreviewServices(): Services {
  const services = createScenarioServices();
  services.location.fix = MET_LOCATION;
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => services.network.setConnected(eventName === 'online'));
  }
  return {
    ...services,
    camera: createGalleryCamera(services.camera),
    photoLibrary: browserPhotoLibrary,
    links: browserLinks,
    userStorage: createBrowserUserStorage(),
    backupFiles: createBrowserBackupFiles(),
    ai: createAiClient({
      serverUrl: services.config.serverUrl,
      compressPhoto: async (jpegBytes) => fromByteArray(jpegBytes),
    }),
  };
}
