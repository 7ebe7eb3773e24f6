import type { FieldComparison } from './types';

/** Introduces a number: "Inv. no.", "Accession number:", "Inventario". */
export const ACCESSION_MARKER_PATTERN =
  /\b(?:[il]nv(?:entory|entaire|entario|entar)?|acc(?:ession)?|obj(?:ect)?(?=\W*n))(?![a-z])\W*(?:(?:number|num|n[or°º]?)(?![a-z])\W*)?(?=[A-Z]{0,4}[ .-]{0,2}[A-Z]?-?\d)/i;

/** "29.100.5a", "SK-A-2344", "RF 1977 12", "NG6350", "s0047V1962". */
const NUMBER_SHAPE_PATTERN =
  /\b(?:\d+(?:\.(?:\d+|[A-Z]{2}(?=\.)))+[a-z]{0,2}|[A-Z]{1,4}(?:-[A-Z]-\d+|-?\d{2,})(?:[.-]\d+)*|(?:RF|MI|NG|GG|KM|RCIN) \d+(?:[ .-]\d+)*|[a-z]\d{4}[A-Z]\d{4})\b/;

const SIZE_PATTERN =
  /(?:\d[\d.,/ ]*(?:(?:in\.?|[cm]m) ?)?[x×+*] ?)*\d[\d.,/ ]*(?:in\b|[cme]m\b)|\d[\d.,]* ?[x×] ?\d[\d.,]*/g;
/** A number that wraps after its prefix or inside its parentheses: "(RF" and "1668)". */
const WRAPPED_PREFIX_PATTERN = /(\([A-Z]{2,4}[ \d.A-Z-]*|\b(?:Inv|no)\.|-[A-Z]-)\n(?=[\dA-Z])/g;
const DATE_PATTERN = /^(?:1\d{3}|20\d{2})(?:[-–—/]\d{1,4}|s)?\W*$/;
const MAX_TOKEN_COUNT = 5;

/** Strips spaces and punctuation, and merges the letters that recognition reads for digits. */
function createKey(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/S/g, '5');
}

/** Whether two adjacent tokens are parts of one number: "29.100." and "5", "1977" and "12". */
function isSameNumber(first = '', second = ''): boolean {
  const isYearAndNumber = DATE_PATTERN.test(first) && /^\d+[.,]\d/.test(second);
  return /\d[.-]?$/.test(first) && /^[.-]?\d/.test(second) && !isYearAndNumber;
}

function findRecordNumber(line: string, recordKey: string): string | null {
  const tokens = line.split(/ |(?=[([])|(?<=[a-z]{2}[.:,])(?=\d)/i).filter(createKey);
  for (let start = 0; start < tokens.length; start++) {
    for (let end = start + 1; end <= Math.min(tokens.length, start + MAX_TOKEN_COUNT); end++) {
      const text = tokens.slice(start, end).join(' ');
      if (createKey(text) !== recordKey) continue;
      const isFragment =
        isSameNumber(tokens[start - 1], tokens[start]) ||
        isSameNumber(tokens[end - 1], tokens[end]);
      const number = text.replace(/^\W+|\W+$/g, '');
      // Without its punctuation, "19.29" is a year and "22.3" is any other number.
      const isAmbiguous = DATE_PATTERN.test(number) || /^\d{1,4}$/.test(number);
      const isIntroduced = findIntroducedNumber(line) === number;
      if (!isFragment && (!isAmbiguous || isIntroduced)) return number;
    }
  }
  return null;
}

function findIntroducedNumber(line: string): string | null {
  const marker = ACCESSION_MARKER_PATTERN.exec(line);
  if (!marker) return null;
  const remainder = line.slice(marker.index + marker[0].length);
  return /^.*?\d\w*(?:[ .-]+\w*\d\w*|-[A-Z]\b)*/.exec(remainder)?.[0] ?? null;
}

function findAnyNumber(line: string): string | null {
  return findIntroducedNumber(line) ?? NUMBER_SHAPE_PATTERN.exec(line)?.[0] ?? null;
}

/** Exact and on whole tokens: "29.100.5" is not "29.100.56". */
export function compareAccessionNumber(
  lines: string[],
  recordNumber: string | null,
): FieldComparison {
  const recordKey = createKey(recordNumber ?? '');
  const captions = lines
    .join('\n')
    .replace(WRAPPED_PREFIX_PATTERN, '$1 ')
    .split('\n')
    .map((line) => line.replace(SIZE_PATTERN, ' '));
  if (recordKey !== '') {
    const labelText = captions.map((line) => findRecordNumber(line, recordKey)).find(Boolean);
    if (labelText) return { status: 'match', labelText };
  }
  // Labels print the number last.
  const labelText = captions.map(findAnyNumber).filter(Boolean).at(-1) ?? null;
  return { status: labelText !== null && recordKey !== '' ? 'mismatch' : 'absent', labelText };
}
