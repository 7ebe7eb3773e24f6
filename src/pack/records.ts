import type { ArtRecord, AuctionSale, ChecklistItem } from '../domain/catalogue';
import type { Database } from './database';
import { parseLocalizedText } from './museums';
import { buildMatchQuery } from './searchText';

const RECORD_COLUMNS = `records.id, records.source, records.title,
  records.localized_titles AS localizedTitles, records.artist, records.date,
  records.accession_number AS accessionNumber, records.museum_id AS museumId,
  (SELECT name FROM museums WHERE museums.id = records.museum_id) AS museumName,
  records.medium, records.dimensions, records.image_url AS imageUrl,
  records.record_url AS recordUrl, records.aspect_ratio AS aspectRatio`;

interface RecordRow extends Omit<ArtRecord, 'localizedTitles'> {
  localizedTitles: string | null;
}

function parseRecordRow(row: RecordRow): ArtRecord {
  return { ...row, localizedTitles: parseLocalizedText(row.localizedTitles) };
}

/** `recordId` can be a previous id; the result has the current one. */
export async function getRecord(database: Database, recordId: string): Promise<ArtRecord | null> {
  const [row] = await database.all<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE id = coalesce((SELECT record_id FROM record_aliases WHERE previous_id = ?), ?)`,
    [recordId, recordId],
  );
  return row ? parseRecordRow(row) : null;
}

/** Maps each of `recordIds` that this pack has replaced to its current id. */
export async function getRecordIdChanges(
  database: Database,
  recordIds: string[],
): Promise<Map<string, string>> {
  const rows = await database.all<{ previousId: string; recordId: string }>(
    `SELECT previous_id AS previousId, record_id AS recordId FROM record_aliases
     WHERE previous_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recordIds)],
  );
  return new Map(rows.map((row) => [row.previousId, row.recordId]));
}

/** Ordered by rank; empty for a museum with no checklist. */
export async function listChecklist(
  database: Database,
  museumId: string,
): Promise<ChecklistItem[]> {
  const rows = await database.all<RecordRow & { rank: number }>(
    `SELECT checklist_items.rank, ${RECORD_COLUMNS}
     FROM checklist_items JOIN records ON records.id = checklist_items.record_id
     WHERE checklist_items.museum_id = ? ORDER BY checklist_items.rank`,
    [museumId],
  );
  return rows.map(({ rank, ...row }) => ({
    museumId,
    recordId: row.id,
    rank,
    record: parseRecordRow(row),
  }));
}

/** Maps each of `museumIds` that has a checklist to its record ids, ordered by rank. */
export async function getChecklistRecordIds(
  database: Database,
  museumIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await database.all<{ museumId: string; recordIds: string }>(
    `SELECT museum_id AS museumId, json_group_array(record_id ORDER BY rank) AS recordIds
     FROM checklist_items WHERE museum_id IN (SELECT value FROM json_each(?)) GROUP BY museum_id`,
    [JSON.stringify(museumIds)],
  );
  return new Map(rows.map((row) => [row.museumId, JSON.parse(row.recordIds)]));
}

/** Most recent first. */
export function listSales(database: Database, recordId: string): Promise<AuctionSale[]> {
  return database.all<AuctionSale>(
    `SELECT record_id AS recordId, amount, currency, sale_date AS saleDate,
       source_name AS sourceName, source_url AS sourceUrl
     FROM auction_sales WHERE record_id = ? ORDER BY sale_date DESC`,
    [recordId],
  );
}

/**
 * Searches titles in every language, artists and accession numbers, best match first. Blank `text`
 * lists the whole catalogue with checklist works first.
 */
export async function searchRecords(
  database: Database,
  text: string,
  limit: number,
  offset = 0,
): Promise<ArtRecord[]> {
  if (text.trim() === '') {
    const rows = await database.all<RecordRow>(
      `SELECT ${RECORD_COLUMNS} FROM records ORDER BY browse_order LIMIT ? OFFSET ?`,
      [limit, offset],
    );
    return rows.map(parseRecordRow);
  }
  const matchQuery = buildMatchQuery(text);
  if (matchQuery === null) return [];
  const rows = await database.all<RecordRow>(
    `SELECT ${RECORD_COLUMNS}
     FROM record_search JOIN records ON records.record_index = record_search.rowid
     WHERE record_search MATCH ?
     ORDER BY records.accession_number IS ? COLLATE NOCASE DESC, record_search.rank, browse_order
     LIMIT ? OFFSET ?`,
    [matchQuery, text.trim(), limit, offset],
  );
  return rows.map(parseRecordRow);
}

/** `large` is the best image in the pack, which is the thumbnail for works on no checklist. */
export type PackImageSize = 'thumbnail' | 'large';

/** Resolves to WebP bytes, or to null when the pack has no such record. */
export async function readRecordImage(
  database: Database,
  recordId: string,
  size: PackImageSize,
): Promise<Uint8Array | null> {
  const column = size === 'large' ? 'coalesce(large_image, thumbnail)' : 'thumbnail';
  const [row] = await database.all<{ image: Uint8Array }>(
    `SELECT ${column} AS image FROM record_images
     WHERE record_id = coalesce((SELECT record_id FROM record_aliases WHERE previous_id = ?), ?)`,
    [recordId, recordId],
  );
  return row?.image ?? null;
}

/** `recordIndex` is the record's position in the recognition index. */
export async function getRecordIdAt(database: Database, recordIndex: number): Promise<string> {
  const [row] = await database.all<{ id: string }>(
    'SELECT id FROM records WHERE record_index = ?',
    [recordIndex],
  );
  if (!row) throw new Error(`recordIndex ${recordIndex} is not in the pack`);
  return row.id;
}

export async function readThumbnailAt(
  database: Database,
  recordIndex: number,
): Promise<Uint8Array> {
  const [row] = await database.all<{ thumbnail: Uint8Array }>(
    `SELECT thumbnail FROM records JOIN record_images ON record_images.record_id = records.id
     WHERE record_index = ?`,
    [recordIndex],
  );
  if (!row) throw new Error(`recordIndex ${recordIndex} has no thumbnail in the pack`);
  return row.thumbnail;
}
