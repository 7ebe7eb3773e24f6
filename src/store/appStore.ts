import { createStore, type Store } from 'tinybase/store';

import type { PhotoStorage, RowChange, UserStorage } from '../services/userStorage';
import type { RowIndex } from './rowIndex';
import { createIndexes, JSON_CELL_ID, parseFields, type StoreIndexes } from './schema';
import { StoreError } from './storeErrors';
import { SETTING_ROW_ID, type Setting, type Table } from './table';

/** Collects the changes of one commit. Reads do not see them until the commit has resolved. */
export interface WriteBatch {
  setRow<Row>(table: Table<Row>, rowId: string, row: NoInfer<Row>): void;
  deleteRow(table: Table<unknown>, rowId: string): void;
  setSetting<Value>(setting: Setting<Value>, value: NoInfer<Value>): void;
}

/**
 * The user's data: a tinybase store in memory, over durable row storage. A change is persisted
 * before it becomes visible, so memory never holds data that a restart would lose.
 */
export class AppStore {
  readonly tinybase: Store = createStore();
  readonly indexes: StoreIndexes = createIndexes();
  readonly photos: PhotoStorage;
  private readonly indexesByTableId = new Map<string, Record<string, RowIndex>>(
    Object.entries(this.indexes),
  );
  private readonly revisions = new Map<string, number>();
  private lastCommit: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: UserStorage) {
    this.photos = storage;
  }

  getRow<Row>(table: Table<Row>, rowId: string): Row | null {
    const json = this.tinybase.getCell(table.id, rowId, JSON_CELL_ID);
    return typeof json === 'string' ? table.parseRow(json) : null;
  }

  /** Parses every row of `rowIds`, which defaults to the whole table. The order is unspecified. */
  listRows<Row>(table: Table<Row>, rowIds: readonly string[] = this.listRowIds(table)): Row[] {
    return rowIds.flatMap((rowId) => this.getRow(table, rowId) ?? []);
  }

  listRowIds(table: Table<unknown>): string[] {
    return this.tinybase.getRowIds(table.id);
  }

  getSetting<Value>(setting: Setting<Value>): Value {
    return { ...setting.defaultValue, ...this.getRow(setting.table, SETTING_ROW_ID) };
  }

  /** A number that increases whenever one of `tables` changes. */
  getRevision(tables: readonly Table<unknown>[]): number {
    return tables.reduce((sum, table) => sum + (this.revisions.get(table.id) ?? 0), 0);
  }

  /**
   * Runs `write` after all earlier commits, persists its changes atomically and then applies them.
   * Rejects with `StoreError`, or with what `write` throws, and in both cases changes nothing.
   */
  commit<Result>(write: (batch: WriteBatch) => Result): Promise<Result> {
    const commit = this.lastCommit.then(() => this.runCommit(write));
    this.lastCommit = commit.catch(() => undefined);
    return commit;
  }

  updateSetting<Value>(setting: Setting<Value>, fields: NoInfer<Partial<Value>>): Promise<void> {
    return this.commit((batch) =>
      batch.setSetting(setting, { ...this.getSetting(setting), ...fields }),
    );
  }

  /** Updates memory only, with changes that are already persisted. */
  applyChanges(changes: readonly RowChange[]): void {
    this.tinybase.transaction(() => {
      for (const { tableId, rowId, json } of changes) {
        this.revisions.set(tableId, (this.revisions.get(tableId) ?? 0) + 1);
        this.updateIndexes(tableId, rowId, json === null ? {} : parseFields(json));
        if (json === null) this.tinybase.delRow(tableId, rowId);
        else this.tinybase.setCell(tableId, rowId, JSON_CELL_ID, json);
      }
    });
  }

  private updateIndexes(tableId: string, rowId: string, fields: Record<string, unknown>): void {
    const tableIndexes = this.indexesByTableId.get(tableId) ?? {};
    for (const field in tableIndexes) tableIndexes[field]?.setKey(rowId, fields[field]);
  }

  private async runCommit<Result>(write: (batch: WriteBatch) => Result): Promise<Result> {
    const changes: RowChange[] = [];
    const batch: WriteBatch = {
      setRow: (table, rowId, row) =>
        changes.push({ tableId: table.id, rowId, json: JSON.stringify(row) }),
      deleteRow: (table, rowId) => changes.push({ tableId: table.id, rowId, json: null }),
      setSetting: (setting, value) => batch.setRow(setting.table, SETTING_ROW_ID, value),
    };
    const result = write(batch);
    if (changes.length === 0) return result;
    try {
      await this.storage.writeRows(changes);
    } catch (cause) {
      throw new StoreError('writeFailed', `Writing ${changes.length} rows failed`, { cause });
    }
    this.applyChanges(changes);
    return result;
  }
}
