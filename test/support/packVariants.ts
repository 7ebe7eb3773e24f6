import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { MANIFEST_FILE_NAME, type PackManifest } from '../../src/pack/manifest';
import { hashJson } from '../../tools/pack/hashes';
import { describePackFiles } from '../../tools/pack/packDirectory';
import { SAMPLE_PACK_DIRECTORY } from './testPackService';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'pack-variants-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export const sampleManifest: PackManifest = JSON.parse(
  readFileSync(path.join(SAMPLE_PACK_DIRECTORY, MANIFEST_FILE_NAME), 'utf8'),
);

/** Gives the Met the id `met-new`, as a new import could. It changes two of the four files. */
export const RENAME_MET_SQL = {
  'museums.db': `UPDATE museums SET id = 'met-new' WHERE id = 'wd-Q160236';
    INSERT INTO museum_aliases VALUES ('wd-Q160236', 'met-new')`,
  'catalogue.db': `UPDATE records SET museum_id = 'met-new';
    UPDATE checklist_items SET museum_id = 'met-new'`,
};

/** Returns the directory of a newer pack: the sample with `sqlByFileName` and `fields` applied. */
export function createPackVariant(
  sqlByFileName: Record<string, string>,
  fields: Partial<PackManifest> = {},
): string {
  const directory = mkdtempSync(path.join(rootDirectory, 'pack-'));
  cpSync(SAMPLE_PACK_DIRECTORY, directory, { recursive: true });
  for (const [fileName, sql] of Object.entries(sqlByFileName)) {
    const database = new Database(path.join(directory, fileName));
    database.exec(sql);
    database.close();
  }
  const files = describePackFiles(directory);
  const manifest: PackManifest = {
    ...sampleManifest,
    version: hashJson([files, fields]),
    builtAt: sampleManifest.builtAt + 1000,
    files,
    ...fields,
  };
  writeFileSync(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
  return directory;
}
