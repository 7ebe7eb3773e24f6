import { ACCESSION_MARKER_PATTERN } from './accessionComparison';
import type { FieldComparison } from './types';
import {
  APPROXIMATION_PATTERN,
  CREDIT_PATTERN,
  DATE_QUALIFIER_PATTERN,
  isProse,
  LIFE_EVENT_PATTERN,
  MEDIUM_PATTERN,
  NATIONALITY_PATTERN,
} from './vocabulary';
import { findYearRanges, hasOverlap, type YearRange } from './yearRanges';

const APPROXIMATION_TOLERANCE_YEARS = 5;
const MIN_LIFE_SPAN_YEARS = 20;
const DIGITS_BY_LOOKALIKE: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5' };

/** Restores a year that recognition split ("18 75") or read with letters ("l89O"). */
function repairYears(line: string): string {
  return line
    .replace(/(?<=^|[a-z,.] )(1[2-9]) (\d\d)\b|(?<=^|[a-z,.] )(1[2-9]\d) (\d)\b(?!\/)/g, '$1$2$3$4')
    .replace(/\b[1Il][\dOoIlS]{3}(?=s?\b)/g, replaceLookalikes);
}

function replaceLookalikes(word: string): string {
  const hasTwoDigits = /\d.*\d/.test(word);
  return hasTwoDigits ? word.replace(/\D/g, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? '') : word;
}

function isLifeSpan(line: string, ranges: YearRange[], recordRanges: YearRange[]): boolean {
  const firstRange = ranges[0];
  const lastRange = ranges.at(-1);
  if (!firstRange || !lastRange) return false;
  const { firstYear } = firstRange;
  const { lastYear } = lastRange;
  if (NATIONALITY_PATTERN.test(line)) return true;
  if (lastYear - firstYear < MIN_LIFE_SPAN_YEARS) return false;
  // A decade or century is never a life span, and neither is a work that was revised later.
  if (!/\d{4}\D+\d{4}|\d{4}\W+\d{2}\b/.test(line) || /re(?:work|touch)|added/i.test(line)) {
    return false;
  }
  if (recordRanges[0]?.firstYear === firstYear && recordRanges.at(-1)?.lastYear === lastYear) {
    return false;
  }
  // Curators date a work to round years, and print them without a place or parentheses.
  const isEstimate = firstYear % 5 === 0 && lastYear % 5 === 0;
  const hasLifeContext = /(?:\(|[A-Z][a-z]+ )(?:ca?\. ?)?\d{4}/.test(line);
  return !isEstimate || hasLifeContext;
}

/** A clause is a line, or a parenthesis or semicolon-separated part of one. */
function splitClauses(line: string): string[] {
  return line.split(/(?=\([^?])|(?<=[^?]\))|;(?= [A-Z])/);
}

export function hasLifeDates(line: string, recordRanges: YearRange[] = []): boolean {
  return splitClauses(line).some((clause) => {
    const ranges = findYearRanges(clause);
    return (
      ranges.length > 0 &&
      (LIFE_EVENT_PATTERN.test(clause) || isLifeSpan(clause, ranges, recordRanges))
    );
  });
}

/** Cuts a line at its credit or accession number, whose years do not date the work. */
function removeProvenance(line: string, previousLine: string): string {
  const isWrappedCredit = CREDIT_PATTERN.test(previousLine) && !/\d\W*$/.test(previousLine);
  if (isWrappedCredit && !MEDIUM_PATTERN.test(line)) return '';
  const cutIndexes = [CREDIT_PATTERN, ACCESSION_MARKER_PATTERN, /\b(?:RF|MI|NG|GG) \d/]
    .map((pattern) => line.search(pattern))
    .filter((index) => index >= 0);
  return line.slice(0, Math.min(line.length, ...cutIndexes));
}

function isNarrative(clause: string): boolean {
  return (
    isProse(clause) && /\b(?:in|until|from|since) \d{4}|\d{4},? [a-z]+ [a-z]+ [a-z]/.test(clause)
  );
}

/** The years of `clause` with the qualifiers before them: "probably ca. 1650–55". */
function extractDateText(clause: string, ranges: YearRange[]): string {
  const startIndex = ranges[0]?.startIndex ?? 0;
  const qualifiers = /(?:[a-z]+[.-]? ?){1,3}$/i.exec(clause.slice(0, startIndex))?.[0] ?? '';
  const words = qualifiers.split(/(?<= )/);
  let prefix = '';
  while (DATE_QUALIFIER_PATTERN.test(words.at(-1)?.trim() ?? '')) prefix = words.pop() + prefix;
  const suffix = /^ ?(?:ca?\.|circa)/.exec(clause.slice(ranges.at(-1)?.endIndex))?.[0] ?? '';
  return prefix + clause.slice(startIndex, ranges.at(-1)?.endIndex) + suffix;
}

/** A label dates the work before it describes it, so the first remaining date is the work's. */
function findWorkDate(lines: string[], recordRanges: YearRange[]): string | null {
  for (const [lineIndex, line] of lines.entries()) {
    const caption = removeProvenance(repairYears(line), lines[lineIndex - 1] ?? '');
    for (const clause of splitClauses(caption)) {
      const ranges = findYearRanges(clause);
      if (ranges.length > 0 && !hasLifeDates(clause, recordRanges) && !isNarrative(clause)) {
        return extractDateText(clause, ranges);
      }
    }
  }
  return null;
}

function isApproximate(date: string): boolean {
  return APPROXIMATION_PATTERN.test(date) || date.includes('?');
}

/** Overlapping years match. A near miss is partial when either date is approximate. */
export function compareDate(lines: string[], recordDate: string | null): FieldComparison {
  const recordRanges = findYearRanges(recordDate ?? '');
  const labelText = findWorkDate(lines, recordRanges);
  if (labelText === null || recordRanges.length === 0) return { status: 'absent', labelText };

  const labelRanges = findYearRanges(labelText);
  if (hasOverlap(labelRanges, recordRanges)) return { status: 'match', labelText };
  const isNear =
    isApproximate(`${labelText} ${recordDate}`) &&
    hasOverlap(labelRanges, recordRanges, APPROXIMATION_TOLERANCE_YEARS);
  return { status: isNear ? 'partial' : 'mismatch', labelText };
}
