import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDirectory } from '../../test/support/exportDirectory';
import { buildPack } from '../pack/buildPack';
import { formatCoverage } from './coverage';
import { createImage, FakeSources } from './testing/FakeSources';
import { describePainting, describeStatement } from './testing/wikidataGraph';

let sources: FakeSources;

beforeEach(async () => {
  sources = new FakeSources();
  await sources.startServer();
  [1, 2, 3, 4].forEach((id) => sources.addMetObject(id));
  sources.addAicArtwork(1);
});

afterEach(() => sources.stopServer());

async function importRecordIds(...args: string[]) {
  return (await sources.importExports(...args)).records.map(({ id }) => id);
}

describe('a full import', () => {
  it('writes the same files again when the sources are unchanged', async () => {
    await sources.runImport();
    const firstTexts = sources.readExportTexts();
    await sources.runImport();
    expect(sources.readExportTexts()).toEqual(firstTexts);
  });

  it('writes exports that build into a pack', async () => {
    await sources.runImport();
    const { manifest } = await buildPack({
      exportsDirectory: sources.outputDirectory,
      outputDirectory: createDirectory(),
      cacheDirectory: createDirectory(),
    });
    expect(manifest).toMatchObject({ recordCount: 5, checklistCount: 1 });
  });

  it('downloads no image twice', async () => {
    await sources.runImport();
    await sources.runImport();
    expect(sources.listRequests(/^\/images/)).toHaveLength(5);
  });

  it('names the contact in the User-Agent of every request', async () => {
    await sources.runImport();
    const userAgents = new Set(sources.requests.map(({ headers }) => headers['user-agent']));
    expect([...userAgents]).toEqual(['MuseumArtIdentifierBot/1.0 (dev@example.com)']);
  });

  it('leaves a second between requests to the Met', async () => {
    await sources.runImport();
    const times = sources.listRequests(/^\/met/).map(({ time }) => time);
    expect(times.slice(1).map((time, index) => time - times[index]!)).toEqual(Array(7).fill(1000));
  });

  it('reports the coverage against the targets', async () => {
    const coverage = formatCoverage(await sources.runImport());
    expect(coverage).toMatch(/^Checklists +1 {2}target 389: 388 short$/m);
  });
});

