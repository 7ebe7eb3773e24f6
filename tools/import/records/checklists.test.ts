import type { Painting } from '../types';
import { buildChecklists } from './checklists';

function createPaintings(fieldLists: Partial<Painting>[]): Painting[] {
  return fieldLists.map((fields, index) => ({
    id: `met-${index}`,
    source: 'met',
    title: 'Untitled',
    museumId: 'wd-Q1',
    sales: [],
    ...fields,
  }));
}

it('ranks by sitelinks, and counts a highlight flag as ten', () => {
  const paintings = createPaintings([
    {},
    { sitelinkCount: 9 },
    { isHighlight: true },
    { sitelinkCount: 11 },
  ]);
  expect(buildChecklists(paintings).map(({ recordId, rank }) => [recordId, rank])).toEqual([
    ['met-3', 1],
    ['met-2', 2],
    ['met-1', 3],
    ['met-0', 4],
  ]);
});

it('lists at most 20 works', () => {
  expect(buildChecklists(createPaintings(Array(21).fill({})))).toHaveLength(20);
});

it('has no checklist for a museum with three works', () => {
  expect(buildChecklists(createPaintings([{}, {}, {}]))).toEqual([]);
});
