import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ArkErrors } from 'arktype';

import { ExportError, readRows } from '../exports/readRows';
import {
  checklistRowSchema,
  museumRowSchema,
  recordRowSchema,
  saleRowSchema,
} from '../exports/rows';
import { compareIds, groupBy } from './arrays';
import { writeFileAtomically } from './http/responseCache';
import { buildChecklists } from './records/checklists';
import type { ImportDirectories } from './records/images';
import type { Catalogue } from './types';

/** Holds files that are being written; an interruption discards them. */
const STAGING_DIRECTORY = '.staging';
/** Holds complete, validated files; after an interruption the next run moves them into place. */
const READY_DIRECTORY = '.ready';

const importedMuseumSchema = museumRowSchema.merge({
  lat: '-90 <= number <= 90',
  lon: '-180 <= number <= 180',
  'osmIds?': 'string[]',
});
const importedRecordSchema = recordRowSchema.merge({
  'sitelinkCount?': 'number',
  'isHighlight?': 'boolean',
});

function readValidRows<Row>(
  directory: string,
  fileName: string,
  parseRow: (row: unknown) => Row | ArkErrors,
): Row[] {
  if (!existsSync(path.join(directory, fileName))) return [];
  const problems: string[] = [];
  const { validRows } = readRows<Row>(directory, fileName, parseRow, problems);
  if (problems.length > 0) throw new ExportError(problems);
  return validRows.map(({ row }) => row);
}

/** Validates with the pack builder's row schemas. A directory without exports is empty. */
export function readCatalogue(directory: string): Catalogue {
  readValidRows(directory, 'checklists.json', checklistRowSchema);
  const sales = readValidRows(directory, 'auction-sales.json', saleRowSchema);
  const salesByRecordId = groupBy(sales, ({ recordId }) => recordId);
  const records = readValidRows(directory, 'records.json', importedRecordSchema);
  return {
    museums: readValidRows(directory, 'museums.json', importedMuseumSchema),
    paintings: records.map((record) => ({
      ...record,
      sales: salesByRecordId.get(record.id) ?? [],
    })),
  };
}

/** One row a line with sorted fields, so that a diff between imports shows only real changes. */
function formatRows(rows: readonly object[]): string {
  const lines = rows.map((row) => {
    const fields = Object.entries(row).sort(([a], [b]) => (a < b ? -1 : 1));
    return JSON.stringify(Object.fromEntries(fields));
  });
  return `[\n${lines.join(',\n')}\n]\n`;
}

async function writeExportFiles(catalogue: Catalogue, directory: string): Promise<void> {
  const paintings = [...catalogue.paintings].sort(compareIds);
  const rowsByFileName = {
    'museums.json': [...catalogue.museums].sort(compareIds),
    'records.json': paintings.map((painting) => ({ ...painting, sales: undefined })),
    'checklists.json': buildChecklists(paintings),
    'auction-sales.json': paintings.flatMap(({ id, sales }) =>
      sales.map((sale) => ({ ...sale, recordId: id })),
    ),
  };
  await mkdir(directory, { recursive: true });
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    await writeFile(path.join(directory, fileName), formatRows(rows), { flush: true });
  }
}

async function copyNewImages(
  { paintings }: Catalogue,
  { outputDirectory, cacheDirectory }: ImportDirectories,
): Promise<void> {
  for (const imageFile of paintings.flatMap((painting) => painting.imageFile ?? [])) {
    const outputPath = path.join(outputDirectory, imageFile);
    if (existsSync(outputPath)) continue;
    await writeFileAtomically(outputPath, await readFile(path.join(cacheDirectory, imageFile)));
  }
}

/** Moves validated files into place. Does nothing when there are none. */
export async function completePublication(outputDirectory: string): Promise<void> {
  const readyDirectory = path.join(outputDirectory, READY_DIRECTORY);
  if (!existsSync(readyDirectory)) return;
  for (const fileName of await readdir(readyDirectory)) {
    await rename(path.join(readyDirectory, fileName), path.join(outputDirectory, fileName));
  }
  await rm(readyDirectory, { recursive: true });
}

export async function publishCatalogue(
  catalogue: Catalogue,
  directories: ImportDirectories,
): Promise<void> {
  const { outputDirectory } = directories;
  if (catalogue.paintings.length === 0) {
    throw new Error('The result has no records, and a pack needs at least one');
  }
  const stagingDirectory = path.join(outputDirectory, STAGING_DIRECTORY);
  try {
    await writeExportFiles(catalogue, stagingDirectory);
    readCatalogue(stagingDirectory);
    await copyNewImages(catalogue, directories);
    await rename(stagingDirectory, path.join(outputDirectory, READY_DIRECTORY));
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  await completePublication(outputDirectory);
}
