import { hasLifeDates } from './dateComparison';
import { trimPunctuation } from './labelWords';
import { CREDIT_PATTERN, isProse, MEDIUM_PATTERN, NATIONALITY_PATTERN } from './vocabulary';

// When the record's title or artist is not on a label, these functions find the label's own from
// the layout, so that the user can see what it says instead. They never affect a status.

const MAX_TITLE_LINE_COUNT = 3;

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

/** The title is the first run of lines that are no other field: wrapped, or in two languages. */
export function findPrintedTitle(
  lines: string[],
  printedArtist: string | null,
  printedDate: string | null,
): string | null {
  if (printedArtist === null) return null;
  const titleLines: string[] = [];
  for (const line of lines) {
    const isArtistLine = line.includes(printedArtist) || printedArtist.includes(line);
    const [text = '', ...afterDate] = printedDate ? line.split(printedDate) : [line];
    const isTitleLine = !isArtistLine && !hasLifeDates(line) && isName(text);
    if (isTitleLine) titleLines.push(trimPunctuation(text));
    if (titleLines.length > 0 && (!isTitleLine || afterDate.length > 0)) break;
  }
  return titleLines.slice(0, MAX_TITLE_LINE_COUNT).join('\n') || null;
}
