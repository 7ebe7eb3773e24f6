// The parts of expo-file-system and expo-sqlite that user storage calls, over real files and SQLite.
import fs from 'node:fs';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { SqliteConnection } from '../../src/adapters/sqliteRowStorage';

export const Paths = { document: '' };
export const FileMode = { WriteOnly: 'w' };

export class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = path.join(...segments);
  }

  get exists(): boolean {
    return fs.existsSync(this.uri);
  }

  create(): void {
    fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  open(mode: string): { writeBytes(bytes: Uint8Array): void; close(): void } {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  bytes(): Promise<Uint8Array> {
    return fs.promises.readFile(this.uri);
  }

  delete(): void {
    fs.rmSync(this.uri);
  }
}

const openDatabases: Database[] = [];

export async function openDatabaseAsync(name: string): Promise<SqliteConnection> {
  const database = new Database(path.join(Paths.document, name));
  openDatabases.push(database);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async <Row>(sql: string, params: number[]) => database.all(sql, params) as Row[],
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Makes SQLite report a full disk beyond `pageCount` pages. */
export function setMaxPageCount(pageCount: number): void {
  openDatabases.forEach((database) => database.exec(`PRAGMA max_page_count = ${pageCount}`));
}

export function closeDatabases(): void {
  openDatabases.splice(0).forEach((database) => database.close());
}
