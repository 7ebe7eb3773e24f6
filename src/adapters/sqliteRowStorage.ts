import type { RowStorage, StoredRow } from '../services/userStorage';

/** The part of expo-sqlite's `SQLiteDatabase` that row storage uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: number[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

// secure_delete overwrites deleted rows, which hold locations and questions.
const SETUP_SQL = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS rows (
    table_id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (table_id, row_id)
  );`;

const SELECT_SQL = `
  SELECT table_id AS tableId, row_id AS rowId, json FROM rows ORDER BY rowid LIMIT ? OFFSET ?`;

// Each statement takes all of its rows as one JSON array, which is one native call.
const UPSERT_SQL = `
  INSERT OR REPLACE INTO rows (table_id, row_id, json)
  SELECT value ->> 'tableId', value ->> 'rowId', value ->> 'json' FROM json_each(?)`;

const DELETE_SQL = `
  DELETE FROM rows WHERE (table_id, row_id) IN
  (SELECT value ->> 'tableId', value ->> 'rowId' FROM json_each(?))`;

/** Calls to `writeRows` must not overlap, because they share one connection. */
export function createSqliteRowStorage(connect: () => Promise<SqliteConnection>): RowStorage {
  let openConnection: SqliteConnection | null = null;

  async function getConnection(): Promise<SqliteConnection> {
    if (openConnection) return openConnection;
    const connection = await connect();
    await connection.execAsync(SETUP_SQL);
    openConnection = connection;
    return connection;
  }

  return {
    async readRows(offset, limit) {
      const connection = await getConnection();
      return connection.getAllAsync<StoredRow>(SELECT_SQL, [limit, offset]);
    },
    async writeRows(changes) {
      const lastChangeByKey = new Map(changes.map((row) => [`${row.tableId}/${row.rowId}`, row]));
      const lastChanges = [...lastChangeByKey.values()];
      const deletions = lastChanges.filter((change) => change.json === null);
      const upserts = lastChanges.filter((change) => change.json !== null);
      const connection = await getConnection();
      await connection.withTransactionAsync(async () => {
        await connection.runAsync(DELETE_SQL, [JSON.stringify(deletions)]);
        await connection.runAsync(UPSERT_SQL, [JSON.stringify(upserts)]);
      });
    },
  };
}
