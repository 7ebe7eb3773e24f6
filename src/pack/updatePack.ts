import type { PackService } from '../services/pack';
import {
  commitFile,
  commitManifest,
  getPartialFileName,
  isNewerPack,
  listMissingFiles,
  openPackDatabase,
  PENDING_MANIFEST_NAME,
  readInstalledManifest,
  writeManifest,
} from './installation';
import {
  CHUNK_BYTE_COUNT,
  PackError,
  type PackFileName,
  type PackManifest,
  parseManifest,
} from './manifest';

export interface UpdateProgress {
  completedByteCount: number;
  totalByteCount: number;
}

export interface UpdateOptions {
  modelVersion: string;
  /** Asked before each chunk, so that leaving Wi-Fi stops a download. */
  canDownload(): boolean | Promise<boolean>;
  onProgress?(progress: UpdateProgress): void;
}

interface Chunk {
  offset: number;
  byteCount: number;
  sha256: string;
}

function listChunks(manifest: PackManifest, name: PackFileName): Chunk[] {
  const file = manifest.files[name];
  return file.chunkSha256.map((sha256, index) => {
    const offset = index * CHUNK_BYTE_COUNT;
    return { offset, byteCount: Math.min(CHUNK_BYTE_COUNT, file.byteCount - offset), sha256 };
  });
}

function throwNetworkError(cause: unknown): never {
  throw new PackError('network', 'The pack server request failed', { cause });
}

async function hasChunk(service: PackService, fileName: string, chunk: Chunk): Promise<boolean> {
  const byteCount = (await service.storage.getByteCount(fileName)) ?? 0;
  if (byteCount < chunk.offset + chunk.byteCount) return false;
  // Reading and hashing are synchronous on a phone; a timer lets input events run between chunks.
  await new Promise((resolve) => setTimeout(resolve, 0));
  const bytes = await service.storage.readRange(fileName, chunk.offset, chunk.byteCount);
  return (await service.computeSha256(bytes)) === chunk.sha256;
}

async function downloadChunk(
  service: PackService,
  name: PackFileName,
  partialName: string,
  chunk: Chunk,
): Promise<void> {
  const bytes = await service.server
    .fetchRange(name, chunk.offset, chunk.byteCount)
    .catch(throwNetworkError);
  if (bytes.length === chunk.byteCount) {
    await service.storage.writeRange(partialName, chunk.offset, bytes);
  }
  // Verifying the stored bytes detects a bad write as well as a bad response.
  if (!(await hasChunk(service, partialName, chunk))) {
    throw new PackError(
      'corrupt-file',
      `${name} at offset ${chunk.offset} does not match SHA-256 ${chunk.sha256}`,
    );
  }
}

async function downloadPack(
  service: PackService,
  manifest: PackManifest,
  options: UpdateOptions,
): Promise<void> {
  const missingNames = await listMissingFiles(service.storage, manifest);
  const totalByteCount = missingNames.reduce(
    (sum, name) => sum + manifest.files[name].byteCount,
    0,
  );
  let completedByteCount = 0;
  options.onProgress?.({ completedByteCount, totalByteCount });

  for (const name of missingNames) {
    const partialName = getPartialFileName(manifest, name);
    for (const chunk of listChunks(manifest, name)) {
      if (!(await hasChunk(service, partialName, chunk))) {
        if (!(await options.canDownload())) {
          throw new PackError('download-stopped', 'canDownload returned false');
        }
        await downloadChunk(service, name, partialName, chunk);
      }
      completedByteCount += chunk.byteCount;
      options.onProgress?.({ completedByteCount, totalByteCount });
    }
    await commitFile(service.storage, manifest, name);
  }
}

async function runUpdate(service: PackService, options: UpdateOptions): Promise<PackManifest> {
  const { storage, server } = service;
  const { modelVersion } = options;
  const available = parseManifest(
    await server.fetchManifest().catch(throwNetworkError),
    modelVersion,
  );
  // The background task can run after an app update and before the first launch installs its pack.
  const current =
    (await readInstalledManifest(storage, modelVersion)) ??
    parseManifest(await service.readBundledManifest(), modelVersion);
  if (!isNewerPack(available, current)) return current;
  if (available.isSample && !current.isSample) {
    throw new PackError('invalid-manifest', 'A pack with isSample true cannot replace a full pack');
  }

  await writeManifest(storage, PENDING_MANIFEST_NAME, available);
  await downloadPack(service, available, options);
  // Matching hashes prove that the files are the published ones, not that they are readable.
  await openPackDatabase(storage, available);
  await commitManifest(storage, PENDING_MANIFEST_NAME);
  return available;
}

/** The background task and the app share one storage directory, so their updates are serialized. */
const lastUpdates = new WeakMap<PackService, Promise<unknown>>();

/**
 * Installs the server's pack if it is newer, and resolves to the latest installed manifest. Rejects
 * with `PackError`; the installed pack is then unchanged, and the next call resumes the download.
 */
export function updatePack(service: PackService, options: UpdateOptions): Promise<PackManifest> {
  const update = Promise.allSettled([lastUpdates.get(service)])
    .then(() => runUpdate(service, options))
    .catch((error: unknown) => {
      if (error instanceof PackError) throw error;
      throw new PackError('storage', 'Cannot store the pack update', { cause: error });
    });
  lastUpdates.set(service, update);
  return update;
}
