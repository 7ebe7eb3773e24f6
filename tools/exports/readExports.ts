import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Coordinates } from '../../src/domain/types';
import { ExportError, type IndexedRow, readRows, type RowFile } from './readRows';
import {
  type ChecklistExportRow,
  checklistRowSchema,
  type MuseumExportRow,
  museumRowSchema,
  type RecordExportRow,
  recordRowSchema,
  type SaleExportRow,
  saleRowSchema,
} from './rows';

export { ExportError };

export type LocatedMuseumRow = MuseumExportRow & Coordinates;

/** Rows are in file order, so an array index is the index in the file. */
export interface Exports {
  museums: LocatedMuseumRow[];
  records: RecordExportRow[];
  checklistItems: ChecklistExportRow[];
  sales: SaleExportRow[];
}

/** Excel, pandas and Python write these for a missing value. */
const MISSING_VALUE_PATTERN = /^(nan|null|none|n\/a|#n\/a)$/i;

export function getImagePath(directory: string, imageFile: string): string {
  return path.resolve(directory, imageFile.replaceAll('\\', '/'));
}

/** Returns every id in `file`, and reports each repeated one. */
function collectIds(file: RowFile<{ id: string }>, problems: string[]): Set<string> {
  const locations = new Map<string, string>();
  for (const { location, row } of file.validRows) {
    const firstLocation = locations.get(row.id);
    if (firstLocation) problems.push(`${location}.id "${row.id}" is also at ${firstLocation}`);
    else locations.set(row.id, location);
  }
  return new Set([...locations.keys(), ...file.rejectedIds]);
}

function locateMuseums(
  rows: IndexedRow<MuseumExportRow>[],
  problems: string[],
): LocatedMuseumRow[] {
  return rows.flatMap(({ location, row }) => {
    const { lat, lon } = row;
    const coordinates = lat !== undefined && lon !== undefined ? { lat, lon } : row.center;
    if (coordinates) return [{ ...row, lat: coordinates.lat, lon: coordinates.lon }];
    problems.push(`${location}.${lat === undefined ? 'lat' : 'lon'} is missing, and so is center`);
    return [];
  });
}

function removeMissingValues(record: RecordExportRow): RecordExportRow {
  const cleanRecord = { ...record };
  for (const field of ['artist', 'date', 'accessionNumber', 'medium', 'dimensions'] as const) {
    if (MISSING_VALUE_PATTERN.test(record[field] ?? '')) delete cleanRecord[field];
  }
  return cleanRecord;
}

/** Throws `ExportError` with every problem. The checklist and sales files are optional. */
export function readExports(directory: string): Exports {
  const problems: string[] = [];
  const readOptionalRows: typeof readRows = (...args) =>
    existsSync(path.join(args[0], args[1]))
      ? readRows(...args)
      : { validRows: [], rejectedIds: new Set() };

  const museums = readRows<MuseumExportRow>(directory, 'museums.json', museumRowSchema, problems);
  const records = readRows<RecordExportRow>(directory, 'records.json', recordRowSchema, problems);
  const checklistItems = readOptionalRows<ChecklistExportRow>(
    directory,
    'checklists.json',
    checklistRowSchema,
    problems,
  );
  const sales = readOptionalRows<SaleExportRow>(
    directory,
    'auction-sales.json',
    saleRowSchema,
    problems,
  );

  const idsByFileName = {
    'museums.json': collectIds(museums, problems),
    'records.json': collectIds(records, problems),
  };
  for (const [fileName, ids] of Object.entries(idsByFileName)) {
    if (ids.size === 0) problems.push(`${fileName} has no rows`);
  }
  function checkReferences<Field extends string>(
    file: RowFile<Partial<Record<Field, string>>>,
    field: Field,
    fileName: keyof typeof idsByFileName,
  ): void {
    for (const { location, row } of file.validRows) {
      const id = row[field];
      if (id !== undefined && !idsByFileName[fileName].has(id)) {
        problems.push(`${location}.${field} "${id}" is not in ${fileName}`);
      }
    }
  }
  checkReferences(museums, 'parentMuseumId', 'museums.json');
  checkReferences(records, 'museumId', 'museums.json');
  checkReferences(checklistItems, 'museumId', 'museums.json');
  checkReferences(checklistItems, 'recordId', 'records.json');
  checkReferences(sales, 'recordId', 'records.json');

  for (const { location, row } of records.validRows) {
    if (!statSync(getImagePath(directory, row.imageFile), { throwIfNoEntry: false })?.isFile()) {
      problems.push(`${location}.imageFile "${row.imageFile}" is not a file`);
    }
  }
  const locatedMuseums = locateMuseums(museums.validRows, problems);

  if (problems.length > 0) throw new ExportError(problems);
  return {
    museums: locatedMuseums,
    records: records.validRows.map(({ row }) => removeMissingValues(row)),
    checklistItems: checklistItems.validRows.map(({ row }) => row),
    sales: sales.validRows.map(({ row }) => row),
  };
}
