import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/services';
import { expireEntitlement, saveStoreResponse, useEntitlement } from '../store/billing';
import { useAppStore } from '../store/StoreProvider';

/** `setTimeout` overflows above this delay, which is about 25 days. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * Refreshes the cached entitlement at launch, on foregrounding, on a connectivity change, after a
 * store transaction and at its expiry. Mount it once.
 */
export function useEntitlementSync(): void {
  const store = useAppStore();
  const { network, purchases } = useServices();
  const { expiresAt } = useEntitlement();

  const syncEntitlement = useCallback(() => {
    purchases
      .getSubscription()
      .then(
        (subscription) => saveStoreResponse(store, subscription),
        () => expireEntitlement(store),
      )
      .catch((error: unknown) => console.warn('Saving the entitlement failed', error));
  }, [purchases, store]);

  useEffect(() => {
    syncEntitlement();
    const unsubscribeFromPurchases = purchases.subscribe(syncEntitlement);
    const unsubscribeFromNetwork = network.subscribe(syncEntitlement);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncEntitlement();
    });
    return () => {
      unsubscribeFromPurchases();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network, purchases, syncEntitlement]);

  useEffect(() => {
    if (expiresAt === null) return;
    const timer = setTimeout(syncEntitlement, Math.min(expiresAt - Date.now(), MAX_TIMER_DELAY_MS));
    return () => clearTimeout(timer);
  }, [expiresAt, syncEntitlement]);
}
