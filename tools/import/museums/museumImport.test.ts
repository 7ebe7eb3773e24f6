import { FakeSources } from '../testing/FakeSources';
import type { OsmElement } from '../testing/sourceResponses';
import { describeArticle, describeMuseum, describePainting } from '../testing/wikidataGraph';

const RIJKSMUSEUM_BOUNDS = { minlat: 52.359, maxlat: 52.361, minlon: 4.883, maxlon: 4.887 };

let sources: FakeSources;

beforeEach(async () => {
  sources = new FakeSources();
  await sources.startServer();
});

afterEach(() => sources.stopServer());

function createNode(id: number, tags: OsmElement['tags'], lat = 52.36, lon = 4.885): OsmElement {
  return { type: 'node', id, lat, lon, tags };
}

function createOutline(tags: OsmElement['tags']): OsmElement {
  return { type: 'way', id: 1, bounds: RIJKSMUSEUM_BOUNDS, tags };
}

/** Returns the museums other than the Met, which holds the one record that exports need. */
async function importMuseums(...elements: OsmElement[]) {
  sources.metObjects = [];
  sources.addMetObject(1);
  sources.osmElements = elements;
  const { museums } = await sources.importExports();
  return museums.filter(({ id }) => id !== 'wd-Q160236');
}

describe('OpenStreetMap', () => {
  it('maps an element to a museum', async () => {
    const tags = {
      name: 'Tassenmuseum',
      'name:en': 'Bag Museum',
      opening_hours: 'Tu-Su 10:00-17:00',
      'contact:website': 'https://example.com',
      'addr:street': 'Herengracht',
      'addr:housenumber': '573',
      'addr:city': 'Amsterdam',
    };
    expect(await importMuseums(createNode(5, tags))).toEqual([
      {
        id: 'osm-node-5',
        osmIds: ['osm-node-5'],
        name: 'Tassenmuseum',
        localizedNames: { en: 'Bag Museum' },
        lat: 52.36,
        lon: 4.885,
        countryCode: 'NL',
        opening_hours: 'Tu-Su 10:00-17:00',
        website: 'https://example.com',
        address: 'Herengracht 573, Amsterdam',
      },
    ]);
  });

  it('keeps a node and a way with the same number apart', async () => {
    const museums = await importMuseums(createNode(1, { name: 'A' }), createOutline({ name: 'B' }));
    expect(museums).toMatchObject([{ id: 'osm-node-1' }, { id: 'osm-way-1' }]);
  });

  it('lists once an element that two tiles return', async () => {
    expect(await importMuseums(createNode(1, { name: 'Meridian' }, 51.48, 0))).toHaveLength(1);
  });

  it('skips elements that are unnamed or disused', async () => {
    const disused = createNode(2, { name: 'Closed', disused: 'yes' });
    expect(await importMuseums(createNode(1, {}), disused)).toEqual([]);
  });

  it('extends the radius 50 m beyond the corners of a large building', async () => {
    expect(await importMuseums(createOutline({ name: 'Large' }))).toMatchObject([{ radiusM: 226 }]);
  });

  it('splits a tile whose query times out with status 200', async () => {
    const remark = 'runtime error: Query timed out in "query" at line 2 after 181 seconds.';
    sources.overrideReply(/bbox:30,0,90,60/, { body: { elements: [], remark } });
    expect(await importMuseums(createNode(1, { name: 'A' }))).toHaveLength(1);
  });

  it.each([
    { status: 429 },
    { status: 504 },
    { body: { elements: [], remark: 'runtime error: open64: 0 Success' } },
  ])('retries a tile after %j', async (reply) => {
    sources.overrideReply(/bbox:30,0,90,60/, reply, 1);
    expect(await importMuseums(createNode(1, { name: 'A' }))).toHaveLength(1);
  });
});

