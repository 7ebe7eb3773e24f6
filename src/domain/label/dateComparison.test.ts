import { compareDate } from './dateComparison';

it.each([
  ['1893–95', '1894', 'match'],
  ['1670s', 'ca. 1675', 'match'],
  ['17th century', '1642', 'match'],
  ['1480-1500 ca.', '1490', 'match'],
  ['1912–32', '1912–32', 'match'],
  ['l89O', '1890', 'match'],
  ['Saturday Afternoon, 18 75', '1875', 'match'],
  ['Oil on canvas, transferred from wood, ca. 1440', '1440', 'match'],
  ['ca. 1880', '1885', 'partial'],
  ['ca. 1880', '1886', 'mismatch'],
  ['1889', '1890', 'mismatch'],
])('grades "%s" against "%s" as %s', (line, recordDate, expectedStatus) => {
  expect(compareDate([line], recordDate).status).toBe(expectedStatus);
});

it.each([
  'Dutch, 1853–1890',
  'Vincent van Gogh (1853–1890)',
  'Vincent van Gogh (1853–90)',
  'Zundert 1853 – Auvers 1890',
  'Zundert 1853–1890 Auvers',
  'Paris 1850 - 1900',
  'born 1889',
  'Gift of Walter Annenberg, 1889',
  'Bequest of Mrs. H. O.\nHavemeyer, 1889',
  'Inv. 1889',
  '1889.132',
  'He moved to the asylum in 1889 and painted from its window',
])('does not read "%s" as the date of the work', (text) => {
  expect(compareDate(text.split('\n'), '1889')).toEqual({ status: 'absent', labelText: null });
});

it('reads the date that follows life dates on one line', () => {
  expect(compareDate(['Van Gogh (1853–1890), Irises, 1861'], '1889')).toEqual({
    status: 'mismatch',
    labelText: '1861',
  });
});

it("keeps the date's qualifiers", () => {
  expect(compareDate(['Irises, probably ca. 1650–55'], '1652').labelText).toBe(
    'probably ca. 1650–55',
  );
});

it('is absent when the record has no date', () => {
  expect(compareDate(['1889'], null)).toEqual({ status: 'absent', labelText: '1889' });
});
