import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MET_ID, MET_LOCATION } from '../../../dev/sampleData';
import { openRegion, scenarios } from '../../../dev/scenarios/map';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { mapStateSetting } from '../../store/mapState';

const MET_PIN = `map-pin-${MET_ID}`;
const FRICK_PIN = 'map-pin-wd-Q682827';
const HIDDEN = { includeHiddenElements: true };

function findMarker(testId: string | RegExp) {
  return screen.findByTestId(testId, HIDDEN);
}

function renderAtMet(zoom: number) {
  return renderApp((context) => openRegion(context, MET_LOCATION, zoom));
}

async function tapMapCenter(): Promise<void> {
  const { width, height } = Dimensions.get('window');
  const event = { x: width / 2, y: height / 2 };
  await act(async () => fireGestureHandler(getByGestureTestId('map-tap'), [event, event]));
}

async function searchFor(text: string): Promise<void> {
  await pressButton('Search museums');
  await userEvent.paste(screen.getByRole('searchbox'), text);
}

it('lists museums by distance from the user', async () => {
  await renderApp(scenarios['map-city']);
  await screen.findByRole('button', { name: 'Nearby' });
  const rows = await screen.findAllByRole('button', { name: /\d k?m,/ });
  expect(rows.slice(0, 2).map((row) => row.props.accessibilityLabel)).toEqual([
    'Metropolitan Museum of Art, 410 m, New York City, Checklist, 3 works',
    'The Frick Collection, 630 m, New York City, 1 work',
  ]);
});

it('shows distances in the units of the region', async () => {
  await renderApp((context) => {
    context.services.systemLocale.measurementSystem = 'imperial';
    context.services.location.fix = MET_LOCATION;
    return openRegion(context, MET_LOCATION, 15);
  });
  expect(await screen.findByRole('button', { name: /^The Frick.*0\.6 mi,/ })).toBeOnTheScreen();
});

it('opens a museum from its pin', async () => {
  await renderAtMet(17);
  await findMarker(MET_PIN);
  await tapMapCenter();
  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

it('splits a cluster on tap', async () => {
  await renderAtMet(9);
  await findMarker(`map-cluster-${MET_ID}`);
  await tapMapCenter();
  expect(await findMarker('map-pin-wd-Q639791')).toBeOnTheScreen();
});

it('lists coincident museums on tap', async () => {
  await renderApp(scenarios['map-coincident']);
  await findMarker(/^map-cluster-/);
  await tapMapCenter();
  expect(await screen.findByText('2 museums')).toBeOnTheScreen();
});

it('hides museums without a checklist', async () => {
  await renderAtMet(15);
  await findMarker(FRICK_PIN);
  await pressButton('Checklist', 'checkbox');
  await waitFor(() => expect(screen.queryByTestId(FRICK_PIN, HIDDEN)).toBeNull());
  expect(await findMarker(MET_PIN)).toBeOnTheScreen();
});

it('explains an empty Visited filter', async () => {
  await renderAtMet(15);
  await pressButton('Visited', 'checkbox');
  expect(await screen.findByText(/^Scan a work inside a museum/)).toBeOnTheScreen();
});

it('opens on the last region when location is denied', async () => {
  await renderApp(scenarios['map-location-denied']);
  expect(await screen.findByRole('button', { name: /^The Frick/ })).toBeOnTheScreen();
});

it('offers the system settings when location is denied', async () => {
  const { services } = await renderApp(scenarios['map-location-denied']);
  await pressButton('Near me');
  await pressButton('Open Settings');
  expect(services.links.settingsOpenCount).toBe(1);
});

it('moves to the user once location is granted', async () => {
  await renderApp(async ({ services }) => {
    services.location.permission = 'requestable';
    services.location.fix = MET_LOCATION;
    return { tab: 'Map' };
  });
  await pressButton('Near me');
  expect(await findMarker(FRICK_PIN)).toBeOnTheScreen();
});

it('saves the region at which the map rests', async () => {
  const { readStore } = await renderAtMet(12);
  await pressButton('Zoom in');
  await waitFor(async () =>
    expect((await readStore()).getSetting(mapStateSetting).lastRegion?.zoom).toBe(13),
  );
});

it('coasts after a flick', async () => {
  const { readStore } = await renderAtMet(12);
  const flick = { translationX: 0, translationY: 0, velocityX: -900, velocityY: 0 };
  await act(async () => fireGestureHandler(getByGestureTestId('map-pan'), [flick, flick, flick]));
  await waitFor(async () =>
    expect((await readStore()).getSetting(mapStateSetting).lastRegion?.lon).toBeCloseTo(-73.86),
  );
});

it('says when a search has no results', async () => {
  await renderApp(scenarios['map-world']);
  await searchFor('xyzzy');
  expect(await screen.findByText('No museums found')).toBeOnTheScreen();
});

it('opens a museum from a search', async () => {
  await renderApp(scenarios['map-world']);
  await searchFor('musee orangerie');
  await pressButton(/^Musée de l'Orangerie/);
  expect(await screen.findByRole('heading', { name: "Musée de l'Orangerie" })).toBeOnTheScreen();
});

it('moves to a city from a search', async () => {
  await renderApp(scenarios['map-world']);
  await searchFor('madrid');
  await pressButton(/^Madrid, \d museums/);
  expect(await screen.findByRole('button', { name: /^Museo del Prado.* k?m,/ })).toBeOnTheScreen();
});

it('draws markers without a basemap', async () => {
  await renderApp(scenarios['map-no-basemap']);
  expect(await screen.findAllByTestId(/^map-cluster-/, HIDDEN)).not.toHaveLength(0);
});

it('reports unreadable markers', async () => {
  await renderApp(scenarios['map-unreadable']);
  expect(await screen.findByText("Couldn't read the catalogue")).toBeOnTheScreen();
});
