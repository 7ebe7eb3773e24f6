import { compareIds, removeDuplicates } from '../arrays';
import type { Painting } from '../types';

/** Punctuation is significant: 29.100.5 and 29.10.05 are different works. */
export function getAccessionKey({ museumId, accessionNumber }: Painting): string | undefined {
  return accessionNumber && `${museumId} ${accessionNumber.toLowerCase().replace(/\s/g, '')}`;
}

function mergeDuplicate(record: Painting, duplicate: Painting): Painting {
  const { en: _englishTitle, ...translatedTitles } = duplicate.localizedTitles ?? {};
  const hasTranslations = Object.keys(translatedTitles).length > 0;
  return {
    ...record,
    wikidataId: record.wikidataId ?? duplicate.wikidataId,
    sitelinkCount: record.sitelinkCount ?? duplicate.sitelinkCount,
    localizedTitles: record.localizedTitles ?? (hasTranslations ? translatedTitles : undefined),
    sales: [...record.sales, ...duplicate.sales],
  };
}

/** Sources give the same sale with different date precision, so only the year is compared. */
function removeDuplicateSales(painting: Painting): Painting {
  const sales = removeDuplicates(
    painting.sales,
    ({ amount, currency, saleDate }) => `${amount} ${currency} ${saleDate.slice(0, 4)}`,
  );
  return { ...painting, sales };
}

/**
 * Returns one record for each work. A museum's own record absorbs the Wikidata record with the
 * same item or accession number. Of records that share an image, which no photo could tell apart,
 * the best-known remains.
 */
export function mergePaintings(paintings: readonly Painting[]): Painting[] {
  const sortedPaintings = [...paintings].sort(compareIds);
  const records = new Map(sortedPaintings.map((painting) => [painting.id, painting]));
  const museumRecordIdsByKey = new Map(
    sortedPaintings
      .filter(({ source }) => source !== 'wikidata')
      .flatMap((record) =>
        [record.wikidataId, getAccessionKey(record)].map((key) => [key, record.id]),
      ),
  );
  museumRecordIdsByKey.delete(undefined);

  for (const painting of sortedPaintings.filter(({ source }) => source === 'wikidata')) {
    const recordId =
      museumRecordIdsByKey.get(painting.wikidataId) ??
      museumRecordIdsByKey.get(getAccessionKey(painting));
    const museumRecord = records.get(recordId ?? '');
    if (!museumRecord) continue;
    records.set(museumRecord.id, mergeDuplicate(museumRecord, painting));
    records.delete(painting.id);
  }
  const bestKnownFirst = [...records.values()].sort(
    (a, b) => (b.sitelinkCount ?? 0) - (a.sitelinkCount ?? 0),
  );
  return removeDuplicates(bestKnownFirst, ({ id, imageUrl }) => imageUrl ?? id).map(
    removeDuplicateSales,
  );
}
