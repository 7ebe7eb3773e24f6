import { screen } from '@testing-library/react-native';

import { seedChecklistFinds } from '../../dev/sampleData';
import { pressButton, renderApp } from '../support/renderApp';

it('7. Tier drops on delete', async () => {
  await renderApp(async (context) => {
    await seedChecklistFinds(context, 5);
    return { tab: 'Collection' };
  });
  expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();
  expect(screen.getByText('Bronze')).toBeOnTheScreen();

  await pressButton('History', 'tab');
  await pressButton('Delete, By the Seashore');
  await pressButton('Delete');
  await pressButton('Museums', 'tab');

  expect(await screen.findByRole('progressbar', { value: { now: 20 } })).toHaveTextContent('20%');
  expect(screen.queryByText('Bronze')).toBeNull();
});
