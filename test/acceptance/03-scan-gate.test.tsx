import { screen } from '@testing-library/react-native';

import { scenarios } from '../../dev/scenarios/scanner';
import { pressButton, renderApp } from '../support/renderApp';

it('3. Scan gate', async () => {
  const { services } = await renderApp(scenarios['scanner-free-scan-used']);

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(services.camera.captureCount).toBe(0);
});
