import type { LayoutDirection } from '../../src/domain/languages';
import type { LocationFix } from '../../src/domain/types';
import type {
  HapticEffect,
  HapticsService,
  ImportedPhoto,
  LinkService,
  LocationService,
  NetworkService,
  NetworkStatus,
  PermissionService,
  PermissionStatus,
  PhotoLibraryService,
  WindowService,
} from '../../src/services/device';
import { createObservable } from '../../src/services/observable';

export class FakePermission implements PermissionService {
  permission: PermissionStatus = 'granted';
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission;
  }
}

export class FakeLocation extends FakePermission implements LocationService {
  fix: LocationFix | null = null;

  async getLocation(): Promise<LocationFix | null> {
    return this.permission === 'granted' ? this.fix : null;
  }
}

export class FakePhotoLibrary implements PhotoLibraryService {
  /** Null is a cancelled picker; an `Error` is thrown. */
  selection: ImportedPhoto | Error | null = null;

  async pickPhoto(): Promise<ImportedPhoto | null> {
    if (this.selection instanceof Error) throw this.selection;
    return this.selection;
  }
}

export class FakeNetwork implements NetworkService {
  private readonly status = createObservable<NetworkStatus>({ isConnected: true, isWifi: true });
  readonly getStatus = this.status.getValue;
  readonly subscribe = this.status.subscribe;
  readonly setStatus = this.status.setValue;

  setConnected(isConnected: boolean): void {
    this.setStatus({ isConnected, isWifi: isConnected });
  }
}

export class FakeHaptics implements HapticsService {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class FakeLinks implements LinkService {
  /** The URL schemes that an installed app handles. */
  installedSchemes = [
    'http',
    'https',
    'mailto',
    'maps',
    'comgooglemaps',
    'google.navigation',
    'waze',
    'citymapper',
  ];
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async canOpenUrl(url: string): Promise<boolean> {
    return this.installedSchemes.some((scheme) => url.startsWith(`${scheme}:`));
  }

  async openUrl(url: string): Promise<void> {
    if (!(await this.canOpenUrl(url))) throw new Error(`No installed app handles url "${url}"`);
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}

export class FakeWindow implements WindowService {
  readonly layoutDirection = 'ltr';
  requestedDirection: LayoutDirection | null = null;
  isSplashScreenVisible = true;

  readonly restartWithLayoutDirection = (direction: LayoutDirection): void => {
    this.requestedDirection = direction;
  };

  readonly hideSplashScreen = (): void => {
    this.isSplashScreenVisible = false;
  };
}