describe('one record per work', () => {
  const importMetMuseum = (...args: string[]) =>
    sources.importExports('--museum', 'Q160236', ...args);

  it('merges the Wikidata painting that has the id of a Met object', async () => {
    sources.turtle.push(describePainting('Q100', 'Q160236'), 'wd:Q100 wdt:P3634 "1" .');
    const { records } = await importMetMuseum();
    expect(records.map(({ wikidataId }) => wikidataId)).toEqual([
      'Q100',
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('merges the Wikidata painting that has the same accession number', async () => {
    sources.turtle.push(
      describePainting('Q100', 'Q160236'),
      describeStatement('Q100', 'P217', '"29.100.2"'),
    );
    const { records } = await importMetMuseum();
    expect(records.map(({ wikidataId }) => wikidataId)).toEqual([
      undefined,
      'Q100',
      undefined,
      undefined,
    ]);
  });

  it('keeps one of two records that share an image', async () => {
    sources.addAicArtwork(2, { image_id: 'uuid-1' });
    expect(await importRecordIds('--source', 'aic')).toEqual(['aic-1']);
  });

  it("records the previous id when the museum's record replaces the Wikidata one", async () => {
    sources.turtle.push(describePainting('Q100', 'Q160236'), 'wd:Q100 wdt:P3634 "1" .');
    await importMetMuseum('--source', 'wikidata');
    const { records } = await importMetMuseum('--source', 'met');
    expect(records[0]).toMatchObject({ id: 'met-1', previousIds: ['wd-Q100'] });
  });
});

describe('a limited import', () => {
  it('keeps the rows of the other sources', async () => {
    await sources.runImport();
    sources.metObjects = [];
    sources.addAicArtwork(2);
    const recordIds = await importRecordIds('--source', 'aic');
    expect(recordIds).toEqual(['aic-1', 'aic-2', 'met-1', 'met-2', 'met-3', 'met-4']);
  });

  it('makes no request to the sources of other museums', async () => {
    await sources.runImport('--museum', 'Q239303');
    expect(sources.listRequests(/^\/(met|overpass)/)).toEqual([]);
  });

  it('rejects a museum without paintings', async () => {
    await expect(sources.runImport('--museum', 'Q42')).rejects.toThrow(
      '--museum Q42 has no public-domain painting',
    );
  });

  it('restores the images of a fresh clone and changes no row', async () => {
    sources.addAicArtwork(2, { is_boosted: true, provenance_text: 'May 1, 1900, lot 3, for £10' });
    await sources.runImport();
    const firstTexts = sources.readExportTexts();
    rmSync(path.join(sources.outputDirectory, 'images'), { recursive: true });
    await sources.importExports('--source', 'images');
    expect(sources.readExportTexts()).toEqual(firstTexts);
  });
});

describe('images', () => {
  it.each([
    ['is missing', async () => ({ status: 404 })],
    ['is an HTML page', async () => ({ body: '<html></html>' })],
    ['is too narrow to scan', async () => ({ body: await createImage(1000, 60) })],
  ])('skips a record whose image %s', async (_problem, createReply) => {
    sources.overrideReply(/met-2\.jpg/, await createReply());
    expect(await importRecordIds('--source', 'met')).toEqual(['met-1', 'met-3', 'met-4']);
  });

  it('does not count a skipped record towards a checklist', async () => {
    sources.overrideReply(/met-2\.jpg/, { status: 404 });
    expect((await sources.importExports('--source', 'met')).checklistItems).toEqual([]);
  });

  it('stops during an outage of the image servers', async () => {
    sources.overrideReply(/^\/images/, { status: 503 });
    await expect(sources.runImport()).rejects.toThrow('5 image downloads in a row failed');
  });
});

describe('a failed import', () => {
  it('creates no output directory', async () => {
    sources.overrideReply(/overpass/, { status: 504 });
    await expect(sources.runImport()).rejects.toThrow('failed 6 times');
    expect(existsSync(sources.outputDirectory)).toBe(false);
  });

  it.each([/^\/met/, /^\/aic/, /^\/sparql/, /^\/overpass/])(
    'leaves the exports unchanged when %s fails',
    async (pattern) => {
      await sources.runImport();
      const firstTexts = sources.readExportTexts();
      sources.addMetObject(5);
      sources.overrideReply(pattern, { status: 500 });
      await expect(sources.runImport()).rejects.toThrow('failed 6 times');
      expect(sources.readExportTexts()).toEqual(firstTexts);
    },
  );

  it('resumes without repeating a completed request', async () => {
    sources.overrideReply(/objects\/3/, { status: 500 });
    await expect(sources.runImport('--source', 'met')).rejects.toThrow();
    sources.clearOverrides();
    sources.requests = [];
    await sources.runImport('--source', 'met');
    const summaries = sources.listRequests(/^\/met/).map(({ summary }) => summary);
    expect(summaries).toEqual(['/met/v1/objects/3', '/met/v1/objects/4']);
  });

  it('names the field of a response in an unexpected format', async () => {
    sources.overrideReply(/objects\/1/, { body: { objectID: 1 } });
    await expect(sources.runImport()).rejects.toThrow(/unexpected format: isPublicDomain/);
  });

  it('completes a publication that was interrupted between two files', async () => {
    await sources.runImport();
    const readyDirectory = path.join(sources.outputDirectory, '.ready');
    const recordsText = sources.readExportTexts()[1]!.replace('Met 1', 'New title');
    mkdirSync(readyDirectory);
    writeFileSync(path.join(readyDirectory, 'records.json'), recordsText);
    await sources.runImport('--source', 'images');
    expect(sources.readExportTexts()[1]).toContain('New title');
    expect(readdirSync(sources.outputDirectory)).not.toContain('.ready');
  });
});

describe('a source that answers with valid but empty pages', () => {
  beforeEach(async () => {
    await sources.runImport();
    sources.overrideReply(/v1\.1\/search/, { body: { total: 0, objectIDs: null } });
  });

  it('is refused', async () => {
    await expect(sources.runImport()).rejects.toThrow(/^\d of \d previous .+ are gone/);
  });

  it('is published with --allow-shrink', async () => {
    expect(await importRecordIds('--allow-shrink')).toEqual(['aic-1']);
  });

  it('is asked again with --restart', async () => {
    await expect(sources.runImport()).rejects.toThrow();
    sources.clearOverrides();
    expect(await importRecordIds('--restart')).toHaveLength(5);
  });
});
