import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type ArkError, type ArkErrors, type } from 'arktype';

export interface IndexedRow<Row> {
  /** Such as `records.json[41]`. */
  location: string;
  row: Row;
}

export interface RowFile<Row> {
  validRows: IndexedRow<Row>[];
  /** Ids of rejected rows; a reference to one is not reported as a second problem. */
  rejectedIds: Set<string>;
}

const MAX_VALUE_LENGTH = 80;

type JsonObject = Record<string, unknown>;

export class ExportError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
    this.name = 'ExportError';
  }
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Trims text and removes null and blank fields at every depth. */
function normalizeRow(value: unknown): unknown {
  if (typeof value === 'string') return value.trim().normalize('NFC');
  if (Array.isArray(value)) return value.map(normalizeRow);
  if (!isJsonObject(value)) return value;
  return Object.fromEntries(
    Object.entries(value)
      .map(([key, field]) => [key, normalizeRow(field)])
      .filter(([, field]) => field !== undefined && field !== null && field !== ''),
  );
}

/** An Overpass element has its fields under `tags`, and an id that is unique only for its type. */
function flattenOverpassElement(element: unknown): unknown {
  if (!isJsonObject(element) || !isJsonObject(element.tags)) return element;
  const { tags, ...fields } = element;
  return {
    name: tags.name,
    website: tags.website ?? tags['contact:website'],
    opening_hours: tags.opening_hours,
    wikidataId: tags.wikidata,
    ...fields,
    id: typeof fields.type === 'string' ? `osm-${fields.type}-${fields.id}` : fields.id,
  };
}

/** An unreadable file stops the run: every reference to its rows would be reported as well. */
function readJsonArray(directory: string, fileName: string, problems: string[]): unknown[] {
  let json: unknown;
  try {
    // TextDecoder removes a byte-order mark.
    const bytes = readFileSync(path.join(directory, fileName));
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const cause = (error as Error).message.replace(/\s+/g, ' ');
    throw new ExportError([...problems, `${fileName} cannot be read as UTF-8 JSON: ${cause}`]);
  }
  if (Array.isArray(json)) return json;
  if (!isJsonObject(json) || !Array.isArray(json.elements)) {
    throw new ExportError([
      ...problems,
      `${fileName} must be an array, or an object with an "elements" array`,
    ]);
  }
  if (typeof json.remark === 'string' && json.remark.includes('error')) {
    throw new ExportError([
      ...problems,
      `${fileName} is an incomplete Overpass response: ${json.remark}`,
    ]);
  }
  return json.elements.map(flattenOverpassElement);
}

/** Returns the field's path and its problem, such as `.lat must be at most 90 (was 91)`. */
function describeError(error: ArkError, row: unknown): string {
  const field = error.path.map((key) => `.${String(key)}`).join('');
  const value = error.path.reduce<unknown>(
    (parent, key) => (parent as JsonObject)[String(key)],
    row,
  );
  if (value === undefined) return `${field} is missing`;
  const problem = error.message.replace(/ \(was .*\)$/, '');
  return `${field} ${problem} (was ${JSON.stringify(value).slice(0, MAX_VALUE_LENGTH)})`;
}

/** Appends one message to `problems` for each invalid field. */
export function readRows<Row>(
  directory: string,
  fileName: string,
  parseRow: (row: unknown) => Row | ArkErrors,
  problems: string[],
): RowFile<Row> {
  const file: RowFile<Row> = { validRows: [], rejectedIds: new Set() };
  readJsonArray(directory, fileName, problems).forEach((value, index) => {
    const location = `${fileName}[${index}]`;
    const normalizedRow = normalizeRow(value);
    const row = parseRow(normalizedRow);
    if (!(row instanceof type.errors)) {
      file.validRows.push({ location, row });
      return;
    }
    for (const error of row) problems.push(location + describeError(error, normalizedRow));
    if (isJsonObject(normalizedRow)) file.rejectedIds.add(String(normalizedRow.id));
  });
  return file;
}
