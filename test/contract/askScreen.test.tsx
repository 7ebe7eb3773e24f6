import { runInThisContext } from 'node:vm';

import { screen, waitFor } from '@testing-library/react-native';

import { scenarios } from '../../dev/scenarios/ai';
import { readGateStatus } from '../../src/store/billing';
import { pressButton, renderApp } from '../support/renderApp';
import {
  createErrorResponse,
  createMessageResponse,
  waitForDisconnect,
  type ProviderHandler,
} from './mockProvider';
import { startTestBackend, type TestBackend } from './testBackend';

// The whole path: screen, production client, production server, provider SDK, mock provider.

let backend: TestBackend;

// jest-expo replaces the global fetch with a stub of the native one. The main context has Node's.
beforeAll(() => {
  globalThis.fetch = runInThisContext('fetch');
});

afterEach(() => backend.close());

async function sendQuestion() {
  const app = await renderApp(scenarios['ask-suggestions']);
  app.services.ai.ask = backend.client.ask;
  await pressButton('How was it made?');
  return app;
}

it("shows the provider's answer and consumes the free question", async () => {
  backend = await startTestBackend();

  const { readStore } = await sendQuestion();

  expect(await screen.findByText('In Saint-Rémy.')).toBeOnTheScreen();
  await waitFor(async () => expect(readGateStatus(await readStore(), 'question')).toBe('used'));
});

it.each<[string, number, ProviderHandler, number?]>([
  ['a refusal', 422, () => createMessageResponse('', 'refusal'), undefined],
  ['status 429', 429, () => createErrorResponse(429, 'rate_limit_error'), undefined],
  ['status 500', 502, () => createErrorResponse(500, 'api_error'), undefined],
  ['a malformed reply', 502, () => createMessageResponse('Certainly!'), undefined],
  ['a timeout', 504, waitForDisconnect, 50],
])(
  'shows the failure message and consumes nothing after %s',
  async (_description, expectedStatus, handler, providerTimeoutMs) => {
    backend = await startTestBackend({ providerTimeoutMs });
    backend.provider.setHandler(handler);

    const { readStore } = await sendQuestion();

    expect(await screen.findByText("Couldn't get an answer, try again")).toBeOnTheScreen();
    expect(backend.logEntries).toMatchObject([{ status: expectedStatus }]);
    expect(readGateStatus(await readStore(), 'question')).toBe('free');
  },
);
