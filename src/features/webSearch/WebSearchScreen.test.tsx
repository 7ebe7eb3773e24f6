import { act, screen, waitFor } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/ai';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { consumeFreeUse, readGateStatus } from '../../store/billing';

const SEARCH_URL =
  'https://www.google.com/search?q=oil%20painting%20harbour%20at%20dusk%20sailing%20boats%2019th%20century';

it('opens the search in the browser and consumes the free search', async () => {
  const { services, readStore } = await renderApp(scenarios['web-search-opened']);

  await screen.findByText('AI answer, may contain mistakes');

  expect(services.links.openedUrls).toEqual([SEARCH_URL]);
  await waitFor(async () => expect(readGateStatus(await readStore(), 'websearch')).toBe('used'));
});

it('opens the same search again without another request', async () => {
  const { services } = await renderApp(scenarios['web-search-opened']);

  await pressButton('Open in browser');

  expect(services.links.openedUrls).toEqual([SEARCH_URL, SEARCH_URL]);
  expect(services.ai.requests).toHaveLength(1);
});

it('uploads nothing without consent', async () => {
  const { services } = await renderApp(scenarios['web-search-consent']);

  await pressButton('Not now');

  expect(services.ai.requests).toEqual([]);
});

it('uploads nothing offline', async () => {
  const { services } = await renderApp(scenarios['web-search-offline']);

  await screen.findByText('Needs a connection');

  expect(services.ai.requests).toEqual([]);
});

it('opens the Paywall once the free search is used', async () => {
  const { services } = await renderApp(async (context) => {
    await consumeFreeUse(context.store, 'websearch');
    return scenarios['web-search-opened'](context);
  });

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  expect(services.ai.requests).toEqual([]);
});

it('allows a free retry after a failure', async () => {
  const { services } = await renderApp(scenarios['web-search-failure']);
  await screen.findByText("Couldn't get an answer, try again");
  services.ai.mode = 'succeed';

  await pressButton('Search web');

  await waitFor(() => expect(services.links.openedUrls).toEqual([SEARCH_URL]));
});

it('opens no browser and consumes nothing after the user has left', async () => {
  const { services, readStore } = await renderApp(scenarios['web-search-waiting']);
  await screen.findByText('Thinking…');
  await pressButton('Back');

  await act(async () => services.ai.resolveDeferredRequests());

  expect(services.links.openedUrls).toEqual([]);
  expect(readGateStatus(await readStore(), 'websearch')).toBe('free');
});
