import { selectSummary } from './summary';

it('selects the requested language', () => {
  expect(selectSummary({ en: 'Museum', fr: 'Musée' }, 'fr')).toMatchObject({
    text: 'Musée',
    isFallback: false,
  });
});

it('falls back to English before other languages', () => {
  expect(selectSummary({ fr: 'Musée', en: 'Museum' }, 'de')).toMatchObject({
    text: 'Museum',
    isFallback: true,
  });
});

it('names the language of any other fallback', () => {
  expect(selectSummary({ ko: '박물관' }, 'en')?.languageName).toBe('한국어');
});

it('returns null without summaries', () => {
  expect(selectSummary({}, 'en')).toBeNull();
});
