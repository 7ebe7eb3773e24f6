import { FakeSources } from '../testing/FakeSources';
import { describePainting } from '../testing/wikidataGraph';

let sources: FakeSources;

beforeEach(async () => {
  sources = new FakeSources();
  await sources.startServer();
});

afterEach(() => sources.stopServer());

const importMet = () => sources.importExports('--source', 'met');

it('maps an object to a record, with the accession number as text', async () => {
  sources.addMetObject(1, {
    title: 'Wheat  Field',
    artistPrefix: 'Attributed to',
    artistDisplayName: 'Vincent van Gogh',
    objectDate: '1889',
    accessionNumber: '1993.20',
  });
  expect((await importMet()).records).toMatchObject([
    {
      id: 'met-1',
      source: 'met',
      title: 'Wheat Field',
      artist: 'Attributed to Vincent van Gogh',
      date: '1889',
      accessionNumber: '1993.20',
      museumId: 'wd-Q160236',
    },
  ]);
});

it('omits fields that are empty strings', async () => {
  sources.addMetObject(1);
  await importMet();
  expect(sources.readExportTexts()[1]).not.toMatch(/"artist"|"date"/);
});

it.each([{ isPublicDomain: false }, { primaryImageSmall: '' }, { title: '' }])(
  'skips an object with %j',
  async (fields) => {
    sources.addMetObject(1);
    sources.addMetObject(2, fields);
    expect((await importMet()).records).toMatchObject([{ id: 'met-1' }]);
  },
);

it('skips a search result whose object returns 404', async () => {
  sources.addMetObject(1);
  sources.addMetObject(2);
  sources.overrideReply(/objects\/2/, { status: 404 });
  expect((await importMet()).records).toMatchObject([{ id: 'met-1' }]);
});

it('assigns the works of The Cloisters to that museum', async () => {
  sources.addMetObject(1, { departmentId: 7 });
  expect((await importMet()).records).toMatchObject([{ museumId: 'wd-Q1138030' }]);
});

it('requests further pages until it has the total', async () => {
  sources.addMetObject(1);
  sources.addMetObject(2);
  sources.overrideReply(/departmentId=11 /, { body: { total: 2, objectIDs: [1] } }, 1);
  expect((await importMet()).records).toMatchObject([{ id: 'met-1' }, { id: 'met-2' }]);
});

it('warns when an empty page comes before the total', async () => {
  sources.addMetObject(1);
  sources.overrideReply(/departmentId=11 /, { body: { total: 3, objectIDs: [1] } }, 1);
  await importMet();
  expect(sources.warnings).toEqual(['Met departmentId 11 ended after 1 of 3 results']);
});

it('stops when a department exceeds the search window', async () => {
  sources.overrideReply(/departmentId=11 /, { body: { total: 10_001, objectIDs: [1] } });
  await expect(importMet()).rejects.toThrow('departmentId 11 has 10001 paintings');
});

it('waits a minute after the HTML 403 of the firewall', async () => {
  sources.addMetObject(1);
  sources.overrideReply(
    /objects\/1/,
    { status: 403, body: '<html>Request unsuccessful</html>' },
    1,
  );
  await importMet();
  const [first, second] = sources.listRequests(/objects\/1/);
  expect(second!.time - first!.time).toBe(60_000);
});

it('adds the translated titles of the linked Wikidata item', async () => {
  sources.addMetObject(1, { objectWikidata_URL: 'https://www.wikidata.org/wiki/Q100' });
  sources.turtle.push(describePainting('Q100', null), 'wd:Q100 rdfs:label "Weizenfeld"@de .');
  const { records } = await importMet();
  expect(records[0]?.localizedTitles).toEqual({ de: 'Weizenfeld' });
});
