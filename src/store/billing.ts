import {
  applyExpiry,
  applyStoreResponse,
  isPremium,
  NO_ENTITLEMENT,
  type Entitlement,
  type StoreSubscription,
} from '../domain/entitlement';
import { getGateStatus, type GateStatus } from '../domain/gating';
import type { GatedAction } from '../domain/types';
import type { AppStore } from './appStore';
import { useRow, useSetting } from './storeHooks';
import { defineSetting, defineTable, type Table } from './table';

interface FreeUse {
  usedAt: number | null;
  isRefunded: boolean;
}

const entitlementSetting = defineSetting<Entitlement>('entitlement', NO_ENTITLEMENT);

/** The row id is the `GatedAction`. An action that was never used has no row. */
const freeUsesTable = defineTable<FreeUse>('freeUses');

/** "Delete everything" keeps these tables. */
export const BILLING_TABLES: Table<unknown>[] = [entitlementSetting.table, freeUsesTable];

export function useEntitlement(): Entitlement {
  return useSetting(entitlementSetting);
}

export function useFreeUseUsedAt(action: GatedAction): number | null {
  return useRow(freeUsesTable, action)?.usedAt ?? null;
}

export function readGateStatus(store: AppStore, action: GatedAction): GateStatus {
  const premium = isPremium(store.getSetting(entitlementSetting), Date.now());
  return getGateStatus(premium, store.getRow(freeUsesTable, action)?.usedAt ?? null);
}

export function consumeFreeUse(store: AppStore, action: GatedAction): Promise<void> {
  return store.commit((batch) => {
    const isRefunded = store.getRow(freeUsesTable, action)?.isRefunded ?? false;
    batch.setRow(freeUsesTable, action, { usedAt: Date.now(), isRefunded });
  });
}

/** Makes the free scan available again after a rejected match. Only the first refund applies. */
export function refundFreeScan(store: AppStore): Promise<void> {
  return store.commit((batch) => {
    const freeUse = store.getRow(freeUsesTable, 'scan');
    if (!freeUse || freeUse.isRefunded) return;
    batch.setRow(freeUsesTable, 'scan', { usedAt: null, isRefunded: true });
  });
}

function updateEntitlement(
  store: AppStore,
  update: (entitlement: Entitlement) => Entitlement,
): Promise<void> {
  return store.commit((batch) => {
    const current = store.getSetting(entitlementSetting);
    const next = update(current);
    if (JSON.stringify(next) !== JSON.stringify(current)) {
      batch.setSetting(entitlementSetting, next);
    }
  });
}

export function saveStoreResponse(
  store: AppStore,
  subscription: StoreSubscription | null,
): Promise<void> {
  return updateEntitlement(store, (current) =>
    applyStoreResponse(current, subscription, Date.now()),
  );
}

/** Clears the cached entitlement if `expiresAt` has passed. */
export function expireEntitlement(store: AppStore): Promise<void> {
  return updateEntitlement(store, (current) => applyExpiry(current, Date.now()));
}
