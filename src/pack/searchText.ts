/** The tokenizer of every FTS5 table. It splits on ASCII spaces, as `foldSearchText` requires. */
export const FTS_TOKENIZER = 'ascii';

const MAX_QUERY_TERM_COUNT = 16;

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, whose compounds contain no spaces. */
const UNSPACED_CHARACTER =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{2ffff}]/gu;

const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns lower-case, unaccented tokens separated by single spaces. Index this text. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTER, ' $& ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Returns an FTS5 MATCH expression that requires every word of `text` as a prefix phrase, or null
 * when `text` has no letter or digit. Folding removes quotes, so operators remain plain text.
 */
export function buildMatchQuery(text: string): string | null {
  const phrases = text.split(/\s+/).map(foldSearchText).filter(Boolean);
  if (phrases.length === 0) return null;
  return phrases
    .slice(0, MAX_QUERY_TERM_COUNT)
    .map((phrase) => `"${phrase}"*`)
    .join(' ');
}
