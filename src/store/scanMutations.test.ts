import {
  createNewScan,
  createRecord,
  MUSEUM_A,
  MUSEUM_B,
  openTestStore,
} from '../../test/store/storeFixtures';
import type { AppStore } from './appStore';
import { findsTable, getScan } from './finds';
import {
  confirmScan,
  deleteFind,
  moveScan,
  rejectScan,
  saveScan,
  setScanMatch,
} from './scanMutations';

let store: AppStore;

beforeEach(async () => {
  ({ store } = await openTestStore());
});

const listFinds = () => store.listRows(findsTable);
const getFindId = (scanId: string): string => getScan(store, scanId)?.findId ?? '';

describe('saveScan', () => {
  it('creates a find with a snapshot for a Verified scan', async () => {
    const scanId = await saveScan(store, createNewScan());
    expect(listFinds()).toMatchObject([
      { scanId, museumId: 'museum-a', museumName: 'Museum A', record: createRecord('record-1') },
    ]);
  });

  it('creates a find without a museum when there is no location', async () => {
    await saveScan(store, createNewScan({ museum: null }));
    expect(listFinds()).toMatchObject([{ museumId: null }]);
  });

  it('leaves a Likely scan pending without a find', async () => {
    const scanId = await saveScan(store, createNewScan({ outcome: 'likely' }));
    expect(getScan(store, scanId)).toMatchObject({ userDecision: 'pending', findId: null });
  });

  it('keeps no record for a Not recognised scan', async () => {
    const scanId = await saveScan(store, createNewScan({ outcome: 'none' }));
    expect(getScan(store, scanId)).toMatchObject({ record: null, findId: null });
  });

  it('links concurrent scans of one work at one museum to one find', async () => {
    const scanIds = await Promise.all([1, 2].map(() => saveScan(store, createNewScan())));
    const [find] = listFinds();
    expect(scanIds.map(getFindId)).toEqual([find?.id, find?.id]);
  });

  it('creates a second find for the same work at another museum', async () => {
    await saveScan(store, createNewScan());
    await saveScan(store, createNewScan({ museum: MUSEUM_B }));
    expect(listFinds()).toHaveLength(2);
  });
});

describe('confirmScan', () => {
  it('creates one find when it is called twice', async () => {
    const scanId = await saveScan(store, createNewScan({ outcome: 'likely' }));
    await Promise.all([confirmScan(store, scanId), confirmScan(store, scanId)]);
    expect(listFinds()).toMatchObject([{ scanId }]);
  });

  it('adds a deleted find again', async () => {
    const scanId = await saveScan(store, createNewScan());
    await deleteFind(store, getFindId(scanId));
    await confirmScan(store, scanId);
    expect(listFinds()).toMatchObject([{ scanId }]);
  });
});

describe('rejectScan', () => {
  it('deletes the find that the scan created', async () => {
    await rejectScan(store, await saveScan(store, createNewScan()));
    expect(listFinds()).toEqual([]);
  });

  it('keeps the find that the scan repeats', async () => {
    const scanId = await saveScan(store, createNewScan());
    await rejectScan(store, await saveScan(store, createNewScan()));
    expect(listFinds()).toMatchObject([{ scanId }]);
  });

  it('transfers the find to a repeat scan', async () => {
    const scanId = await saveScan(store, createNewScan());
    const repeatScanId = await saveScan(store, createNewScan());
    await rejectScan(store, scanId);
    expect(listFinds()).toMatchObject([{ scanId: repeatScanId }]);
  });
});

describe('moveScan', () => {
  it('moves the find that the scan created', async () => {
    const scanId = await saveScan(store, createNewScan({ museum: null }));
    await moveScan(store, scanId, MUSEUM_A);
    expect(listFinds()).toMatchObject([{ scanId, museumId: 'museum-a' }]);
  });

  it('leaves the find of an earlier scan at its museum', async () => {
    await saveScan(store, createNewScan());
    await moveScan(store, await saveScan(store, createNewScan()), MUSEUM_B);
    expect(listFinds().map((find) => find.museumId)).toEqual(['museum-a', 'museum-b']);
  });

  it('merges into an existing find at the destination', async () => {
    const scanId = await saveScan(store, createNewScan());
    await moveScan(store, await saveScan(store, createNewScan({ museum: null })), MUSEUM_A);
    expect(listFinds()).toMatchObject([{ scanId }]);
  });

  it('files a pending scan under the new museum once it is confirmed', async () => {
    const scanId = await saveScan(store, createNewScan({ outcome: 'likely' }));
    await moveScan(store, scanId, MUSEUM_B);
    await confirmScan(store, scanId);
    expect(listFinds()).toMatchObject([{ museumId: 'museum-b' }]);
  });
});

describe('deleteFind', () => {
  it('keeps the scan in history', async () => {
    const scanId = await saveScan(store, createNewScan());
    await deleteFind(store, getFindId(scanId));
    expect(getScan(store, scanId)).toMatchObject({ outcome: 'verified', findId: null });
  });
});

describe('setScanMatch', () => {
  it('leaves the decision on a new Verified match to the user', async () => {
    const scanId = await saveScan(store, createNewScan({ outcome: 'none' }));
    await setScanMatch(store, scanId, createNewScan());
    expect(getScan(store, scanId)).toMatchObject({
      outcome: 'verified',
      userDecision: 'pending',
      findId: null,
    });
  });
});
