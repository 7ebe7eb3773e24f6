import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';

it('1. Fresh install', async () => {
  await renderApp();

  await pressButton('Working out who painted it', 'radio');
  await pressButton('Wander into a small museum', 'radio');
  await pressButton('A room I never expected', 'radio');
  await pressButton('An idea for the next trip', 'radio');
  await screen.findByRole('heading', { name: 'Wanderer' });
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Point at a painting' });
  await pressButton('Continue');
  await pressButton('Not now');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  await pressButton('Collection', 'tab');
  expect(await screen.findByText('Scan a work to start your collection')).toBeOnTheScreen();
});
