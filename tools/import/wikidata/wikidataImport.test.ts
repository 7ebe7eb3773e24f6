import { FakeSources } from '../testing/FakeSources';
import {
  describeMuseum,
  describePainting,
  describeSale,
  describeStatement,
  describeTime,
} from '../testing/wikidataGraph';

const RIJKSMUSEUM = 'Q190804';
const END_DATE = 'pq:P582 "1950-01-01T00:00:00Z"^^xsd:dateTime';

let sources: FakeSources;

beforeEach(async () => {
  sources = new FakeSources();
  await sources.startServer();
});

afterEach(() => sources.stopServer());

function importMuseum(...turtle: string[]) {
  sources.turtle.push(describePainting('Q100', RIJKSMUSEUM), ...turtle);
  return sources.importExports('--source', 'wikidata', '--museum', RIJKSMUSEUM);
}

function addCollection(museumId: string, paintingCount = 4) {
  for (let index = 0; index < paintingCount; index++) {
    sources.turtle.push(describePainting(`${museumId}0${index}`, museumId, index));
  }
}

describe('paintings', () => {
  it('maps an item to a record', async () => {
    const { records } = await importMuseum(
      'wd:Q100 wdt:P170 wd:Q200 . wd:Q200 rdfs:label "Johannes Vermeer"@mul .',
      `wd:Q100 p:P571 [ a wikibase:BestRank ; psv:P571 ${describeTime('1660-01-01', 9)} ;
        pq:P1480 wd:Q5727902 ] .`,
      describeStatement('Q100', 'P217', '"SK-A-2344"', `pq:P195 wd:${RIJKSMUSEUM}`),
    );
    expect(records).toMatchObject([
      {
        id: 'wd-Q100',
        title: 'Painting Q100',
        artist: 'Johannes Vermeer',
        date: 'c. 1660',
        accessionNumber: 'SK-A-2344',
        museumId: 'wd-Q190804',
        imageUrl: expect.stringContaining('/960px-Painting%20Q100.jpg'),
      },
    ]);
  });

  it("keys titles by the app's language tags", async () => {
    const { records } = await importMuseum(
      'wd:Q100 rdfs:label "倒牛奶"@zh-tw, "Ang Dalaga"@tl, "La laktistino"@eo .',
    );
    expect(records[0]?.localizedTitles).toEqual({ 'zh-Hant': '倒牛奶', fil: 'Ang Dalaga' });
  });

  it('has no artist when the creator is an unknown value', async () => {
    const { records } = await importMuseum(
      'wd:Q100 wdt:P170 <http://www.wikidata.org/.well-known/genid/0a1b> .',
    );
    expect(records[0]).not.toHaveProperty('artist');
  });

  it('reads an inventory number that qualifies the collection', async () => {
    const { records } = await importMuseum(
      describeStatement('Q100', 'P195', `wd:${RIJKSMUSEUM}`, 'pq:P217 "SK-C-5"'),
    );
    expect(records).toMatchObject([{ accessionNumber: 'SK-C-5' }]);
  });

  it("ignores a former owner's inventory number", async () => {
    const { records } = await importMuseum(
      describeStatement('Q100', 'P217', '"29.1"', 'pq:P195 wd:Q160236'),
    );
    expect(records[0]).not.toHaveProperty('accessionNumber');
  });

  it.each([
    ['ended', END_DATE, 'Normal'],
    ['deprecated', '', 'Deprecated'],
  ] as const)('skips a painting whose collection is %s', async (_state, qualifiers, rank) => {
    const { records } = await importMuseum(
      describePainting('Q101', null),
      describeStatement('Q101', 'P195', `wd:${RIJKSMUSEUM}`, qualifiers, rank),
    );
    expect(records).toMatchObject([{ id: 'wd-Q100' }]);
  });

  it('skips an image whose licence has conditions', async () => {
    sources.licensedFileNames.push('Painting Q101.jpg');
    const { records } = await importMuseum(describePainting('Q101', RIJKSMUSEUM));
    expect(records).toMatchObject([{ id: 'wd-Q100' }]);
  });

  it("assigns a department's painting to its museum", async () => {
    const { records } = await importMuseum(
      `wd:Q300 rdfs:label "Department of Paintings"@en ; wdt:P361 wd:${RIJKSMUSEUM} .`,
      describePainting('Q101', 'Q300'),
    );
    expect(records[1]).toMatchObject({ id: 'wd-Q101', museumId: 'wd-Q190804' });
  });

  it('assigns a painting to the branch where it hangs', async () => {
    const { records } = await importMuseum(
      describeMuseum('Q300', { name: 'Airport branch', lat: 52.31, lon: 4.76 }),
      `wd:Q300 wdt:P361 wd:${RIJKSMUSEUM} . wd:Q100 wdt:P276 wd:Q300 .`,
    );
    expect(records).toMatchObject([{ museumId: 'wd-Q300' }]);
  });

  it('keeps a loan with its owner', async () => {
    const { records } = await importMuseum('wd:Q100 wdt:P276 wd:Q160236 .');
    expect(records).toMatchObject([{ museumId: 'wd-Q190804' }]);
  });
});

