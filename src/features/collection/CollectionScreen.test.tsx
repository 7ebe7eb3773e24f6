import { screen, waitFor } from '@testing-library/react-native';

import {
  BOUQUET_ID,
  MET_ID,
  renderRecordScene,
  seedChecklistFinds,
  seedScan,
} from '../../../dev/sampleData';
import { scenarios } from '../../../dev/scenarios/collection';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { getCollectionTotals } from '../../store/collectionQueries';

async function openHistory() {
  const app = await renderApp(scenarios['collection-history']);
  await pressButton('History', 'tab');
  return app;
}

it('leads from the empty state to the scanner', async () => {
  await renderApp(scenarios['collection-empty']);
  await pressButton('Scan a work');
  expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
});

it('lists the most recently active museum first', async () => {
  await renderApp(scenarios['collection-museums']);
  const cards = await screen.findAllByTestId(/^museum-/);
  expect(cards.map((card) => card.props.testID)).toEqual([
    'museum-wd-Q160236',
    'museum-wd-Q682827',
  ]);
});

it('counts Silver as two tiers earned', async () => {
  await renderApp(async (context) => {
    await seedChecklistFinds(context, 10);
    return { tab: 'Collection' };
  });
  await screen.findByText('Silver');
  expect(screen.getByTestId('totals')).toHaveTextContent('10works1museum2tiers earned');
});

it('opens on History when no find has a museum', async () => {
  await renderApp(scenarios['collection-no-museums']);
  expect(await screen.findByRole('tab', { name: 'History' })).toBeSelected();
});

it('shows the outcome and decision of each scan', async () => {
  await openHistory();
  const statuses = screen.getAllByText(/^(Verified Match|Likely Match|Not recognised)/);
  expect(statuses.map((status) => status.props.children).sort()).toEqual([
    'Likely Match · Confirmed',
    'Likely Match · Needs your decision',
    'Likely Match · Rejected',
    'Not recognised',
    'Verified Match',
    'Verified Match · Seen again',
  ]);
});

it('groups History by day', async () => {
  await openHistory();
  expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

it('reopens a pending Likely result', async () => {
  await openHistory();
  await pressButton(/Needs your decision/);
  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});

it('keeps the find when the deletion is cancelled', async () => {
  const { readStore } = await openHistory();
  await pressButton('Delete, By the Seashore');
  await pressButton('Cancel');
  expect(getCollectionTotals(await readStore()).findCount).toBe(2);
});

it('keeps the scan of a deleted find in History', async () => {
  await openHistory();
  await pressButton('Delete, By the Seashore');
  await pressButton('Delete');
  expect(await screen.findByText('Likely Match · Not in your collection')).toBeOnTheScreen();
});

it('reports a deletion that could not be saved', async () => {
  const { services } = await openHistory();
  services.userStorage.isDiskFull = true;
  await pressButton('Delete, By the Seashore');
  await pressButton('Delete');
  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
});

it('mounts only the first rows of a long History', async () => {
  await renderApp(async (context) => {
    const photo = await renderRecordScene(context.pack, BOUQUET_ID);
    for (let index = 0; index < 200; index++)
      await seedScan(context, BOUQUET_ID, MET_ID, { photo });
    return { tab: 'Collection' };
  });
  await pressButton('History', 'tab');
  await waitFor(() => expect(screen.getAllByTestId('history-row').length).toBeLessThan(50));
});
