import { LANGUAGE_TAGS, type LanguageTag } from '../../src/domain/languages';
import type { LocalizedText } from './types';

/** The codes of Wikidata labels and OpenStreetMap `name:` tags, in order of preference. */
const SOURCE_LANGUAGE_CODES: Partial<Record<LanguageTag, string[]>> = {
  en: ['en', 'en-gb', 'mul'],
  fil: ['fil', 'tl'],
  nb: ['nb', 'no'],
  pt: ['pt', 'pt-br'],
  sr: ['sr', 'sr-ec'],
  'zh-Hans': ['zh-hans', 'zh-cn', 'zh'],
  'zh-Hant': ['zh-hant', 'zh-tw', 'zh-hk', 'zh'],
};

/** Collapses whitespace. Sources mark missing text with null or with an empty string. */
export function cleanText(text: string | null | undefined): string | undefined {
  return text?.replace(/\s+/g, ' ').trim() || undefined;
}

/** A comparison key that ignores case, diacritics, spacing and punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Selects the app's languages from `labels`, whose keys are lower-case source codes. A label equal
 * to `defaultText` is omitted, because the app falls back to that text.
 */
export function selectLocalizedText(
  labels: Record<string, string>,
  defaultText: string,
): LocalizedText | undefined {
  const entries = LANGUAGE_TAGS.flatMap((tag) => {
    const codes = SOURCE_LANGUAGE_CODES[tag] ?? [tag];
    const label = cleanText(codes.map((code) => labels[code]).find(Boolean));
    return label && label !== defaultText ? [[tag, label] as const] : [];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
