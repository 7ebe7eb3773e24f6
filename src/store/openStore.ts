import type { RowChange, StoredRow, UserStorage } from '../services/userStorage';
import { AppStore } from './appStore';
import { forEachBatch } from './forEachBatch';
import { getSchemaVersion, migrateRow, MIGRATIONS, type RowMigration } from './migrations';
import { deleteOrphanedPhotos, listOrphanedPhotos } from './photos';
import { StoreError } from './storeErrors';

const PAGE_ROW_COUNT = 500;
const LOAD_BATCH_SIZE = 250;
const VERSION_ROW_KEY = { tableId: 'schema', rowId: 'version' };

/** Loads and migrates the stored data. Rejects with `StoreError`. */
export async function openStore(
  storage: UserStorage,
  migrations: readonly RowMigration[] = MIGRATIONS,
): Promise<AppStore> {
  const store = new AppStore(storage);
  let upgradeChanges: RowChange[];
  try {
    const storedRows = await readAllRows(storage);
    const upgrade = planUpgrade(storedRows, migrations);
    upgradeChanges = upgrade.changes;
    await forEachBatch(upgrade.rows, (rows) => store.applyChanges(rows), {
      batchSize: LOAD_BATCH_SIZE,
    });
  } catch (cause) {
    if (cause instanceof StoreError) throw cause;
    throw new StoreError('unreadable', `Reading the store failed: ${String(cause)}`, { cause });
  }
  try {
    if (upgradeChanges.length > 0) await storage.writeRows(upgradeChanges);
  } catch (cause) {
    throw new StoreError('writeFailed', 'Writing the schema upgrade failed', { cause });
  }
  void deleteOrphanedPhotos(store, listOrphanedPhotos(store));
  return store;
}

async function readAllRows(storage: UserStorage): Promise<StoredRow[]> {
  const rows: StoredRow[] = [];
  let page: StoredRow[];
  do {
    page = await storage.readRows(rows.length, PAGE_ROW_COUNT);
    rows.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return rows;
}

/** Returns the rows at the current schema version, and the changes that persist them. */
function planUpgrade(
  storedRows: readonly StoredRow[],
  migrations: readonly RowMigration[],
): { rows: StoredRow[]; changes: RowChange[] } {
  const currentVersion = getSchemaVersion(migrations);
  const versionRow = { ...VERSION_ROW_KEY, json: JSON.stringify(currentVersion) };
  if (storedRows.length === 0) return { rows: [], changes: [versionRow] };

  const storedVersion = getStoredVersion(storedRows);
  if (storedVersion > currentVersion) {
    const message = `Stored schema version ${storedVersion} is newer than ${currentVersion}`;
    throw new StoreError('newerVersion', message);
  }
  const dataRows = storedRows.filter((row) => row.tableId !== VERSION_ROW_KEY.tableId);
  if (storedVersion === currentVersion) return { rows: dataRows, changes: [] };

  const rows = dataRows.flatMap((row) => migrateRow(row, storedVersion, migrations) ?? []);
  const deletions = dataRows.map((row) => ({ ...row, json: null }));
  return { rows, changes: [...deletions, ...rows, versionRow] };
}

function getStoredVersion(rows: readonly StoredRow[]): number {
  const json = rows.find((row) => row.tableId === VERSION_ROW_KEY.tableId)?.json;
  const version = Number(json);
  if (!Number.isInteger(version) || version < 1) {
    throw new RangeError(`Schema version ${json} is not a positive integer`);
  }
  return version;
}
