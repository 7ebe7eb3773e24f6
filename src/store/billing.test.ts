import { createMemoryUserStorage } from '../../dev/fakes/memoryUserStorage';
import { consumeFreeUse, readGateStatus, refundFreeScan, saveStoreResponse } from './billing';
import { openStore } from './openStore';

const openEmptyStore = () => openStore(createMemoryUserStorage());

it('keeps a consumed free use after a restart', async () => {
  const storage = createMemoryUserStorage();
  await consumeFreeUse(await openStore(storage), 'card');
  expect(readGateStatus(await openStore(storage), 'card')).toBe('used');
});

it('gives each action its own free use', async () => {
  const store = await openEmptyStore();
  await consumeFreeUse(store, 'card');
  expect(readGateStatus(store, 'scan')).toBe('free');
});

it('refunds the free scan', async () => {
  const store = await openEmptyStore();
  await consumeFreeUse(store, 'scan');
  await refundFreeScan(store);
  expect(readGateStatus(store, 'scan')).toBe('free');
});

it('does not refund the free scan twice', async () => {
  const store = await openEmptyStore();
  await consumeFreeUse(store, 'scan');
  await refundFreeScan(store);
  await consumeFreeUse(store, 'scan');
  await refundFreeScan(store);
  expect(readGateStatus(store, 'scan')).toBe('used');
});

it('keeps the entitlement after a restart', async () => {
  const storage = createMemoryUserStorage();
  const subscription = {
    plan: 'weekly',
    purchasedAt: 0,
    expiresAt: null,
    willRenew: true,
  } as const;
  await saveStoreResponse(await openStore(storage), subscription);
  expect(readGateStatus(await openStore(storage), 'scan')).toBe('premium');
});
