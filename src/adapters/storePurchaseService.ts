import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type SubscriptionOffer,
} from 'expo-iap';

import type { Plan, StoreSubscription } from '../domain/entitlement';
import type {
  PlanOffer,
  PurchaseResult,
  PurchaseService,
  RestoreResult,
} from '../services/purchases';

/** The same product ids exist in App Store Connect and in the Play Console. */
const PRODUCT_IDS: Record<Plan, string> = { yearly: 'premium_yearly', weekly: 'premium_weekly' };
const PLANS: Plan[] = ['yearly', 'weekly'];

function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.some((code) => (error as { code?: unknown } | null)?.code === code);
}

/** Google Play lists the base plan among the offers; it alone has no introductory phase. */
function findBasePlan(product: ProductSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function toPlanOffer(plan: Plan, product: ProductSubscription): PlanOffer {
  const { displayPrice, price } = findBasePlan(product) ?? product;
  return { plan, displayPrice, price: price ?? null };
}

function toSubscription(purchase: Purchase): StoreSubscription | null {
  const plan = PLANS.find((candidate) => PRODUCT_IDS[candidate] === purchase.productId);
  if (!plan || purchase.purchaseState !== 'purchased') return null;
  const purchasedAt = purchase.transactionDate;
  if (!('expirationDateIOS' in purchase) || !purchase.expirationDateIOS) {
    return { plan, purchasedAt, expiresAt: null, willRenew: purchase.isAutoRenewing };
  }
  if (purchase.revocationDateIOS || purchase.isUpgradedIOS) return null;
  const renewal = purchase.renewalInfoIOS;
  return {
    plan,
    purchasedAt,
    expiresAt: Math.max(purchase.expirationDateIOS, renewal?.gracePeriodExpirationDate ?? 0),
    willRenew: renewal?.willAutoRenew ?? purchase.isAutoRenewing,
  };
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  if (purchase.purchaseState !== 'purchased') return;
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch (error) {
    // The purchase is valid regardless. StoreKit redelivers it and getSubscription retries it.
    console.warn(`finishTransaction failed for productId "${purchase.productId}"`, error);
  }
}

async function fetchSubscriptionProducts(skus: string[]): Promise<ProductSubscription[]> {
  await initConnection();
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

async function listOffers(): Promise<PlanOffer[]> {
  const skus = Object.values(PRODUCT_IDS);
  const products = await fetchSubscriptionProducts(skus);
  const offers = PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
    return product?.displayPrice ? [toPlanOffer(plan, product)] : [];
  });
  if (offers.length === 0) throw new Error(`The store has no product for skus ${skus.join(', ')}`);
  return offers;
}

async function getSubscription(): Promise<StoreSubscription | null> {
  await initConnection();
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
  const unacknowledgedPurchases = purchases.filter(
    (purchase) => 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid,
  );
  await Promise.all(unacknowledgedPurchases.map(acknowledgePurchase));
  const subscriptions = purchases.flatMap((purchase) => toSubscription(purchase) ?? []);
  return subscriptions.sort((a, b) => b.purchasedAt - a.purchasedAt)[0] ?? null;
}

/** The outcome arrives as an event or through the promise, depending on the platform. */
function runPurchaseFlow(product: ProductSubscription): Promise<Purchase> {
  const sku = product.id;
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    const handlePurchase = (purchase: Purchase | null) => {
      if (purchase?.productId === sku) resolve(purchase);
    };
    listeners.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
    requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    }).then((result) => [result].flat().forEach(handlePurchase), reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchasePlan(plan: Plan): Promise<PurchaseResult> {
  const sku = PRODUCT_IDS[plan];
  const [product] = await fetchSubscriptionProducts([sku]);
  if (!product) throw new Error(`The store has no product for sku "${sku}"`);
  try {
    const purchase = await runPurchaseFlow(product);
    if (purchase.purchaseState === 'pending') return { status: 'pending' };
    const subscription = toSubscription(purchase);
    if (!subscription) throw new Error(`The purchase of sku "${sku}" is not active`);
    return { status: 'purchased', subscription };
  } catch (error) {
    if (hasErrorCode(error, ErrorCode.UserCancelled)) return { status: 'cancelled' };
    if (hasErrorCode(error, ErrorCode.DeferredPayment, ErrorCode.Pending)) {
      return { status: 'pending' };
    }
    if (!hasErrorCode(error, ErrorCode.AlreadyOwned)) throw error;
    // Google Play also reports AlreadyOwned while an earlier payment is pending.
    const subscription = await getSubscription();
    return subscription ? { status: 'purchased', subscription } : { status: 'pending' };
  }
}

async function restoreSubscription(): Promise<RestoreResult> {
  await initConnection();
  await restorePurchases();
  const subscription = await getSubscription();
  return subscription ? { status: 'restored', subscription } : { status: 'empty' };
}

async function openSubscriptionManagement(plan: Plan): Promise<void> {
  await initConnection();
  await deepLinkToSubscriptions({
    skuAndroid: PRODUCT_IDS[plan],
    packageNameAndroid: Constants.expoConfig?.android?.package,
  });
}

/**
 * Every operation calls `initConnection`, which is idempotent and restores a connection that
 * Google Play has dropped. No receipt is sent to a verification service.
 */
export function createStorePurchaseService(): PurchaseService {
  // Registered before the first connection, which redelivers unfinished transactions.
  purchaseUpdatedListener((purchase) => void acknowledgePurchase(purchase));
  return {
    listOffers,
    purchasePlan,
    getSubscription,
    restoreSubscription,
    openSubscriptionManagement,
    subscribe(listener) {
      const eventSubscription = purchaseUpdatedListener(() => listener());
      return () => eventSubscription.remove();
    },
  };
}
