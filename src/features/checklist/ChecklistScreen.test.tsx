import { screen } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/collection';
import { pressButton, renderApp } from '../../../test/support/renderApp';

it('names Bronze as the first goal', async () => {
  await renderApp(scenarios['checklist-none-found']);
  expect(await screen.findByText('5 more for Bronze')).toBeOnTheScreen();
});

it.each([
  'Bouquet of Flowers in a Vase, Found',
  'By the Seashore, Still to find',
  'The Monet Family in Their Garden at Argenteuil, Seen elsewhere',
])('labels a work with its status: %s', async (name) => {
  await renderApp(scenarios['checklist-partial']);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('does not count a work that was seen elsewhere', async () => {
  await renderApp(scenarios['checklist-partial']);
  expect(await screen.findByText('5 of 20 highlights')).toBeOnTheScreen();
});

it('filters to the works that are still to find', async () => {
  await renderApp(scenarios['checklist-partial']);
  await pressButton('Still to find', 'tab');
  expect(screen.getAllByTestId(/^work-/)).toHaveLength(15);
});

it('has no further goal at Gold', async () => {
  await renderApp(scenarios['checklist-gold']);
  expect(await screen.findByText('Checklist complete')).toBeOnTheScreen();
});
