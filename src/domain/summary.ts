import { findLocalizedText, type LocalizedText } from './catalogue';
import { LANGUAGE_NAMES } from './languages';

export interface Summary {
  text: string;
  /** BCP 47 tag. */
  language: string;
  /** The language's own name, or its tag if the app does not know the name. */
  languageName: string;
  /** True when `language` is not the requested one. */
  isFallback: boolean;
}

/** The summary in `language`, or else in English, or else in the first language that has one. */
export function selectSummary(summaries: LocalizedText, language: string): Summary | null {
  for (const candidate of [language, 'en', ...Object.keys(summaries)]) {
    const text = findLocalizedText(summaries, candidate);
    if (!text) continue;
    const languageName = findLocalizedText(LANGUAGE_NAMES, candidate) ?? candidate;
    return { text, language: candidate, languageName, isFallback: candidate !== language };
  }
  return null;
}
