import { useCallback } from 'react';

import type { Find } from '../domain/collection';
import type { AppStore } from './appStore';
import { findsTable, listFindsOfRecord, scansTable } from './finds';
import type { RowIndex } from './rowIndex';
import { useStoreQuery } from './storeHooks';

export interface CollectionTotals {
  /** Distinct records: a work found at two museums counts once. */
  workCount: number;
  findCount: number;
  museumCount: number;
  scanCount: number;
}

export interface CollectedMuseum {
  museumId: string;
  /** From the newest find, for a museum that the pack no longer has. */
  museumName: string;
  lastActivityAt: number;
  /** One id per find, newest first. */
  recordIds: string[];
}

const FIND_TABLES = [findsTable];
const SCAN_TABLES = [scansTable];
const COLLECTION_TABLES = [findsTable, scansTable];

/** Sorts the times in a typed array, because a comparator call is slow on Hermes. */
function sortIdsNewestFirst(rowIds: readonly string[], timeIndex: RowIndex): string[] {
  const idsByTime = new Map<number, string[]>();
  for (const rowId of rowIds) {
    const time = Number(timeIndex.getKey(rowId));
    const ids = idsByTime.get(time);
    if (ids) ids.push(rowId);
    else idsByTime.set(time, [rowId]);
  }
  const times = Array.from(Float64Array.from(idsByTime.keys()).sort());
  return times.flatMap((time) => idsByTime.get(time) ?? []).reverse();
}

function sortFindIds(store: AppStore, findIds: readonly string[]): string[] {
  return sortIdsNewestFirst(findIds, store.indexes.finds.addedAt);
}

export function getCollectionTotals(store: AppStore): CollectionTotals {
  return {
    workCount: store.indexes.finds.recordId.listKeys().length,
    findCount: store.tinybase.getRowCount(findsTable.id),
    museumCount: store.indexes.finds.museumId.listKeys().length,
    scanCount: store.tinybase.getRowCount(scansTable.id),
  };
}

/** Museums with at least one find, the most recently active first. */
export function listCollectedMuseums(store: AppStore): CollectedMuseum[] {
  const museums = store.indexes.finds.museumId.listKeys().map((museumId) => {
    const findIds = sortFindIds(store, store.indexes.finds.museumId.listRowIds(museumId));
    const [newestFind] = store.listRows(findsTable, findIds.slice(0, 1));
    return {
      museumId,
      museumName: newestFind?.museumName ?? '',
      lastActivityAt: newestFind?.addedAt ?? 0,
      recordIds: findIds.map((id) => String(store.indexes.finds.recordId.getKey(id))),
    };
  });
  return museums.sort((first, second) => second.lastActivityAt - first.lastActivityAt);
}

/** Newest first. A list row reads its own scan with `useScan`. */
export function listHistoryScanIds(store: AppStore): string[] {
  return sortIdsNewestFirst(store.listRowIds(scansTable), store.indexes.scans.savedAt);
}

/** The finds at one museum, newest first. */
export function listAlbumFinds(store: AppStore, museumId: string): Find[] {
  const findIds = store.indexes.finds.museumId.listRowIds(museumId);
  return store.listRows(findsTable, sortFindIds(store, findIds));
}

/** The newest finds of the whole collection, including those with no museum. */
export function listRecentFinds(store: AppStore, limit: number): Find[] {
  const findIds = sortFindIds(store, store.listRowIds(findsTable));
  return store.listRows(findsTable, findIds.slice(0, limit));
}

function getFoundRecordIds(store: AppStore): ReadonlySet<string> {
  return new Set(store.indexes.finds.recordId.listKeys());
}

export function useCollectionTotals(): CollectionTotals {
  return useStoreQuery(COLLECTION_TABLES, getCollectionTotals);
}

export function useCollectedMuseums(): CollectedMuseum[] {
  return useStoreQuery(FIND_TABLES, listCollectedMuseums);
}

export function useHistoryScanIds(): string[] {
  return useStoreQuery(SCAN_TABLES, listHistoryScanIds);
}

export function useAlbumFinds(museumId: string): Find[] {
  const query = useCallback((store: AppStore) => listAlbumFinds(store, museumId), [museumId]);
  return useStoreQuery(FIND_TABLES, query);
}

export function useFindsOfRecord(recordId: string): Find[] {
  const query = useCallback((store: AppStore) => listFindsOfRecord(store, recordId), [recordId]);
  return useStoreQuery(FIND_TABLES, query);
}

/** Records found at any museum, or at none. */
export function useFoundRecordIds(): ReadonlySet<string> {
  return useStoreQuery(FIND_TABLES, getFoundRecordIds);
}
