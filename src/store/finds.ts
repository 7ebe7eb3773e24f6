import { getUniqueId } from 'tinybase/common';

import type { Find, Scan } from '../domain/collection';
import type { AppStore, WriteBatch } from './appStore';
import { useRow } from './storeHooks';
import { defineTable } from './table';

export const scansTable = defineTable<Scan>('scans');
export const findsTable = defineTable<Find>('finds');

export function getScan(store: AppStore, scanId: string): Scan | null {
  return store.getRow(scansTable, scanId);
}

export function getFind(store: AppStore, findId: string): Find | null {
  return store.getRow(findsTable, findId);
}

export function listFindsOfRecord(store: AppStore, recordId: string): Find[] {
  return store.listRows(findsTable, store.indexes.finds.recordId.listRowIds(recordId));
}

export function getFindAtMuseum(
  store: AppStore,
  recordId: string,
  museumId: string | null,
): Find | null {
  return listFindsOfRecord(store, recordId).find((find) => find.museumId === museumId) ?? null;
}

/** The scan that created the find, and its repeats. */
export function listScansOfFind(store: AppStore, findId: string): Scan[] {
  return store.listRows(scansTable, store.indexes.scans.findId.listRowIds(findId));
}

export function useScan(scanId: string | null | undefined): Scan | null {
  return useRow(scansTable, scanId);
}

export function useFind(findId: string | null | undefined): Find | null {
  return useRow(findsTable, findId);
}

/** The find that the scan created or repeats. It is a repeat when `find.scanId !== scanId`. */
export function useFindForScan(scanId: string | null | undefined): Find | null {
  return useFind(useScan(scanId)?.findId);
}

/** Writes `scan` linked to the one find of its record at its museum, creating the find if needed. */
export function linkScanToFind(store: AppStore, batch: WriteBatch, scan: Scan): void {
  const { record, museum } = scan;
  if (!record) throw new Error(`Scan "${scan.id}" has no record to add to the collection`);
  const existingFind = getFindAtMuseum(store, record.id, museum?.id ?? null);
  const findId = existingFind?.id ?? getUniqueId();
  if (!existingFind) {
    batch.setRow(findsTable, findId, {
      id: findId,
      recordId: record.id,
      museumId: museum?.id ?? null,
      museumName: museum?.name ?? null,
      scanId: scan.id,
      addedAt: Date.now(),
      record,
    });
  }
  batch.setRow(scansTable, scan.id, { ...scan, findId });
}

/** If `scan` created its find, transfers the find to its oldest repeat, or deletes the find. */
export function releaseFind(store: AppStore, batch: WriteBatch, scan: Scan): void {
  const find = scan.findId === null ? null : getFind(store, scan.findId);
  if (find?.scanId !== scan.id) return;
  const [oldestRepeat] = listScansOfFind(store, find.id)
    .filter(({ id }) => id !== scan.id)
    .sort((first, second) => first.savedAt - second.savedAt);
  if (oldestRepeat) batch.setRow(findsTable, find.id, { ...find, scanId: oldestRepeat.id });
  else batch.deleteRow(findsTable, find.id);
}
