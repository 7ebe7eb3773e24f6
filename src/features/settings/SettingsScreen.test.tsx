import { screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, seedScan } from '../../../dev/sampleData';
import type { Scenario } from '../../../dev/scenario';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { getAiConsent, setAiConsent } from '../../store/aiAnswers';
import { getCollectionTotals } from '../../store/collectionQueries';
import { getProfile } from '../../store/profile';

const scenario: Scenario = async (context) => {
  const photo = { jpegBytes: Uint8Array.of(1), width: 1, height: 1 };
  await seedScan(context, BOUQUET_ID, null, { photo });
  await seedScan(context, BOUQUET_ID, null, { photo, outcome: 'none' });
  await setAiConsent(context.store, true);
  return { tab: 'Collection', routes: [{ name: 'Settings' }] };
};

it('changes the collector type', async () => {
  const { readStore } = await renderApp(scenario);
  await pressButton('Collector type, Detective');
  await pressButton(/^Storyteller/, 'radio');
  await screen.findByRole('button', { name: 'Collector type, Storyteller' });
  expect(getProfile(await readStore()).collectorType).toBe('storyteller');
});

it('clears history and keeps the finds', async () => {
  const { readStore } = await renderApp(scenario);
  await pressButton('Clear history');
  await pressButton('Delete');
  await screen.findByText('Deleted');
  expect(getCollectionTotals(await readStore())).toMatchObject({ findCount: 1, scanCount: 1 });
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { readStore } = await renderApp(scenario);
  await pressButton('Delete everything');
  await pressButton('Cancel');
  expect(getCollectionTotals(await readStore())).toMatchObject({ findCount: 1, scanCount: 2 });
});

it('shows an empty collection after deleting everything', async () => {
  await renderApp(scenario);
  await pressButton('Delete everything');
  await pressButton('Delete');
  await screen.findByText('Deleted');
  await pressButton('Back');
  expect(await screen.findByText('Scan a work to start your collection')).toBeOnTheScreen();
});

it('withdraws the AI consent', async () => {
  const { readStore } = await renderApp(scenario);
  await pressButton('Allow AI features', 'checkbox');
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
  expect(getAiConsent(await readStore())).toBe(false);
});

it('opens the licence of a data source', async () => {
  const { services } = await renderApp(scenario);
  await pressButton('Licences and credits');
  await pressButton(/OpenStreetMap/);
  expect(services.links.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});
