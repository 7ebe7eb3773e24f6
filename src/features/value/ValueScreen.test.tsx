import { screen } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/ai';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { readGateStatus } from '../../store/billing';

it('lists a sale with its amount, date and source', async () => {
  await renderApp(scenarios['value-sales']);

  expect(
    await screen.findByRole('link', {
      name: 'US$1,250,000, 19 May 1981, Source: Example provenance record',
    }),
  ).toBeOnTheScreen();
});

it("opens a sale's source", async () => {
  const { services } = await renderApp(scenarios['value-sales']);

  await pressButton(/1,250,000/, 'link');

  expect(services.links.openedUrls).toEqual(['https://example.com/']);
});

it('says when no sale is recorded', async () => {
  await renderApp(scenarios['value-no-sale']);

  expect(await screen.findByText('No recorded sale')).toBeOnTheScreen();
});

it.each(['value-no-sale', 'value-offline', 'value-estimate'] as const)(
  'shows the opinion label in %s',
  async (name) => {
    await renderApp(scenarios[name]);

    expect(await screen.findByText('Opinion, not an appraisal')).toBeOnTheScreen();
  },
);

it('gives the model the recorded sales', async () => {
  const { services } = await renderApp(scenarios['value-sales']);

  await pressButton('Get AI estimate');

  await screen.findByText(/12,000,000/);
  expect(services.ai.requests[0]?.input).toHaveProperty('sales.2', {
    amount: 9000,
    currency: 'FRF',
    saleDate: '1897',
  });
});

it('disables the estimate offline', async () => {
  await renderApp(scenarios['value-offline']);

  await screen.findByText('Needs a connection');

  expect(screen.getByRole('button', { name: 'Get AI estimate' })).toBeDisabled();
});

it('keeps the free estimate after a failure', async () => {
  const { readStore } = await renderApp(scenarios['value-failure']);

  await pressButton('Get AI estimate');

  await screen.findByText("Couldn't get an answer, try again");
  expect(readGateStatus(await readStore(), 'estimate')).toBe('free');
});
