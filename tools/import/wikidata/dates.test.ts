import { formatInception, formatSaleDate } from './dates';

it.each([
  [{ time: '1889-06-01', precision: '10' }, '1889'],
  [{ time: '1665-01-01', precision: '9', circumstances: 'Q5727902' }, 'c. 1665'],
  [{ time: '1675-01-01', precision: '8' }, '1670s'],
  [{ time: '1500-01-01', precision: '8', earliest: '1503', latest: '1506' }, '1503–1506'],
  [{ time: '1700-01-01', precision: '7' }, '17th century'],
  [{ time: '0150-01-01', precision: '7' }, '2nd century'],
  [{ time: '1500-01-01', precision: '6' }, undefined],
  [{ time: '-0300-01-01', precision: '9' }, undefined],
])('formats the inception %j as %s', (row, expected) => {
  expect(formatInception(row)).toBe(expected);
});

it.each([
  ['11', '1990-05-15'],
  ['10', '1990-05'],
  ['9', '1990'],
  ['8', undefined],
])('formats a sale date of precision %s as %s', (precision, expected) => {
  expect(formatSaleDate({ time: '1990-05-15T00:00:00Z', precision })).toBe(expected);
});
