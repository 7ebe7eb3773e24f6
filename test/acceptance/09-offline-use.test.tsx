import { screen } from '@testing-library/react-native';

import { MET_ID, MET_LOCATION } from '../../dev/sampleData';
import { openRegion } from '../../dev/scenarios/map';
import { scenarios } from '../../dev/scenarios/scanner';
import { pressButton, renderApp } from '../support/renderApp';

it('9. Offline use', async () => {
  const { services } = await renderApp(async (context) => {
    context.services.network.setConnected(false);
    await scenarios['scanner-ready'](context);
    await openRegion(context, MET_LOCATION, 17);
    return { tab: 'Scanner' };
  });

  await pressButton('Map', 'tab');
  expect(
    await screen.findByTestId(`map-pin-${MET_ID}`, { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await pressButton('Scan', 'tab');
  await pressButton('Take photo');
  expect(await screen.findByText('Verified Match')).toBeOnTheScreen();

  await pressButton('Ask');
  expect(await screen.findByLabelText('Ask about this work')).toBeOnTheScreen();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(services.ai.requests).toEqual([]);
});
