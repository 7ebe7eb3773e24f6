import { FakeSources } from '../testing/FakeSources';
import { describePainting } from '../testing/wikidataGraph';

let sources: FakeSources;

beforeEach(async () => {
  sources = new FakeSources();
  await sources.startServer();
});

afterEach(() => sources.stopServer());

const importAic = () => sources.importExports('--source', 'aic');

it('maps an artwork to a record with an IIIF image URL', async () => {
  sources.addAicArtwork(7, { artist_title: 'Claude Monet', main_reference_number: '1933.439' });
  expect((await importAic()).records).toMatchObject([
    {
      id: 'aic-7',
      artist: 'Claude Monet',
      accessionNumber: '1933.439',
      museumId: 'wd-Q239303',
      imageUrl: expect.stringMatching(/\/iiif\/2\/uuid-7\/full\/843,\/0\/default\.jpg$/),
    },
  ]);
});

it('takes the first line of artist_display when artist_title is null', async () => {
  sources.addAicArtwork(7, { artist_display: 'Netherlandish\nactive 1500' });
  expect((await importAic()).records).toMatchObject([{ artist: 'Netherlandish' }]);
});

it.each([{ is_public_domain: false }, { image_id: null }, { title: null }])(
  'skips an artwork with %j',
  async (fields) => {
    sources.addAicArtwork(1);
    sources.addAicArtwork(2, fields);
    expect((await importAic()).records).toMatchObject([{ id: 'aic-1' }]);
  },
);

it('continues after the last id of a full page', async () => {
  for (let id = 1; id <= 200; id++) sources.addAicArtwork(id, { image_id: null });
  sources.addAicArtwork(201);
  expect((await importAic()).records).toMatchObject([{ id: 'aic-201' }]);
});

it('stops when the results are not sorted by id', async () => {
  sources.addAicArtwork(2);
  sources.addAicArtwork(1);
  await expect(importAic()).rejects.toThrow('not sorted: id 1 follows 2');
});

it('sends AIC-User-Agent to the API and to the image server', async () => {
  sources.addAicArtwork(1);
  await importAic();
  const values = sources
    .listRequests(/^\/aic|iiif/)
    .map(({ headers }) => headers['aic-user-agent']);
  expect(values).toEqual(Array(2).fill('MuseumArtIdentifierBot/1.0 (dev@example.com)'));
});

it('finds the Wikidata item by the artwork id', async () => {
  sources.addAicArtwork(7);
  sources.turtle.push(describePainting('Q100', null), 'wd:Q100 wdt:P4610 "7" .');
  expect((await importAic()).records).toMatchObject([{ wikidataId: 'Q100' }]);
});

it('exports an auction of the provenance with its source', async () => {
  const provenance = 'sold, Christie’s, London, July 2, 1901, lot 4, to Agnew for £300.';
  sources.addAicArtwork(7, { provenance_text: provenance });
  expect((await importAic()).sales).toEqual([
    {
      recordId: 'aic-7',
      amount: 300,
      currency: 'GBP',
      saleDate: '1901-07-02',
      sourceName: 'Art Institute of Chicago',
      sourceUrl: 'https://www.artic.edu/artworks/7',
    },
  ]);
});
