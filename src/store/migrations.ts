import type { StoredRow } from '../services/userStorage';

/** Converts a row to the next schema version. Returning null deletes the row. */
export type RowMigration = (row: StoredRow) => StoredRow | null;

/** The entry at index `n` converts version `n + 1` to version `n + 2`. Append only. */
export const MIGRATIONS: readonly RowMigration[] = [];

export function getSchemaVersion(migrations: readonly RowMigration[] = MIGRATIONS): number {
  return migrations.length + 1;
}

export function migrateRow(
  row: StoredRow,
  fromVersion: number,
  migrations: readonly RowMigration[] = MIGRATIONS,
): StoredRow | null {
  return migrations
    .slice(fromVersion - 1)
    .reduce<StoredRow | null>((current, migration) => current && migration(current), row);
}
