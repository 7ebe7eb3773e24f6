/** Inclusive years, negative before the common era, and their position in the parsed text. */
export interface YearRange {
  firstYear: number;
  lastYear: number;
  startIndex: number;
  endIndex: number;
}

type Years = Pick<YearRange, 'firstYear' | 'lastYear'>;

const RANGE_SEPARATOR = String.raw`\s*(?:\(\?\))?\s*(?:[-–—~/]+|to)\s*(?:ca?\.\s*)?`;
/** The lookarounds exclude accession numbers ("1933.455", "NG1314") and sizes ("1200 mm"). */
const YEAR_PATTERN = new RegExp(
  String.raw`(?<!\d[.,]?|[A-Z]-?)(1\d{3}|20\d{2})(['’]?s)?` +
    String.raw`(?:${RANGE_SEPARATOR}(\d{1,4})(s)?)?(?!\d|[.,]\d|\s*(?:[x×]\s*\d|[cm]m\b))`,
  'g',
);
const ERA_PATTERN = /(\d{1,4})(?:\s*[-–—/]\s*(\d{1,4}))?\s*(BCE?\b|B\.C\.|CE\b|AD\b|A\.D\.)/g;

const ORDINAL_NAMES = `tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth
  eighteenth nineteenth twentieth`.split(/\s+/);
const ROMAN_NUMERALS = 'x xi xii xiii xiv xv xvi xvii xviii xix xx xxi'.split(' ');
const FIRST_NAMED_CENTURY = 10;
const CENTURY = String.raw`\b(\d{1,2}|x[xvi]*|${ORDINAL_NAMES.join('|')})(?:st|nd|rd|th|ème|de|e|\.|°)?`;
const CENTURY_PART = String.raw`(?:(early|mid|late)[-–\s]+)?`;
const CENTURY_PATTERN = new RegExp(
  String.raw`${CENTURY_PART}(?:${CENTURY}\s*[-–/]\s*${CENTURY_PART})?${CENTURY}` +
    String.raw`[-\s]*(?:centur(?:y|ies)|si[eè]cle|secolo|jahrhundert|jh\b|eeuw|世紀|世纪)`,
  'gi',
);
const LEADING_CENTURY_PATTERN = /\b(?:secolo|sec\.|siglo|s[eé]culo)\s*(x[xvi]*)\b/gi;
/** First and last year within the century. */
const CENTURY_PARTS: Record<string, [number, number]> = {
  early: [0, 39],
  mid: [30, 69],
  late: [60, 99],
};

/** A longer span across a century ("1950-12") is not an abbreviated range. */
const MAX_ROLLOVER_YEARS = 20;

function expandLastYear(firstYear: number, digits: string): number {
  const modulus = 10 ** digits.length;
  const lastYear = firstYear - (firstYear % modulus) + Number(digits);
  if (lastYear >= firstYear) return lastYear;
  return lastYear + modulus - firstYear <= MAX_ROLLOVER_YEARS ? lastYear + modulus : firstYear;
}

function parseYears([, first, firstPlural, last, lastPlural]: RegExpMatchArray): Years {
  const firstYear = Number(first);
  const lastYear = last ? expandLastYear(firstYear, last) : firstYear;
  const isPeriod = Boolean(last ? lastPlural : firstPlural);
  if (!isPeriod) return { firstYear, lastYear };
  // "1600s" names a century, and "1670s" a decade.
  return { firstYear, lastYear: lastYear + (lastYear % 100 === 0 ? 99 : 9) };
}

function parseEra([, first, last, era]: RegExpMatchArray): Years {
  const sign = era?.startsWith('B') ? -1 : 1;
  return { firstYear: sign * Number(first), lastYear: sign * Number(last ?? first) };
}

function parseCentury(name = '', part = ''): Years {
  const key = name.toLowerCase();
  const namedIndex = Math.max(ORDINAL_NAMES.indexOf(key), ROMAN_NUMERALS.indexOf(key));
  const century = namedIndex >= 0 ? FIRST_NAMED_CENTURY + namedIndex : Number(key);
  const [firstOffset, lastOffset] = CENTURY_PARTS[part.toLowerCase()] ?? [0, 99];
  const baseYear = (century - 1) * 100;
  return { firstYear: baseYear + firstOffset, lastYear: baseYear + lastOffset };
}

function parseCenturies([, firstPart, first, lastPart, last]: RegExpMatchArray): Years {
  return {
    firstYear: parseCentury(first ?? last, firstPart).firstYear,
    lastYear: parseCentury(last, first ? lastPart : firstPart).lastYear,
  };
}

const PARSERS: [RegExp, (match: RegExpMatchArray) => Years][] = [
  [ERA_PATTERN, parseEra],
  [YEAR_PATTERN, parseYears],
  [CENTURY_PATTERN, parseCenturies],
  [LEADING_CENTURY_PATTERN, ([, name]) => parseCentury(name)],
];

/** Finds years, ranges ("1893–95"), decades and centuries, in reading order. */
export function findYearRanges(text: string): YearRange[] {
  const ranges: YearRange[] = [];
  for (const [pattern, parse] of PARSERS) {
    for (const match of text.matchAll(pattern)) {
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      const isParsed = ranges.some(
        (range) => range.startIndex < endIndex && startIndex < range.endIndex,
      );
      if (!isParsed) ranges.push({ ...parse(match), startIndex, endIndex });
    }
  }
  return ranges
    .filter(({ firstYear, lastYear }) => firstYear <= lastYear)
    .sort((first, second) => first.startIndex - second.startIndex);
}

export function hasOverlap(first: YearRange[], second: YearRange[], toleranceYears = 0): boolean {
  return first.some((a) =>
    second.some(
      (b) =>
        a.firstYear <= b.lastYear + toleranceYears && b.firstYear <= a.lastYear + toleranceYears,
    ),
  );
}
