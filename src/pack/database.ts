export type SqlValue = string | number | null;

/** A read-only SQLite connection with FTS5 and every database file of one pack attached. */
export interface Database {
  /** `params` binds to `?` placeholders in order. A BLOB column is returned as a `Uint8Array`. */
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}
