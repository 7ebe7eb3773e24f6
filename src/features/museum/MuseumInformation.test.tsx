import { screen, waitFor } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/map';
import { pressButton, renderApp } from '../../../test/support/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Shifts the clock and lets it run, as animations and timeouts require. */
function setClock(isoTime: string): void {
  const getRealTime = Date.now.bind(Date);
  const offsetMs = Date.parse(isoTime) - getRealTime();
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}

it("is open by the museum's own clock", async () => {
  setClock('2027-01-11T09:30Z');
  await renderApp(scenarios['museum-info-hours']);
  expect(await screen.findByText('Open until 20:00')).toBeOnTheScreen();
});

it("is closed by the museum's own clock", async () => {
  setClock('2027-01-11T19:30Z');
  await renderApp(scenarios['museum-info-hours']);
  expect(await screen.findByText('Closed · opens Tue 10:00')).toBeOnTheScreen();
});

it('shows the hours of each day of the week', async () => {
  await renderApp(scenarios['museum-info-hours']);
  expect(await screen.findAllByText(/10:00–(19|20):00/)).toHaveLength(7);
});

it('shows other hours as written and with no open state', async () => {
  await renderApp(scenarios['museum-info-published-hours']);
  expect(await screen.findByText(/Ouvert du mardi au dimanche/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Open until|Closed)/)).toBeNull();
});

it('labels a summary in another language', async () => {
  await renderApp(scenarios['museum-info-summary-fallback']);
  expect(await screen.findByText(/English/)).toBeOnTheScreen();
});

it('offers no website for a museum that has none', async () => {
  await renderApp(scenarios['museum-info-name-only']);
  await screen.findByText('Opening hours not published');
  expect(screen.queryByRole('button', { name: 'Website' })).toBeNull();
});

it('opens the website', async () => {
  const { services } = await renderApp(scenarios['museum-info-directions']);
  await pressButton('Website');
  await waitFor(() => expect(services.links.openedUrls).toEqual(['https://www.metmuseum.org']));
});

it('offers only the installed navigation apps', async () => {
  const { services } = await renderApp(scenarios['museum-info-directions']);
  services.links.installedSchemes = ['https', 'waze'];
  await pressButton('Directions');
  const apps = await screen.findAllByRole('button', { name: /Maps|Waze|Citymapper/ });
  expect(apps.map((app) => app.props.accessibilityLabel)).toEqual(['Waze']);
});

it('offers the other apps when the system refuses to test one scheme', async () => {
  const { services } = await renderApp(scenarios['museum-info-directions']);
  services.links.canOpenUrl = async (url) => {
    if (url.startsWith('google.navigation:')) throw new Error(`url "${url}" is not declared`);
    return true;
  };
  await pressButton('Directions');
  expect(await screen.findAllByRole('button', { name: /Maps|Waze|Citymapper/ })).toHaveLength(4);
});

it('hands the destination to the chosen app', async () => {
  const { services } = await renderApp(scenarios['museum-info-directions']);
  await pressButton('Directions');
  await pressButton('Waze');
  await waitFor(() =>
    expect(services.links.openedUrls).toEqual(['waze://?ll=40.7794,-73.9633&navigate=yes']),
  );
});

it('offers the browser when no navigation app is installed', async () => {
  const { services } = await renderApp(scenarios['museum-info-no-navigation-app']);
  await pressButton('Directions');
  await pressButton('Open in browser');
  await waitFor(() =>
    expect(services.links.openedUrls).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=40.7794,-73.9633',
    ]),
  );
});

it('reports an app that fails to open', async () => {
  const { services } = await renderApp(scenarios['museum-info-directions']);
  await pressButton('Directions');
  await screen.findByRole('button', { name: 'Waze' });
  services.links.installedSchemes = [];
  await pressButton('Waze');
  expect(await screen.findByText("Couldn't open the link")).toBeOnTheScreen();
});
