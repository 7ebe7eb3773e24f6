import { act, screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, MET_ID, MET_LOCATION, renderRecordScene } from '../../dev/sampleData';
import { scenarios } from '../../dev/scenarios/scanner';
import { renderBlankWall } from '../../dev/scenes/galleryScene';
import { readGateStatus } from '../../src/store/billing';
import { findsTable, scansTable } from '../../src/store/finds';
import { pressButton, renderApp } from '../support/renderApp';

const FRICK_NAME = /^The Frick Collection/;

function importBouquet(exif) {
  return async ({ services, pack }) => {
    services.location.fix = MET_LOCATION;
    services.photoLibrary.selection = { photo: await renderRecordScene(pack, BOUQUET_ID), ...exif };
  };
}

/** Holds each capture until the returned function is called. */
function deferCapture(camera) {
  let releaseCapture;
  const released = new Promise((resolve) => (releaseCapture = resolve));
  camera.capturePhoto = (photo) => released.then(() => photo);
  return () => act(async () => releaseCapture());
}

async function waitForScans(readStore) {
  await waitFor(async () => expect((await readStore()).listRows(scansTable)).not.toEqual([]));
  return (await readStore()).listRows(scansTable);
}

it('gives an imported photo without EXIF neither the current time nor the current museum', async () => {
  const { readStore } = await renderApp(importBouquet({ takenAt: null, location: null }));
  await pressButton('Choose a photo');
  await screen.findByText('Verified Match');
  expect(await waitForScans(readStore)).toMatchObject([
    { takenAt: null, location: null, museum: null },
  ]);
});

it('files an imported photo by its EXIF location', async () => {
  const { readStore } = await renderApp(importBouquet({ takenAt: 1000, location: MET_LOCATION }));
  await pressButton('Choose a photo');
  await screen.findByText('Verified Match');
  expect(await waitForScans(readStore)).toMatchObject([{ takenAt: 1000, museum: { id: MET_ID } }]);
});

it('files a scan under the museum picked for the day instead of the located one', async () => {
  const { readStore } = await renderApp(scenarios['scanner-ready']);
  await pressButton('Metropolitan Museum of Art');
  await pressButton(FRICK_NAME, 'radio');
  await screen.findByRole('button', { name: FRICK_NAME });
  await pressButton('Take photo');
  await screen.findByText('Verified Match');
  expect((await readStore()).listRows(findsTable)).toMatchObject([
    { museumName: 'The Frick Collection' },
  ]);
});

it('keeps the free scan after Not recognised', async () => {
  const { readStore } = await renderApp(async ({ services }) =>
    services.camera.setScene('painting', renderBlankWall()),
  );
  await pressButton('Take photo');
  await screen.findByText('Not recognised');
  expect(readGateStatus(await readStore(), 'scan')).toBe('free');
});

it('explains a photo that the matcher cannot decode', async () => {
  await renderApp(async ({ services }) => {
    const photo = { jpegBytes: Uint8Array.of(1, 2, 3), width: 100, height: 100 };
    services.photoLibrary.selection = { photo, takenAt: null, location: null };
  });
  await pressButton('Choose a photo');
  expect(await screen.findByText("Couldn't read this photo")).toBeOnTheScreen();
});

it('shows a save error when the disk is full', async () => {
  const { services } = await renderApp(scenarios['scanner-ready']);
  services.userStorage.isDiskFull = true;
  await pressButton('Take photo');
  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
});

it('starts no second scan while one runs', async () => {
  const { services } = await renderApp(scenarios['scanner-ready']);
  deferCapture(services.camera);
  await pressButton('Take photo');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('stores a late result without opening it after the user has left the scanner', async () => {
  const { services, readStore } = await renderApp(scenarios['scanner-ready']);
  const releaseCapture = deferCapture(services.camera);
  await pressButton('Take photo');
  await pressButton('Collection', 'tab');
  await releaseCapture();
  await screen.findByRole('tab', { name: 'History' });
  expect(await waitForScans(readStore)).toMatchObject([{ outcome: 'verified' }]);
  expect(screen.queryByText('Wrong work')).toBeNull();
});

it('opens the system settings when the camera permission is blocked', async () => {
  const { services } = await renderApp(scenarios['scanner-permission-denied']);
  await pressButton('Open Settings');
  expect(services.links.settingsOpenCount).toBe(1);
});
