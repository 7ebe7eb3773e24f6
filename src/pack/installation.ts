// Pack files are stored under the SHA-256 of their content, so an update never modifies a file of
// the installed pack and reuses the files that did not change. A pack becomes the installed one in
// a single rename, from `pending.json` to the next `installed-N.json`.

import type { PackService, PackStorage } from '../services/pack';
import type { Database } from './database';
import {
  DATABASE_FILE_NAMES,
  PACK_FILE_NAMES,
  PackError,
  type PackFileName,
  type PackManifest,
  parseManifest,
} from './manifest';

export const PENDING_MANIFEST_NAME = 'pending.json';
const BUNDLED_MANIFEST_NAME = 'bundled.json';
const INSTALLED_MANIFEST_PATTERN = /^installed-(\d+)\.json$/;

export function getStoredFileName(manifest: PackManifest, packFileName: PackFileName): string {
  return `${manifest.files[packFileName].sha256}-${packFileName}`;
}

export function getPartialFileName(manifest: PackManifest, packFileName: PackFileName): string {
  return `${getStoredFileName(manifest, packFileName)}.part`;
}

function getLatestSequenceNumber(fileNames: string[]): number {
  return Math.max(
    0,
    ...fileNames.map((name) => +(INSTALLED_MANIFEST_PATTERN.exec(name)?.[1] ?? 0)),
  );
}

function getInstalledManifestName(sequenceNumber: number): string {
  return `installed-${sequenceNumber}.json`;
}

/** Resolves to null when the file is missing, invalid, or for another format or model. */
async function readStoredManifest(
  storage: PackStorage,
  fileName: string,
  modelVersion: string,
): Promise<PackManifest | null> {
  if ((await storage.getByteCount(fileName)) === null) return null;
  try {
    return parseManifest(await storage.readText(fileName), modelVersion);
  } catch (error) {
    if (error instanceof PackError) return null;
    throw error;
  }
}

export async function listMissingFiles(
  storage: PackStorage,
  manifest: PackManifest,
): Promise<PackFileName[]> {
  const byteCounts = await Promise.all(
    PACK_FILE_NAMES.map((name) => storage.getByteCount(getStoredFileName(manifest, name))),
  );
  return PACK_FILE_NAMES.filter(
    (name, index) => byteCounts[index] !== manifest.files[name].byteCount,
  );
}

/** Resolves to null unless a complete pack that works with `modelVersion` is installed. */
export async function readInstalledManifest(
  storage: PackStorage,
  modelVersion: string,
): Promise<PackManifest | null> {
  const fileName = getInstalledManifestName(getLatestSequenceNumber(await storage.listFileNames()));
  const manifest = await readStoredManifest(storage, fileName, modelVersion);
  if (manifest === null) return null;
  return (await listMissingFiles(storage, manifest)).length === 0 ? manifest : null;
}

export function isNewerPack(candidate: PackManifest, current: PackManifest): boolean {
  return candidate.version !== current.version && candidate.builtAt > current.builtAt;
}

export async function writeManifest(
  storage: PackStorage,
  fileName: string,
  manifest: PackManifest,
): Promise<void> {
  await storage.deleteFile(fileName);
  await storage.writeRange(fileName, 0, new TextEncoder().encode(JSON.stringify(manifest)));
}

/** Gives a complete partial file its final name. */
export async function commitFile(
  storage: PackStorage,
  manifest: PackManifest,
  packFileName: PackFileName,
): Promise<void> {
  const storedName = getStoredFileName(manifest, packFileName);
  // Only a file of the wrong size can already have the final name.
  await storage.deleteFile(storedName);
  await storage.renameFile(getPartialFileName(manifest, packFileName), storedName);
}

/** Makes the manifest in `fileName` the installed one. */
export async function commitManifest(storage: PackStorage, fileName: string): Promise<void> {
  const sequenceNumber = getLatestSequenceNumber(await storage.listFileNames()) + 1;
  await storage.renameFile(fileName, getInstalledManifestName(sequenceNumber));
}

/** Reads the last record through all three databases, and rejects with `PackError` if it cannot. */
export async function openPackDatabase(
  storage: PackStorage,
  manifest: PackManifest,
): Promise<Database> {
  try {
    const database = await storage.openDatabase(
      DATABASE_FILE_NAMES.map((name) => getStoredFileName(manifest, name)),
    );
    const rows = await database.all(
      `SELECT 1 FROM records JOIN museums ON museums.id = records.museum_id
       JOIN record_images ON record_images.record_id = records.id WHERE record_index = ?`,
      [manifest.recordCount - 1],
    );
    if (rows.length === 0) throw new Error(`recordIndex ${manifest.recordCount - 1} is missing`);
    return database;
  } catch (cause) {
    throw new PackError('corrupt-file', `Pack ${manifest.version} is not readable`, { cause });
  }
}

/** Keeps the files of the installed pack, of an unfinished download and of `bundled`. */
async function deleteUnusedFiles(storage: PackStorage, bundled: PackManifest): Promise<void> {
  // A background update can run concurrently. It writes the pending manifest before any file and
  // then renames it, so reading in this order finds the manifest of every listed file.
  const fileNames = await storage.listFileNames();
  const pending = await readStoredManifest(storage, PENDING_MANIFEST_NAME, bundled.modelVersion);
  const installed = await readInstalledManifest(storage, bundled.modelVersion);

  const usedManifests = [pending, installed, bundled]
    .filter((manifest) => manifest !== null)
    .filter((manifest) => manifest === installed || !installed || isNewerPack(manifest, installed));
  const usedNames = new Set([
    PENDING_MANIFEST_NAME,
    getInstalledManifestName(getLatestSequenceNumber(fileNames)),
    ...usedManifests.flatMap((manifest) =>
      PACK_FILE_NAMES.flatMap((name) => [
        getStoredFileName(manifest, name),
        getPartialFileName(manifest, name),
      ]),
    ),
  ]);
  for (const fileName of fileNames) {
    if (!usedNames.has(fileName)) await storage.deleteFile(fileName);
  }
}

async function installBundledPack(storage: PackStorage, bundled: PackManifest): Promise<void> {
  for (const name of await listMissingFiles(storage, bundled)) {
    const partialName = getPartialFileName(bundled, name);
    await storage.deleteFile(partialName);
    await storage.copyBundledFile(name, partialName);
    await commitFile(storage, bundled, name);
  }
  await writeManifest(storage, BUNDLED_MANIFEST_NAME, bundled);
  await commitManifest(storage, BUNDLED_MANIFEST_NAME);
}

/**
 * Resolves to the pack to open at launch. The bundled pack replaces an installed one that is older,
 * incomplete, or for another format or model. Call this before any pack is open: it deletes files.
 */
export async function prepareInstalledPack(
  service: PackService,
  modelVersion: string,
): Promise<PackManifest> {
  const { storage } = service;
  const bundled = parseManifest(await service.readBundledManifest(), modelVersion);
  await deleteUnusedFiles(storage, bundled);

  const installed = await readInstalledManifest(storage, modelVersion);
  if (installed && !isNewerPack(bundled, installed)) return installed;
  try {
    await installBundledPack(storage, bundled);
    return bundled;
  } catch (error) {
    // With a full disk the older pack still works, and the next launch tries again.
    if (installed) return installed;
    throw new PackError('storage', 'Cannot install the bundled pack', { cause: error });
  }
}
