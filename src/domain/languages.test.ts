import { LANGUAGE_TAGS, resolveLanguage } from './languages';

it('supports 45 languages', () => {
  expect(LANGUAGE_TAGS).toHaveLength(45);
});

it.each([
  ['pt-BR', 'pt'],
  ['fil-PH', 'fil'],
  ['iw-IL', 'he'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
])('resolves %s to %s', (tag, expected) => {
  expect(resolveLanguage([tag])).toBe(expected);
});

it('skips an unsupported language for the next preference', () => {
  expect(resolveLanguage(['eu-ES', 'es-ES'])).toBe('es');
});

it('falls back to English', () => {
  expect(resolveLanguage(['eu-ES'])).toBe('en');
});
