import type { Database } from '../../pack/database';
import { listCities, type MapCity, searchCities } from '../../pack/map/cities';
import type { MapMuseum } from '../../pack/map/mapMuseum';
import { listMarkers, type MapMarker } from '../../pack/map/markers';
import { searchMuseums } from '../../pack/map/searchMuseums';
import { getClusterLevel, type Viewport } from './viewport';

export const NEARBY_LIMIT = 30;

const MUSEUM_RESULT_LIMIT = 40;
const CITY_RESULT_LIMIT = 2;
/** Shorter text starts the names of too many cities. */
const MIN_CITY_TEXT_LENGTH = 4;

export interface ViewportData {
  markers: MapMarker[];
  cities: MapCity[];
  zoom: number;
}

export async function readViewport(database: Database, viewport: Viewport): Promise<ViewportData> {
  const [markers, cities] = await Promise.all([
    listMarkers(database, viewport, getClusterLevel(viewport.zoom)),
    listCities(database, viewport, Math.floor(viewport.zoom)),
  ]);
  return { markers, cities, zoom: viewport.zoom };
}

interface SearchResults {
  text: string;
  cities: MapCity[];
  museums: MapMuseum[];
}

export async function readSearchResults(database: Database, text: string): Promise<SearchResults> {
  const [cities, museums] = await Promise.all([
    text.length >= MIN_CITY_TEXT_LENGTH ? searchCities(database, text, CITY_RESULT_LIMIT) : [],
    searchMuseums(database, text, MUSEUM_RESULT_LIMIT),
  ]);
  return { text, cities, museums };
}
