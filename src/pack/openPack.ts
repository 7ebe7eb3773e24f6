import {
  createMatcher,
  type Identification as IndexIdentification,
  type Matcher,
} from '../recognition/matcher';
import { MODEL_VERSION } from '../recognition/modelVersion';
import type { RecognitionRuntime } from '../recognition/runtime';
import type { PackService } from '../services/pack';
import type { Database } from './database';
import { getStoredFileName, openPackDatabase, prepareInstalledPack } from './installation';
import { INDEX_FILE_NAME, PACK_FILE_NAMES, type PackManifest } from './manifest';
import { getRecordIdAt, readThumbnailAt } from './records';

export interface Identification extends Omit<IndexIdentification, 'recordIndex'> {
  /** Null when the outcome is `none`. */
  recordId: string | null;
}

/** An open pack stays usable until the process exits, even after an update has replaced it. */
export interface Pack {
  manifest: PackManifest;
  database: Database;
  /** Rejects with `PhotoError` when `photoBytes` are not a usable image. */
  identifyPhoto(photoBytes: Uint8Array): Promise<Identification>;
}

interface PackSources {
  manifest: PackManifest;
  database: Database;
  runtime: RecognitionRuntime;
  readIndex(): Promise<Uint8Array>;
}

/** The recognition index is read at the first scan, so that start-up does not wait for it. */
export function createPack({ manifest, database, runtime, readIndex }: PackSources): Pack {
  let matcher: Promise<Matcher> | null = null;

  async function loadMatcher(): Promise<Matcher> {
    return createMatcher({
      runtime,
      indexBytes: await readIndex(),
      readThumbnail: (recordIndex) => readThumbnailAt(database, recordIndex),
    });
  }

  async function identifyPhoto(photoBytes: Uint8Array): Promise<Identification> {
    matcher ??= loadMatcher().catch((error: unknown) => {
      matcher = null;
      throw error;
    });
    const { recordIndex, ...result } = await (await matcher).identifyPhoto(photoBytes);
    const recordId = recordIndex === null ? null : await getRecordIdAt(database, recordIndex);
    return { ...result, recordId };
  }

  return { manifest, database, identifyPhoto };
}

/** Opens a pack whose files are installed. */
export async function loadPack(
  { storage }: PackService,
  runtime: RecognitionRuntime,
  manifest: PackManifest,
): Promise<Pack> {
  return createPack({
    manifest,
    runtime,
    database: await openPackDatabase(storage, manifest),
    readIndex: () => storage.readFile(getStoredFileName(manifest, INDEX_FILE_NAME)),
  });
}

/** Opens the newest usable pack at launch, and installs the bundled one if necessary. */
export async function openPack(service: PackService, runtime: RecognitionRuntime): Promise<Pack> {
  const manifest = await prepareInstalledPack(service, MODEL_VERSION);
  try {
    return await loadPack(service, runtime, manifest);
  } catch {
    // The files were damaged after installation, for example by a power loss.
    for (const name of PACK_FILE_NAMES) {
      await service.storage.deleteFile(getStoredFileName(manifest, name));
    }
    return loadPack(service, runtime, await prepareInstalledPack(service, MODEL_VERSION));
  }
}
