import { screen } from '@testing-library/react-native';

import { BOUQUET_ID, renderRecordScene } from '../../dev/sampleData';
import { pressButton, renderApp } from '../support/renderApp';

/** About 45 m from the Frick Collection, which has no checklist. */
const FRICK_LOCATION = { lat: 40.7715, lon: -73.9672, accuracyM: 20 };

it('8. Museum without a checklist', async () => {
  await renderApp(async ({ services, pack }) => {
    services.location.fix = FRICK_LOCATION;
    services.camera.setScene('painting', await renderRecordScene(pack, BOUQUET_ID));
    return { tab: 'Scanner' };
  });

  await pressButton('Take photo');
  await screen.findByText('Verified Match');
  await pressButton('Close');
  await pressButton('Collection', 'tab');
  await pressButton(/^The Frick Collection, 1 work/);

  expect(await screen.findByRole('heading', { name: 'Your album' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bouquet of Flowers in a Vase' })).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
