import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import packageJson from '../../package.json';
import { LANGUAGE_TAGS } from '../../src/domain/languages';
import { PROJECT_ROOT, runExpoCli } from './expoCli';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'src', 'assets/icons'];
const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';

const copyRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'native-projects-'));

function readGeneratedFile(...segments: string[]): string {
  return fs.readFileSync(path.resolve(copyRoot, ...segments), 'utf8');
}

function readAppManifest(): Promise<AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(copyRoot, 'android/app/src/main/AndroidManifest.xml'),
  );
}

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = Object.keys(packageJson.dependencies)
    .map((name) => path.join(PROJECT_ROOT, 'node_modules', name, LIBRARY_MANIFEST_PATH))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Follows Gradle's manifest merger: the union of all entries, less those that the app removes. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
  }
  return [...names].sort();
}

function readInfoPlist(): Record<string, unknown> {
  return plist.parse(readGeneratedFile(IOSConfig.Paths.getInfoPlistPath(copyRoot)));
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(copyRoot, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyRoot, 'node_modules'));
  runExpoCli(['prebuild', '--no-install'], copyRoot);
});

after(() => fs.rmSync(copyRoot, { recursive: true }));

describe('Android project', () => {
  it('requests only the permissions in use', async () => {
    const manifests = [await readAppManifest(), ...(await readLibraryManifests())];
    assert.deepEqual(mergePermissions(manifests), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('disables backups', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('declares the navigation app schemes', async () => {
    const { manifest } = await readAppManifest();
    const schemes = manifest.queries
      .flatMap((queries) => queries.intent ?? [])
      .map((intent) => intent.data?.[0]?.$['android:scheme']);
    assert.deepEqual(schemes, ['https', 'google.navigation', 'waze', 'citymapper']);
  });

  it('builds expo-camera from source without ML Kit', () => {
    const { expo } = JSON.parse(readGeneratedFile('package.json'));
    assert.deepEqual(expo.autolinking.android.buildFromSource, ['expo-camera']);
    assert.match(
      readGeneratedFile('android/gradle.properties'),
      /^expo\.camera\.barcode-scanner-enabled=false$/m,
    );
  });

  it('supports right-to-left layout', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());
    assert.equal(application.$['android:supportsRtl'], 'true');
  });

  it('leaves the layout direction to the app', () => {
    const strings = readGeneratedFile('android/app/src/main/res/values/strings.xml');
    assert.doesNotMatch(strings, /ExpoLocalization_supportsRTL/);
  });

  it('lists every interface language', () => {
    const localeConfig = readGeneratedFile('android/app/src/main/res/xml/locales_config.xml');
    const tags = [...localeConfig.matchAll(/android:name="(.+?)"/g)].map((match) => match[1]);
    assert.deepEqual(tags, LANGUAGE_TAGS);
  });
});

describe('iOS project', () => {
  it('has no "always" location or microphone purpose string', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      // expo-dev-launcher adds this key, and a build phase that strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('runs in the background only for scheduled tasks', () => {
    assert.deepEqual(readInfoPlist().UIBackgroundModes, ['fetch', 'processing']);
  });

  it('excludes the document directory from backups', () => {
    const appDelegate = IOSConfig.Paths.getAppDelegate(copyRoot).contents;
    assert.match(appDelegate, /isExcludedFromBackup = true/);
  });

  it('declares the navigation app schemes', () => {
    assert.deepEqual(readInfoPlist().LSApplicationQueriesSchemes, [
      'maps',
      'comgooglemaps',
      'waze',
      'citymapper',
    ]);
  });

  it('leaves the layout direction to the app', () => {
    assert.equal(readInfoPlist().ExpoLocalization_supportsRTL, undefined);
  });

  it('has permission prompts for every interface language', () => {
    const supportingDirectory = path.join(IOSConfig.Paths.getSourceRoot(copyRoot), 'Supporting');
    for (const tag of LANGUAGE_TAGS) {
      const strings = readGeneratedFile(supportingDirectory, `${tag}.lproj/InfoPlist.strings`);
      assert.match(strings, /^NSCameraUsageDescription = ".+";$/m);
    }
  });
});
