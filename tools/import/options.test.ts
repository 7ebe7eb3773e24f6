import { parseOptions } from './options';

const ENVIRONMENT = { IMPORT_CONTACT: 'dev@example.com' };

it('requires a contact', () => {
  expect(() => parseOptions([], {})).toThrow('--contact or IMPORT_CONTACT is required');
});

it.each([
  ['--contact', 'me', '--contact "me" is not an ASCII email address or URL'],
  ['--source', 'louvre', '--source "louvre" is not one of met, aic, wikidata, museums, images'],
  ['--museum', 'Q1 }', '--museum "Q1 }" is not a Wikidata id'],
  ['--museum-count', '0', '--museum-count "0" is not a positive integer'],
])('rejects %s %s', (name, value, message) => {
  expect(() => parseOptions([name, value], ENVIRONMENT)).toThrow(message);
});

it("accepts a museum's id from museums.json", () => {
  expect(parseOptions(['--museum', 'wd-Q190804'], ENVIRONMENT).museumWikidataId).toBe('Q190804');
});
