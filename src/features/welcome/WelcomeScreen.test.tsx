import { screen } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/welcome';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { getProfile } from '../../store/profile';

async function answerAsCollector(): Promise<void> {
  await pressButton('Adding it to my list', 'radio');
  await pressButton('Hunt down the masterpieces', 'radio');
  await pressButton('Seeing every highlight', 'radio');
  await pressButton('A postcard of each favourite', 'radio');
  await screen.findByRole('heading', { name: 'Collector' });
}

async function continueToLocationStep(): Promise<void> {
  await answerAsCollector();
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Point at a painting' });
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Use my location' });
}

it('shows the earlier answer after going back', async () => {
  await renderApp(scenarios.welcome);
  await pressButton('Learning its story', 'radio');
  await pressButton('Back');
  expect(await screen.findByRole('radio', { name: 'Learning its story' })).toBeChecked();
});

it('asks for the camera and then for the location', async () => {
  const { services } = await renderApp(scenarios.welcome);
  await continueToLocationStep();
  expect(services.camera.permission).toBe('granted');
  expect(services.location.permission).toBe('requestable');
  await pressButton('Use my location');
  await screen.findByRole('tab', { name: 'Collection', selected: true });
  expect(services.location.permission).toBe('granted');
});

it('finishes when both permissions are denied', async () => {
  const { services, readStore } = await renderApp(scenarios.welcome);
  services.camera.promptResult = 'blocked';
  services.location.promptResult = 'blocked';
  await continueToLocationStep();
  await pressButton('Use my location');
  await screen.findByRole('tab', { name: 'Collection' });
  expect(getProfile(await readStore())).toMatchObject({
    collectorType: 'collector',
    onboarded: true,
  });
});

it('shows a failed save', async () => {
  const { services } = await renderApp(scenarios.welcome);
  await answerAsCollector();
  services.userStorage.isDiskFull = true;
  await pressButton('Continue');
  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
});
