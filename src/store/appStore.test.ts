import { createNewScan, openTestStore } from '../../test/store/storeFixtures';
import { scansTable } from './finds';
import { openStore } from './openStore';
import { getProfile, updateProfile } from './profile';
import { saveScan } from './scanMutations';
import { defineTable } from './table';

const notesTable = defineTable<{ text: string }>('notes');

it('persists a commit across a restart', async () => {
  const { store, storage } = await openTestStore();
  await updateProfile(store, { collectorType: 'wanderer' });
  expect(getProfile(await openStore(storage)).collectorType).toBe('wanderer');
});

it('merges concurrent updates of one setting', async () => {
  const { store } = await openTestStore();
  await Promise.all([
    updateProfile(store, { language: 'fr' }),
    updateProfile(store, { onboarded: true }),
  ]);
  expect(getProfile(store)).toMatchObject({ language: 'fr', onboarded: true });
});

it('keeps text that starts with a replacement character', async () => {
  const { store } = await openTestStore();
  await store.commit((batch) => batch.setRow(notesTable, '1', { text: '\uFFFDMonet' }));
  expect(store.getRow(notesTable, '1')).toEqual({ text: '\uFFFDMonet' });
});

describe('on a full disk', () => {
  it('rejects a commit and keeps the previous value', async () => {
    const { store, storage } = await openTestStore();
    storage.isDiskFull = true;
    await expect(updateProfile(store, { language: 'fr' })).rejects.toMatchObject({
      code: 'writeFailed',
    });
    expect(getProfile(store).language).toBeNull();
  });

  it('accepts a commit after space is freed', async () => {
    const { store, storage } = await openTestStore();
    storage.isDiskFull = true;
    await updateProfile(store, { language: 'fr' }).catch(() => undefined);
    storage.isDiskFull = false;
    await updateProfile(store, { language: 'de' });
    expect(getProfile(store).language).toBe('de');
  });

  it('leaves no scan and no photo when the disk fills during the photo', async () => {
    const { store, storage } = await openTestStore();
    storage.writePhoto = async (path) => {
      storage.photos.set(path, Uint8Array.of(1));
      throw new Error('ENOSPC');
    };
    await expect(saveScan(store, createNewScan())).rejects.toMatchObject({ code: 'writeFailed' });
    expect([store.listRows(scansTable).length, storage.photos.size]).toEqual([0, 0]);
  });

  it('still opens an existing store', async () => {
    const { store, storage } = await openTestStore();
    await saveScan(store, createNewScan());
    storage.isDiskFull = true;
    expect((await openStore(storage)).listRows(scansTable)).toHaveLength(1);
  });
});
