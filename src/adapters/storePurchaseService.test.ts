import * as iap from 'expo-iap';

import { createStorePurchaseService } from './storePurchaseService';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const store = jest.mocked(iap);
const purchaseListeners = new Set<(purchase: never) => void>();
const errorListeners = new Set<(error: never) => void>();

function createOffer(offerTokenAndroid: string, displayPrice: string, phaseCount: number) {
  const pricingPhaseList = Array(phaseCount).fill({});
  return { offerTokenAndroid, displayPrice, price: 30, pricingPhasesAndroid: { pricingPhaseList } };
}

const PLAY_PRODUCT = {
  id: 'premium_yearly',
  type: 'subs',
  displayPrice: 'Free',
  subscriptionOffers: [createOffer('trial', 'Free', 2), createOffer('base', '30,00 €', 1)],
};
const PURCHASE = { productId: 'premium_yearly', purchaseState: 'purchased', transactionDate: 100 };
const PLAY_PURCHASE = { ...PURCHASE, isAutoRenewing: true, isAcknowledgedAndroid: false };
const APPLE_PURCHASE = { ...PURCHASE, isAutoRenewing: true, expirationDateIOS: 900 };

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Reports the outcome as an event and resolves to no purchase, as Google Play can. */
function answerWithEvent(listeners: Set<(event: never) => void>, event: object) {
  store.requestPurchase.mockImplementation(async () => {
    listeners.forEach((listener) => listener(event as never));
    return [];
  });
}

function setPurchases(...purchases: object[]) {
  store.getAvailablePurchases.mockResolvedValue(purchases as iap.Purchase[]);
}

beforeEach(() => {
  jest.resetAllMocks();
  purchaseListeners.clear();
  store.purchaseUpdatedListener.mockImplementation((listener) =>
    addListener(purchaseListeners, listener),
  );
  store.purchaseErrorListener.mockImplementation((listener) =>
    addListener(errorListeners, listener),
  );
  store.fetchProducts.mockResolvedValue([PLAY_PRODUCT] as iap.ProductSubscription[]);
});

describe('listOffers', () => {
  it('gives the recurring price, not that of a trial', async () => {
    expect(await createStorePurchaseService().listOffers()).toEqual([
      { plan: 'yearly', displayPrice: '30,00 €', price: 30 },
    ]);
  });

  it('rejects when the store has neither product', async () => {
    store.fetchProducts.mockResolvedValue([]);
    await expect(createStorePurchaseService().listOffers()).rejects.toThrow('premium_yearly');
  });
});

describe('purchasePlan', () => {
  const purchaseYearly = () => createStorePurchaseService().purchasePlan('yearly');

  it("sends the base plan's offer token to Google Play", async () => {
    answerWithEvent(purchaseListeners, PLAY_PURCHASE);
    await purchaseYearly();
    expect(store.requestPurchase.mock.calls[0]?.[0].request.google).toEqual({
      skus: ['premium_yearly'],
      subscriptionOffers: [{ sku: 'premium_yearly', offerToken: 'base' }],
    });
  });

  it('resolves to the purchase that StoreKit returns', async () => {
    store.requestPurchase.mockResolvedValue(APPLE_PURCHASE as iap.Purchase);
    expect(await purchaseYearly()).toEqual({
      status: 'purchased',
      subscription: { plan: 'yearly', purchasedAt: 100, expiresAt: 900, willRenew: true },
    });
  });

  it('acknowledges a completed purchase', async () => {
    answerWithEvent(purchaseListeners, PLAY_PURCHASE);
    await purchaseYearly();
    expect(store.finishTransaction.mock.calls).toEqual([
      [{ purchase: PLAY_PURCHASE, isConsumable: false }],
    ]);
  });

  it('leaves a pending purchase unacknowledged', async () => {
    answerWithEvent(purchaseListeners, { ...PLAY_PURCHASE, purchaseState: 'pending' });
    expect(await purchaseYearly()).toEqual({ status: 'pending' });
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it('treats Ask to Buy as pending', async () => {
    store.requestPurchase.mockRejectedValue({ code: 'deferred-payment' });
    expect(await purchaseYearly()).toEqual({ status: 'pending' });
  });

  it('reports a cancellation', async () => {
    answerWithEvent(errorListeners, { code: 'user-cancelled' });
    expect(await purchaseYearly()).toEqual({ status: 'cancelled' });
  });

  it('resolves to the existing subscription when the plan is already owned', async () => {
    answerWithEvent(errorListeners, { code: 'already-owned' });
    setPurchases(PLAY_PURCHASE);
    expect(await purchaseYearly()).toMatchObject({ status: 'purchased' });
  });

  it('rejects on any other error', async () => {
    answerWithEvent(errorListeners, { code: 'network-error' });
    await expect(purchaseYearly()).rejects.toEqual({ code: 'network-error' });
  });
});

describe('getSubscription', () => {
  const getSubscription = () => createStorePurchaseService().getSubscription();

  it('acknowledges a purchase that completed while the app was closed', async () => {
    setPurchases(PLAY_PURCHASE);
    await getSubscription();
    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it('extends the expiry by the billing grace period', async () => {
    setPurchases({ ...APPLE_PURCHASE, renewalInfoIOS: { gracePeriodExpirationDate: 1200 } });
    expect(await getSubscription()).toMatchObject({ expiresAt: 1200 });
  });

  it.each([{ revocationDateIOS: 200 }, { purchaseState: 'pending' }, { productId: 'other' }])(
    'ignores a purchase with %j',
    async (fields) => {
      setPurchases({ ...APPLE_PURCHASE, ...fields });
      expect(await getSubscription()).toBeNull();
    },
  );
});

it('restores the subscription that the store has after synchronizing', async () => {
  setPurchases();
  store.restorePurchases.mockImplementation(async () => setPurchases(APPLE_PURCHASE));
  expect(await createStorePurchaseService().restoreSubscription()).toMatchObject({
    status: 'restored',
  });
});
