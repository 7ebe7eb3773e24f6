import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { BOUQUET_ID } from '../../dev/sampleData';
import { renderApp } from '../support/renderApp';

const DOWNLOADED_URI = 'file:///cache/record-images/bouquet';

function listWorkImages() {
  return within(screen.getByTestId('open-viewer')).UNSAFE_queryAllByType(Image);
}

function listImageSchemes(): string[] {
  return listWorkImages().map(({ props }) => props.source.uri.split(':')[0]);
}

function failTopImage(): void {
  fireEvent(listWorkImages().at(-1)!, 'error', { error: 'Cannot decode' });
}

async function renderWork(downloadedUri: string | null, expectedSchemes: string[]): Promise<void> {
  await renderApp(async ({ services }) => {
    services.pack.loadRecordImage = async () => downloadedUri;
    return { tab: 'Collection', routes: [{ name: 'Work', params: { recordId: BOUQUET_ID } }] };
  });
  await waitFor(() => expect(listImageSchemes()).toEqual(expectedSchemes));
}

it('keeps the pack image when the full-size image over it cannot be decoded', async () => {
  await renderWork(DOWNLOADED_URI, ['data', 'file']);
  failTopImage();
  expect(listImageSchemes()).toEqual(['data']);
});

it('shows a placeholder when no image can be shown', async () => {
  await renderWork(null, ['data']);
  failTopImage();
  const options = { includeHiddenElements: true };
  expect(screen.getByTestId('record-image-placeholder', options)).toBeOnTheScreen();
});
