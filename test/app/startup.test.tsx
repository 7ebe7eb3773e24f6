import { screen, waitFor } from '@testing-library/react-native';

import { scenarios as languageScenarios } from '../../dev/scenarios/language';
import { scenarios } from '../../dev/scenarios/startup';
import { createTestServices, pressButton, renderApp } from '../support/renderApp';

describe('with an unreadable store', () => {
  // React logs the error that the boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.restoreAllMocks());

  it('shows the cause', async () => {
    await renderApp(scenarios['startup-unreadable']);
    expect(screen.getByText(/Your collection couldn't be read/)).toBeOnTheScreen();
  });

  it('opens the app on retry once the store can be read', async () => {
    const services = createTestServices();
    const { readRows } = services.userStorage;
    await renderApp(scenarios['startup-unreadable'], services);
    services.userStorage.readRows = readRows;
    await pressButton('Try again');
    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});

describe('language', () => {
  it('follows the system by default', async () => {
    const services = createTestServices();
    services.systemLocale.languageTags = ['de-CH'];
    await renderApp(async () => undefined, services);
    expect(await screen.findByRole('tab', { name: 'Sammlung' })).toBeOnTheScreen();
  });

  it('switches without a restart', async () => {
    await renderApp(languageScenarios['settings-language']);
    await pressButton('Français', 'radio');
    expect(await screen.findByRole('heading', { name: 'Langue' })).toBeOnTheScreen();
  });

  it('requests a right-to-left layout for Arabic', async () => {
    const { services } = await renderApp(languageScenarios['settings-language']);
    await pressButton('العربية', 'radio');
    await waitFor(() => expect(services.window.requestedDirection).toBe('rtl'));
  });
});
