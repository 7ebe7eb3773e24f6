import { createContext, use } from 'react';

import type { RecognitionRuntime } from '../recognition/runtime';
import type { AiService } from './ai';
import type { BackupFileService } from './backupFiles';
import type { CardSharingService } from './cardSharing';
import type {
  AppConfig,
  CameraService,
  HapticsService,
  LinkService,
  LocationService,
  NetworkService,
  PhotoLibraryService,
  SystemLocale,
  WindowService,
} from './device';
import type { PackService } from './pack';
import type { PurchaseService } from './purchases';
import type { TextRecognitionService } from './textRecognition';
import type { UserStorage } from './userStorage';

/** Everything that the app needs from its host. Each entry point supplies one implementation. */
export interface Services {
  config: AppConfig;
  systemLocale: SystemLocale;
  window: WindowService;
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  location: LocationService;
  network: NetworkService;
  haptics: HapticsService;
  links: LinkService;
  recognition: RecognitionRuntime;
  pack: PackService;
  userStorage: UserStorage;
  backupFiles: BackupFileService;
  ai: AiService;
  purchases: PurchaseService;
  textRecognition: TextRecognitionService;
  cardSharing: CardSharingService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
