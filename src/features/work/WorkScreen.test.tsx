import { screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, MET_ID, seedScan } from '../../../dev/sampleData';
import { scenarios } from '../../../dev/scenarios/collection';
import { pressButton, renderApp } from '../../../test/support/renderApp';

async function deleteFind(): Promise<void> {
  await pressButton('Delete, Metropolitan Museum of Art');
  await pressButton('Delete');
  await waitFor(() => expect(screen.queryByText('Delete from your collection?')).toBeNull());
}

it('names the holding museum and the accession number', async () => {
  await renderApp(scenarios['work-not-found']);
  expect(
    await screen.findByRole('button', { name: /Metropolitan Museum of Art.*Holding museum/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/07\.122/)).toBeOnTheScreen();
});

it('opens the source record in the browser', async () => {
  const { services } = await renderApp(scenarios['work-not-found']);
  await pressButton(/Source$/);
  await waitFor(() =>
    expect(services.links.openedUrls).toEqual([
      'https://www.metmuseum.org/art/collection/search/438815',
    ]),
  );
});

it('offers zoom buttons in the full-screen viewer', async () => {
  await renderApp(scenarios['work-found']);
  await pressButton('View full screen');
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('keeps showing the record after its find is deleted', async () => {
  await renderApp(scenarios['work-found']);
  await deleteFind();
  expect(screen.getByRole('heading', { name: /Bouquet of Flowers/ })).toBeOnTheScreen();
  expect(screen.queryByText('In your collection')).toBeNull();
});

it('survives the deletion of a find whose other screens are open', async () => {
  await renderApp(async (context) => {
    const scanId = await seedScan(context, BOUQUET_ID);
    return {
      tab: 'Collection',
      routes: [
        { name: 'MuseumDetail', params: { museumId: MET_ID } },
        { name: 'Result', params: { scanId } },
        { name: 'Checklist', params: { museumId: MET_ID } },
        { name: 'Work', params: { recordId: BOUQUET_ID } },
      ],
    };
  });
  await deleteFind();
  await pressButton('Back');
  expect(await screen.findByText('0 of 20 highlights')).toBeOnTheScreen();
});

it('shows the snapshot of a find whose record left the pack', async () => {
  await renderApp(scenarios['work-removed']);
  expect(await screen.findByRole('heading', { name: /Study of Clouds/ })).toBeOnTheScreen();
});

it('explains that a work is gone once it has neither record nor find', async () => {
  await renderApp(scenarios['work-removed']);
  await deleteFind();
  expect(screen.getByRole('heading', { name: 'No longer in the catalogue' })).toBeOnTheScreen();
});
