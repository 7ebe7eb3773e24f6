import type { Museum } from '../../domain/catalogue';
import type { Database } from '../database';
import { parseLocalizedText } from '../museums';

/** What a list row needs. It omits summaries, which can be tens of kilobytes a museum. */
export interface MapMuseum extends Omit<
  Museum,
  'address' | 'website' | 'summaries' | 'sitelinkCount'
> {
  /** A lower index is a better-known museum. */
  museumIndex: number;
  /** The museum's position in the cluster tree. */
  leafIndex: number;
  cityName: string | null;
  /** IANA name; null when the museum has no hours that the app understands. */
  timeZone: string | null;
}

interface MapMuseumRow extends Omit<MapMuseum, 'localizedNames' | 'hasChecklist'> {
  localizedNames: string | null;
  hasChecklist: number;
}

/** Reads the museums whose indexes `selectionSql` returns in a column named `museum_index`. */
export async function selectMapMuseums(
  database: Database,
  selectionSql: string,
  params: (string | number)[],
): Promise<MapMuseum[]> {
  const rows = await database.all<MapMuseumRow>(
    `SELECT museum_index AS museumIndex, leaf_index AS leafIndex, id, museums.name,
       localized_names AS localizedNames, lat, lon, radius_m AS radiusM,
       country_code AS countryCode, hours, museums.has_checklist AS hasChecklist,
       map_cities.name AS cityName, time_zone AS timeZone
     FROM (${selectionSql})
     CROSS JOIN museums USING (museum_index)
     CROSS JOIN map_museums USING (museum_index)
     LEFT JOIN map_cities USING (city_id)
     ORDER BY museum_index`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    localizedNames: parseLocalizedText(row.localizedNames),
    hasChecklist: row.hasChecklist === 1,
  }));
}

/** Ids that the pack lacks are skipped. */
export function listMapMuseums(database: Database, museumIds: string[]): Promise<MapMuseum[]> {
  return selectMapMuseums(
    database,
    'SELECT museum_index FROM museums WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(museumIds)],
  );
}

export function listChecklistMuseums(database: Database): Promise<MapMuseum[]> {
  return selectMapMuseums(database, 'SELECT museum_index FROM map_museums WHERE has_checklist', []);
}
