import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

import { LANGUAGE_TAGS } from './src/domain/languages';

export default defineConfig({
  sourceLocale: 'en',
  locales: LANGUAGE_TAGS,
  fallbackLocales: { default: 'en' },
  catalogs: [
    {
      path: '<rootDir>/src/i18n/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*'],
    },
  ],
  format: formatter({ origins: false }),
  compileNamespace: 'json',
});
