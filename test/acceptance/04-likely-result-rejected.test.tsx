import { screen } from '@testing-library/react-native';

import { scenarios } from '../../dev/scenarios/result';
import { findsTable } from '../../src/store/finds';
import { pressButton, renderApp } from '../support/renderApp';

it('4. Likely result, rejected', async () => {
  const { readStore } = await renderApp(scenarios['result-likely']);

  await pressButton('Reject');
  await screen.findByText('You rejected this match');
  await pressButton('Close');
  await pressButton('Collection', 'tab');
  await pressButton('History', 'tab');

  expect(
    await screen.findByRole('button', { name: /The Monet Family.*Rejected/ }),
  ).toBeOnTheScreen();
  expect((await readStore()).listRows(findsTable)).toEqual([]);
});
