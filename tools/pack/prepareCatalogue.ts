import type { Museum } from '../../src/domain/catalogue';
import type { Exports, LocatedMuseumRow } from '../exports/readExports';
import type { ChecklistExportRow, RecordExportRow, SaleExportRow } from '../exports/rows';
import { DEFAULT_RADIUS_M, mergeMuseums } from './mergeMuseums';

/** With fewer works, one find would earn more than one tier. */
const MIN_CHECKLIST_LENGTH = 4;

interface PackMuseum extends Museum {
  recordCount: number;
  hasWikidataId: boolean;
}

/** The export's rows after merging. Every `museumId` is a current id. */
export interface Catalogue {
  /** Best-known first. */
  museums: PackMuseum[];
  /** Maps a previous id to the current one. */
  museumAliases: Map<string, string>;
  /** In file order. */
  records: RecordExportRow[];
  recordAliases: Map<string, string>;
  /** Maps a museum id to record ids in rank order. */
  checklists: Map<string, string[]>;
  sales: SaleExportRow[];
  warnings: string[];
}

function countRecords(records: RecordExportRow[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { museumId } of records) counts.set(museumId, (counts.get(museumId) ?? 0) + 1);
  return counts;
}

/** An id that is still in use is never an alias. */
function collectAliases(rows: { id: string; previousIds?: string[] }[]): Map<string, string> {
  const currentIds = new Set(rows.map(({ id }) => id));
  return new Map(
    rows.flatMap(({ id, previousIds = [] }) =>
      previousIds
        .filter((previousId) => !currentIds.has(previousId))
        .map((previousId) => [previousId, id] as const),
    ),
  );
}

function groupChecklists(items: ChecklistExportRow[], warnings: string[]): Map<string, string[]> {
  const recordIdSets = new Map<string, Set<string>>();
  for (const { museumId, recordId } of [...items].sort((a, b) => a.rank - b.rank)) {
    recordIdSets.set(museumId, (recordIdSets.get(museumId) ?? new Set<string>()).add(recordId));
  }
  const checklists = new Map<string, string[]>();
  for (const [museumId, recordIds] of recordIdSets) {
    if (recordIds.size >= MIN_CHECKLIST_LENGTH) {
      checklists.set(museumId, [...recordIds]);
    } else {
      warnings.push(
        `checklists.json: museumId "${museumId}" has ${recordIds.size} works and gets no ` +
          `checklist; the minimum is ${MIN_CHECKLIST_LENGTH}`,
      );
    }
  }
  return checklists;
}

function createMuseum(row: LocatedMuseumRow, hasChecklist: boolean): Museum {
  return {
    id: row.id,
    name: row.name,
    localizedNames: row.localizedNames ?? {},
    lat: row.lat,
    lon: row.lon,
    radiusM: Math.round(row.radiusM ?? DEFAULT_RADIUS_M),
    countryCode: row.countryCode ?? null,
    address: row.address ?? null,
    website: row.website ?? null,
    hours: row.opening_hours ?? null,
    summaries: row.summaries ?? {},
    sitelinkCount: row.sitelinkCount ?? 0,
    hasChecklist,
  };
}

function countDetails({ summaries, website, hours, address }: Museum): number {
  return [Object.keys(summaries).length, website, hours, address].filter(Boolean).length;
}

/** The order ranks search results. Most rows have no sitelinks, so the later keys matter. */
function compareProminence(a: PackMuseum, b: PackMuseum): number {
  return (
    Number(b.hasChecklist) - Number(a.hasChecklist) ||
    b.sitelinkCount - a.sitelinkCount ||
    b.recordCount - a.recordCount ||
    Number(b.hasWikidataId) - Number(a.hasWikidataId) ||
    countDetails(b) - countDetails(a) ||
    a.name.length - b.name.length ||
    (a.id < b.id ? -1 : 1)
  );
}

export function prepareCatalogue(exportRows: Exports): Catalogue {
  const museumRows = mergeMuseums(exportRows.museums, countRecords(exportRows.records));
  const museumAliases = collectAliases(museumRows);
  const resolveMuseumId = <Row extends { museumId: string }>(row: Row): Row => ({
    ...row,
    museumId: museumAliases.get(row.museumId) ?? row.museumId,
  });

  const warnings: string[] = [];
  const records = exportRows.records.map(resolveMuseumId);
  const checklists = groupChecklists(exportRows.checklistItems.map(resolveMuseumId), warnings);
  const recordCounts = countRecords(records);
  const museums = museumRows
    .map((row) => ({
      ...createMuseum(row, checklists.has(row.id)),
      recordCount: recordCounts.get(row.id) ?? 0,
      hasWikidataId: row.wikidataId !== undefined,
    }))
    .sort(compareProminence);

  return {
    museums,
    museumAliases,
    records,
    recordAliases: collectAliases(records),
    checklists,
    sales: exportRows.sales,
    warnings,
  };
}
