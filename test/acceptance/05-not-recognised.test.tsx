import { screen } from '@testing-library/react-native';

import { renderBlankWall } from '../../dev/scenes/galleryScene';
import { pressButton, renderApp } from '../support/renderApp';

it('5. Not recognised', async () => {
  await renderApp(async ({ services }) => services.camera.setScene('painting', renderBlankWall()));

  await pressButton('Take photo');

  expect(await screen.findByText('Not recognised')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search web' })).toBeOnTheScreen();
});
