import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { PACK_FILE_NAMES } from '../../src/pack/manifest';
import { PROJECT_ROOT, runExpoCli } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

/** Everything else in the repository is development tooling, or the server. */
const APP_SOURCE_PATTERN = /^\/(index\.ts$|src\/|modules\/|assets\/|node_modules\/)/;
/** Packages that stand in for native code in Node and in the browser. */
const STAND_IN_PACKAGES = [
  'canvaskit-wasm',
  '@litertjs',
  'tesseract.js',
  'node-sqlite3-wasm',
  '@sqlite.org',
  'react-native-web',
];

interface PlatformExport {
  bundle: string;
  /** The file name of an asset is the MD5 hash of its content. */
  assets: { path: string }[];
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bundles-'));

function readOutputFile(relativePath: string): Buffer {
  return fs.readFileSync(path.join(outputDirectory, relativePath));
}

function readPlatformExport(platform: string): PlatformExport {
  return JSON.parse(readOutputFile('metadata.json').toString()).fileMetadata[platform];
}

/** Paths start at the project root. Metro's virtual modules, which have no path, are left out. */
function listSourcePaths(platform: string): string[] {
  const sourceMap = readOutputFile(`${readPlatformExport(platform).bundle}.map`);
  const { sources } = JSON.parse(sourceMap.toString()) as { sources: string[] };
  return sources.filter((source) => source.startsWith('/'));
}

function listMissingAssets(platform: string, directory: string, fileNames: string[]): string[] {
  const assetHashes = readPlatformExport(platform).assets.map((asset) => path.basename(asset.path));
  return fileNames.filter((fileName) => {
    const bytes = fs.readFileSync(path.join(PROJECT_ROOT, directory, fileName));
    return !assetHashes.includes(createHash('md5').update(bytes).digest('hex'));
  });
}

before(() => {
  execFileSync('npm', ['run', '--silent', 'eas-build-post-install'], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCli(
    ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_ROOT,
  );
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  describe(`${platform} export`, () => {
    it('is Hermes bytecode', () => {
      const bundle = readOutputFile(readPlatformExport(platform).bundle);
      assert.equal(bundle.subarray(0, 8).toString('hex'), HERMES_MAGIC_HEX);
    });

    it('contains every model', () => {
      const modelNames = fs
        .readdirSync(path.join(PROJECT_ROOT, 'assets/models'))
        .filter((name) => name.endsWith('.tflite'));
      assert.notEqual(modelNames.length, 0);
      assert.deepEqual(listMissingAssets(platform, 'assets/models', modelNames), []);
    });

    it('contains the data pack', () => {
      assert.deepEqual(listMissingAssets(platform, 'assets/pack', [...PACK_FILE_NAMES]), []);
    });

    it('contains no development, test or server code', () => {
      const sourcePaths = listSourcePaths(platform);
      assert.ok(sourcePaths.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx');
      assert.deepEqual(
        sourcePaths.filter((sourcePath) => !APP_SOURCE_PATTERN.test(sourcePath)),
        [],
      );
    });

    it('contains no stand-in package', () => {
      const sourcePaths = listSourcePaths(platform);
      const bundledPackages = STAND_IN_PACKAGES.filter((name) =>
        sourcePaths.some((sourcePath) => sourcePath.includes(`/node_modules/${name}/`)),
      );
      assert.deepEqual(bundledPackages, []);
    });
  });
}
