import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database as SqliteDatabase } from 'node-sqlite3-wasm';

import type { Database, SqlValue } from '../../src/pack/database';

/**
 * Opens the first file read-only and attaches the others.
 *
 * node-sqlite3-wasm locks a file by creating a directory beside it, even to read. Opening through
 * private links lets several processes read one pack, and lets the pack's directory be read-only.
 */
export function openNodeDatabase(filePaths: string[]): Database {
  const linkDirectory = mkdtempSync(path.join(tmpdir(), 'pack-links-'));
  try {
    const [mainPath, ...attachedPaths] = filePaths.map((filePath, index) => {
      const linkPath = path.join(linkDirectory, `${index}.db`);
      symlinkSync(path.resolve(filePath), linkPath);
      return linkPath;
    });
    const connection = new SqliteDatabase(mainPath, { readOnly: true });
    // An exclusive lock is taken once, so the links are not needed after the first read.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; SELECT count(*) FROM sqlite_schema');
    attachedPaths.forEach((attachedPath, index) => {
      connection.run(`ATTACH DATABASE ? AS attached_${index}`, [attachedPath]);
      connection.exec(`SELECT count(*) FROM attached_${index}.sqlite_schema`);
    });
    return {
      all: async <Row>(sql: string, params: SqlValue[] = []) =>
        connection.all(sql, params) as Row[],
    };
  } finally {
    rmSync(linkDirectory, { recursive: true });
  }
}
