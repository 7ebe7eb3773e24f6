import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/collection';
import { pressButton, renderApp } from '../../../test/support/renderApp';

async function searchCatalogue(text: string): Promise<void> {
  await renderApp(scenarios.catalogue);
  fireEvent.changeText(await screen.findByLabelText('Title, artist or accession number'), text);
}

function listResultIds(): string[] {
  return screen
    .getAllByTestId(/^catalogue-met-/)
    .map((row) => row.props.testID.replace('catalogue-', ''));
}

it.each([
  ['title', 'seashore', ['met-437430']],
  ['artist', 'cezanne', ['met-435877', 'met-437990']],
  ['accession number', '1993.400.4', ['met-436525']],
])('searches by %s', async (_field, text, expectedIds) => {
  await searchCatalogue(text);
  await waitFor(() => expect(listResultIds().sort()).toEqual(expectedIds));
});

it('treats search syntax as plain text', async () => {
  await searchCatalogue('"zzz* NEAR(');
  expect(await screen.findByText('No works found')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderApp(scenarios.catalogue);
  await screen.findAllByTestId(/^catalogue-met-/);
  fireEvent(screen.getByTestId('catalogue-results'), 'endReached');
  await waitFor(() => expect(screen.getByTestId('catalogue-results').props.data).toHaveLength(37));
});

it('marks a collected work', async () => {
  await renderApp(scenarios.catalogue);
  expect(await screen.findByRole('button', { name: /In your collection$/ })).toHaveTextContent(
    /Bouquet of Flowers/,
  );
});

it('opens a work that has no accession number', async () => {
  await searchCatalogue('stormy sea');
  await pressButton(/^A Ship in a Stormy Sea/);
  expect(await screen.findByText('Accession number not published')).toBeOnTheScreen();
});
