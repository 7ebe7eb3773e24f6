import type { Scan } from '../domain/collection';
import { getMuseumIdChanges } from '../pack/museums';
import type { Pack } from '../pack/openPack';
import { getRecord, getRecordIdChanges } from '../pack/records';
import { PhotoError } from '../recognition/photoError';
import { listAiRecordIds } from '../store/aiAnswers';
import type { AppStore } from '../store/appStore';
import { findsTable, scansTable } from '../store/finds';
import { forEachBatch } from '../store/forEachBatch';
import {
  listQueuedRematches,
  packStateSetting,
  queueRematches,
  removeRematches,
} from '../store/packState';
import { getPickedMuseumId } from '../store/pickedMuseum';
import { remapIds } from '../store/remapIds';
import { setScanMatch } from '../store/scanMutations';

interface CollectionSummary {
  museumIds: string[];
  recordIds: string[];
  unrecognisedScanIds: string[];
}

async function summarizeCollection(store: AppStore): Promise<CollectionSummary> {
  const museumIds = new Set<string | null | undefined>([getPickedMuseumId(store)]);
  const recordIds = new Set(listAiRecordIds(store));
  const unrecognisedScanIds: string[] = [];
  await forEachBatch(store.listRowIds(findsTable), (findIds) => {
    for (const find of store.listRows(findsTable, findIds)) {
      museumIds.add(find.museumId).add(find.record.museumId);
      recordIds.add(find.recordId);
    }
  });
  await forEachBatch(store.listRowIds(scansTable), (scanIds) => {
    for (const scan of store.listRows(scansTable, scanIds)) {
      museumIds.add(scan.museum?.id).add(scan.record?.museumId);
      if (scan.record) recordIds.add(scan.record.id);
      else unrecognisedScanIds.push(scan.id);
    }
  });
  return {
    museumIds: [...museumIds].filter((id) => typeof id === 'string'),
    recordIds: [...recordIds],
    unrecognisedScanIds,
  };
}

/** Resolves to true when the scan now has a match. */
async function rematchScan(store: AppStore, pack: Pack, scan: Scan): Promise<boolean> {
  const photoBytes = await store.photos.readPhoto(scan.photoPath);
  if (!photoBytes) return false;
  try {
    const { recordId, ...match } = await pack.identifyPhoto(photoBytes);
    if (match.outcome === 'none' || recordId === null) return false;
    const record = await getRecord(pack.database, recordId);
    await setScanMatch(store, scan.id, { ...match, record });
    return true;
  } catch (error) {
    if (error instanceof PhotoError) return false;
    throw error;
  }
}

/**
 * Moves finds and scans to the ids of `pack`, and matches Not recognised scans again when its
 * recognition index is new. Every step is idempotent, so an interrupted run is simply repeated.
 */
export async function synchronizeCollection(
  store: AppStore,
  pack: Pack,
  signal?: AbortSignal,
): Promise<void> {
  const summary = await summarizeCollection(store);
  await remapIds(store, {
    museumIds: await getMuseumIdChanges(pack.database, summary.museumIds),
    recordIds: await getRecordIdChanges(pack.database, summary.recordIds),
  });
  if (signal?.aborted) return;

  const indexSha256 = pack.manifest.files['recognition.bin'].sha256;
  const { matchedIndexSha256 } = store.getSetting(packStateSetting);
  if (matchedIndexSha256 !== indexSha256) {
    const isFirstPack = matchedIndexSha256 === null;
    await queueRematches(store, isFirstPack ? [] : summary.unrecognisedScanIds, indexSha256);
  }

  const rematchScans = async (scans: Scan[]): Promise<void> => {
    for (const scan of scans) {
      if (!(await rematchScan(store, pack, scan))) await removeRematches(store, [scan.id]);
    }
  };
  await forEachBatch(listQueuedRematches(store), rematchScans, { batchSize: 1, signal });
}
