import { listChecklist } from '../../src/pack/records';
import { findsTable, getScan, scansTable } from '../../src/store/finds';
import { confirmScan, rejectScan } from '../../src/store/scanMutations';
import { BOUQUET_ID, MET_ID, seedChecklistFinds, seedScan } from '../sampleData';
import type { Scenario, ScenarioContext, ScenarioStart } from '../scenario';

const FRICK_ID = 'wd-Q682827';
const NAME_ONLY_MUSEUM_ID = 'sample-trade-fair-palace';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Works that are on no checklist. */
const UNLISTED_RECORD_IDS = ['met-436144', 'met-19523', 'met-437756', 'met-435907'];
const SEASHORE_ID = 'met-437430';
const CHARPENTIER_ID = 'met-438815';
const MONET_FAMILY_ID = 'met-436965';

function openMuseum(museumId: string): ScenarioStart {
  return { routes: [{ name: 'MuseumDetail', params: { museumId } }] };
}

const OPEN_CHECKLIST: ScenarioStart = {
  routes: [{ name: 'Checklist', params: { museumId: MET_ID } }],
};

function backdateScan({ store }: ScenarioContext, scanId: string, dayCount: number): Promise<void> {
  const time = Date.now() - dayCount * DAY_MS;
  return store.commit((batch) => {
    const scan = getScan(store, scanId);
    if (scan) batch.setRow(scansTable, scanId, { ...scan, savedAt: time, takenAt: time });
    const find = scan?.findId ? store.getRow(findsTable, scan.findId) : null;
    if (find) batch.setRow(findsTable, find.id, { ...find, addedAt: time });
  });
}

async function seedFrickAlbum(context: ScenarioContext): Promise<void> {
  for (const recordId of UNLISTED_RECORD_IDS) {
    await backdateScan(context, await seedScan(context, recordId, FRICK_ID), 12);
  }
}

/** Five highlights found at the Met, and a sixth seen on loan. */
async function seedPartialChecklist(context: ScenarioContext): Promise<void> {
  const checklist = await listChecklist(context.pack.database, MET_ID);
  for (const { recordId, rank } of checklist) {
    if ([1, 2, 4, 8, 10].includes(rank)) await seedScan(context, recordId);
  }
  await seedScan(context, MONET_FAMILY_ID, FRICK_ID);
}

/** One scan for each outcome and decision. */
async function seedHistory(context: ScenarioContext): Promise<void> {
  const likely = { outcome: 'likely' } as const;
  await backdateScan(context, await seedScan(context, BOUQUET_ID), 1);
  const rejectedScanId = await seedScan(context, CHARPENTIER_ID, MET_ID, likely);
  await rejectScan(context.store, rejectedScanId);
  await backdateScan(context, rejectedScanId, 1);
  await seedScan(context, BOUQUET_ID);
  await seedScan(context, 'met-11321', null, { outcome: 'none' });
  await seedScan(context, MONET_FAMILY_ID, MET_ID, likely);
  await confirmScan(context.store, await seedScan(context, SEASHORE_ID, MET_ID, likely));
}

export const scenarios: Record<string, Scenario> = {
  'collection-empty': async () => ({ tab: 'Collection' }),
  'collection-museums': async (context) => {
    await seedFrickAlbum(context);
    await seedChecklistFinds(context, 5);
    return { tab: 'Collection' };
  },
  'collection-history': async (context) => {
    await seedHistory(context);
    return { tab: 'Collection' };
  },
  'collection-no-museums': async (context) => {
    await seedScan(context, BOUQUET_ID, null);
    return { tab: 'Collection' };
  },
  'checklist-none-found': async () => OPEN_CHECKLIST,
  'checklist-partial': async (context) => {
    await seedPartialChecklist(context);
    return OPEN_CHECKLIST;
  },
  'checklist-gold': async (context) => {
    await seedChecklistFinds(context, 20);
    return OPEN_CHECKLIST;
  },
  'album-with-checklist': async (context) => {
    await seedPartialChecklist(context);
    return openMuseum(MET_ID);
  },
  'album-without-checklist': async (context) => {
    await seedFrickAlbum(context);
    return openMuseum(FRICK_ID);
  },
  'album-empty': async () => openMuseum(FRICK_ID),
  'album-name-only': async () => openMuseum(NAME_ONLY_MUSEUM_ID),
  'work-found': async (context) => {
    await seedScan(context, BOUQUET_ID);
    return { routes: [{ name: 'Work', params: { recordId: BOUQUET_ID } }] };
  },
  'work-not-found': async () => ({
    routes: [{ name: 'Work', params: { recordId: CHARPENTIER_ID } }],
  }),
  'work-removed': async (context) => {
    const record = { id: 'met-0', title: 'Study of Clouds', museumId: MET_ID };
    await seedScan(context, 'met-11321', MET_ID, { record });
    return { routes: [{ name: 'Work', params: { recordId: record.id } }] };
  },
  catalogue: async (context) => {
    await seedScan(context, BOUQUET_ID);
    return { routes: [{ name: 'Catalogue' }] };
  },
};
