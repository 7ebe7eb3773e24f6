import { hasLifeDates } from './dateComparison';
import { trimPunctuation } from './labelWords';
import { CREDIT_PATTERN, isProse, MEDIUM_PATTERN, NATIONALITY_PATTERN } from './vocabulary';

// When the record's title or artist is not on a label, these functions find the label's own from
// the layout, so that the user can see what it says instead. They never affect a status.

function isName(text: string): boolean {
  return (
    /\p{L}{3}/u.test(text) &&
    !MEDIUM_PATTERN.test(text) &&
    !CREDIT_PATTERN.test(text) &&
    !isProse(text)
  );
}

/** The name is on the line of the life dates, or on the line above. */
export function findPrintedArtist(lines: string[]): string | null {
  const lineIndex = lines.findIndex((line) => hasLifeDates(line));
  const leadingText = /^([^(\d]+)\(/.exec(lines[lineIndex] ?? '')?.[1] ?? '';
  const isOnSameLine = isName(leadingText) && !NATIONALITY_PATTERN.test(leadingText);
  const name = isOnSameLine ? leadingText : (lines[lineIndex - 1] ?? '');
  return isName(name) ? trimPunctuation(name) : null;
}

/** The title is the first line that is no other field. */
export function findPrintedTitle(
  lines: string[],
  printedArtist: string | null,
  printedDate: string | null,
): string | null {
  if (printedArtist === null) return null;
  const titles = lines
    .filter((line) => !line.includes(printedArtist) && !hasLifeDates(line))
    .map((line) => trimPunctuation(printedDate ? (line.split(printedDate)[0] ?? '') : line));
  return titles.find(isName) ?? null;
}
