import { listViolations } from '../../test/store/consistency';
import { createNewScan, MUSEUM_B, openTestStore } from '../../test/store/storeFixtures';
import { getDraft, saveDraft } from './aiAnswers';
import { findsTable } from './finds';
import { remapIds } from './remapIds';
import { saveScan } from './scanMutations';

const MERGED_MUSEUMS = { museumIds: new Map([['museum-b', 'museum-a']]), recordIds: new Map() };

it('moves a find to the current record and museum ids', async () => {
  const { store } = await openTestStore();
  await saveScan(store, createNewScan());
  await remapIds(store, {
    museumIds: new Map([['museum-a', 'museum-c']]),
    recordIds: new Map([['record-1', 'record-9']]),
  });
  expect(store.listRows(findsTable)).toMatchObject([
    {
      recordId: 'record-9',
      museumId: 'museum-c',
      record: { id: 'record-9', museumId: 'museum-c' },
    },
  ]);
});

it('moves a draft question to the current record id', async () => {
  const { store } = await openTestStore();
  await saveDraft(store, 'record-1', 'Who is she?');
  await remapIds(store, { museumIds: new Map(), recordIds: new Map([['record-1', 'record-9']]) });
  expect(getDraft(store, 'record-9')).toBe('Who is she?');
});

it('merges finds that become duplicates', async () => {
  const { store, storage } = await openTestStore();
  const scanId = await saveScan(store, createNewScan());
  await saveScan(store, createNewScan({ museum: MUSEUM_B }));
  await remapIds(store, MERGED_MUSEUMS);
  expect(store.listRows(findsTable)).toMatchObject([{ scanId }]);
  expect(listViolations(store, storage)).toEqual([]);
});
