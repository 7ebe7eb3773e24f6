import { screen } from '@testing-library/react-native';

import { BOUQUET_ID, seedScan } from '../../dev/sampleData';
import { pressButton, renderApp } from '../support/renderApp';

it('11. Estimate', async () => {
  const { services } = await renderApp(async (context) => ({
    routes: [{ name: 'Result', params: { scanId: await seedScan(context, BOUQUET_ID) } }],
  }));
  await pressButton('Value');

  await pressButton('Get AI estimate');
  await pressButton('Allow');

  expect(await screen.findByText('US$12,000,000 – US$18,000,000')).toBeOnTheScreen();
  expect(screen.getByText('Opinion, not an appraisal')).toBeOnTheScreen();

  await pressButton('Get AI estimate');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  expect(services.ai.requests).toHaveLength(1);
});
