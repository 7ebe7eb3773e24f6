import { createNewScan, openTestStore } from '../../test/store/storeFixtures';
import { consumeFreeUse, readGateStatus } from './billing';
import { clearHistory, deleteEverything } from './clearData';
import { findsTable, scansTable } from './finds';
import { getProfile, updateProfile } from './profile';
import { saveScan } from './scanMutations';
import { defineTable } from './table';

async function openFilledStore() {
  const { store, storage } = await openTestStore();
  const findScanId = await saveScan(store, createNewScan());
  await saveScan(store, createNewScan());
  await saveScan(store, createNewScan({ outcome: 'likely' }));
  await saveScan(store, createNewScan({ outcome: 'none' }));
  return { store, storage, findScanId };
}

describe('clearHistory', () => {
  it('keeps only the scans that created a find', async () => {
    const { store, findScanId } = await openFilledStore();
    await clearHistory(store);
    expect(store.listRowIds(scansTable)).toEqual([findScanId]);
    expect(store.listRowIds(findsTable)).toHaveLength(1);
  });

  it('deletes the photos of the other scans', async () => {
    const { store, storage, findScanId } = await openFilledStore();
    await clearHistory(store);
    expect([...storage.photos.keys()]).toEqual([`photos/${findScanId}.jpg`]);
  });
});

describe('deleteEverything', () => {
  it('leaves no photo and no row of any feature', async () => {
    const { store, storage } = await openFilledStore();
    await store.commit((batch) => batch.setRow(defineTable('otherFeature'), '1', {}));
    await deleteEverything(store);
    expect([...storage.rows.keys(), ...storage.photos.keys()]).toEqual(['schema/version']);
  });

  it('keeps the profile', async () => {
    const { store } = await openFilledStore();
    await updateProfile(store, { language: 'fr' });
    await deleteEverything(store);
    expect(getProfile(store).language).toBe('fr');
  });
});

it.each([
  ['clearHistory', clearHistory],
  ['deleteEverything', deleteEverything],
])('%s does not reset a free use', async (_name, clearData) => {
  const { store } = await openFilledStore();
  await consumeFreeUse(store, 'scan');
  await clearData(store);
  expect(readGateStatus(store, 'scan')).toBe('used');
});
