import { findYearRanges } from './yearRanges';

function listYears(text: string): number[][] {
  return findYearRanges(text).map(({ firstYear, lastYear }) => [firstYear, lastYear]);
}

it.each([
  ['ca. 1883', 1883, 1883],
  ['c.1520', 1520, 1520],
  ['1893–95', 1893, 1895],
  ['1885–6', 1885, 1886],
  ['1899–02', 1899, 1902],
  ['1875/76', 1875, 1876],
  ['c. 1660 - c. 1665', 1660, 1665],
  ['1670s', 1670, 1679],
  ['1600s', 1600, 1699],
  ['17th century', 1600, 1699],
  ['Late 15th century', 1460, 1499],
  ['Early sixteenth century', 1500, 1539],
  ['Early 17th–mid-18th century', 1600, 1769],
  ['XVIIe siècle', 1600, 1699],
  ['17. Jahrhundert', 1600, 1699],
  ['sec. XV', 1400, 1499],
  ['100–500 CE', 100, 500],
  ['500–450 BCE', -500, -450],
])('reads "%s" as %d to %d', (text, firstYear, lastYear) => {
  expect(listYears(text)).toEqual([[firstYear, lastYear]]);
});

it('reads each date of a revised work', () => {
  expect(listYears('1868, reworked 1872–73')).toEqual([
    [1868, 1868],
    [1872, 1873],
  ]);
});

it.each(['1933.455', '29.1889', 'NG1314', 'SK-A-1718', '1200 x 1500 mm', 'nan'])(
  'finds no year in "%s"',
  (text) => {
    expect(listYears(text)).toEqual([]);
  },
);
