import { act, screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, MET_ID, seedScan } from '../../dev/sampleData';
import type { Scenario } from '../../dev/scenario';
import { scenarios } from '../../dev/scenarios/dataPack';
import { openPack } from '../../src/pack/openPack';
import { getRecord } from '../../src/pack/records';
import type { PackService } from '../../src/services/pack';
import { findsTable } from '../../src/store/finds';
import { createPackVariant, RENAME_MET_SQL } from '../support/packVariants';
import { pressButton, renderApp } from '../support/renderApp';
import { createDirectoryPackServer } from '../support/testPackService';

const updateDirectory = createPackVariant(RENAME_MET_SQL);

const twoFindsAndAnUpdate: Scenario = async (context) => {
  const photo = { jpegBytes: new Uint8Array(1), width: 1, height: 1 };
  for (const id of [BOUQUET_ID, 'met-437853']) await seedScan(context, id, MET_ID, { photo });
  context.services.pack.server = createDirectoryPackServer(updateDirectory);
  return { routes: [{ name: 'DataPack' }] };
};

const FAULTS: [string, RegExp, (service: PackService) => jest.SpyInstance][] = [
  [
    'a lost connection',
    /server couldn't be reached/,
    ({ server }) => jest.spyOn(server, 'fetchRange').mockRejectedValue(new Error('ECONNRESET')),
  ],
  [
    'a corrupt file',
    /download was damaged/,
    ({ server }) =>
      jest
        .spyOn(server, 'fetchRange')
        .mockImplementation(async (_name, _offset, byteCount) => new Uint8Array(byteCount)),
  ],
  [
    'a full disk',
    /out of space/,
    ({ storage }) => jest.spyOn(storage, 'writeRange').mockRejectedValue(new Error('ENOSPC')),
  ],
  [
    'a manifest path that leaves the pack directory',
    /download was damaged/,
    ({ server }) =>
      jest.spyOn(server, 'fetchManifest').mockImplementation(async () => {
        const json = await createDirectoryPackServer(updateDirectory).fetchManifest();
        return json.replace('"images.db"', '"../images.db"');
      }),
  ],
];

it.each(FAULTS)(
  'keeps the pack and the finds after %s, then retries',
  async (_, text, addFault) => {
    const { services, readStore } = await renderApp(twoFindsAndAnUpdate);
    const listFinds = async () => (await readStore()).listRows(findsTable);
    const findsBefore = await listFinds();
    const fault = addFault(services.pack);

    await pressButton('Check for updates');
    await screen.findByText(text);
    const relaunchedPack = await openPack(services.pack, services.recognition);
    expect((await getRecord(relaunchedPack.database, 'met-436525'))?.museumId).toBe('wd-Q160236');
    expect(await listFinds()).toEqual(findsBefore);

    fault.mockRestore();
    await pressButton('Try again');
    await screen.findByText('Update installed');
    await waitFor(async () =>
      expect((await listFinds()).map(({ museumId }) => museumId)).toEqual(['met-new', 'met-new']),
    );
  },
);

it('reports a current pack', async () => {
  await renderApp(scenarios['pack-current']);
  await pressButton('Check for updates');
  expect(await screen.findByText('Up to date')).toBeVisible();
});

it('explains a pack for another model', async () => {
  await renderApp(scenarios['pack-refused']);
  await pressButton('Check for updates');
  expect(await screen.findByText(/needs a different version of the app/)).toBeVisible();
});

it('disables the check while offline', async () => {
  await renderApp(scenarios['pack-offline']);
  expect(await screen.findByRole('button', { name: 'Check for updates' })).toBeDisabled();
});

it('pauses and resumes a download', async () => {
  await renderApp(scenarios['pack-slow']);
  await pressButton('Check for updates');
  await pressButton('Pause');
  await pressButton('Resume');
  expect(await screen.findByText('Downloading update')).toBeVisible();
});

describe('on mobile data', () => {
  async function renderWaitingUpdate() {
    const { services } = await renderApp(scenarios['pack-cellular']);
    const fetchRange = jest.spyOn(services.pack.server, 'fetchRange');
    await pressButton('Check for updates');
    await screen.findByText('Update waiting for Wi-Fi');
    return { services, fetchRange };
  }

  it('downloads nothing', async () => {
    expect((await renderWaitingUpdate()).fetchRange).not.toHaveBeenCalled();
  });

  it('downloads when Wi-Fi returns', async () => {
    const { services } = await renderWaitingUpdate();
    act(() => services.network.setStatus({ isConnected: true, isWifi: true }));
    expect(await screen.findByText('Update installed')).toBeVisible();
  });

  it('downloads on "Download now"', async () => {
    await renderWaitingUpdate();
    await pressButton('Download now');
    expect(await screen.findByText('Update installed')).toBeVisible();
  });

  it('downloads once the setting allows it', async () => {
    await renderWaitingUpdate();
    await pressButton(/Update on mobile data/, 'checkbox');
    expect(await screen.findByText('Update installed')).toBeVisible();
  });
});

it('checks without a tap 30 seconds after a connection appears', async () => {
  const { services } = await renderApp(scenarios['pack-updated']);
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  act(() => services.network.setConnected(true));
  const [runCheck] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 30_000)!;
  setTimeoutSpy.mockRestore();
  act(() => runCheck());
  expect(await screen.findByText('Update installed')).toBeVisible();
});
