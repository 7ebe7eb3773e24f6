import { createMemoryUserStorage, type MemoryUserStorage } from '../../dev/fakes/memoryUserStorage';
import version1Tables from '../../test/store/version1.json';
import { listAlbumFinds, listHistoryScanIds } from './collectionQueries';
import { getScan } from './finds';
import { MIGRATIONS, type RowMigration } from './migrations';
import { openStore } from './openStore';
import { getProfile } from './profile';
import { defineTable } from './table';

async function createVersion1Storage(): Promise<MemoryUserStorage> {
  const storage = createMemoryUserStorage();
  await storage.writeRows(
    Object.entries(version1Tables).flatMap(([tableId, rows]) =>
      Object.entries(rows).map(([rowId, row]) => ({ tableId, rowId, json: JSON.stringify(row) })),
    ),
  );
  return storage;
}

describe('a store of version 1', () => {
  it('keeps its profile', async () => {
    const store = await openStore(await createVersion1Storage());
    expect(getProfile(store)).toEqual({
      collectorType: 'collector',
      language: 'fr',
      onboarded: true,
    });
  });

  it('keeps its history', async () => {
    const store = await openStore(await createVersion1Storage());
    expect(listHistoryScanIds(store).map((id) => getScan(store, id))).toMatchObject([
      { outcome: 'none', photoPath: 'photos/scan-2.jpg' },
      { outcome: 'verified', photoPath: 'photos/scan-1.jpg', findId: 'find-1' },
    ]);
  });

  it('keeps its albums', async () => {
    const store = await openStore(await createVersion1Storage());
    expect(listAlbumFinds(store, 'wd-Q160236')).toMatchObject([
      { scanId: 'scan-1', record: { title: 'Wheat Field with Cypresses' } },
    ]);
  });
});

describe('a new migration', () => {
  const renameProfile: RowMigration = (row) =>
    row.tableId === 'profile' ? { ...row, tableId: 'preferences' } : row;

  it('is applied and persisted', async () => {
    const storage = await createVersion1Storage();
    await openStore(storage, [...MIGRATIONS, renameProfile]);
    const store = await openStore(storage, [...MIGRATIONS, renameProfile]);
    expect(store.listRowIds(defineTable('preferences'))).toEqual(['value']);
    expect(store.listRowIds(defineTable('profile'))).toEqual([]);
  });

  it('does not run again on the next launch', async () => {
    const storage = await createVersion1Storage();
    await openStore(storage, [...MIGRATIONS, renameProfile]);
    const migration = jest.fn(renameProfile);
    await openStore(storage, [...MIGRATIONS, migration]);
    expect(migration).not.toHaveBeenCalled();
  });

  it('changes nothing when it throws', async () => {
    const storage = await createVersion1Storage();
    const previousRows = new Map(storage.rows);
    const failingMigration: RowMigration = (row) => {
      if (row.tableId === 'finds') throw new Error('Unexpected row');
      return null;
    };
    await expect(openStore(storage, [...MIGRATIONS, failingMigration])).rejects.toThrow();
    expect(storage.rows).toEqual(previousRows);
  });
});

it.each([
  ['invalid JSON', { tableId: 'scans', rowId: 'scan-1', json: '{"id":' }, 'unreadable'],
  ['no version', { tableId: 'schema', rowId: 'version', json: null }, 'unreadable'],
  ['a newer version', { tableId: 'schema', rowId: 'version', json: '99' }, 'newerVersion'],
])('refuses a store with %s and overwrites nothing', async (_title, change, code) => {
  const storage = await createVersion1Storage();
  await storage.writeRows([change]);
  const previousRows = new Map(storage.rows);
  await expect(openStore(storage)).rejects.toMatchObject({ code });
  expect(storage.rows).toEqual(previousRows);
});

it('loads more rows than one page holds', async () => {
  const storage = await createVersion1Storage();
  await storage.writeRows(
    Array.from({ length: 1200 }, (_, index) => ({ tableId: 'a', rowId: `${index}`, json: '{}' })),
  );
  expect((await openStore(storage)).listRowIds(defineTable('a'))).toHaveLength(1200);
});
