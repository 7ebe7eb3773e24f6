import type { Plan, StoreSubscription } from '../../src/domain/entitlement';
import type {
  PlanOffer,
  PurchaseResult,
  PurchaseService,
  RestoreResult,
} from '../../src/services/purchases';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS: Record<Plan, number> = { weekly: 7 * DAY_MS, yearly: 365 * DAY_MS };

const OFFERS: PlanOffer[] = [
  { plan: 'yearly', displayPrice: '$29.99', price: 29.99 },
  { plan: 'weekly', displayPrice: '$3.99', price: 3.99 },
];

function createSubscription(plan: Plan): StoreSubscription {
  const purchasedAt = Date.now();
  return { plan, purchasedAt, expiresAt: purchasedAt + PERIOD_MS[plan], willRenew: true };
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** An in-memory store account. Set the public fields to select its responses. */
export class FakePurchaseService implements PurchaseService {
  connection: 'online' | 'unreachable' | 'unresponsive' = 'online';
  purchaseOutcome: PurchaseResult['status'] | 'failed' | 'unresponsive' = 'purchased';
  subscription: StoreSubscription | null = null;
  /** A purchase from another device, which only `restoreSubscription` finds. */
  restorablePlan: Plan | null = null;
  readonly requestedPlans: Plan[] = [];
  readonly managedPlans: Plan[] = [];
  private readonly listeners = new Set<() => void>();

  /** Completes a transaction outside the app, as a renewal or an approval does. */
  grantSubscription(plan: Plan = 'yearly'): StoreSubscription {
    this.subscription = createSubscription(plan);
    this.listeners.forEach((listener) => listener());
    return this.subscription;
  }

  async listOffers(): Promise<PlanOffer[]> {
    await this.connect();
    return OFFERS;
  }

  async purchasePlan(plan: Plan): Promise<PurchaseResult> {
    await this.connect();
    this.requestedPlans.push(plan);
    switch (this.purchaseOutcome) {
      case 'purchased':
        return { status: 'purchased', subscription: this.grantSubscription(plan) };
      case 'failed':
        throw new Error('purchaseOutcome is "failed"');
      case 'unresponsive':
        return waitForever();
      default:
        return { status: this.purchaseOutcome };
    }
  }

  async getSubscription(): Promise<StoreSubscription | null> {
    await this.connect();
    return this.subscription;
  }

  async restoreSubscription(): Promise<RestoreResult> {
    await this.connect();
    if (this.restorablePlan) this.subscription = createSubscription(this.restorablePlan);
    return this.subscription
      ? { status: 'restored', subscription: this.subscription }
      : { status: 'empty' };
  }

  async openSubscriptionManagement(plan: Plan): Promise<void> {
    await this.connect();
    this.managedPlans.push(plan);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async connect(): Promise<void> {
    if (this.connection === 'unreachable') throw new Error('connection is "unreachable"');
    if (this.connection === 'unresponsive') await waitForever();
  }
}
