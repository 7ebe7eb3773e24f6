import { screen } from '@testing-library/react-native';

import { scenarios } from '../../dev/scenarios/scanner';
import { findsTable } from '../../src/store/finds';
import { pressButton, renderApp } from '../support/renderApp';

it('2. First scan', async () => {
  const { readStore } = await renderApp(scenarios['scanner-ready']);

  await pressButton('Take photo');

  expect(await screen.findByText('Verified Match')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Bouquet of Flowers in a Vase' })).toBeOnTheScreen();
  expect(await screen.findByText(/Metropolitan Museum of Art.*1993\.400\.4/)).toBeOnTheScreen();
  for (const name of ['Overall likeness', 'Composition', 'Geometric alignment', 'Palette']) {
    expect(screen.getByRole('progressbar', { name })).toBeOnTheScreen();
  }
  expect((await readStore()).listRows(findsTable)).toMatchObject([{ recordId: 'met-436525' }]);
});
