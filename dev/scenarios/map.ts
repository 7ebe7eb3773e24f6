import type { Coordinates } from '../../src/domain/types';
import { mapStateSetting } from '../../src/store/mapState';
import { updateProfile } from '../../src/store/profile';
import { BOUQUET_ID, MET_ID, MET_LOCATION, seedChecklistFinds, seedScan } from '../sampleData';
import type { Scenario, ScenarioContext, ScenarioStart } from '../scenario';

const FRICK_ID = 'wd-Q682827';
const PRADO_ID = 'wd-Q160112';
const FABRE_ID = 'wd-Q1519002';
const BOTERO_ID = 'sample-botero-museum';

const CENTRAL_PARK = { lat: 40.7768, lon: -73.9668, accuracyM: 30 };
const MADRID = { lat: 40.4169, lon: -3.7035, accuracyM: 30 };
const WESTERN_EUROPE = { lat: 48.5, lon: 5.5 };
const ALBERTINUM = { lat: 51.0519, lon: 13.7444 };

const MAP_TAB: ScenarioStart = { tab: 'Map' };

function openMuseum(museumId: string): ScenarioStart {
  return { tab: 'Map', routes: [{ name: 'MuseumDetail', params: { museumId } }] };
}

export async function openRegion(
  { store }: ScenarioContext,
  center: Coordinates,
  zoom: number,
): Promise<ScenarioStart> {
  await store.updateSetting(mapStateSetting, { lastRegion: { ...center, zoom } });
  return MAP_TAB;
}

/** Makes every query on `table` fail, as it does in a pack that lacks the table. */
function removeTable({ services }: ScenarioContext, table: string): void {
  const { storage } = services.pack;
  const openDatabase = storage.openDatabase.bind(storage);
  storage.openDatabase = async (fileNames) => {
    const database = await openDatabase(fileNames);
    return { all: (sql, params) => database.all(sql.replaceAll(table, 'missing_table'), params) };
  };
}

export const scenarios: Record<string, Scenario> = {
  'map-world': async () => MAP_TAB,
  'map-region': (context) => openRegion(context, WESTERN_EUROPE, 4.8),
  'map-antimeridian': (context) => openRegion(context, { lat: -27, lon: -179.5 }, 4),
  'map-coincident': (context) => openRegion(context, ALBERTINUM, 15),
  async 'map-city'(context) {
    await seedChecklistFinds(context, 3);
    await seedScan(context, BOUQUET_ID, FRICK_ID);
    context.services.location.fix = CENTRAL_PARK;
    return MAP_TAB;
  },
  async 'map-location-denied'(context) {
    context.services.location.permission = 'blocked';
    return openRegion(context, MET_LOCATION, 11);
  },
  async 'map-no-basemap'(context) {
    removeTable(context, 'map_tiles');
    return openRegion(context, WESTERN_EUROPE, 4.8);
  },
  async 'map-unreadable'(context) {
    removeTable(context, 'map_markers');
    return openRegion(context, WESTERN_EUROPE, 4.8);
  },

  async 'museum-info-hours'({ services }) {
    services.location.fix = MADRID;
    return openMuseum(PRADO_ID);
  },
  'museum-info-published-hours': async () => openMuseum(FABRE_ID),
  'museum-info-name-only': async () => openMuseum(BOTERO_ID),
  async 'museum-info-summary-fallback'({ store }) {
    await updateProfile(store, { language: 'de' });
    return openMuseum(FRICK_ID);
  },
  'museum-info-directions': async () => openMuseum(MET_ID),
  async 'museum-info-no-navigation-app'({ services }) {
    services.links.installedSchemes = ['https'];
    return openMuseum(MET_ID);
  },
};
