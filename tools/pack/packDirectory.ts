import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  MANIFEST_FILE_NAME,
  PACK_FILE_NAMES,
  PackError,
  type PackManifest,
  parseManifest,
} from '../../src/pack/manifest';
import { MODEL_VERSION } from '../../src/recognition/modelVersion';
import { describeFile } from './hashes';

/** Hashes of everything that museums.db, and that the other files, are built from. */
export interface BuildKeys {
  museums: string;
  records: string;
}

export type BuiltManifest = PackManifest & { buildKeys?: BuildKeys };

export function describePackFiles(directory: string): PackManifest['files'] {
  return {
    'museums.db': describeFile(path.join(directory, 'museums.db')),
    'catalogue.db': describeFile(path.join(directory, 'catalogue.db')),
    'images.db': describeFile(path.join(directory, 'images.db')),
    'recognition.bin': describeFile(path.join(directory, 'recognition.bin')),
  };
}

/** Returns null unless `directory` holds an intact pack for the current format and model. */
export function readIntactManifest(directory: string): BuiltManifest | null {
  const fileNames = [MANIFEST_FILE_NAME, ...PACK_FILE_NAMES];
  if (!fileNames.every((name) => existsSync(path.join(directory, name)))) return null;
  try {
    const json = readFileSync(path.join(directory, MANIFEST_FILE_NAME), 'utf8');
    const manifest = parseManifest(json, MODEL_VERSION);
    const files = describePackFiles(directory);
    const isIntact = PACK_FILE_NAMES.every(
      (name) => files[name].sha256 === manifest.files[name].sha256,
    );
    return isIntact ? manifest : null;
  } catch (error) {
    if (error instanceof PackError) return null;
    throw error;
  }
}

/** Moves a finished pack into place, manifest last. Other files in `outputDirectory` are kept. */
export function publishPack(
  stagingDirectory: string,
  outputDirectory: string,
  manifest: BuiltManifest,
): void {
  writeFileSync(path.join(stagingDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
  for (const name of [...PACK_FILE_NAMES, MANIFEST_FILE_NAME]) {
    renameSync(path.join(stagingDirectory, name), path.join(outputDirectory, name));
  }
}
