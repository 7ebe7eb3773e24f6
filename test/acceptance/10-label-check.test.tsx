import { screen, within } from '@testing-library/react-native';

import { BOUQUET_ID, requireRecord, seedScan } from '../../dev/sampleData';
import { renderLabelScene } from '../../dev/scenes/labelScenes';
import { pressButton, renderApp } from '../support/renderApp';

it('10. Label check', async () => {
  await renderApp(async (context) => {
    const { services, pack } = context;
    const record = await requireRecord(pack, BOUQUET_ID);
    services.camera.setScene('label', await renderLabelScene(services, record, 'wrongDate'));
    return {
      routes: [{ name: 'Result', params: { scanId: await seedScan(context, BOUQUET_ID) } }],
    };
  });

  await pressButton('Wall label');
  await pressButton('Take photo');

  const accessionRow = within(await screen.findByTestId('label-field-accession'));
  expect(accessionRow.getByText('Match')).toBeOnTheScreen();
  const dateRow = within(screen.getByTestId('label-field-date'));
  expect(dateRow.getByText('Mismatch')).toBeOnTheScreen();
  expect(dateRow.getByText(/1890/)).toBeOnTheScreen();
  expect(dateRow.getByText(/1961/)).toBeOnTheScreen();
});
