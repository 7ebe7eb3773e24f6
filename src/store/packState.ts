import type { Scan } from '../domain/collection';
import type { AppStore } from './appStore';
import { getScan, scansTable } from './finds';
import { useStoreQuery } from './storeHooks';
import { defineSetting, defineTable } from './table';

interface PackState {
  allowsCellularUpdates: boolean;
  /** The last update check that succeeded. */
  lastCheckedAt: number | null;
  /** SHA-256 of the recognition index for which Not recognised scans were last queued. */
  matchedIndexSha256: string | null;
}

export const packStateSetting = defineSetting<PackState>('packState', {
  allowsCellularUpdates: false,
  lastCheckedAt: null,
  matchedIndexSha256: null,
});

/**
 * Ids of the scans to match again. A scan that is still Not recognised leaves the table; one that
 * matches stays, and is offered until the user decides or dismisses it.
 */
const rematchesTable = defineTable<Record<string, never>>('rematches');

function listRematchScans(store: AppStore): Scan[] {
  return store
    .listRowIds(rematchesTable)
    .flatMap((scanId) => getScan(store, scanId) ?? [])
    .sort((first, second) => second.savedAt - first.savedAt);
}

/** Queues `scanIds` and records the index in one commit, so an interrupted rematch resumes. */
export function queueRematches(
  store: AppStore,
  scanIds: string[],
  indexSha256: string,
): Promise<void> {
  return store.commit((batch) => {
    for (const scanId of scanIds) batch.setRow(rematchesTable, scanId, {});
    batch.setSetting(packStateSetting, {
      ...store.getSetting(packStateSetting),
      matchedIndexSha256: indexSha256,
    });
  });
}

/** A scan that leaves the offers stays in History, where it can still be decided. */
export function removeRematches(store: AppStore, scanIds: string[]): Promise<void> {
  return store.commit((batch) => scanIds.forEach((id) => batch.deleteRow(rematchesTable, id)));
}

/** Newest first. */
export function listQueuedRematches(store: AppStore): Scan[] {
  return listRematchScans(store).filter((scan) => scan.outcome === 'none');
}

/** Newest first. */
export function listRematchOffers(store: AppStore): Scan[] {
  return listRematchScans(store).filter((scan) => scan.userDecision === 'pending');
}

export function useRematchOffers(): Scan[] {
  return useStoreQuery([rematchesTable, scansTable], listRematchOffers);
}
