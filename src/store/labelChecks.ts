import type { LabelComparison } from '../domain/label/types';
import type { AppStore } from './appStore';
import { getScan } from './finds';
import { useRow } from './storeHooks';
import { defineTable } from './table';

/** The row id is the scan id. */
export const labelChecksTable = defineTable<LabelComparison>('labelChecks');

/** Replaces the scan's previous check. */
export function saveLabelCheck(
  store: AppStore,
  scanId: string,
  comparison: LabelComparison,
): Promise<void> {
  return store.commit((batch) => {
    if (!getScan(store, scanId)) throw new Error(`scanId "${scanId}" does not exist`);
    batch.setRow(labelChecksTable, scanId, comparison);
  });
}

export function useLabelCheck(scanId: string): LabelComparison | null {
  return useRow(labelChecksTable, scanId);
}
