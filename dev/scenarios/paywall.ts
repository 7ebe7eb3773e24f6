import { consumeFreeUse } from '../../src/store/billing';
import type { FakePurchaseService } from '../fakes/FakePurchaseService';
import type { Scenario } from '../scenario';

type StoreSettings = Partial<
  Pick<FakePurchaseService, 'connection' | 'purchaseOutcome' | 'restorablePlan'>
>;

/** `settings` select what the store answers to Subscribe and to Restore purchases. */
function createPaywallScenario(settings: StoreSettings = {}): Scenario {
  return async ({ services, store }) => {
    Object.assign(services.purchases, settings);
    await consumeFreeUse(store, 'scan');
    return { tab: 'Scanner', routes: [{ name: 'Paywall', params: { action: 'scan' } }] };
  };
}

export const scenarios = {
  'paywall-loading': createPaywallScenario({ connection: 'unresponsive' }),
  'paywall-plans': createPaywallScenario(),
  'paywall-purchasing': createPaywallScenario({ purchaseOutcome: 'unresponsive' }),
  'paywall-pending': createPaywallScenario({ purchaseOutcome: 'pending' }),
  'paywall-purchase-failed': createPaywallScenario({ purchaseOutcome: 'failed' }),
  'paywall-restored': createPaywallScenario({ restorablePlan: 'yearly' }),
  'paywall-nothing-to-restore': createPaywallScenario(),
  'paywall-store-unreachable': createPaywallScenario({ connection: 'unreachable' }),
  async 'paywall-subscription-row'({ services }) {
    services.purchases.grantSubscription('yearly');
    return { routes: [{ name: 'Settings' }] };
  },
} satisfies Record<string, Scenario>;
