import { findTranslationErrors } from './findTranslationErrors';

const PLURAL_SOURCE = '{count, plural, one {# work} other {# works}}';

it('accepts reordered placeholders', () => {
  expect(findTranslationErrors('{a} of {b}', '{b}中{a}', 'ja')).toEqual([]);
});

it('reports an empty translation', () => {
  expect(findTranslationErrors('Map', '', 'de')).toEqual(['translation is missing']);
});

it('reports a renamed placeholder', () => {
  expect(findTranslationErrors('At {name}', 'À {nom}', 'fr')).toEqual([
    'placeholders are [nom], expected [name]',
  ]);
});

it('reports a placeholder that an apostrophe escapes', () => {
  expect(findTranslationErrors('Of {name}', "D'{name}'", 'fr')).toEqual([
    'placeholders are [], expected [name]',
  ]);
});

it('reports unbalanced braces', () => {
  expect(findTranslationErrors('At {name}', 'Im {name', 'de')).toEqual([
    'translation is not valid ICU MessageFormat',
  ]);
});

it('reports a plural form that the language needs', () => {
  const translation = '{count, plural, one {# dzieło} few {# dzieła} other {# dzieła}}';
  expect(findTranslationErrors(PLURAL_SOURCE, translation, 'pl')).toEqual([
    'plural "count" has no "many" form',
  ]);
});
