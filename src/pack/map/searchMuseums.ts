import type { Database } from '../database';
import { buildMatchQuery } from '../searchText';
import { type MapMuseum, selectMapMuseums } from './mapMuseum';

const MATCH_SQL = `SELECT rowid AS museum_index FROM map_museum_search
  WHERE map_museum_search MATCH ? ORDER BY rowid LIMIT ?`;

/**
 * Museums with every word of `text` as a prefix in one of their names, best known first; then
 * those that match with the help of their city's name, as in "louvre paris".
 */
export async function searchMuseums(
  database: Database,
  text: string,
  limit: number,
): Promise<MapMuseum[]> {
  const query = buildMatchQuery(text);
  if (query === null) return [];
  const nameMatches = await selectMapMuseums(database, MATCH_SQL, [`names : (${query})`, limit]);
  if (nameMatches.length === limit) return nameMatches;

  const matchedIds = new Set(nameMatches.map(({ id }) => id));
  const allMatches = await selectMapMuseums(database, MATCH_SQL, [query, limit]);
  return [...nameMatches, ...allMatches.filter(({ id }) => !matchedIds.has(id))].slice(0, limit);
}
