import path from 'node:path';

import { DATABASE_FILE_NAMES } from '../../src/pack/manifest';
import { getMuseum } from '../../src/pack/museums';
import {
  getRecord,
  listChecklist,
  listSales,
  readRecordImage,
  searchRecords,
} from '../../src/pack/records';
import { openNodeDatabase } from '../../tools/runtime/nodeDatabase';
import { createPackVariant } from '../support/packVariants';

const directory = createPackVariant({
  'museums.db': "INSERT INTO museum_aliases VALUES ('old-met', 'wd-Q160236')",
  'catalogue.db': `INSERT INTO record_aliases VALUES ('old-bouquet', 'met-436525');
    INSERT INTO auction_sales VALUES ('met-436525', 10, 'GBP', '1900', 'Test', NULL),
      ('met-436525', 20, 'USD', '1950-06-01', 'Test', NULL)`,
});
const database = openNodeDatabase(DATABASE_FILE_NAMES.map((name) => path.join(directory, name)));

async function searchIds(text: string): Promise<string[]> {
  return (await searchRecords(database, text, 50)).map(({ id }) => id);
}

it('reads a record with its holding museum', async () => {
  expect(await getRecord(database, 'met-436525')).toMatchObject({
    title: 'Bouquet of Flowers in a Vase',
    accessionNumber: '1993.400.4',
    museumName: 'Metropolitan Museum of Art',
  });
});

it('returns null for an unknown record', async () => {
  expect(await getRecord(database, "x' OR '1'='1")).toBeNull();
});

it('resolves a previous record id', async () => {
  expect((await getRecord(database, 'old-bouquet'))?.id).toBe('met-436525');
});

it('resolves a previous museum id', async () => {
  expect((await getMuseum(database, 'old-met'))?.id).toBe('wd-Q160236');
});

it('lists a checklist in rank order', async () => {
  const checklist = await listChecklist(database, 'wd-Q160236');
  expect([checklist.length, checklist[0]?.recordId, checklist[19]?.rank]).toEqual([
    20,
    'met-436545',
    20,
  ]);
});

it('lists the most recent sale first', async () => {
  expect((await listSales(database, 'met-436525')).map(({ amount }) => amount)).toEqual([20, 10]);
});

it('has a larger image for a checklist work', async () => {
  const large = await readRecordImage(database, 'met-436525', 'large');
  const thumbnail = await readRecordImage(database, 'met-436525', 'thumbnail');
  expect(large!.length).toBeGreaterThan(thumbnail!.length * 4);
});

it('uses the thumbnail as the large image of any other work', async () => {
  const large = await readRecordImage(database, 'met-11321', 'large');
  expect(large).toEqual(await readRecordImage(database, 'met-11321', 'thumbnail'));
});

it.each([
  ['an unaccented artist and a title prefix', 'cezanne seat', ['met-437990']],
  ['an accession number', '1993.400.4', ['met-436525']],
  ['an apostrophe', 'shepherd’s', ['met-437344']],
  ['an unbalanced quote', '"Thanatopsis', ['met-10793']],
  ['operators as text', 'goya OR turner', []],
  ['a column filter as text', 'artist: goya', []],
  ['punctuation only', '*()', []],
])('searches %s', async (_, text, expectedIds) => {
  expect(await searchIds(text)).toEqual(expectedIds);
});

it('browses checklist works first for blank text', async () => {
  expect((await searchIds(' ')).slice(0, 2)).toEqual(['met-436545', 'met-436525']);
});
