import type { ArtRecord } from '../domain/catalogue';
import { buildHistory, buildSales, buildWorkMetadata } from './aiInputs';

const RECORD: ArtRecord = {
  id: 'met-1',
  source: 'met',
  title: 'Landscape',
  localizedTitles: { fr: 'Paysage' },
  artist: 'Anonymous',
  date: null,
  accessionNumber: null,
  museumId: 'museum-1',
  museumName: 'City Gallery',
  medium: null,
  dimensions: null,
  imageUrl: 'https://example.com/1.jpg',
  recordUrl: null,
  aspectRatio: 1.5,
};

it('sends only the descriptive fields that the record has', () => {
  expect(buildWorkMetadata(RECORD)).toStrictEqual({
    title: 'Landscape',
    artist: 'Anonymous',
    museum: 'City Gallery',
  });
});

it("truncates a field to the server's limit", () => {
  expect(buildWorkMetadata({ ...RECORD, dimensions: 'x'.repeat(321) }).dimensions).toHaveLength(
    300,
  );
});

it('sends the last six turns of a conversation', () => {
  const answers = [...'abcdefgh'].map((prompt) => ({ prompt, text: 'Yes.' }));

  expect(buildHistory(answers).map(({ question }) => question)).toEqual([...'cdefgh']);
});

it('sends at most ten sales', () => {
  const sale = { amount: 1, currency: 'USD', saleDate: '1900', sourceName: 'A', sourceUrl: null };

  expect(buildSales(Array(11).fill({ ...sale, recordId: 'met-1' }))).toHaveLength(10);
});
