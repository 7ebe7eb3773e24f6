import { compareAccessionNumber } from './accessionComparison';

it.each([
  ['Bequest, 1929 (29.100.5)', '29.100.5'],
  ['Bequest, 1929 29.100.5', '29.100.5'],
  ['29. 100. 5', '29.100.5'],
  ['29,100,5', '29.100.5'],
  ['29.1OO.5', '29.100.5'],
  ['SK A 2344', 'SK-A-2344'],
  ['RF 1977-12', 'RF 1977 12'],
  ['Purchase, 1920 (RF\n1668)', 'RF 1668'],
  ['Olio su tavola, inv. 223', '223'],
  ['Inv. 779', 'INV 779'],
])('matches "%s" with "%s"', (text, recordNumber) => {
  expect(compareAccessionNumber(text.split('\n'), recordNumber).status).toBe('match');
});

it.each([
  ['29.100.56', '29.100.5'],
  ['29.100.5', '29.100.56'],
  ['129.100.5', '29.100.5'],
  ['29.100. 56', '29.100'],
  ['29.100.5a', '29.100.5'],
  ['RF 1977 12', 'RF 1977'],
  ['Inv. no. 2230', '223'],
  ['SK-A-4', 'SK-A-5'],
])('grades "%s" as a mismatch for "%s"', (line, recordNumber) => {
  expect(compareAccessionNumber([line], recordNumber).status).toBe('mismatch');
});

it.each([
  ['Rogers Fund, 1929', '19.29'],
  ['1893–95', '1893.95'],
  ['73.2 x 93.4 cm', '73.2'],
  ['Gallery 223', '223'],
])('does not take "%s" for the number "%s"', (line, recordNumber) => {
  expect(compareAccessionNumber([line], recordNumber)).toEqual({
    status: 'absent',
    labelText: null,
  });
});

it("shows the label's number when the record has none", () => {
  expect(compareAccessionNumber(['Inv. 1950-F'], null)).toEqual({
    status: 'absent',
    labelText: '1950-F',
  });
});
