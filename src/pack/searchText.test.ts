import { buildMatchQuery, foldSearchText } from './searchText';

it.each([
  ['Musée d’Orsay', 'musee d orsay'],
  ['Łódź Straße Ø', 'lodz strasse o'],
  ['İSTANBUL', 'istanbul'],
  ['ＭｏＭＡ', 'moma'],
  ['국립박물관', '국 립 박 물 관'],
  ['ガラス館', 'ガ ラ ス 館'],
  ['مَتحَف', 'متحف'],
  ['संग्रहालय', 'संग्रहालय'],
])('folds %s to %s', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

it('quotes every word of a query', () => {
  expect(buildMatchQuery('van" OR 박물관')).toBe('"van"* "or"* "박 물 관"*');
});

it('returns no query for text without a letter or digit', () => {
  expect(buildMatchQuery(' "*- ')).toBeNull();
});
