import { parseProvenanceSales } from './provenanceSales';

it.each([
  ['London, May 1, 1900, lot 3, to Agnew as agent for Frick, for £10', 10, 'GBP', '1900-05-01'],
  ['Drouot, Paris, Feb. 1–2, 1897, lot 79, to Lenoir, for 9,000 francs', 9000, 'FRF', '1897-02-01'],
  ['Drouot, Paris, April 17, 1826, no. 16, for Fr 400 [a note; 1900]', 400, 'FRF', '1826-04-17'],
  ['London, 10 May 1833, no. 70, for 1,155 gns. to Smith', 1212.75, 'GBP', '1833-05-10'],
  ['London, December 9, 1911, no. 14, for £220 10s.; his heirs', 220.5, 'GBP', '1911-12-09'],
  [
    'Anderson, New York, May 2, 1927, lot no. 1, for $1800. Given, 1930.',
    1800,
    'USD',
    '1927-05-02',
  ],
])('reads "%s"', (text, amount, currency, saleDate) => {
  expect(parseProvenanceSales(text)).toEqual([{ amount, currency, saleDate }]);
});

it.each([
  ['a private sale', 'sold to a dealer, Paris, Feb. 28, 1873, for 400 francs'],
  ['an uncertain sale', 'possibly London, May 1, 1900, lot 3, for £10'],
  ['an unsold lot', 'London, May 1, 1900, lot 3, bought in for £10'],
  ['a price for two works', 'London, May 1, 1900, lot 3, with its pendant for £10'],
  ['alternative prices', 'New York, May 1, 1900, lot 3, for $36,000 or $35,000'],
  ['francs outside Paris', 'Fischer, Lucerne, May 1, 1939, lot 3, for 900 francs'],
  ['a price with pence', 'London, May 1, 1900, lot 3, for £10 4s. 6d.'],
  ['the price of a later sale', 'London, May 1, 1900, lot 3. Sold by Agnew for £10'],
  ['a sale inside a citation', 'Agnew [see London, May 1, 1900, lot 3, for £10].'],
])('ignores %s', (_description, text) => {
  expect(parseProvenanceSales(text)).toEqual([]);
});
