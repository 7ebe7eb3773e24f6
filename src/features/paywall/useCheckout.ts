import { useMutation } from '@tanstack/react-query';

import type { Plan } from '../../domain/entitlement';
import type { PurchaseResult, RestoreResult } from '../../services/purchases';
import { useServices } from '../../services/services';
import { saveStoreResponse } from '../../store/billing';
import { StoreError } from '../../store/storeErrors';
import { useAppStore } from '../../store/StoreProvider';

type CheckoutRequest = { kind: 'purchase'; plan: Plan } | { kind: 'restore' };

export type CheckoutStatus =
  | PurchaseResult['status']
  | RestoreResult['status']
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'saveFailed';

interface Checkout {
  status: CheckoutStatus;
  purchasePlan(plan: Plan): void;
  restorePurchases(): void;
}

/** Runs one purchase or restore at a time. The result is saved even if the screen has closed. */
export function useCheckout(): Checkout {
  const store = useAppStore();
  const { purchases, haptics } = useServices();
  const { mutate, data, error, isPending, variables } = useMutation({
    async mutationFn(request: CheckoutRequest) {
      const result = await (request.kind === 'purchase'
        ? purchases.purchasePlan(request.plan)
        : purchases.restoreSubscription());
      if ('subscription' in result) {
        await saveStoreResponse(store, result.subscription);
        haptics.playEffect('success');
      }
      return result.status;
    },
  });

  function getStatus(): CheckoutStatus {
    const isPurchase = variables?.kind === 'purchase';
    if (isPending) return isPurchase ? 'purchasing' : 'restoring';
    if (error instanceof StoreError) return 'saveFailed';
    if (error) return isPurchase ? 'purchaseFailed' : 'restoreFailed';
    return data ?? 'idle';
  }

  return {
    status: getStatus(),
    purchasePlan: (plan) => mutate({ kind: 'purchase', plan }),
    restorePurchases: () => mutate({ kind: 'restore' }),
  };
}
