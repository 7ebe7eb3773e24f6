import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import PO from 'pofile';

import { PERMISSION_PROMPTS } from '../src/i18n/permissionPrompts';

type InfoPlistStrings = Record<string, string>;

function readCatalogue(cataloguePath: string): Map<string, string> {
  if (!existsSync(cataloguePath)) return new Map();
  const { items } = PO.parse(readFileSync(cataloguePath, 'utf8'));
  return new Map(items.map((item) => [item.msgid, item.msgstr[0] ?? '']));
}

/** Prebuild writes each value between double quotes without escaping it. */
function escapeStringsValue(value: string): string {
  return value.replace(/["\\]/g, '\\$&');
}

/** Returns the `locales` field of the app config. A missing translation falls back to English. */
export function readPermissionTranslations(
  catalogueDirectory: string,
  languageTags: readonly string[],
): Record<string, { ios: InfoPlistStrings }> {
  const locales: Record<string, { ios: InfoPlistStrings }> = {};
  for (const languageTag of languageTags) {
    const translations = readCatalogue(path.join(catalogueDirectory, `${languageTag}.po`));
    const strings: InfoPlistStrings = {};
    for (const [infoPlistKey, { id }] of Object.entries(PERMISSION_PROMPTS)) {
      strings[infoPlistKey] = escapeStringsValue(translations.get(id) || id);
    }
    locales[languageTag] = { ios: strings };
  }
  return locales;
}