describe('sales', () => {
  it('names the host of the reference as the source', async () => {
    const time = describeTime('1990-05-15', 11);
    const { sales } = await importMuseum(
      describeSale('Q100', 'Q177923', time, 'https://www.example.com/1'),
    );
    expect(sales).toEqual([
      {
        recordId: 'wd-Q100',
        amount: 82_500_000,
        currency: 'USD',
        saleDate: '1990-05-15',
        sourceName: 'example.com',
        sourceUrl: 'https://www.example.com/1',
      },
    ]);
  });

  it('names Wikidata as the source of a sale without a reference', async () => {
    const { sales } = await importMuseum(
      describeSale('Q100', 'Q177923', describeTime('1990-01-01', 9)),
    );
    expect(sales).toMatchObject([{ saleDate: '1990', sourceName: 'Wikidata' }]);
  });

  it('ignores a priced event that is not an auction', async () => {
    const { sales } = await importMuseum(
      describeSale('Q100', 'Q194189', describeTime('1990-01-01', 9)),
    );
    expect(sales).toEqual([]);
  });
});

describe('discovery', () => {
  const discover = (...args: string[]) => sources.importExports('--source', 'wikidata', ...args);

  it('takes the paintings with the most sitelinks', async () => {
    addCollection(RIJKSMUSEUM);
    const { records } = await discover('--works-per-museum', '2');
    expect(records).toMatchObject([{ id: 'wd-Q19080402' }, { id: 'wd-Q19080403' }]);
  });

  it('skips collections that are small, closed or not a museum', async () => {
    sources.turtle.push(
      describeMuseum('Q300', { name: 'Closed', lat: 48, lon: 11 }),
      'wd:Q300 wdt:P576 "1945-01-01T00:00:00Z"^^xsd:dateTime .',
      'wd:Q400 rdfs:label "Church"@en ; wdt:P31 wd:Q16970 ; wdt:P625 "Point(11 47)" .',
    );
    [RIJKSMUSEUM, 'Q300', 'Q400'].forEach((id) => addCollection(id));
    addCollection('Q160236', 3);
    expect((await discover()).museums).toMatchObject([{ id: 'wd-Q190804' }]);
  });

  it("prefers a new country to a country's second museum", async () => {
    sources.turtle.push(
      describeMuseum('Q300', { name: 'Lima', lat: -12.06, lon: -77.03, sitelinkCount: 2 }),
    );
    ['Q160236', 'Q239303', 'Q300'].forEach((id) => addCollection(id));
    const { museums } = await discover('--museum-count', '2');
    expect(museums).toMatchObject([{ countryCode: 'US' }, { countryCode: 'PE' }]);
  });

  it('keeps a previously imported painting that is no longer among the best known', async () => {
    addCollection(RIJKSMUSEUM);
    await discover();
    expect((await discover('--works-per-museum', '1')).records).toHaveLength(4);
  });

  it.each([500, 200])('halves a batch that times out with status %i', async (status) => {
    addCollection(RIJKSMUSEUM);
    const body = '{"head":{},"results":{"bindings":[ java.util.concurrent.TimeoutException';
    sources.overrideReply(/VALUES \?item \{( wd:Q\d+){3,} \}/, { status, body });
    expect((await discover()).records).toHaveLength(4);
  });

  it('waits as long as Retry-After asks', async () => {
    addCollection(RIJKSMUSEUM);
    sources.overrideReply(/sparql/, { status: 429, headers: { 'Retry-After': '120' } }, 1);
    await discover();
    expect(sources.requests[1]?.time).toBe(120_000);
  });

  it('does not retry a 403, which is a ban', async () => {
    sources.overrideReply(/sparql/, { status: 403 });
    await expect(discover()).rejects.toThrow('returned HTTP 403');
    expect(sources.requests).toHaveLength(1);
  });
});
