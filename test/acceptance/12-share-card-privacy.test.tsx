import { screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, seedScan } from '../../dev/sampleData';
import { describePng } from '../support/pngFile';
import { pressButton, renderApp } from '../support/renderApp';

it('12. Share card privacy', async () => {
  const { services } = await renderApp(async (context) => ({
    routes: [{ name: 'Result', params: { scanId: await seedScan(context, BOUQUET_ID) } }],
  }));
  await screen.findByRole('heading', { name: 'Bouquet of Flowers in a Vase' });
  const networkSpies = [
    jest.spyOn(globalThis, 'fetch'),
    jest.spyOn(services.pack, 'loadRecordImage'),
    jest.spyOn(services.pack.server, 'fetchRange'),
  ];

  await pressButton('Share');
  await screen.findByTestId('card-preview');
  await pressButton('Share');

  const { sharedFiles } = services.cardSharing;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles.map(({ bytes }) => describePng(bytes))).toEqual([
    { format: 'PNG', width: 1080, height: 1920, metadataChunkTypes: [] },
  ]);
  expect(services.ai.requests).toEqual([]);
  for (const spy of networkSpies) expect(spy).not.toHaveBeenCalled();
});
