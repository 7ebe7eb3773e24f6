import { screen, waitFor } from '@testing-library/react-native';

import type { Scenario } from '../../../dev/scenario';
import { scenarios } from '../../../dev/scenarios/shareCard';
import { createTestServices, pressButton, renderApp } from '../../../test/support/renderApp';
import { readGateStatus } from '../../store/billing';

/** Rasterizes one pixel of each card, which these tests do not look at. */
async function renderCardScreen(scenario: Scenario = scenarios['card-work']) {
  const services = createTestServices();
  const { writeCardFile } = services.cardSharing;
  services.cardSharing.writeCardFile = (picture) => writeCardFile(picture, { width: 1, height: 1 });
  return renderApp(scenario, services);
}

async function getPreviewUri(): Promise<string> {
  const [source] = [(await screen.findByTestId('card-preview')).props.source].flat();
  return source.uri;
}

it('shares the file that the preview shows', async () => {
  const { services } = await renderCardScreen();
  await pressButton('Your photo', 'checkbox');
  const previewUri = await getPreviewUri();

  await pressButton('Share');

  await waitFor(() =>
    expect(services.cardSharing.sharedFiles).toMatchObject([{ uri: previewUri }]),
  );
});

it('keeps only the current file when the card changes', async () => {
  const { services } = await renderCardScreen();
  await getPreviewUri();

  await pressButton('Background 2', 'radio');
  await pressButton('Background 1', 'radio');

  const previewUri = await getPreviewUri();
  await waitFor(() => expect([...services.cardSharing.files.keys()]).toEqual([previewUri]));
});

it('deletes the file when the screen closes', async () => {
  const { services } = await renderCardScreen();
  await getPreviewUri();

  await pressButton('Close');

  await waitFor(() => expect(services.cardSharing.files.size).toBe(0));
});

it('opens the paywall instead of sharing a second card', async () => {
  const { services, readStore } = await renderCardScreen();
  await pressButton('Share');
  await waitFor(async () => expect(readGateStatus(await readStore(), 'card')).toBe('used'));

  await pressButton('Share');

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect(services.cardSharing.sharedFiles).toHaveLength(1);
});

it('keeps the free card when the share sheet fails to open', async () => {
  const { readStore } = await renderCardScreen(scenarios['card-share-failure']);

  await pressButton('Share');

  await screen.findByText("Couldn't share the card");
  expect(readGateStatus(await readStore(), 'card')).toBe('free');
});

it('renders again after a failure', async () => {
  const { services } = await renderCardScreen(scenarios['card-failure']);
  await screen.findByText("Couldn't make the card");
  services.cardSharing.writeCardFile = async () => 'file:///card.png';

  await pressButton('Try again');

  expect(await getPreviewUri()).toBe('file:///card.png');
});

it("shows a museum's tier and progress", async () => {
  await renderCardScreen(scenarios['card-museum']);

  expect(await screen.findByTestId('card-preview')).toHaveAccessibleName(
    /Metropolitan Museum of Art, Bronze, 5 of 20 highlights$/,
  );
});

it('leaves totals of zero off the collection card', async () => {
  await renderCardScreen();

  await pressButton('Collection', 'tab');

  expect(await screen.findByTestId('card-preview')).toHaveAccessibleName(
    'My collection, 1 work, 1 museum',
  );
});
