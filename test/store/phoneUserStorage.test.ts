import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPhoneUserStorage } from '../../src/adapters/phoneUserStorage';
import { scansTable } from '../../src/store/finds';
import { openStore } from '../../src/store/openStore';
import { readScanPhoto } from '../../src/store/photos';
import { saveScan } from '../../src/store/scanMutations';
import { defineTable } from '../../src/store/table';
import { closeDatabases, Paths, setMaxPageCount } from './nodeExpoModules';
import { createNewScan } from './storeFixtures';

jest.mock('expo-file-system', () => jest.requireActual('./nodeExpoModules'));
jest.mock('expo-sqlite', () => jest.requireActual('./nodeExpoModules'));

const notesTable = defineTable<{ text: string }>('notes');
let rootDirectory: string;

const getDatabasePath = (): string => path.join(Paths.document, 'user.db');

function restartApp(): ReturnType<typeof openStore> {
  closeDatabases();
  return openStore(createPhoneUserStorage());
}

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'user-storage-'));
  Paths.document = path.join(rootDirectory, 'before-update');
  fs.mkdirSync(Paths.document);
});

afterEach(() => {
  closeDatabases();
  fs.rmSync(rootDirectory, { recursive: true });
});

it('loads a photo after the document directory moves', async () => {
  await saveScan(await restartApp(), createNewScan());
  closeDatabases();
  const movedDirectory = path.join(rootDirectory, 'after-update');
  fs.renameSync(Paths.document, movedDirectory);
  Paths.document = movedDirectory;

  const store = await restartApp();
  const [scan] = store.listRows(scansTable);
  expect([...(await readScanPhoto(store, scan!))]).toEqual([1, 2, 3]);
});

it('stores quotes, SQL, NUL and emoji as text', async () => {
  const text = `'); DROP TABLE rows; -- "a" \\ \0 \ud83d 🎨 睡蓮`;
  await (await restartApp()).commit((batch) => batch.setRow(notesTable, `it's`, { text }));
  expect((await restartApp()).getRow(notesTable, `it's`)).toEqual({ text });
});

it('applies the last change of each row', async () => {
  const store = await restartApp();
  await store.commit((batch) => batch.setRow(notesTable, '1', { text: 'old' }));
  await store.commit((batch) => {
    batch.setRow(notesTable, '1', { text: 'deleted' });
    batch.deleteRow(notesTable, '1');
    batch.deleteRow(notesTable, '2');
    batch.setRow(notesTable, '2', { text: 'kept' });
  });
  expect((await restartApp()).listRows(notesTable)).toEqual([{ text: 'kept' }]);
});

it('rolls back a whole commit when the disk is full', async () => {
  const store = await restartApp();
  await store.commit((batch) => batch.setRow(notesTable, '1', { text: 'kept' }));
  setMaxPageCount(4);
  const commit = store.commit((batch) => {
    batch.deleteRow(notesTable, '1');
    batch.setRow(notesTable, '2', { text: 'x'.repeat(100_000) });
  });
  await expect(commit).rejects.toMatchObject({ code: 'writeFailed' });
  expect((await restartApp()).listRows(notesTable)).toEqual([{ text: 'kept' }]);
});

it('leaves no trace of a deleted row in the database file', async () => {
  const store = await restartApp();
  await store.commit((batch) => batch.setRow(notesTable, '1', { text: 'private' }));
  await store.commit((batch) => batch.deleteRow(notesTable, '1'));
  expect(fs.readFileSync(getDatabasePath()).includes('private')).toBe(false);
});

it.each([
  ['an invalid header', (bytes: Buffer) => bytes.fill(0xff, 0, 100)],
  ['a corrupt page', (bytes: Buffer) => bytes.fill(0xff, 4096, 8192)],
  ['a missing end', (bytes: Buffer) => bytes.subarray(0, 5000)],
])('refuses a database with %s and overwrites nothing', async (_title, corrupt) => {
  await saveScan(await restartApp(), createNewScan());
  closeDatabases();
  const corruptBytes = corrupt(fs.readFileSync(getDatabasePath()));
  fs.writeFileSync(getDatabasePath(), corruptBytes);
  await expect(restartApp()).rejects.toMatchObject({ code: 'unreadable' });
  expect(fs.readFileSync(getDatabasePath()).equals(corruptBytes)).toBe(true);
});
