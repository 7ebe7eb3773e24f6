import type { Exports, LocatedMuseumRow } from '../exports/readExports';
import type { RecordExportRow } from '../exports/rows';
import { type Catalogue, prepareCatalogue } from './prepareCatalogue';

function createMuseum(id: string, fields: Partial<LocatedMuseumRow> = {}): LocatedMuseumRow {
  return { id, name: id, lat: 0, lon: 0, ...fields };
}

function createRecord(id: string, museumId: string): RecordExportRow {
  return { id, museumId, title: id, source: 'met', imageFile: 'a.jpg' };
}

function prepare(museums: LocatedMuseumRow[], rows: Partial<Exports> = {}): Catalogue {
  return prepareCatalogue({ museums, records: [], checklistItems: [], sales: [], ...rows });
}

function createChecklist(museumId: string, recordIds: string): Exports['checklistItems'] {
  return [...recordIds].map((recordId, index) => ({ museumId, recordId, rank: index + 1 }));
}

const PARENT_AND_WING = [createMuseum('wing', { parentMuseumId: 'main' }), createMuseum('main')];

it('merges a wing into its parent', () => {
  const { museums, museumAliases } = prepare(PARENT_AND_WING);
  expect([museums.map(({ id }) => id), [...museumAliases]]).toEqual([['main'], [['wing', 'main']]]);
});

it('moves the records of a wing to its parent', () => {
  const { records } = prepare(PARENT_AND_WING, { records: [createRecord('r', 'wing')] });
  expect(records[0]?.museumId).toBe('main');
});

it('keeps the id that has records when rows share a wikidataId', () => {
  const rows = [createMuseum('a', { wikidataId: 'Q1' }), createMuseum('b', { wikidataId: 'Q1' })];
  const { museums } = prepare(rows, { records: [createRecord('r', 'b')] });
  expect(museums.map(({ id }) => id)).toEqual(['b']);
});

it('fills missing fields from a duplicate at the same site', () => {
  const duplicate = createMuseum('b', { wikidataId: 'Q1', opening_hours: '24/7' });
  expect(prepare([createMuseum('a', { wikidataId: 'Q1' }), duplicate]).museums[0]?.hours).toBe(
    '24/7',
  );
});

it('does not give a parent the hours of its wing', () => {
  const wing = createMuseum('wing', { parentMuseumId: 'main', opening_hours: '24/7' });
  expect(prepare([wing, createMuseum('main')]).museums[0]?.hours).toBeNull();
});

it.each([
  ['extends the radius over a wing 111 m away', 0.001, 261],
  ['keeps the radius for a branch 11 km away', 0.1, 150],
])('%s', (_, lat, expectedRadiusM) => {
  const wing = createMuseum('wing', { parentMuseumId: 'main', lat });
  expect(prepare([wing, createMuseum('main')]).museums[0]?.radiusM).toBe(expectedRadiusM);
});

it('never merges on distance alone', () => {
  expect(prepare([createMuseum('a'), createMuseum('b')]).museums).toHaveLength(2);
});

it('merges a cycle of parents into one museum', () => {
  const rows = [
    createMuseum('a', { parentMuseumId: 'b' }),
    createMuseum('b', { parentMuseumId: 'a' }),
  ];
  expect(prepare(rows).museums).toHaveLength(1);
});

it('passes the previousIds of a merged row to its parent', () => {
  const wing = createMuseum('wing', { parentMuseumId: 'main', previousIds: ['old'] });
  expect(prepare([wing, createMuseum('main')]).museumAliases.get('old')).toBe('main');
});

it('ignores a previous id that is still in use', () => {
  const rows = [createMuseum('a', { previousIds: ['b'] }), createMuseum('b')];
  expect(prepare(rows).museumAliases.size).toBe(0);
});

it('joins the checklists of merged rows without repeating a work', () => {
  const checklistItems = [...createChecklist('main', 'abc'), ...createChecklist('wing', 'ad')];
  const { checklists } = prepare(PARENT_AND_WING, { checklistItems });
  expect(checklists.get('main')).toEqual(['a', 'b', 'd', 'c']);
});

it('drops a checklist of three works with a warning', () => {
  const catalogue = prepare([createMuseum('a')], { checklistItems: createChecklist('a', 'xyz') });
  expect([catalogue.museums[0]?.hasChecklist, catalogue.warnings.length]).toEqual([false, 1]);
});
