import type { HttpClient } from './http/httpClient';

export type RecordSource = 'met' | 'aic' | 'wikidata';

/** Text by the app's language tag. */
export type LocalizedText = Record<string, string>;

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
