import { screen } from '@testing-library/react-native';

import { MET_LOCATION, renderRecordScene, seedChecklistFinds } from '../../dev/sampleData';
import { pressButton, renderApp } from '../support/renderApp';

const FIFTH_HIGHLIGHT_ID = 'met-436965';

it('6. Bronze tier', async () => {
  await renderApp(async (context) => {
    await seedChecklistFinds(context, 4);
    context.services.location.fix = MET_LOCATION;
    const scene = await renderRecordScene(context.pack, FIFTH_HIGHLIGHT_ID);
    context.services.camera.setScene('painting', scene);
    return { tab: 'Collection' };
  });
  expect(await screen.findByRole('progressbar', { value: { now: 20 } })).toBeOnTheScreen();
  expect(screen.queryByText('Bronze')).toBeNull();

  await pressButton('Scan', 'tab');
  await pressButton('Take photo');
  await screen.findByText('Verified Match');
  await pressButton('Close');
  await pressButton('Collection', 'tab');

  expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toHaveTextContent('25%');
  expect(screen.getByText('Bronze')).toBeOnTheScreen();
});
