import { gzipSync } from 'node:zlib';

import { createFakeBackupFiles } from '../../../dev/fakes/fakeBackupFiles';
import { openTestStore } from '../../../test/store/storeFixtures';
import version1Tables from '../../../test/store/version1.json';
import { computeChecksum } from './backupFormat';
import { restoreBackup } from './restoreBackup';
import { appendTarEndMarker, appendTarEntry } from './tar';

const SCAN = version1Tables.scans['scan-1'];
const FIND = version1Tables.finds['find-1'];
const SCAN_ROW = { tableId: 'scans', rowId: 'scan-1', row: SCAN };
const FIND_ROW = { tableId: 'finds', rowId: 'find-1', row: FIND };

/** Builds a version 1 file from the documented format, without `saveBackup`. */
async function createBackupBytes({
  rows = [SCAN_ROW, FIND_ROW] as object[],
  manifest = {},
  photoStem = 'photos/scan-1',
} = {}): Promise<Uint8Array> {
  const files = createFakeBackupFiles();
  const writer = (await files.createFile('backup.tar'))!;
  const entries = [
    ['museum-art-identifier-backup', { schemaVersion: 1, rowCount: rows.length, ...manifest }],
    ['rows/0', rows],
    [photoStem, 'photo bytes'],
  ] as const;
  for (const [stem, value] of entries) {
    const data = new TextEncoder().encode(JSON.stringify(value));
    await appendTarEntry(writer, `${stem}.${await computeChecksum(files, data)}.json`, data);
  }
  await appendTarEndMarker(writer);
  await writer.close();
  return files.fileBytes!;
}

async function restoreBytes(fileBytes: Uint8Array) {
  const { store, storage } = await openTestStore();
  const files = Object.assign(createFakeBackupFiles(), { fileBytes });
  const result: unknown = await restoreBackup(store, files).catch((error) => error.code ?? error);
  return { result, storedKeys: [...storage.rows.keys(), ...storage.photos.keys()] };
}

async function expectRefusal(fileBytes: Uint8Array, code: string): Promise<void> {
  expect(await restoreBytes(fileBytes)).toEqual({ result: code, storedKeys: ['schema/version'] });
}

it('restores a version 1 file', async () => {
  const { result } = await restoreBytes(await createBackupBytes());
  expect(result).toEqual({ findCount: 1, scanCount: 1 });
});

it('ignores an entitlement in the file', async () => {
  const rows = [{ tableId: 'entitlement', rowId: 'value', row: { premium: true } }];
  const { storedKeys } = await restoreBytes(await createBackupBytes({ rows }));
  expect(storedKeys).toEqual(['schema/version']);
});

it('refuses a file that is cut at any block or inside one', async () => {
  const bytes = await createBackupBytes();
  for (const length of [1, 20, bytes.length - 1]) {
    await expectRefusal(bytes.slice(0, length), 'truncated');
  }
  for (let length = 0; length < bytes.length; length += 256) {
    await expectRefusal(bytes.slice(0, length), 'truncated');
  }
});

it('refuses a file whose end was never written', async () => {
  await expectRefusal((await createBackupBytes()).fill(0, 1024), 'damaged');
});

it.each([
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['JSON', new TextEncoder().encode('{"finds":[]}')],
  ['a gzip file', gzipSync('museum-art-identifier-backup')],
])('refuses %s as foreign', (_title, bytes) => expectRefusal(bytes, 'foreign'));

it('refuses a backup from a newer app', async () => {
  await expectRefusal(await createBackupBytes({ manifest: { schemaVersion: 99 } }), 'newerVersion');
});

it.each(['rows/0', 'Wheat Field', 'photo bytes'])('refuses a flipped bit in "%s"', async (text) => {
  const bytes = await createBackupBytes();
  bytes[Buffer.from(bytes).indexOf(text)]! ^= 1;
  await expectRefusal(bytes, 'damaged');
});

it.each([
  ['a row of the wrong type', { rows: [{ ...SCAN_ROW, row: { ...SCAN, savedAt: 'today' } }] }],
  ['a find without its scan', { rows: [FIND_ROW] }],
  ['a missing row', { manifest: { rowCount: 3 } }],
  ['a missing photo', { photoStem: 'photos/scan-2' }],
])('refuses %s as damaged', async (_title, options) => {
  await expectRefusal(await createBackupBytes(options), 'damaged');
});

it('never writes a photo to a path that the file names', async () => {
  const rows = [{ ...SCAN_ROW, row: { ...SCAN, photoPath: '../user.db' } }, FIND_ROW];
  const { storedKeys } = await restoreBytes(await createBackupBytes({ rows }));
  expect(storedKeys.at(-1)).toMatch(/^photos\/[\w-]{16}\.jpg$/);
});
