import { foldSearchText } from '../../src/pack/searchText';
import type { Catalogue } from './prepareCatalogue';
import { CATALOGUE_SCHEMA } from './schema';
import { insertRows, serializeLocalizedText, writeDatabase } from './sqliteWriter';

/** Maps a record id to its position when browsing: every checklist's first work, and so on. */
function getBrowseOrder({ records, checklists }: Catalogue): Map<string, number> {
  const ranks = new Map(
    [...checklists.values()].flatMap((recordIds) =>
      recordIds.map((id, rank) => [id, rank] as const),
    ),
  );
  const getRank = (id: string): number => ranks.get(id) ?? Number.MAX_SAFE_INTEGER;
  const recordIds = records.map(({ id }) => id).sort((a, b) => getRank(a) - getRank(b));
  return new Map(recordIds.map((id, position) => [id, position]));
}

/** `aspectRatios` has one value for each record. */
export function writeCatalogueDatabase(
  filePath: string,
  catalogue: Catalogue,
  aspectRatios: number[],
): Promise<void> {
  const browseOrder = getBrowseOrder(catalogue);
  const checklistItems = [...catalogue.checklists].flatMap(([museumId, recordIds]) =>
    recordIds.map((recordId, index) => [museumId, index + 1, recordId]),
  );

  return writeDatabase(filePath, CATALOGUE_SCHEMA, (database) => {
    insertRows(database, 'records', catalogue.records, (record, recordIndex) => [
      recordIndex,
      record.id,
      browseOrder.get(record.id),
      record.source,
      record.title,
      serializeLocalizedText(record.localizedTitles),
      record.artist,
      record.date,
      record.accessionNumber,
      record.museumId,
      record.medium,
      record.dimensions,
      record.imageUrl,
      record.recordUrl,
      aspectRatios[recordIndex],
    ]);
    insertRows(
      database,
      'record_search (rowid, titles, artist, accession_number)',
      catalogue.records,
      ({ title, localizedTitles = {}, artist = '', accessionNumber = '' }, recordIndex) => [
        recordIndex,
        foldSearchText([...new Set([title, ...Object.values(localizedTitles)])].join(' ')),
        foldSearchText(artist),
        foldSearchText(accessionNumber),
      ],
    );
    database.exec("INSERT INTO record_search (record_search) VALUES ('optimize')");
    insertRows(database, 'record_aliases', catalogue.recordAliases, (alias) => alias);
    insertRows(database, 'checklist_items', checklistItems, (item) => item);
    insertRows(database, 'auction_sales', catalogue.sales, (sale) => [
      sale.recordId,
      sale.amount,
      sale.currency,
      sale.saleDate,
      sale.sourceName,
      sale.sourceUrl,
    ]);
  });
}
