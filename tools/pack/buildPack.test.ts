import { cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sampleRecords from '../../data/sample/records.json';
import type { PackManifest } from '../../src/pack/manifest';
import { createDirectory } from '../../test/support/exportDirectory';
import { SAMPLE_PACK_DIRECTORY } from '../../test/support/testPackService';
import { buildPack } from './buildPack';
import { readIntactManifest } from './packDirectory';
import { getLargeImageSide } from './recordImages';

const MUSEUMS = [{ id: 'wd-Q160236', name: 'Test Museum', lat: 40.78, lon: -73.96 }];
const RECORDS = sampleRecords.slice(0, 2).map((record) => ({
  ...record,
  imageFile: path.resolve('data/sample', record.imageFile),
}));

const cacheDirectory = createDirectory();
const firstDirectory = createDirectory();
let firstManifest: PackManifest;

function build(outputDirectory: string, records: unknown[], files = {}) {
  const exportFiles = { 'museums.json': MUSEUMS, 'records.json': records, ...files };
  return buildPack({
    exportsDirectory: createDirectory(exportFiles),
    outputDirectory,
    cacheDirectory,
  });
}

function copyFirstPack(): string {
  const directory = createDirectory();
  cpSync(firstDirectory, directory, { recursive: true });
  return directory;
}

function listCacheTimes(): number[] {
  const fileNames = readdirSync(cacheDirectory, { recursive: true, encoding: 'utf8' });
  return fileNames.map((name) => statSync(path.join(cacheDirectory, name)).mtimeMs);
}

beforeAll(async () => {
  firstManifest = (await build(firstDirectory, RECORDS)).manifest;
});

it('marks only the sample export as a sample', () => {
  const sampleJson = readFileSync(path.join(SAMPLE_PACK_DIRECTORY, 'manifest.json'), 'utf8');
  expect([firstManifest.isSample, JSON.parse(sampleJson).isSample]).toEqual([false, true]);
});

it('does nothing when the exports are unchanged', async () => {
  expect((await build(copyFirstPack(), RECORDS)).wasUpToDate).toBe(true);
});

it('changes only catalogue.db and processes no image when a title changes', async () => {
  const cacheTimes = listCacheTimes();
  const { manifest } = await build(copyFirstPack(), [{ ...RECORDS[0], title: 'New' }, RECORDS[1]]);
  const changedNames = Object.entries(manifest.files)
    .filter(([name, file]) => file.sha256 !== firstManifest.files[name as 'images.db'].sha256)
    .map(([name]) => name);
  expect([changedNames, listCacheTimes()]).toEqual([['catalogue.db'], cacheTimes]);
});

it('rebuilds a damaged pack with the same bytes', async () => {
  const directory = copyFirstPack();
  writeFileSync(path.join(directory, 'images.db'), 'damaged');
  await build(directory, RECORDS);
  expect(readIntactManifest(directory)?.version).toBe(firstManifest.version);
});

it('names the row of an undecodable image and leaves the existing pack intact', async () => {
  const directory = copyFirstPack();
  const records = [RECORDS[0], { ...RECORDS[1], imageFile: 'bad.jpg' }];
  await expect(build(directory, records, { 'bad.jpg': 'not an image' })).rejects.toThrow(
    'records.json[1].imageFile "bad.jpg" failed',
  );
  expect([readIntactManifest(directory), readdirSync(directory).length]).toEqual([
    firstManifest,
    5,
  ]);
});

it.each([
  [20, 1024],
  [2000, 640],
  [7780, 384],
])('gives %d checklist works images of %d px', (imageCount, expectedSide) => {
  expect(getLargeImageSide(imageCount)).toBe(expectedSide);
});
