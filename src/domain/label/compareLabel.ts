import { compareAccessionNumber } from './accessionComparison';
import { findPrintedArtist, findPrintedTitle } from './captionFields';
import { compareDate } from './dateComparison';
import { joinWords, type LabelWord, splitIntoWords } from './labelWords';
import { compareArtist, compareTitle, type NameComparison } from './nameComparison';
import type {
  FieldComparison,
  LabelComparison,
  LabelField,
  LabelRecord,
  LabelStatus,
  TextLine,
  TextPass,
} from './types';

type Fields = LabelComparison['fields'];

/** A line below this confidence can confirm a date or number, but cannot contradict it. */
const MIN_NUMBER_CONFIDENCE = 0.75;
const MIN_LEGIBLE_CONFIDENCE = 0.5;
/** Below this, a line is the texture of the wall. */
const MIN_TEXT_CONFIDENCE = 0.25;
const MIN_LEGIBLE_LINE_COUNT = 2;
const MIN_LEGIBLE_LETTER_COUNT = 16;
const MIN_LEGIBLE_SHARE = 0.6;
/** Bounds the work on a photo of a wall text or a book page. */
const MAX_LINE_COUNT = 30;
const MAX_LINE_LENGTH = 160;
const STATUS_PRIORITY: LabelStatus[] = ['match', 'partial', 'mismatch', 'absent'];
const ABSENT: FieldComparison = { status: 'absent', labelText: null };

function cleanPass(pass: TextPass): TextPass {
  return pass
    .map(({ text, confidence }) => ({
      text: text.normalize('NFKC').replace(/\s+/g, ' ').trim().slice(0, MAX_LINE_LENGTH),
      confidence,
    }))
    .filter(({ text }) => /[\p{L}\p{N}]{2}/u.test(text));
}

function isLegibleLine(line: TextLine): boolean {
  return line.confidence >= MIN_LEGIBLE_CONFIDENCE && countLetters([line]) > 0;
}

/** Counts letters in words of three or more, which noise rarely forms. */
function countLetters(lines: TextLine[]): number {
  return lines.flatMap(({ text }) => text.match(/[\p{L}\p{M}]{3,}/gu) ?? []).join('').length;
}

function getLegibilityScore(pass: TextPass): number {
  return pass.reduce((sum, line) => sum + countLetters([line]) * line.confidence ** 2, 0);
}

function isLegible(pass: TextPass): boolean {
  const legibleLines = pass.filter(isLegibleLine);
  const letterCount = countLetters(legibleLines);
  return (
    legibleLines.length >= MIN_LEGIBLE_LINE_COUNT &&
    letterCount >= MIN_LEGIBLE_LETTER_COUNT &&
    letterCount >= MIN_LEGIBLE_SHARE * countLetters(pass)
  );
}

/** A title can contain years and numbers: "Madame Manet (Suzanne Leenhoff, 1829–1906)". */
function removeTitleNumbers(lines: string[], titleWords: LabelWord[]): string[] {
  return lines.map((line, lineIndex) =>
    titleWords
      .filter((word) => word.lineIndex === lineIndex && /\d/.test(word.text))
      .reduce((remainder, word) => remainder.replace(word.text, ''), line),
  );
}

function describeName(comparison: NameComparison, printedText: string | null): FieldComparison {
  const { status, words } = comparison;
  return { status, labelText: words.length > 0 ? joinWords(words) : printedText };
}

function comparePass(allLines: TextPass, record: LabelRecord): Fields {
  const pass = allLines
    .filter(({ confidence }) => confidence >= MIN_TEXT_CONFIDENCE)
    .slice(0, MAX_LINE_COUNT);
  const lines = pass.map(({ text }) => text);
  const words = splitIntoWords(lines);
  const title = compareTitle(words, record.titles);

  const captionLines = removeTitleNumbers(lines, title.status === 'match' ? title.words : []);
  const reliableLines = captionLines.filter(
    (_, lineIndex) => (pass[lineIndex]?.confidence ?? 0) >= MIN_NUMBER_CONFIDENCE,
  );
  const compareNumbers = (compareLines: (lines: string[]) => FieldComparison) => {
    const comparison = compareLines(captionLines);
    return comparison.status === 'match' ? comparison : compareLines(reliableLines);
  };
  const date = compareNumbers((candidates) => compareDate(candidates, record.date));
  const accession = compareNumbers((candidates) =>
    compareAccessionNumber(candidates, record.accessionNumber),
  );

  const legibleLines = pass.filter(isLegibleLine).map(({ text }) => text);
  const printedArtist = findPrintedArtist(legibleLines);
  const artist = record.artist
    ? describeName(compareArtist(words, record.artist), printedArtist)
    : { ...ABSENT, labelText: printedArtist };
  const printedTitle = findPrintedTitle(legibleLines, artist.labelText, date.labelText);
  return { title: describeName(title, printedTitle), artist, date, accession };
}

function selectBestComparison(fieldsByPass: Fields[], field: LabelField): FieldComparison {
  const comparisons = fieldsByPass.map((fields) => fields[field]);
  const [best = ABSENT] = STATUS_PRIORITY.flatMap((status) =>
    comparisons.filter((comparison) => comparison.status === status),
  );
  return best;
}

/** Compares a label's recognized text with a record. Returns null when it is unreadable. */
export function compareLabel(passes: TextPass[], record: LabelRecord): LabelComparison | null {
  const rankedPasses = passes
    .map(cleanPass)
    .map((pass) => ({ pass, score: getLegibilityScore(pass) }))
    .sort((first, second) => second.score - first.score)
    .map(({ pass }) => pass);
  const [bestPass = []] = rankedPasses;

  const fieldsByPass: Fields[] = [];
  for (const pass of rankedPasses) {
    const passFields = comparePass(pass, record);
    fieldsByPass.push(passFields);
    if (Object.values(passFields).every(({ status }) => status === 'match')) break;
  }
  const fields = {
    title: selectBestComparison(fieldsByPass, 'title'),
    artist: selectBestComparison(fieldsByPass, 'artist'),
    date: selectBestComparison(fieldsByPass, 'date'),
    accession: selectBestComparison(fieldsByPass, 'accession'),
  };

  // In a poor photo, a disagreement is more likely a misreading than another work.
  const statuses = Object.values(fields).map(({ status }) => status);
  const isConfirmed = statuses.includes('match') && !statuses.includes('mismatch');
  if (!isConfirmed && !isLegible(bestPass)) return null;
  const textLines = bestPass.filter(({ confidence }) => confidence >= MIN_TEXT_CONFIDENCE);
  return { rawText: textLines.map(({ text }) => text).join('\n'), fields };
}
