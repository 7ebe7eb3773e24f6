import type { Plan, StoreSubscription } from '../domain/entitlement';

export interface PlanOffer {
  plan: Plan;
  /** The recurring price, formatted by the store in the currency of the user's storefront. */
  displayPrice: string;
  /** The same price in major currency units. */
  price: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; subscription: StoreSubscription }
  /** Awaiting payment or a parent's approval; `subscribe` reports the completion. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export type RestoreResult =
  { status: 'restored'; subscription: StoreSubscription } | { status: 'empty' };

/** Every asynchronous method rejects when the store is unreachable or reports an error. */
export interface PurchaseService {
  /** Resolves to at least one offer. */
  listOffers(): Promise<PlanOffer[]>;
  purchasePlan(plan: Plan): Promise<PurchaseResult>;
  /** Never prompts. */
  getSubscription(): Promise<StoreSubscription | null>;
  /** Can prompt for the store account's password, so it requires a user action. */
  restoreSubscription(): Promise<RestoreResult>;
  openSubscriptionManagement(plan: Plan): Promise<void>;
  /** Calls `listener` after a transaction completes, renewals and approvals included. */
  subscribe(listener: () => void): () => void;
}
