// Expo transpiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { readDeploymentSettings } from './plugins/deploymentSettings';
import { readPermissionTranslations } from './plugins/permissionTranslations';
import { withIosBackupExclusion } from './plugins/withIosBackupExclusion';
import { withNavigationAppQueries } from './plugins/withNavigationAppQueries';
import { LANGUAGE_TAGS } from './src/domain/languages';
import { PERMISSION_PROMPTS } from './src/i18n/permissionPrompts';

const LIGHT_BACKGROUND = '#F8F5EF';
const DARK_BACKGROUND = '#141210';
const ICON_BACKGROUND = '#7A261C';

const { appIdentifier, ...appSettings } = readDeploymentSettings(process.env);
const cameraPermission = PERMISSION_PROMPTS.NSCameraUsageDescription.id;

const config: ExpoConfig = {
  name: 'Art Identifier',
  slug: 'museum-art-identifier',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: readPermissionTranslations(path.join(__dirname, 'src/i18n/locales'), LANGUAGE_TAGS),
  extra: { ...appSettings, eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: appIdentifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: { NSPrivacyTracking: false },
  },
  android: {
    package: appIdentifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: ICON_BACKGROUND,
    },
    // The photo and document pickers are system screens and need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-iap',
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Keeps ML Kit out, together with expo.autolinking.android.buildFromSource in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: PERMISSION_PROMPTS.NSPhotoLibraryUsageDescription.id,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_PROMPTS.NSLocationWhenInUseUsageDescription.id,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. expo-location links Core Motion, and App Store Connect rejects such a
        // binary without this string (ITMS-90683).
        motionUsagePermission: 'This app does not read motion or fitness activity.',
      },
    ],
    // `supportsRTL` stays unset: it would reset the direction that the in-app language selects at
    // every launch.
    ['expo-localization', { supportedLocales: LANGUAGE_TAGS }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default withIosBackupExclusion(withNavigationAppQueries(config));
