import { screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, MET_ID, seedScan } from '../../dev/sampleData';
import { scenarios } from '../../dev/scenarios/result';
import { consumeFreeUse, readGateStatus } from '../../src/store/billing';
import { findsTable } from '../../src/store/finds';
import { updateProfile } from '../../src/store/profile';
import { pressButton, renderApp } from '../support/renderApp';

function openBouquet({ museumId = MET_ID, collectorType = 'detective', ...scanFields } = {}) {
  return async (context) => {
    await updateProfile(context.store, { collectorType });
    await consumeFreeUse(context.store, 'scan');
    const scanId = await seedScan(context, BOUQUET_ID, museumId, scanFields);
    return { routes: [{ name: 'Result', params: { scanId } }] };
  };
}

it('creates a find when a Likely result is confirmed', async () => {
  const { readStore } = await renderApp(openBouquet({ outcome: 'likely' }));
  await pressButton('Confirm');
  await screen.findByText('Added to your collection');
  expect((await readStore()).listRows(findsTable)).toMatchObject([{ recordId: BOUQUET_ID }]);
});

it('removes the find on "Wrong work"', async () => {
  const { readStore } = await renderApp(openBouquet());
  await pressButton('Wrong work');
  await screen.findByText('You rejected this match');
  expect((await readStore()).listRows(findsTable)).toEqual([]);
});

it('gives the free scan back on "Wrong work"', async () => {
  const { readStore } = await renderApp(openBouquet());
  await pressButton('Wrong work');
  await waitFor(async () => expect(readGateStatus(await readStore(), 'scan')).toBe('free'));
});

it('files a find with no museum under the holder on "I\'m here"', async () => {
  const { readStore } = await renderApp(openBouquet({ museumId: null }));
  await pressButton("I'm here");
  await screen.findByRole('link', { name: 'Metropolitan Museum of Art' });
  expect((await readStore()).listRows(findsTable)).toMatchObject([{ museumId: MET_ID }]);
});

it('offers the holding museum first on "Change"', async () => {
  await renderApp(
    openBouquet({ museumId: null, location: { lat: 48.86, lon: 2.33, accuracyM: 10 } }),
  );
  await pressButton('Change');
  await screen.findByRole('radio', { name: /Orsay/ });
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Metropolitan Museum of Art/);
});

it('celebrates the find that earns a tier', async () => {
  await renderApp(scenarios['result-new-tier']);
  expect(await screen.findByText('You earned Bronze')).toBeOnTheScreen();
});

it('announces the value and the threshold of a signal', async () => {
  await renderApp(openBouquet());
  expect(screen.getByRole('progressbar', { name: 'Overall likeness' })).toHaveAccessibilityValue({
    text: '94 out of 100. Needs 85.',
  });
});

it('collapses the signals for a Collector', async () => {
  await renderApp(openBouquet({ collectorType: 'collector' }));
  expect(await screen.findByRole('button', { name: /4 of 4 signals agree/ })).toBeCollapsed();
});

it('shows the question button to a Storyteller', async () => {
  await renderApp(openBouquet({ collectorType: 'storyteller' }));
  expect(await screen.findByRole('button', { name: 'Ask about this work' })).toBeOnTheScreen();
});
