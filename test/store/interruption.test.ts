import fc from 'fast-check';

import { createFakeBackupFiles, type FakeBackupFiles } from '../../dev/fakes/fakeBackupFiles';
import { createMemoryUserStorage, type MemoryUserStorage } from '../../dev/fakes/memoryUserStorage';
import type { UserStorage } from '../../src/services/userStorage';
import type { AppStore } from '../../src/store/appStore';
import { restoreBackup } from '../../src/store/backup/restoreBackup';
import { saveBackup } from '../../src/store/backup/saveBackup';
import { clearHistory, deleteEverything } from '../../src/store/clearData';
import { findsTable, scansTable } from '../../src/store/finds';
import { yieldToEventLoop } from '../../src/store/forEachBatch';
import { openStore } from '../../src/store/openStore';
import {
  confirmScan,
  deleteFind,
  moveScan,
  rejectScan,
  saveScan,
} from '../../src/store/scanMutations';
import { listViolations } from './consistency';
import { createNewScan, createRecord, MUSEUM_A, MUSEUM_B } from './storeFixtures';

type Operation = (store: AppStore, files: FakeBackupFiles) => Promise<unknown>;

const pickId = (ids: string[], index: number): string => ids[index % ids.length] ?? '';
const pickScanId = (store: AppStore, index: number) => pickId(store.listRowIds(scansTable), index);
const pickFindId = (store: AppStore, index: number) => pickId(store.listRowIds(findsTable), index);

const operationArbitrary = fc
  .record({
    index: fc.nat(20),
    museum: fc.constantFrom(MUSEUM_A, MUSEUM_B, null),
    record: fc.constantFrom('record-1', 'record-2').map(createRecord),
  })
  .chain(({ index, museum, record }) =>
    fc.constantFrom<Operation>(
      (store) => saveScan(store, createNewScan({ museum, record })),
      (store) => saveScan(store, createNewScan({ museum: MUSEUM_A, record })),
      (store) => saveScan(store, createNewScan({ museum, record, outcome: 'likely' })),
      (store) => confirmScan(store, pickScanId(store, index)),
      (store) => rejectScan(store, pickScanId(store, index)),
      (store) => moveScan(store, pickScanId(store, index), museum),
      (store) => deleteFind(store, pickFindId(store, index)),
      (store) => (index < 5 ? deleteEverything(store) : clearHistory(store)),
      (store, files) => saveBackup(store, files),
      (store, files) => restoreBackup(store, files),
    ),
  );

/** Runs `operations`, and returns what a process killed after each write would leave on disk. */
async function recordDiskStates(operations: Operation[]): Promise<MemoryUserStorage[]> {
  const storage = createMemoryUserStorage();
  const states: MemoryUserStorage[] = [];
  const recordState = (): void => {
    const contents = { rows: new Map(storage.rows), photos: new Map(storage.photos) };
    states.push(Object.assign(createMemoryUserStorage(), contents));
  };
  const recordingStorage: UserStorage = {
    ...storage,
    writeRows: (changes) => storage.writeRows(changes).then(recordState),
    writePhoto: (path, bytes) => storage.writePhoto(path, bytes).then(recordState),
    deletePhoto: (path) => storage.deletePhoto(path).then(recordState),
  };
  const store = await openStore(recordingStorage);
  const files = createFakeBackupFiles();
  for (const operation of operations) await operation(store, files);
  return states;
}

it('leaves a consistent collection when killed between any two writes', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 25, maxLength: 25 });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    for (const storage of await recordDiskStates(operations)) {
      expect(listViolations(await openStore(storage), storage)).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
}, 60_000);

it('deletes the photo of an interrupted save on the next launch', async () => {
  const states = await recordDiskStates([(store) => saveScan(store, createNewScan())]);
  const storage = states.find((state) => state.photos.size === 1) as MemoryUserStorage;
  await openStore(storage);
  await yieldToEventLoop();
  expect(storage.photos.size).toBe(0);
});
