import { createFakeBackupFiles, type FakeBackupFiles } from '../../../dev/fakes/fakeBackupFiles';
import type { MemoryUserStorage } from '../../../dev/fakes/memoryUserStorage';
import {
  createNewScan,
  createRecord,
  MUSEUM_B,
  openTestStore,
} from '../../../test/store/storeFixtures';
import type { AppStore } from '../appStore';
import { consumeFreeUse, readGateStatus } from '../billing';
import { findsTable, getScan, scansTable } from '../finds';
import { labelChecksTable } from '../labelChecks';
import { readScanPhoto } from '../photos';
import { deleteFind, moveScan, rejectScan, saveScan } from '../scanMutations';
import { restoreBackup } from './restoreBackup';
import { saveBackup } from './saveBackup';

let store: AppStore;
let storage: MemoryUserStorage;
let newStore: AppStore;
let newStorage: MemoryUserStorage;
let files: FakeBackupFiles;
let scanId: string;

beforeEach(async () => {
  ({ store, storage } = await openTestStore());
  ({ store: newStore, storage: newStorage } = await openTestStore());
  files = createFakeBackupFiles();
  const record = { ...createRecord('record-1'), title: 'Nymphéas 睡蓮 🎨' };
  scanId = await saveScan(store, createNewScan({ record }));
  await saveScan(store, createNewScan({ outcome: 'none' }));
});

describe('saveBackup', () => {
  it('reports what it saved', async () => {
    expect(await saveBackup(store, files)).toEqual({ findCount: 1, scanCount: 2 });
  });

  it('leaves no file on a full disk', async () => {
    files.isDiskFull = true;
    await expect(saveBackup(store, files)).rejects.toThrow('ENOSPC');
    expect(files.fileBytes).toBeNull();
  });

  it('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await saveBackup(store, files, options)).toBeNull();
    expect(files.fileBytes).toBeNull();
  });

  it('saves a scan whose photo is missing', async () => {
    storage.photos.clear();
    await saveBackup(store, files);
    expect(await restoreBackup(newStore, files)).toEqual({ findCount: 1, scanCount: 2 });
  });
});

describe('restoreBackup on a new device', () => {
  it('restores the finds', async () => {
    await saveBackup(store, files);
    await restoreBackup(newStore, files);
    expect(newStore.listRows(findsTable)).toEqual(store.listRows(findsTable));
  });

  it('restores a scan with its photo', async () => {
    await saveBackup(store, files);
    await restoreBackup(newStore, files);
    const scan = getScan(newStore, scanId)!;
    expect(scan).toEqual({ ...getScan(store, scanId), photoPath: scan.photoPath });
    expect([...(await readScanPhoto(newStore, scan))]).toEqual([1, 2, 3]);
  });

  it('restores a label check', async () => {
    const labelCheck = labelChecksTable.parseRow('{"rawText":"Monet"}');
    await store.commit((batch) => batch.setRow(labelChecksTable, scanId, labelCheck));
    await saveBackup(store, files);
    await restoreBackup(newStore, files);
    expect(newStore.getRow(labelChecksTable, scanId)).toEqual({ rawText: 'Monet' });
  });

  it('restores more scans than one batch holds', async () => {
    for (let index = 0; index < 120; index++) {
      await saveScan(store, createNewScan({ record: createRecord(`extra-${index % 60}`) }));
    }
    await saveBackup(store, files);
    expect(await restoreBackup(newStore, files)).toEqual({ findCount: 61, scanCount: 122 });
    expect(newStorage.photos.size).toBe(122);
  });

  it('does not carry free uses over', async () => {
    await consumeFreeUse(store, 'scan');
    await saveBackup(store, files);
    await restoreBackup(newStore, files);
    expect(readGateStatus(newStore, 'scan')).toBe('free');
  });

  it('finishes on a retry after the disk filled', async () => {
    await saveBackup(store, files);
    const onProgress = (fraction: number) => (newStorage.isDiskFull = fraction > 0.5);
    await expect(restoreBackup(newStore, files, { onProgress })).rejects.toMatchObject({
      code: 'writeFailed',
    });
    newStorage.isDiskFull = false;
    expect(await restoreBackup(newStore, files)).toEqual({ findCount: 0, scanCount: 1 });
  });
});

describe('restoreBackup into an existing collection', () => {
  beforeEach(() => saveBackup(store, files));

  it('changes nothing when everything is already there', async () => {
    const previousState = [new Map(storage.rows), new Map(storage.photos)];
    expect(await restoreBackup(store, files)).toEqual({ findCount: 0, scanCount: 0 });
    expect([storage.rows, storage.photos]).toEqual(previousState);
  });

  it('does not duplicate a work that was found again at the same museum', async () => {
    const newScanId = await saveScan(newStore, createNewScan());
    await restoreBackup(newStore, files);
    expect(newStore.listRows(findsTable)).toMatchObject([{ scanId: newScanId }]);
    expect(newStore.listRows(scansTable)).toHaveLength(3);
  });

  it('brings back a deleted find', async () => {
    await deleteFind(store, getScan(store, scanId)!.findId!);
    expect(await restoreBackup(store, files)).toEqual({ findCount: 1, scanCount: 0 });
  });

  it('does not bring back a rejected find', async () => {
    await rejectScan(store, scanId);
    await restoreBackup(store, files);
    expect(store.listRows(findsTable)).toEqual([]);
  });

  it('keeps a moved find at its new museum', async () => {
    await moveScan(store, scanId, MUSEUM_B);
    await restoreBackup(store, files);
    expect(store.listRows(findsTable)).toMatchObject([{ museumId: 'museum-b' }]);
  });

  it('does not give back a free use', async () => {
    await consumeFreeUse(store, 'scan');
    await restoreBackup(store, files);
    expect(readGateStatus(store, 'scan')).toBe('used');
  });
});
