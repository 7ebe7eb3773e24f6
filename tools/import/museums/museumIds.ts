const WIKIDATA_PREFIX = 'wd-';

export const MET_MUSEUM_ID = 'wd-Q160236';
export const CLOISTERS_MUSEUM_ID = 'wd-Q1138030';
export const AIC_MUSEUM_ID = 'wd-Q239303';

export function toMuseumId(wikidataId: string): string {
  return WIKIDATA_PREFIX + wikidataId;
}

/** Returns undefined for a museum that is identified by its OpenStreetMap element. */
export function toWikidataId(museumId: string): string | undefined {
  return museumId.startsWith(WIKIDATA_PREFIX) ? museumId.slice(WIKIDATA_PREFIX.length) : undefined;
}
