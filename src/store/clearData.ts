import type { Scan } from '../domain/collection';
import type { AppStore, WriteBatch } from './appStore';
import { BILLING_TABLES } from './billing';
import { findsTable, getFind, listScansOfFind, scansTable } from './finds';
import { forEachBatch } from './forEachBatch';
import { labelChecksTable } from './labelChecks';
import { packStateSetting } from './packState';
import { deleteOrphanedPhotos, markPhotoOrphaned, orphanedPhotosTable } from './photos';
import { profileSetting } from './profile';
import { defineTable } from './table';

const RETAINED_TABLES = [profileSetting.table, packStateSetting.table, ...BILLING_TABLES];

/** Each item is several row changes, and a find also brings its scans. */
const BATCH_OPTIONS = { batchSize: 40 };

function isSourceOfFind(store: AppStore, scan: Scan): boolean {
  return scan.findId !== null && getFind(store, scan.findId)?.scanId === scan.id;
}

/** Deletes the scans that `selectScans` returns in the same commit as its own changes. */
async function deleteScans(
  store: AppStore,
  selectScans: (batch: WriteBatch) => Scan[],
): Promise<void> {
  const photoPaths = await store.commit((batch) =>
    selectScans(batch).map((scan) => {
      batch.deleteRow(scansTable, scan.id);
      batch.deleteRow(labelChecksTable, scan.id);
      markPhotoOrphaned(batch, scan.photoPath);
      return scan.photoPath;
    }),
  );
  await deleteOrphanedPhotos(store, photoPaths);
}

/** Deletes every scan that did not create a find, with its photo and label check. */
export function clearHistory(store: AppStore): Promise<void> {
  return forEachBatch(
    store.listRowIds(scansTable),
    (scanIds) =>
      deleteScans(store, () =>
        store.listRows(scansTable, scanIds).filter((scan) => !isSourceOfFind(store, scan)),
      ),
    BATCH_OPTIONS,
  );
}

/** Deletes all user data except the preferences, the entitlement and the free uses. */
export async function deleteEverything(store: AppStore): Promise<void> {
  await forEachBatch(
    store.listRowIds(findsTable),
    (findIds) =>
      deleteScans(store, (batch) => {
        findIds.forEach((findId) => batch.deleteRow(findsTable, findId));
        return findIds.flatMap((findId) => listScansOfFind(store, findId));
      }),
    BATCH_OPTIONS,
  );
  await clearHistory(store);

  // Scans, finds and photos are deleted above, where their references stay consistent.
  const skippedTables = [...RETAINED_TABLES, scansTable, findsTable, orphanedPhotosTable];
  const skippedTableIds = skippedTables.map((table) => table.id);
  const tableIds = store.tinybase.getTableIds().filter((id) => !skippedTableIds.includes(id));
  for (const table of tableIds.map(defineTable)) {
    await forEachBatch(store.listRowIds(table), (rowIds) =>
      store.commit((batch) => rowIds.forEach((rowId) => batch.deleteRow(table, rowId))),
    );
  }
}
