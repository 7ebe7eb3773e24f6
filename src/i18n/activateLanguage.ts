// Hermes has neither Intl.Locale nor Intl.PluralRules. The order of these imports matters.
import '@formatjs/intl-getcanonicallocales/polyfill-force';
import '@formatjs/intl-locale/polyfill-force';
import '@formatjs/intl-pluralrules/polyfill-force';

import { i18n } from '@lingui/core';

import { resolveLanguage, type LanguageTag } from '../domain/languages';
import { CATALOGUE_LOADERS, PLURAL_RULE_LOADERS } from './catalogueLoaders';

/**
 * Dates and numbers follow the system's regional variant of `language` (en-GB, pt-BR) if
 * `systemLanguageTags` has one.
 */
export function activateLanguage(
  language: LanguageTag,
  systemLanguageTags: readonly string[],
): void {
  const [languageCode = language] = language.split('-');
  const regionalTags = systemLanguageTags.filter(
    (tag) => tag.startsWith(languageCode) && resolveLanguage([tag]) === language,
  );
  PLURAL_RULE_LOADERS[language]();
  i18n.loadAndActivate({
    locale: language,
    locales: [...regionalTags, language],
    messages: CATALOGUE_LOADERS[language]().messages,
  });
}
