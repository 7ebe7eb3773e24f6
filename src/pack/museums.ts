import type { LocalizedText, Museum } from '../domain/catalogue';
import type { Database } from './database';

const MUSEUM_COLUMNS = `museums.id, museums.name, museums.localized_names AS localizedNames,
  museums.lat, museums.lon, museums.radius_m AS radiusM, museums.country_code AS countryCode,
  museums.address, museums.website, museums.hours, museums.summaries,
  museums.sitelink_count AS sitelinkCount, museums.has_checklist AS hasChecklist`;

interface MuseumRow extends Omit<Museum, 'localizedNames' | 'summaries' | 'hasChecklist'> {
  localizedNames: string | null;
  summaries: string | null;
  hasChecklist: number;
}

export function parseLocalizedText(json: string | null): LocalizedText {
  return json === null ? {} : JSON.parse(json);
}

function parseMuseumRow(row: MuseumRow): Museum {
  return {
    ...row,
    localizedNames: parseLocalizedText(row.localizedNames),
    summaries: parseLocalizedText(row.summaries),
    hasChecklist: row.hasChecklist === 1,
  };
}

/** `museumId` can be a previous id; the result has the current one. */
export async function getMuseum(database: Database, museumId: string): Promise<Museum | null> {
  const [row] = await database.all<MuseumRow>(
    `SELECT ${MUSEUM_COLUMNS} FROM museums
     WHERE id = coalesce((SELECT museum_id FROM museum_aliases WHERE previous_id = ?), ?)`,
    [museumId, museumId],
  );
  return row ? parseMuseumRow(row) : null;
}

/** Maps each of `museumIds` that this pack has replaced to its current id. */
export async function getMuseumIdChanges(
  database: Database,
  museumIds: string[],
): Promise<Map<string, string>> {
  const rows = await database.all<{ previousId: string; museumId: string }>(
    `SELECT previous_id AS previousId, museum_id AS museumId FROM museum_aliases
     WHERE previous_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(museumIds)],
  );
  return new Map(rows.map((row) => [row.previousId, row.museumId]));
}
