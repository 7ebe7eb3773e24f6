import { screen } from '@testing-library/react-native';

import { BOUQUET_ID, MET_ID, seedChecklistFinds, seedScan } from '../../../dev/sampleData';
import { scenarios } from '../../../dev/scenarios/collection';
import { pressButton, renderApp } from '../../../test/support/renderApp';

it('explains an empty album', async () => {
  await renderApp(scenarios['album-empty']);
  expect(
    await screen.findByText('Works that you identify here appear in this album.'),
  ).toBeOnTheScreen();
});

it('returns from an empty album to the scanner', async () => {
  await renderApp(scenarios['album-empty']);
  await pressButton('Scan a work');
  expect(screen.queryByTestId('museum-detail', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
});

it('opens the whole checklist from its preview', async () => {
  await renderApp(scenarios['album-with-checklist']);
  await pressButton('See all');
  expect(
    await screen.findByRole('button', { name: 'The Calm Sea, Still to find' }),
  ).toBeOnTheScreen();
});

it('expands a long album on request', async () => {
  await renderApp(async (context) => {
    await seedChecklistFinds(context, 12);
    return { routes: [{ name: 'MuseumDetail', params: { museumId: MET_ID } }] };
  });
  await screen.findByText('12 works');
  expect(screen.queryByRole('button', { name: 'Bouquet of Flowers in a Vase' })).toBeNull();
  await pressButton('Show more');
  expect(
    await screen.findByRole('button', { name: 'Bouquet of Flowers in a Vase' }),
  ).toBeOnTheScreen();
});

it('keeps the album of a museum that left the pack', async () => {
  const museum = { id: 'closed-gallery', name: 'Closed Gallery' };
  await renderApp(async (context) => {
    await seedScan(context, BOUQUET_ID, null, { museum });
    return { routes: [{ name: 'MuseumDetail', params: { museumId: museum.id } }] };
  });
  expect(await screen.findByRole('heading', { name: 'Closed Gallery' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bouquet of Flowers in a Vase' })).toBeOnTheScreen();
});
