import type { ComponentType, Ref } from 'react';

import type { LayoutDirection } from '../domain/languages';
import type { CameraSubject } from '../domain/photoSize';
import type { LocationFix, Photo } from '../domain/types';

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface CameraHandle {
  /** The photo is already reduced to `getPhotoSize`. */
  takePhoto(): Promise<Photo>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  subject: CameraSubject;
  /** 0 is no zoom and 1 is the maximum that the app offers. */
  zoom: number;
}

export interface CameraService extends PermissionService {
  /** Fills its parent view. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface ImportedPhoto {
  photo: Photo;
  /** From EXIF, in milliseconds since the Unix epoch. */
  takenAt: number | null;
  /** From EXIF. */
  location: LocationFix | null;
}

export interface PhotoLibraryService {
  /** Resolves to null when the user cancels. Rejects with `PhotoError` for an unreadable file. */
  pickPhoto(subject: CameraSubject): Promise<ImportedPhoto | null>;
}

export interface LocationService extends PermissionService {
  /** Never prompts. Resolves to null without permission or without a recent fix. */
  getLocation(): Promise<LocationFix | null>;
}

export interface NetworkStatus {
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkService {
  /** Returns the same object until the status changes. */
  getStatus(): NetworkStatus;
  subscribe(listener: () => void): () => void;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export interface LinkService {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface SystemLocale {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  measurementSystem: 'metric' | 'imperial';
}

export interface WindowService {
  /** Fixed for the lifetime of the JavaScript runtime. */
  layoutDirection: LayoutDirection;
  /** Stores `direction` and restarts the JavaScript runtime, which applies it. */
  restartWithLayoutDirection(direction: LayoutDirection): void;
  hideSplashScreen(): void;
}

/** Deployment settings; app.config.ts reads them from the environment. */
export interface AppConfig {
  appVersion: string;
  serverUrl: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
}
