import { ITEM } from './queries';
import type { SparqlRow } from './sparql';

/** Values of `wikibase:timePrecision`. */
const PRECISION = { century: 7, decade: 8, year: 9 };

const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

/** Returns undefined for a year before the common era. */
function parseYear(time: string | undefined): number | undefined {
  return Number(time?.match(/^\d{4}/)?.[0]) || undefined;
}

/** Formats an inception as catalogues do: "1889", "c. 1665", "1503–1506", "1670s", "17th century". */
export function formatInception(row: SparqlRow): string | undefined {
  const [year, earliestYear, latestYear] = [row.time, row.earliest, row.latest].map(parseYear);
  const precision = Number(row.precision);
  const prefix = row.circumstances === ITEM.circa ? 'c. ' : '';
  if (!year) return undefined;
  if (precision >= PRECISION.year) return `${prefix}${year}`;
  if (earliestYear && latestYear && earliestYear < latestYear) {
    return `${prefix}${earliestYear}–${latestYear}`;
  }
  if (precision === PRECISION.decade) return `${year - (year % 10)}s`;
  if (precision !== PRECISION.century) return undefined;
  const century = Math.ceil(year / 100);
  return `${century}${ORDINAL_SUFFIXES[ordinalRules.select(century)]} century`;
}

/** Returns YYYY, YYYY-MM or YYYY-MM-DD, or undefined when not even the year is known. */
export function formatSaleDate({ time = '', precision }: SparqlRow): string | undefined {
  if (!parseYear(time) || Number(precision) < PRECISION.year) return undefined;
  const partCount = Math.min(Number(precision) - PRECISION.year + 1, 3);
  return time.slice(0, 'YYYY-MM-DD'.length).split('-').slice(0, partCount).join('-');
}
