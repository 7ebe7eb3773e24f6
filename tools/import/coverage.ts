import { buildChecklists } from './records/checklists';
import type { Catalogue, ImportedMuseum } from './types';

function countCountries(museums: readonly ImportedMuseum[]): number {
  return new Set(museums.flatMap(({ countryCode }) => countryCode ?? [])).size;
}

function formatLine(label: string, count: number, target?: number): string {
  const line = label.padEnd(32) + count.toLocaleString('en').padStart(8);
  if (target === undefined) return line;
  const verdict = count >= target ? 'reached' : `${(target - count).toLocaleString('en')} short`;
  return `${line}  target ${target.toLocaleString('en')}: ${verdict}`;
}

/** Compares the catalogue with the product's targets. Wings are not counted as museums. */
export function formatCoverage({ museums: rows, paintings }: Catalogue): string {
  const museums = rows.filter(({ parentMuseumId }) => !parentMuseumId);
  const checklistMuseumIds = new Set(buildChecklists(paintings).map(({ museumId }) => museumId));
  const checklistMuseums = museums.filter(({ id }) => checklistMuseumIds.has(id));
  const countRecords = (source: string) => paintings.filter((row) => row.source === source).length;
  return [
    formatLine('Museums', museums.length, 62_000),
    formatLine('  countries', countCountries(museums), 187),
    formatLine('  with opening hours', museums.filter((row) => row.opening_hours).length),
    formatLine('  with a summary', museums.filter((row) => row.summaries).length),
    formatLine('Checklists', checklistMuseums.length, 389),
    formatLine('  countries', countCountries(checklistMuseums), 69),
    formatLine('Records', paintings.length),
    formatLine('  The Met', countRecords('met')),
    formatLine('  Art Institute of Chicago', countRecords('aic')),
    formatLine('  Wikidata', countRecords('wikidata')),
    formatLine('  with an accession number', paintings.filter((row) => row.accessionNumber).length),
    formatLine('Auction sales', paintings.flatMap(({ sales }) => sales).length),
  ].join('\n');
}
