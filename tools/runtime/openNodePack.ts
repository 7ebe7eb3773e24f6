import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  DATABASE_FILE_NAMES,
  INDEX_FILE_NAME,
  MANIFEST_FILE_NAME,
  parseManifest,
} from '../../src/pack/manifest';
import { createPack, type Pack } from '../../src/pack/openPack';
import { MODEL_VERSION } from '../../src/recognition/modelVersion';
import { openNodeDatabase } from './nodeDatabase';
import { loadNodeRuntime } from './nodeRuntime';

/** Opens the output of `pack:build` in place. */
export async function openNodePack(directory: string): Promise<Pack> {
  const manifestJson = await readFile(path.join(directory, MANIFEST_FILE_NAME), 'utf8');
  return createPack({
    manifest: parseManifest(manifestJson, MODEL_VERSION),
    database: openNodeDatabase(DATABASE_FILE_NAMES.map((name) => path.join(directory, name))),
    runtime: await loadNodeRuntime(),
    readIndex: () => readFile(path.join(directory, INDEX_FILE_NAME)),
  });
}
