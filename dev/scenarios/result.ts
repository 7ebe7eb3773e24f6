import type { Photo } from '../../src/domain/types';
import { listChecklist } from '../../src/pack/records';
import { updateProfile } from '../../src/store/profile';
import { confirmScan, rejectScan, saveScan } from '../../src/store/scanMutations';
import {
  BOUQUET_ID,
  MET_ID,
  renderRecordScene,
  requireMuseum,
  requireRecord,
  seedChecklistFinds,
  seedScan,
} from '../sampleData';
import type { Scenario, ScenarioContext, ScenarioStart } from '../scenario';
import { renderBlankWall } from '../scenes/galleryScene';

/** Runs the real matcher on `photo` and stores the scan. */
async function scanPhoto(
  { store, pack }: ScenarioContext,
  photo: Photo,
  museumId: string | null = MET_ID,
): Promise<string> {
  const { recordId, ...match } = await pack.identifyPhoto(photo.jpegBytes);
  const record = recordId === null ? null : await requireRecord(pack, recordId);
  const museum = museumId === null ? null : await requireMuseum(pack, museumId);
  return saveScan(store, { ...match, photo, record, museum, takenAt: Date.now(), location: null });
}

async function scanBouquet(context: ScenarioContext, museumId?: string | null): Promise<string> {
  return scanPhoto(context, await renderRecordScene(context.pack, BOUQUET_ID, 'angled'), museumId);
}

/** The outline is measured; the likeness is fixed, so that the state survives a change of model. */
async function seedLikelyScan(context: ScenarioContext): Promise<string> {
  const recordId = 'met-436965';
  const photo = await renderRecordScene(context.pack, recordId, 'glare');
  const { signals, canvasQuad } = await context.pack.identifyPhoto(photo.jpegBytes);
  return seedScan(context, recordId, MET_ID, {
    photo,
    canvasQuad,
    outcome: 'likely',
    signals: { ...signals, likeness: 0.78 },
  });
}

function openResult(scanId: string): ScenarioStart {
  return { routes: [{ name: 'Result', params: { scanId, isNewScan: true } }] };
}

export const scenarios = {
  'result-verified': async (context) => openResult(await scanBouquet(context)),

  async 'result-new-tier'(context) {
    await seedChecklistFinds(context, 4);
    const fifthItem = (await listChecklist(context.pack.database, MET_ID))[4];
    if (!fifthItem) throw new Error(`The checklist of "${MET_ID}" has fewer than 5 works`);
    return openResult(
      await scanPhoto(context, await renderRecordScene(context.pack, fifthItem.recordId)),
    );
  },

  async 'result-repeat'(context) {
    await updateProfile(context.store, { collectorType: 'storyteller' });
    await seedScan(context, BOUQUET_ID);
    return openResult(await scanBouquet(context));
  },

  'result-no-museum': async (context) => openResult(await scanBouquet(context, null)),

  'result-likely': async (context) => openResult(await seedLikelyScan(context)),

  async 'result-confirmed'(context) {
    const scanId = await seedLikelyScan(context);
    await confirmScan(context.store, scanId);
    return openResult(scanId);
  },

  async 'result-rejected'(context) {
    const scanId = await seedLikelyScan(context);
    await rejectScan(context.store, scanId);
    return openResult(scanId);
  },

  'result-not-recognised': async (context) =>
    openResult(await scanPhoto(context, renderBlankWall())),
} satisfies Record<string, Scenario>;
