import { screen, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID, seedScan } from '../../../dev/sampleData';
import { scenarios } from '../../../dev/scenarios/labelCheck';
import { createTestServices, pressButton, renderApp } from '../../../test/support/renderApp';
import { labelChecksTable } from '../../store/labelChecks';

const LABEL_LINES = ['Vincent van Gogh', 'Bouquet of Flowers in a Vase, 1890'];

/** Opens the screen with text recognition that always reads `LABEL_LINES`. */
function renderWithRecognizedText() {
  const services = createTestServices();
  services.textRecognition.recognizeText = async () => [
    LABEL_LINES.map((text) => ({ text, confidence: 1 })),
  ];
  return renderApp(async (context) => {
    const photo = { jpegBytes: Uint8Array.of(1), width: 1, height: 1 };
    services.camera.setScene('label', photo);
    const scanId = await seedScan(context, BOUQUET_ID, null, { photo });
    return {
      routes: [
        { name: 'Result', params: { scanId } },
        { name: 'LabelCheck', params: { scanId } },
      ],
    };
  }, services);
}

it('offers a retake, and no rows, for a label that is out of focus', async () => {
  await renderApp(scenarios['label-unreadable']);

  await pressButton('Take photo');

  expect(await screen.findByText("Couldn't read the label")).toBeOnTheScreen();
  expect(screen.queryByText('Mismatch')).toBeNull();
  await pressButton('Retake');
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('shows a missing field as not on the label', async () => {
  await renderWithRecognizedText();

  await pressButton('Take photo');

  expect(await screen.findByTestId('label-field-accession')).toHaveTextContent(/Not on the label/);
});

it('reopens on the saved check', async () => {
  await renderWithRecognizedText();
  await pressButton('Take photo');
  await pressButton('Done');

  await pressButton('Wall label');

  expect(await screen.findByText('The label agrees with the record')).toBeOnTheScreen();
});

it('keeps a check that could not be saved, and saves it on retry', async () => {
  const { services, readStore } = await renderWithRecognizedText();
  services.userStorage.isDiskFull = true;
  await pressButton('Take photo');
  await screen.findByText("Couldn't save");

  services.userStorage.isDiskFull = false;
  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText("Couldn't save")).toBeNull());
  expect((await readStore()).listRows(labelChecksTable)).toMatchObject([
    { rawText: 'Vincent van Gogh\nBouquet of Flowers in a Vase, 1890' },
  ]);
});

it('returns to the camera when recognition fails', async () => {
  const { services } = await renderWithRecognizedText();
  services.textRecognition.recognizeText = () => Promise.reject(new Error('Simulated failure'));

  await pressButton('Take photo');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
