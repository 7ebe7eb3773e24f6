import type { LocalizedText, RecordSource } from '../../src/domain/catalogue';
import type { HttpClient } from './http/httpClient';

export type { LocalizedText, RecordSource };

export interface Sale {
  amount: number;
  currency: string;
  saleDate: string;
  sourceName: string;
  sourceUrl?: string;
}

/** A painting as a source describes it. */
export interface Painting {
  id: string;
  source: RecordSource;
  title: string;
  artist?: string;
  date?: string;
  accessionNumber?: string;
  medium?: string;
  dimensions?: string;
  imageUrl?: string;
  imageFile?: string;
  recordUrl?: string;
  wikidataId?: string;
  localizedTitles?: LocalizedText;
  sitelinkCount?: number;
  isHighlight?: boolean;
  museumId: string;
  previousIds?: string[];
  sales: Sale[];
}

/** A row of museums.json. Only the importer reads `osmIds`. */
export interface ImportedMuseum {
  id: string;
  name: string;
  lat: number;
  lon: number;
  radiusM?: number;
  countryCode?: string;
  address?: string;
  website?: string;
  opening_hours?: string;
  localizedNames?: LocalizedText;
  summaries?: LocalizedText;
  wikidataId?: string;
  sitelinkCount?: number;
  osmIds?: string[];
  parentMuseumId?: string;
  previousIds?: string[];
}

export interface Catalogue {
  museums: ImportedMuseum[];
  paintings: Painting[];
}

export interface Endpoints {
  met: string;
  aic: string;
  overpass: string;
  sparql: string;
  commons: string;
  getWikipediaUrl(subdomain: string): string;
}

export interface Reporter {
  /** Yields `items`, and shows how many of them the caller has processed. */
  trackProgress<Item>(label: string, items: readonly Item[]): Iterable<Item>;
  logWarning(message: string): void;
}

export interface ImportContext {
  endpoints: Endpoints;
  http: HttpClient;
  reporter: Reporter;
}
