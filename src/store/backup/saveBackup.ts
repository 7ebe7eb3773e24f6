import type { BackupFileService, BackupWriter } from '../../services/backupFiles';
import type { StoredRow } from '../../services/userStorage';
import type { AppStore } from '../appStore';
import { findsTable, scansTable } from '../finds';
import { forEachBatch } from '../forEachBatch';
import { labelChecksTable } from '../labelChecks';
import { getSchemaVersion } from '../migrations';
import { PHOTO_BATCH_SIZE } from '../photos';
import { JSON_CELL_ID } from '../schema';
import {
  computeChecksum,
  MANIFEST_NAME,
  PHOTOS_DIRECTORY,
  ROWS_DIRECTORY,
  type BackupCounts,
  type BackupOptions,
} from './backupFormat';
import { appendTarEndMarker, appendTarEntry } from './tar';

const PAGE_ROW_COUNT = 20;

/** Resolves to null when the user cancels. A failed or cancelled save leaves no file. */
export async function saveBackup(
  store: AppStore,
  files: BackupFileService,
  options: BackupOptions = {},
): Promise<BackupCounts | null> {
  const writer = await files.createFile(getBackupFileName(new Date()));
  if (!writer) return null;
  const rows = listBackupRows(store);
  try {
    await writeArchive(store, files, writer, rows, options);
  } catch (error) {
    await writer.discard();
    throw error;
  }
  if (options.signal?.aborted) {
    await writer.discard();
    return null;
  }
  await writer.close();
  return {
    findCount: rows.filter((row) => row.tableId === findsTable.id).length,
    scanCount: rows.filter((row) => row.tableId === scansTable.id).length,
  };
}

/** `art-collection-2027-01-10-153000.tar`, in local time. */
function getBackupFileName(date: Date): string {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  const timestamp = localDate.toISOString().slice(0, 19).replace('T', '-').replace(/:/g, '');
  return `art-collection-${timestamp}.tar`;
}

/** Synchronous, so that the rows are one consistent state. */
function listBackupRows(store: AppStore): StoredRow[] {
  return [scansTable, findsTable, labelChecksTable].flatMap((table) =>
    store.listRowIds(table).map((rowId) => ({
      tableId: table.id,
      rowId,
      json: String(store.tinybase.getCell(table.id, rowId, JSON_CELL_ID)),
    })),
  );
}

async function writeArchive(
  store: AppStore,
  files: BackupFileService,
  writer: BackupWriter,
  rows: readonly StoredRow[],
  { onProgress, signal }: BackupOptions,
): Promise<void> {
  const appendEntry = async (stem: string, extension: string, data: Uint8Array): Promise<void> =>
    appendTarEntry(writer, `${stem}.${await computeChecksum(files, data)}.${extension}`, data);
  const appendJson = (stem: string, value: object): Promise<void> =>
    appendEntry(stem, 'json', new TextEncoder().encode(JSON.stringify(value)));

  await appendJson(MANIFEST_NAME, {
    schemaVersion: getSchemaVersion(),
    createdAt: Date.now(),
    rowCount: rows.length,
  });

  let pageCount = 0;
  const appendPage = (pageRows: StoredRow[]): Promise<void> =>
    appendJson(
      `${ROWS_DIRECTORY}${pageCount++}`,
      pageRows.map(({ tableId, rowId, json }) => ({ tableId, rowId, row: JSON.parse(json) })),
    );
  await forEachBatch(rows, appendPage, { batchSize: PAGE_ROW_COUNT, signal });

  const scanRows = rows.filter((row) => row.tableId === scansTable.id);
  let photoCount = 0;
  const appendPhotos = async (batchRows: StoredRow[]): Promise<void> => {
    for (const { json } of batchRows) {
      const scan = scansTable.parseRow(json);
      // An empty entry records that the photo was already missing on the device.
      const jpegBytes = (await store.photos.readPhoto(scan.photoPath)) ?? new Uint8Array();
      await appendEntry(`${PHOTOS_DIRECTORY}${scan.id}`, 'jpg', jpegBytes);
      onProgress?.(++photoCount / scanRows.length);
    }
  };
  await forEachBatch(scanRows, appendPhotos, { batchSize: PHOTO_BATCH_SIZE, signal });
  await appendTarEndMarker(writer);
}
