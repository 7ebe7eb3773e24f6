import { groupBy } from '../arrays';
import type { ImportContext, Sale } from '../types';
import { formatSaleDate } from './dates';
import { buildSalesQuery } from './queries';
import { runBatchedQuery, type SparqlRow } from './sparql';

function toSale(row: SparqlRow): Sale | null {
  const { item, currency = '', url = '' } = row;
  const amount = Number(row.amount);
  const saleDate = formatSaleDate(row);
  if (!saleDate || !(amount > 0) || !/^[A-Z]{3}$/.test(currency)) return null;
  const source =
    /^https?:/.test(url) && URL.canParse(url)
      ? { sourceName: new URL(url).hostname.replace(/^www\./, ''), sourceUrl: url }
      : { sourceName: 'Wikidata', sourceUrl: `https://www.wikidata.org/wiki/${item}` };
  return { amount, currency, saleDate, ...source };
}

/** Returns auction sales by painting id. A sale with several references is listed once for each. */
export async function fetchSales(
  context: ImportContext,
  paintingIds: readonly string[],
): Promise<Map<string, Sale[]>> {
  const rows = await runBatchedQuery(context, 'Auction sales', paintingIds, buildSalesQuery);
  const groups = [...groupBy(rows, ({ item = '' }) => item)];
  return new Map(groups.map(([id, group]) => [id, group.flatMap((row) => toSale(row) ?? [])]));
}
