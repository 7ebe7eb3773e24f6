import {
  createNewScan,
  createRecord,
  MUSEUM_A,
  MUSEUM_B,
  openTestStore,
} from '../../test/store/storeFixtures';
import type { AppStore } from './appStore';
import {
  getCollectionTotals,
  listAlbumFinds,
  listCollectedMuseums,
  listHistoryScanIds,
} from './collectionQueries';
import { saveScan } from './scanMutations';

let store: AppStore;
let scanIds: string[];

beforeEach(async () => {
  ({ store } = await openTestStore());
  scanIds = [];
  const scans = [
    createNewScan({ record: createRecord('record-1'), museum: MUSEUM_A }),
    createNewScan({ record: createRecord('record-2'), museum: MUSEUM_A }),
    createNewScan({ record: createRecord('record-1'), museum: MUSEUM_B }),
    createNewScan({ record: createRecord('record-3'), museum: null }),
    createNewScan({ outcome: 'none' }),
  ];
  for (const [index, scan] of scans.entries()) {
    jest.spyOn(Date, 'now').mockReturnValue(index);
    scanIds.push(await saveScan(store, scan));
  }
  jest.restoreAllMocks();
});

it('counts a work found at two museums once, and a find without a museum', () => {
  expect(getCollectionTotals(store)).toEqual({
    workCount: 3,
    findCount: 4,
    museumCount: 2,
    scanCount: 5,
  });
});

it('lists museums by last activity', () => {
  expect(listCollectedMuseums(store)).toEqual([
    { museumId: 'museum-b', museumName: 'Museum B', lastActivityAt: 2, recordIds: ['record-1'] },
    {
      museumId: 'museum-a',
      museumName: 'Museum A',
      lastActivityAt: 1,
      recordIds: ['record-2', 'record-1'],
    },
  ]);
});

it('lists history newest first', () => {
  expect(listHistoryScanIds(store)).toEqual([...scanIds].reverse());
});

it('lists an album newest first', () => {
  const recordIds = listAlbumFinds(store, 'museum-a').map((find) => find.recordId);
  expect(recordIds).toEqual(['record-2', 'record-1']);
});
