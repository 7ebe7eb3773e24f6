import type { Museum, ArtRecord } from '../src/domain/catalogue';
import type { LocationFix, Photo } from '../src/domain/types';
import { getMuseum } from '../src/pack/museums';
import type { Pack } from '../src/pack/openPack';
import { getRecord, listChecklist, readRecordImage } from '../src/pack/records';
import { saveScan, type NewScan } from '../src/store/scanMutations';
import type { ScenarioContext } from './scenario';
import { renderGalleryScene, type GalleryView } from './scenes/galleryScene';

export const MET_ID = 'wd-Q160236';

export const MET_LOCATION: LocationFix = { lat: 40.7794, lon: -73.9632, accuracyM: 20 };

/** Van Gogh, "Bouquet of Flowers in a Vase", accession number 1993.400.4. */
export const BOUQUET_ID = 'met-436525';

/** Seeded photos are never matched, and a small one renders much faster. */
const SEEDED_PHOTO_SCALE = 0.4;

export async function requireRecord(pack: Pack, recordId: string): Promise<ArtRecord> {
  const record = await getRecord(pack.database, recordId);
  if (!record) throw new Error(`recordId "${recordId}" is not in the pack`);
  return record;
}

export async function requireMuseum(pack: Pack, museumId: string): Promise<Museum> {
  const museum = await getMuseum(pack.database, museumId);
  if (!museum) throw new Error(`museumId "${museumId}" is not in the pack`);
  return museum;
}

export async function renderRecordScene(
  pack: Pack,
  recordId: string,
  view: GalleryView = 'framed',
  scale = 1,
): Promise<Photo> {
  const imageBytes = await readRecordImage(pack.database, recordId, 'large');
  if (!imageBytes) throw new Error(`recordId "${recordId}" has no image in the pack`);
  return renderGalleryScene(imageBytes, view, scale);
}

/**
 * Stores a Verified scan of `recordId` at `museumId` without running the matcher, and returns the
 * scan id. `fields` overrides any part of the scan.
 */
export async function seedScan(
  { store, pack }: ScenarioContext,
  recordId: string,
  museumId: string | null = MET_ID,
  fields: Partial<NewScan> = {},
): Promise<string> {
  return saveScan(store, {
    photo: fields.photo ?? (await renderRecordScene(pack, recordId, 'framed', SEEDED_PHOTO_SCALE)),
    takenAt: Date.now(),
    location: null,
    outcome: 'verified',
    signals: { likeness: 0.94, composition: 0.91, geometry: 0.86, palette: 0.88 },
    margin: 0.5,
    canvasQuad: null,
    record: await requireRecord(pack, recordId),
    museum: museumId === null ? null : await requireMuseum(pack, museumId),
    ...fields,
  });
}

/** Stores finds of the first `findCount` works of the Met's checklist, and returns the scan ids. */
export async function seedChecklistFinds(
  context: ScenarioContext,
  findCount: number,
): Promise<string[]> {
  const checklist = await listChecklist(context.pack.database, MET_ID);
  const scanIds: string[] = [];
  for (const { recordId } of checklist.slice(0, findCount))
    scanIds.push(await seedScan(context, recordId));
  return scanIds;
}
