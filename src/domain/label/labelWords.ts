import { foldText, getFuzzyRatio, MIN_PARTIAL_RATIO } from './similarity';
import { CONNECTIVE_PATTERN, DATE_QUALIFIER_PATTERN, isProse } from './vocabulary';

/** A phrase is a run of words between line breaks, punctuation or dates. */
export interface LabelWord {
  text: string;
  /** Empty for punctuation. */
  key: string;
  lineIndex: number;
  startsPhrase: boolean;
  endsPhrase: boolean;
  isParenthetical: boolean;
  isProse: boolean;
}

export interface WordWindow {
  words: LabelWord[];
  ratio: number;
}

/** Recognition reads a label's border as a character or two at either end of a line. */
const MAX_EDGE_NOISE_LENGTH = 2;

function isPhraseBreak(previousText: string, text: string): boolean {
  // A period after a short word marks an abbreviation such as "Mrs." or "St.".
  const isAfterPunctuation = /[,;:)\]/|•·、。]$|^[-–—]$|.{5}\.$/.test(previousText);
  const isBeforePunctuation = /^[([/|•·]|^[-–—]$/.test(text);
  const isDate = /^\d{2}/.test(text) || DATE_QUALIFIER_PATTERN.test(text);
  const isAfterCaption = /\d{4}$|^by$/.test(previousText);
  return isAfterPunctuation || isBeforePunctuation || isDate || isAfterCaption;
}

function isEdgeNoise(texts: string[]): boolean {
  return texts.join('').length <= MAX_EDGE_NOISE_LENGTH;
}

function continuesPreviousLine(texts: string[] | undefined): boolean {
  return CONNECTIVE_PATTERN.test(texts?.[0] ?? '');
}

export function splitIntoWords(lines: string[]): LabelWord[] {
  const textsByLine = lines.map((line) => line.split(/ |(?<=[,、。/])(?=\S)|(?=[(])/));
  return textsByLine.flatMap((texts, lineIndex) => {
    const isProseLine = isProse(lines[lineIndex] ?? '');
    const isWrapped = continuesPreviousLine(textsByLine[lineIndex + 1]);
    let isParenthetical = false;
    return texts.map((text, index) => {
      isParenthetical ||= text.startsWith('(');
      const word = {
        text,
        key: foldText(text),
        lineIndex,
        startsPhrase:
          isEdgeNoise(texts.slice(0, index)) || isPhraseBreak(texts[index - 1] ?? '', text),
        endsPhrase:
          (isEdgeNoise(texts.slice(index + 1)) && !isWrapped) ||
          isPhraseBreak(text, texts[index + 1] ?? ''),
        isParenthetical,
        isProse: isProseLine,
      };
      isParenthetical &&= !text.includes(')');
      return word;
    });
  });
}

export function joinWords(words: LabelWord[]): string {
  return trimPunctuation(words.map(({ text }) => text).join(' '));
}

export function trimPunctuation(text: string): string {
  return text.replace(/^[\s,;:|/_–—-]+|[\s,;:|/_(–—-]+$/g, '');
}

/**
 * Finds the run of words most similar to any of `keys`, or null below `minRatio`. With
 * `wholePhrases`, a run must start and end on phrase boundaries.
 */
export function findBestWindow(
  words: LabelWord[],
  keys: string[],
  { wholePhrases, minRatio = MIN_PARTIAL_RATIO }: { wholePhrases: boolean; minRatio?: number },
): WordWindow | null {
  const maxKeyLength = Math.max(...keys.map((key) => key.length)) / minRatio;
  let best: WordWindow | null = null;
  for (const [start, firstWord] of words.entries()) {
    if (firstWord.key === '' || (wholePhrases && !firstWord.startsPhrase)) continue;
    let windowKey = '';
    for (let end = start; windowKey.length <= maxKeyLength; end++) {
      const lastWord = words[end];
      if (!lastWord) break;
      windowKey += lastWord.key;
      if (wholePhrases && !lastWord.endsPhrase) continue;
      const ratio = getBestRatio(windowKey, keys, best?.ratio ?? minRatio);
      if (ratio >= minRatio && ratio > (best?.ratio ?? 0)) {
        best = { words: words.slice(start, end + 1), ratio };
      }
    }
  }
  return best;
}

function getBestRatio(windowKey: string, keys: string[], minRatio: number): number {
  let bestRatio = 0;
  for (const key of keys) {
    // The ratio of the lengths is an upper bound on the fuzzy ratio.
    const upperBound =
      Math.min(key.length, windowKey.length) / Math.max(key.length, windowKey.length);
    if (upperBound >= minRatio) bestRatio = Math.max(bestRatio, getFuzzyRatio(windowKey, key));
  }
  return bestRatio;
}

/** Extends `windowWords`, a run within `words`, to the phrase boundaries around it. */
export function extendToPhrase(words: LabelWord[], windowWords: LabelWord[]): LabelWord[] {
  let start = words.findIndex((word) => windowWords.includes(word));
  let end = start + windowWords.length - 1;
  while (words[start]?.startsPhrase === false) start -= 1;
  while (words[end]?.endsPhrase === false) end += 1;
  return words.slice(start, end + 1);
}
