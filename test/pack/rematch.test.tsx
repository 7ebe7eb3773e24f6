import { screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, MET_ID, seedScan } from '../../dev/sampleData';
import type { ScenarioContext } from '../../dev/scenario';
import { scenarios } from '../../dev/scenarios/dataPack';
import { synchronizeCollection } from '../../src/hooks/synchronizeCollection';
import { openPack } from '../../src/pack/openPack';
import { consumeFreeUse } from '../../src/store/billing';
import { findsTable } from '../../src/store/finds';
import { openStore } from '../../src/store/openStore';
import {
  listQueuedRematches,
  listRematchOffers,
  packStateSetting,
} from '../../src/store/packState';
import { createTestServices, pressButton, renderApp } from '../support/renderApp';

/** A Not recognised photo of a catalogued work, and a stored index hash from before an update. */
async function createContext(matchedIndexSha256: string | null = 'old'): Promise<ScenarioContext> {
  const services = createTestServices();
  const store = await openStore(services.userStorage);
  const context = { services, store, pack: await openPack(services.pack, services.recognition) };
  await seedScan(context, BOUQUET_ID, MET_ID, { outcome: 'none' });
  await store.updateSetting(packStateSetting, { matchedIndexSha256 });
  return context;
}

it('offers a match without creating a find', async () => {
  const { store, pack } = await createContext();
  await synchronizeCollection(store, pack);
  expect(listRematchOffers(store)).toMatchObject([{ record: { id: BOUQUET_ID }, findId: null }]);
});

it('matches nothing again on a first launch', async () => {
  const { store, pack } = await createContext(null);
  await synchronizeCollection(store, pack);
  expect(listRematchOffers(store)).toEqual([]);
});

it('resumes an interrupted rematch', async () => {
  const { store, pack } = await createContext();
  const killedPack = { ...pack, identifyPhoto: () => Promise.reject(new Error('Killed')) };
  await expect(synchronizeCollection(store, killedPack)).rejects.toThrow('Killed');
  await synchronizeCollection(store, pack);
  expect(listRematchOffers(store)).toHaveLength(1);
});

it('skips a photo that cannot be decoded', async () => {
  const context = await createContext();
  const photo = { jpegBytes: new Uint8Array([1, 2, 3]), width: 1, height: 1 };
  await seedScan(context, BOUQUET_ID, MET_ID, { outcome: 'none', photo });
  await synchronizeCollection(context.store, context.pack);
  expect(listQueuedRematches(context.store)).toEqual([]);
});

it('adds a confirmed offer to the collection after the free scan is used', async () => {
  const { readStore } = await renderApp(async (context) => {
    await consumeFreeUse(context.store, 'scan');
    return scenarios['pack-rematch'](context);
  });
  await pressButton(/^Bouquet of Flowers in a Vase/);
  await pressButton('Confirm');
  await waitFor(async () => {
    const recordIds = (await readStore()).listRows(findsTable).map(({ recordId }) => recordId);
    expect(recordIds).toContain(BOUQUET_ID);
  });
});

it('dismisses the offers', async () => {
  await renderApp(scenarios['pack-rematch']);
  await waitFor(() => expect(screen.getAllByTestId('rematch-offer')).toHaveLength(2));
  await pressButton('Dismiss');
  await waitFor(() => expect(screen.queryByText('New matches')).toBeNull());
});
