import { createDirectory } from '../../test/support/exportDirectory';
import { type ExportError, type Exports, readExports } from './readExports';

const MUSEUM = { id: '1', name: 'Sample Gallery', lat: 48.1, lon: 11.5 };
const RECORD = { id: '7', title: 'Landscape', museumId: '1', source: 'met', imageFile: 'a.jpg' };
const SALE = { recordId: '7', amount: 5, currency: 'GBP', saleDate: '1900', sourceName: 'Test' };

function readFiles(files: Record<string, unknown>): Exports {
  const defaultFiles = { 'museums.json': [MUSEUM], 'records.json': [RECORD], 'a.jpg': 'image' };
  return readExports(createDirectory({ ...defaultFiles, ...files }));
}

function listProblems(files: Record<string, unknown>): string[] {
  try {
    readFiles(files);
    return [];
  } catch (error) {
    return (error as ExportError).problems;
  }
}

it.each([
  ['a byte-order mark', `\ufeff${JSON.stringify([MUSEUM])}`],
  ['a numeric id', [{ ...MUSEUM, id: 1 }]],
  ['coordinates as strings', [{ ...MUSEUM, lat: ' 48.1', lon: '+11.50' }]],
  ['null and blank fields', [{ ...MUSEUM, website: null, address: ' ', center: null }]],
  ['an elements wrapper', { version: 0.6, elements: [MUSEUM] }],
  ['a center', [{ id: '1', name: 'Sample Gallery', lat: null, center: { lat: 48.1, lon: 11.5 } }]],
  ['an unknown field', [{ ...MUSEUM, visitors: [1] }]],
])('reads museums with %s', (_, museums) => {
  expect(readFiles({ 'museums.json': museums }).museums).toMatchObject([MUSEUM]);
});

it('reads the tags of an Overpass element and includes its type in the id', () => {
  const element = { type: 'way', id: 1, center: { lat: 0, lon: 0 }, tags: { name: 'Hall' } };
  const { museums } = readFiles({ 'museums.json': { elements: [MUSEUM, element] } });
  expect(museums[1]).toMatchObject({ id: 'osm-way-1', name: 'Hall', lat: 0, lon: 0 });
});

it('reads a date of "nan" as absent', () => {
  const { records } = readFiles({ 'records.json': [{ ...RECORD, date: 'nan' }] });
  expect(records).toEqual([RECORD]);
});

it('reads a sale timestamp as its date', () => {
  const { sales } = readFiles({
    'auction-sales.json': [{ ...SALE, saleDate: '1987-03-30T00:00:00Z' }],
  });
  expect(sales[0]?.saleDate).toBe('1987-03-30');
});

it.each<[string, Record<string, unknown>]>([
  ['museums.json[0].lat must be at most 90 (was 91)', { 'museums.json': [{ ...MUSEUM, lat: 91 }] }],
  ['museums.json[0].name is missing', { 'museums.json': [{ ...MUSEUM, name: '' }] }],
  [
    'museums.json[0].lon is missing, and so is center',
    { 'museums.json': [{ ...MUSEUM, lon: null }] },
  ],
  ['museums.json[1].id "1" is also at museums.json[0]', { 'museums.json': [MUSEUM, MUSEUM] }],
  ['museums.json[1] must be an object (was null)', { 'museums.json': [MUSEUM, null] }],
  [
    'museums.json[0].lat must be a number with a decimal point and no group separators (was "48,1")',
    { 'museums.json': [{ ...MUSEUM, lat: '48,1' }] },
  ],
  [
    'museums.json is an incomplete Overpass response: runtime error: Query timed out',
    { 'museums.json': { elements: [], remark: 'runtime error: Query timed out' } },
  ],
  ['records.json has no rows', { 'records.json': [] }],
  [
    'records.json[0].museumId "2" is not in museums.json',
    { 'records.json': [{ ...RECORD, museumId: 2 }] },
  ],
  [
    'records.json[0].imageFile "b.jpg" is not a file',
    { 'records.json': [{ ...RECORD, imageFile: 'b.jpg' }] },
  ],
  [
    'records.json[0].accessionNumber must be a string, because a number loses trailing zeros (was 1993.2)',
    { 'records.json': [{ ...RECORD, accessionNumber: 1993.2 }] },
  ],
  [
    'checklists.json[0].recordId "8" is not in records.json',
    { 'checklists.json': [{ museumId: '1', recordId: '8', rank: 1 }] },
  ],
  [
    'auction-sales.json[0].saleDate must be a date in the form YYYY, YYYY-MM or YYYY-MM-DD (was "1900-02-30")',
    { 'auction-sales.json': [{ ...SALE, saleDate: '1900-02-30' }] },
  ],
])('reports %s', (expected, files) => {
  expect(listProblems(files)).toEqual([expected]);
});

it('reports the problems of every file in one run', () => {
  const problems = listProblems({
    'museums.json': [{ ...MUSEUM, lat: 91, lon: 181 }],
    'records.json': [{ ...RECORD, title: null }],
    'auction-sales.json': '[{',
  });
  expect(problems).toHaveLength(4);
});

it('refuses text that is not UTF-8', () => {
  const bytes = Buffer.from(JSON.stringify([{ ...MUSEUM, name: 'Musée' }]), 'latin1');
  expect(listProblems({ 'museums.json': bytes })[0]).toContain(
    'museums.json cannot be read as UTF-8',
  );
});
