import { createMemoryUserStorage, type MemoryUserStorage } from '../../dev/fakes/memoryUserStorage';
import type { RecordSnapshot } from '../../src/domain/collection';
import type { AppStore } from '../../src/store/appStore';
import { openStore } from '../../src/store/openStore';
import type { NewScan } from '../../src/store/scanMutations';

export const MUSEUM_A = { id: 'museum-a', name: 'Museum A' };
export const MUSEUM_B = { id: 'museum-b', name: 'Museum B' };

export function createRecord(id: string): RecordSnapshot {
  return {
    id,
    title: `Title of ${id}`,
    artist: 'Berthe Morisot',
    date: '1875',
    accessionNumber: '1924.127',
    museumId: MUSEUM_A.id,
  };
}

/** A Verified scan of `record-1` at `MUSEUM_A`. The photo bytes are not a decodable image. */
export function createNewScan(overrides: Partial<NewScan> = {}): NewScan {
  return {
    photo: { jpegBytes: Uint8Array.of(1, 2, 3), width: 960, height: 1280 },
    takenAt: 1_700_000_000_000,
    location: { lat: 40.7794366, lon: -73.963244, accuracyM: 20 },
    outcome: 'verified',
    signals: { likeness: 0.93, composition: 0.88, geometry: 0.71, palette: 0.84 },
    margin: 0.2,
    canvasQuad: [
      { x: 0.1, y: 0.1 },
      { x: 0.9, y: 0.1 },
      { x: 0.9, y: 0.9 },
      { x: 0.1, y: 0.9 },
    ],
    record: createRecord('record-1'),
    museum: MUSEUM_A,
    ...overrides,
  };
}

export async function openTestStore(): Promise<{ store: AppStore; storage: MemoryUserStorage }> {
  const storage = createMemoryUserStorage();
  return { store: await openStore(storage), storage };
}