describe('the join with Wikidata', () => {
  const tagged = { name: 'Rijksmuseum', wikidata: 'Q190804' };

  it('adds names, the sitelink count and summaries', async () => {
    sources.turtle.push(
      'wd:Q190804 rdfs:label "Reichsmuseum"@de .',
      describeArticle('Q190804', 'no', 'Rijks'),
      describeArticle('Q190804', 'zh', '博物馆'),
      describeArticle('Q190804', 'eo', 'Regna Muzeo'),
    );
    const [museum] = await importMuseums(createNode(1, tagged));
    expect([museum?.localizedNames, museum?.sitelinkCount, museum?.summaries]).toEqual([
      { de: 'Reichsmuseum' },
      50,
      { nb: 'Rijks in no.', 'zh-Hans': '博物馆 in zh-cn.', 'zh-Hant': '博物馆 in zh-tw.' },
    ]);
  });

  it('merges the node and the outline of one item', async () => {
    const museums = await importMuseums(createNode(1, tagged), createOutline(tagged));
    expect(museums).toMatchObject([{ id: 'wd-Q190804', osmIds: ['osm-node-1', 'osm-way-1'] }]);
  });

  it('keeps a distant branch with the same item as its own museum', async () => {
    const museums = await importMuseums(createNode(1, tagged), createNode(2, tagged, 52.31, 4.76));
    expect(museums.map(({ id, wikidataId }) => [id, wikidataId])).toEqual([
      ['osm-node-2', undefined],
      ['wd-Q190804', 'Q190804'],
    ]);
  });

  it('follows the redirect of a merged item', async () => {
    sources.turtle.push('wd:Q300 owl:sameAs wd:Q190804 .');
    const museums = await importMuseums(createNode(1, { name: 'Rijks', wikidata: 'Q300' }));
    expect(museums).toMatchObject([{ id: 'wd-Q190804' }]);
  });

  it('ignores a tag that names a person', async () => {
    sources.turtle.push('wd:Q300 wdt:P31 wd:Q5 ; rdfs:label "Rembrandt"@en .');
    const museums = await importMuseums(createNode(1, { name: 'Huis', wikidata: 'Q300' }));
    expect(museums).toMatchObject([{ id: 'osm-node-1' }]);
  });

  it('joins a holder with the untagged element of the same name', async () => {
    expect(await importMuseums(createNode(1, { name: 'THE MET' }, 40.779, -73.963))).toEqual([]);
  });
});

describe('parentMuseumId', () => {
  async function importPart(lat: number, sitelinkCount: number) {
    sources.turtle.push(
      describeMuseum('Q300', { name: 'Part', lat, lon: 4.885, sitelinkCount }),
      'wd:Q300 wdt:P361 wd:Q190804 .',
    );
    const museums = await importMuseums(
      createOutline({ name: 'Rijksmuseum', wikidata: 'Q190804' }),
      createNode(2, { name: 'Part', wikidata: 'Q300' }, lat),
    );
    return museums.find(({ id }) => id === 'wd-Q300');
  }

  it('is set on a wing inside its museum', async () => {
    expect(await importPart(52.3605, 1)).toHaveProperty('parentMuseumId', 'wd-Q190804');
  });

  it('is not set on a part at another site', async () => {
    expect(await importPart(52.37, 1)).not.toHaveProperty('parentMuseumId');
  });

  it('is not set on a well-known museum inside a complex', async () => {
    expect(await importPart(52.3605, 30)).not.toHaveProperty('parentMuseumId');
  });

  it("moves a wing's records to its museum", async () => {
    sources.turtle.push(...['Q1', 'Q2', 'Q3', 'Q4'].map((id) => describePainting(id, 'Q300')));
    await importPart(52.3605, 1);
    expect(sources.readExportTexts()[2]).toContain('{"museumId":"wd-Q190804","rank":4');
  });
});

describe('previousIds', () => {
  it('records the id that a museum had before it gained an item', async () => {
    await importMuseums(createNode(1, { name: 'Rijks' }));
    const museums = await importMuseums(createNode(1, { name: 'Renamed', wikidata: 'Q190804' }));
    expect(museums).toMatchObject([{ id: 'wd-Q190804', previousIds: ['osm-node-1'] }]);
  });

  it('follows a node that was redrawn as an outline', async () => {
    await importMuseums(createNode(7, { name: 'Rijks' }));
    const museums = await importMuseums(createOutline({ name: 'Rijks' }));
    expect(museums).toMatchObject([{ id: 'osm-way-1', previousIds: ['osm-node-7'] }]);
  });

  it('accumulates over imports', async () => {
    await importMuseums(createNode(7, { name: 'Rijks' }));
    await importMuseums(createOutline({ name: 'Rijks' }));
    const museums = await importMuseums(createOutline({ name: 'Rijks', wikidata: 'Q190804' }));
    expect(museums).toMatchObject([{ previousIds: ['osm-node-7', 'osm-way-1'] }]);
  });
});
