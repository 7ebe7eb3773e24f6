import { TraversalError } from 'arktype';

import type { Find, Scan } from '../../domain/collection';
import type { BackupFileService, BackupReader } from '../../services/backupFiles';
import { findsTable, scansTable } from '../finds';
import { yieldToEventLoop } from '../forEachBatch';
import { labelChecksTable } from '../labelChecks';
import { getSchemaVersion, migrateRow } from '../migrations';
import { PHOTO_BATCH_SIZE } from '../photos';
import { BackupError } from './backupErrors';
import {
  computeChecksum,
  createBackupSchemas,
  MANIFEST_NAME,
  PHOTOS_DIRECTORY,
  ROWS_DIRECTORY,
  type BackupOptions,
} from './backupFormat';
import { readNextTarEntry, type TarEntry } from './tar';

const MAX_ENTRY_BYTE_LENGTH = 32 * 1024 * 1024;

/** The rows of a verified backup. Photos stay in the file. */
export interface BackupContents {
  scans: Map<string, Scan>;
  finds: Map<string, Find>;
  /** JSON by scan id. */
  labelChecks: Map<string, string>;
  /** By scan id. */
  photoEntries: Map<string, TarEntry>;
}

type BackupSchemas = ReturnType<typeof createBackupSchemas>;

/** Verifies the whole file. Rejects with `BackupError`, and resolves to null when aborted. */
export async function readBackup(
  files: BackupFileService,
  reader: BackupReader,
  options: BackupOptions,
): Promise<BackupContents | null> {
  await assertSignature(reader);
  try {
    return await readEntries(files, reader, options);
  } catch (error) {
    const isInvalidData = error instanceof SyntaxError || error instanceof TraversalError;
    throw isInvalidData ? new BackupError('damaged', error.message) : error;
  }
}

/** A file that ends inside the signature passes, and is then refused as truncated. */
async function assertSignature(reader: BackupReader): Promise<void> {
  const bytes = await reader.readBytes(0, Math.min(reader.byteLength, MANIFEST_NAME.length));
  if (!MANIFEST_NAME.startsWith(String.fromCharCode(...bytes))) {
    throw new BackupError('foreign', `File does not start with "${MANIFEST_NAME}"`);
  }
}

async function readEntries(
  files: BackupFileService,
  reader: BackupReader,
  { onProgress, signal }: BackupOptions,
): Promise<BackupContents | null> {
  const schemas = createBackupSchemas();
  let entry = await readNextTarEntry(reader, null);
  if (!entry) throw new BackupError('truncated', 'File has no manifest');
  const manifest = parseJson(await readVerifiedData(files, reader, entry));
  const { schemaVersion } = schemas.version.assert(manifest);
  if (schemaVersion > getSchemaVersion()) {
    const message = `schemaVersion ${schemaVersion} is newer than ${getSchemaVersion()}`;
    throw new BackupError('newerVersion', message);
  }

  const contents: BackupContents = {
    scans: new Map(),
    finds: new Map(),
    labelChecks: new Map(),
    photoEntries: new Map(),
  };
  let rowCount = 0;
  let photoCount = 0;
  while ((entry = await readNextTarEntry(reader, entry))) {
    if (signal?.aborted) return null;
    const data = await readVerifiedData(files, reader, entry);
    const isRowPage = entry.name.startsWith(ROWS_DIRECTORY);
    if (isRowPage) rowCount += addRowPage(contents, schemas, parseJson(data), schemaVersion);
    else contents.photoEntries.set(getPhotoScanId(entry), entry);
    onProgress?.(entry.dataOffset / reader.byteLength);
    if (isRowPage || ++photoCount % PHOTO_BATCH_SIZE === 0) await yieldToEventLoop();
  }

  const expectedRowCount = schemas.manifest.assert(manifest).rowCount;
  if (rowCount !== expectedRowCount) {
    throw new BackupError('damaged', `File has ${rowCount} rows; expected ${expectedRowCount}`);
  }
  assertReferences(contents);
  return contents;
}

function parseJson(data: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(data));
}

function getPhotoScanId({ name }: TarEntry): string {
  return name.slice(PHOTOS_DIRECTORY.length, name.indexOf('.'));
}

async function readVerifiedData(
  files: BackupFileService,
  reader: BackupReader,
  { name, dataOffset, byteLength }: TarEntry,
): Promise<Uint8Array> {
  if (byteLength > MAX_ENTRY_BYTE_LENGTH) {
    throw new BackupError('damaged', `Entry "${name}" has an invalid length of ${byteLength}`);
  }
  const data = await reader.readBytes(dataOffset, byteLength);
  if (name.split('.')[1] !== (await computeChecksum(files, data))) {
    throw new BackupError('damaged', `Entry "${name}" does not match its checksum`);
  }
  return data;
}

/** Returns the number of rows in `page`. Rows of other tables, such as billing, are ignored. */
function addRowPage(
  contents: BackupContents,
  schemas: BackupSchemas,
  page: unknown,
  schemaVersion: number,
): number {
  const pageRows = schemas.rowPage.assert(page);
  for (const { tableId, rowId, row } of pageRows) {
    const migrated = migrateRow({ tableId, rowId, json: JSON.stringify(row) }, schemaVersion);
    if (migrated?.tableId === scansTable.id) {
      const scan: Scan = schemas.scan.assert(JSON.parse(migrated.json));
      contents.scans.set(scan.id, scan);
    } else if (migrated?.tableId === findsTable.id) {
      const find: Find = schemas.find.assert(JSON.parse(migrated.json));
      contents.finds.set(find.id, find);
    } else if (migrated?.tableId === labelChecksTable.id) {
      contents.labelChecks.set(migrated.rowId, migrated.json);
    }
  }
  return pageRows.length;
}

function assertReferences({ scans, finds, photoEntries }: BackupContents): void {
  for (const scanId of scans.keys()) {
    if (!photoEntries.has(scanId)) {
      throw new BackupError('damaged', `Scan "${scanId}" has no photo entry`);
    }
  }
  const findKeys = new Set<string>();
  for (const { id, scanId, recordId, museumId } of finds.values()) {
    if (scans.get(scanId)?.findId !== id) {
      throw new BackupError('damaged', `Find "${id}" is not linked to scan "${scanId}"`);
    }
    const findKey = `${recordId}\n${museumId}`;
    if (findKeys.has(findKey)) {
      throw new BackupError('damaged', `Find "${id}" repeats record "${recordId}" at its museum`);
    }
    findKeys.add(findKey);
  }
}
