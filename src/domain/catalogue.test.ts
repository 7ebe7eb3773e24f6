import { getRecordTitle } from './catalogue';

const RECORD = { title: 'Sunflowers', localizedTitles: { pt: 'Girassóis', 'zh-hant': '向日葵' } };

it.each([
  ['pt-BR', 'Girassóis'],
  ['zh-Hant', '向日葵'],
  ['de', 'Sunflowers'],
])('gives the title for %s as %s', (language, expected) => {
  expect(getRecordTitle(RECORD, language)).toBe(expected);
});
