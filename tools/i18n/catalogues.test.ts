import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';

import { LANGUAGE_TAGS } from '../../src/domain/languages';
import { findTranslationErrors } from './findTranslationErrors';

function readCatalogue(language) {
  const filename = path.join(__dirname, `../../src/i18n/locales/${language}.po`);
  return formatter().parse(readFileSync(filename, 'utf8'), {
    locale: language,
    sourceLocale: 'en',
    filename,
  });
}

it.each(LANGUAGE_TAGS)('%s translates every message with its placeholders', async (language) => {
  const catalogue = await readCatalogue(language);
  const errors = Object.entries(await readCatalogue('en')).flatMap(
    ([id, { translation: source }]) =>
      findTranslationErrors(source, catalogue[id]?.translation ?? '', language).map(
        (error) => `"${source}": ${error}`,
      ),
  );
  expect(errors).toEqual([]);
});
