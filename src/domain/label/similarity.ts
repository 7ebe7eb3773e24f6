import { distance } from 'fastest-levenshtein';

import type { LabelStatus } from './types';

export const MIN_MATCH_RATIO = 0.85;
export const MIN_PARTIAL_RATIO = 0.6;

/** Letters that Unicode does not decompose, then shapes that text recognition confuses. */
const EQUIVALENT_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'i',
  đ: 'd',
  ı: 'i',
  '&': 'and',
  rn: 'm',
  vv: 'w',
  l: 'i',
  '1': 'i',
  '0': 'o',
  '5': 's',
};
const EQUIVALENT_FORM_PATTERN = new RegExp(Object.keys(EQUIVALENT_FORMS).join('|'), 'g');

function removeNonLetters(text: string): string {
  // Normalization and Unicode classes are slow on Hermes, and most words need neither.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/[^a-z\d&]/g, '');
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}&]/gu, '');
}

/** Returns a comparison key without case, diacritics, spaces or punctuation. */
export function foldText(text: string): string {
  return removeNonLetters(text).replace(
    EQUIVALENT_FORM_PATTERN,
    (form) => EQUIVALENT_FORMS[form] ?? form,
  );
}

export function removeParentheticals(text: string): string {
  return text.replace(/\([^)]*\)|\[[^\]]*\]/g, ' ').trim();
}

/** Levenshtein similarity of two non-empty keys, from 0 to 1. */
export function getFuzzyRatio(firstKey: string, secondKey: string): number {
  return 1 - distance(firstKey, secondKey) / Math.max(firstKey.length, secondKey.length);
}

export function getRatioStatus(ratio: number): LabelStatus {
  if (ratio >= MIN_MATCH_RATIO) return 'match';
  return ratio >= MIN_PARTIAL_RATIO ? 'partial' : 'mismatch';
}
