import type initSqlite from '@sqlite.org/sqlite-wasm';

import { getBundledFileUri, readBundledManifest } from '../../src/adapters/bundledPack';
import { createHttpPackServer } from '../../src/adapters/httpPackServer';
import { computeSha256 } from '../../src/adapters/sha256';
import type { Database, SqlValue } from '../../src/pack/database';
import type { AppConfig } from '../../src/services/device';
import type { PackService } from '../../src/services/pack';
import { createMemoryPackStorage } from '../fakes/memoryPackStorage';

/** Served from the public directory, because Metro cannot resolve the module's worker URLs. */
const SQLITE_MODULE_URL = '/sqlite/index.mjs';

async function openDatabase(fileContents: Uint8Array[]): Promise<Database> {
  const sqliteModule: { default: typeof initSqlite } = await import(
    /* @metro-ignore */ SQLITE_MODULE_URL
  );
  const sqlite = await sqliteModule.default();
  const connection = new sqlite.oo1.DB(':memory:');
  fileContents.forEach((bytes, index) => {
    sqlite.capi.sqlite3_js_posix_create_file(`/${index}.db`, bytes);
    connection.exec(`ATTACH DATABASE '/${index}.db' AS attached_${index}`);
  });
  return {
    all: async <Row>(sql: string, params: SqlValue[] = []) =>
      connection.selectObjects(sql, params.length > 0 ? params : undefined) as Row[],
  };
}

/** Holds the pack in memory and downloads no record image. */
export function createBrowserPackService(config: AppConfig): PackService {
  return {
    storage: createMemoryPackStorage({
      async readBundledFile(packFileName) {
        const response = await fetch(await getBundledFileUri(packFileName));
        return new Uint8Array(await response.arrayBuffer());
      },
      openDatabase,
    }),
    server: createHttpPackServer(config.serverUrl, (url, init) => fetch(url, init)),
    readBundledManifest,
    computeSha256,
    loadRecordImage: async () => null,
  };
}
