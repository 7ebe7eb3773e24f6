import type { Coordinates } from './types';

/** Keys are BCP 47 language tags. */
export type LocalizedText = Record<string, string>;

export type RecordSource = 'met' | 'aic' | 'wikidata';

export interface ArtRecord {
  id: string;
  source: RecordSource;
  title: string;
  localizedTitles: LocalizedText;
  artist: string | null;
  date: string | null;
  accessionNumber: string | null;
  /** The holding museum. */
  museumId: string;
  museumName: string;
  medium: string | null;
  dimensions: string | null;
  imageUrl: string | null;
  recordUrl: string | null;
  /** Image width divided by image height. */
  aspectRatio: number;
}

export interface Museum extends Coordinates {
  id: string;
  name: string;
  localizedNames: LocalizedText;
  radiusM: number;
  countryCode: string | null;
  address: string | null;
  /** As published; many values have no URL scheme. */
  website: string | null;
  /** As published; only some values use OpenStreetMap syntax. */
  hours: string | null;
  summaries: LocalizedText;
  /** Number of Wikipedia editions with an article on the museum; 0 when unknown. */
  sitelinkCount: number;
  hasChecklist: boolean;
}

export interface ChecklistItem {
  museumId: string;
  recordId: string;
  /** Starts at 1 for the best-known work. */
  rank: number;
  record: ArtRecord;
}

export interface AuctionSale {
  recordId: string;
  amount: number;
  /** ISO 4217 code. */
  currency: string;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  saleDate: string;
  sourceName: string;
  sourceUrl: string | null;
}

/** Tries `language`, then each shorter prefix of it: `pt-BR`, then `pt`. */
export function findLocalizedText(texts: LocalizedText, language: string): string | null {
  const subtags = language.toLowerCase().split('-');
  const entries = Object.entries(texts);
  for (let subtagCount = subtags.length; subtagCount > 0; subtagCount--) {
    const prefix = subtags.slice(0, subtagCount).join('-');
    const entry = entries.find(([tag]) => tag.toLowerCase() === prefix);
    if (entry) return entry[1];
  }
  return null;
}

export function getRecordTitle(
  record: Pick<ArtRecord, 'title' | 'localizedTitles'>,
  language: string,
): string {
  return findLocalizedText(record.localizedTitles, language) ?? record.title;
}

export function getMuseumName(
  museum: Pick<Museum, 'name' | 'localizedNames'>,
  language: string,
): string {
  return findLocalizedText(museum.localizedNames, language) ?? museum.name;
}
