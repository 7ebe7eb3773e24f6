import { chmodSync } from 'node:fs';

import { Database, type JSValue } from 'node-sqlite3-wasm';

import type { LocalizedText } from '../../src/domain/catalogue';

/** Creates the database at `filePath`. The same rows always produce the same bytes. */
export async function writeDatabase(
  filePath: string,
  schema: string,
  writeRows: (database: Database) => void | Promise<void>,
): Promise<void> {
  const database = new Database(filePath);
  try {
    // A failed build is discarded, so the file needs no journal.
    database.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; BEGIN; ${schema}`);
    await writeRows(database);
    database.exec('COMMIT; VACUUM');
  } finally {
    database.close();
  }
  // SQLite creates the file for its owner only, and the server can run as another user.
  chmodSync(filePath, 0o644);
}

/** `getValues` returns one value for each column of the table, in schema order. */
export function insertRows<Row>(
  database: Database,
  table: string,
  rows: Iterable<Row>,
  getValues: (row: Row, index: number) => (JSValue | undefined)[],
): void {
  let statement;
  let index = 0;
  try {
    for (const row of rows) {
      const values = getValues(row, index++).map((value) => value ?? null);
      statement ??= database.prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`);
      statement.run(values);
    }
  } finally {
    statement?.finalize();
  }
}

export function serializeLocalizedText(texts: LocalizedText = {}): string | null {
  return Object.keys(texts).length > 0 ? JSON.stringify(texts) : null;
}
