export type Plan = 'weekly' | 'yearly';

/** An active subscription, as the App Store or Google Play reports it. */
export interface StoreSubscription {
  plan: Plan;
  purchasedAt: number;
  /** Null on Google Play, which reports the expiry to servers only. */
  expiresAt: number | null;
  willRenew: boolean;
}

/** The cached subscription state, which applies while the store is unreachable. */
export interface Entitlement {
  premium: boolean;
  plan: Plan | 'none';
  expiresAt: number | null;
  isExpiryEstimated: boolean;
  willRenew: boolean;
  /** Time of the first in the current series of store responses without a subscription. */
  missingSince: number | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: 'none',
  expiresAt: null,
  isExpiryEstimated: false,
  willRenew: false,
  missingSince: null,
};

const DAY_MS = 24 * 60 * 60 * 1000;
const WEEK_MS = 7 * DAY_MS;

/** Stores return empty responses transiently, so only a lasting absence counts as a refund. */
const REVOCATION_DELAY_MS = DAY_MS;

function addBillingPeriod(time: number, plan: Plan): number {
  if (plan === 'weekly') return time + WEEK_MS;
  const date = new Date(time);
  return date.setUTCFullYear(date.getUTCFullYear() + 1);
}

/** `purchasedAt` stays the same across renewals on Google Play. */
function estimatePeriodEnd({ plan, purchasedAt }: StoreSubscription, now: number): number {
  let periodEnd = addBillingPeriod(purchasedAt, plan);
  while (periodEnd <= now) periodEnd = addBillingPeriod(periodEnd, plan);
  return periodEnd;
}

export function isPremium({ premium, expiresAt }: Entitlement, now: number): boolean {
  return premium && (expiresAt === null || now < expiresAt);
}

/** The caller persists the result, so that setting the clock back cannot undo an expiry. */
export function applyExpiry(entitlement: Entitlement, now: number): Entitlement {
  return isPremium(entitlement, now) ? entitlement : NO_ENTITLEMENT;
}

export function applyStoreResponse(
  entitlement: Entitlement,
  subscription: StoreSubscription | null,
  now: number,
): Entitlement {
  if (subscription) {
    const activeEntitlement = {
      premium: true,
      plan: subscription.plan,
      expiresAt: subscription.expiresAt ?? estimatePeriodEnd(subscription, now),
      isExpiryEstimated: subscription.expiresAt === null,
      willRenew: subscription.willRenew,
      missingSince: null,
    };
    return applyExpiry(activeEntitlement, now);
  }
  const missingSince = entitlement.missingSince ?? now;
  if (now - missingSince >= REVOCATION_DELAY_MS) return NO_ENTITLEMENT;
  return applyExpiry({ ...entitlement, missingSince }, now);
}
