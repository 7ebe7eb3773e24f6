import {
  applyExpiry,
  applyStoreResponse,
  isPremium,
  NO_ENTITLEMENT,
  type StoreSubscription,
} from './entitlement';

const parseTime = Date.parse;

const YEARLY: StoreSubscription = {
  plan: 'yearly',
  purchasedAt: parseTime('2026-03-01'),
  expiresAt: parseTime('2027-03-01'),
  willRenew: true,
};
const ACTIVE = applyStoreResponse(NO_ENTITLEMENT, YEARLY, parseTime('2026-03-01'));

it('is premium until the expiry', () => {
  expect(isPremium(ACTIVE, parseTime('2027-02-28T23:59Z'))).toBe(true);
});

it('is not premium from the expiry', () => {
  expect(isPremium(ACTIVE, parseTime('2027-03-01'))).toBe(false);
});

it('takes the new expiry of a renewal', () => {
  const renewal = { ...YEARLY, expiresAt: parseTime('2028-03-01') };
  const entitlement = applyStoreResponse(ACTIVE, renewal, parseTime('2027-03-02'));
  expect(isPremium(entitlement, parseTime('2028-02-01'))).toBe(true);
});

it('grants nothing for a subscription that has already expired', () => {
  expect(applyStoreResponse(NO_ENTITLEMENT, YEARLY, parseTime('2027-04-01')).premium).toBe(false);
});

describe('a clock set back', () => {
  it('does not end an active entitlement', () => {
    expect(applyExpiry(ACTIVE, parseTime('2020-01-01')).premium).toBe(true);
  });

  it('does not revive an expired entitlement', () => {
    const expired = applyExpiry(ACTIVE, parseTime('2027-03-02'));
    expect(isPremium(expired, parseTime('2026-06-01'))).toBe(false);
  });
});

describe('an empty store response', () => {
  const missing = applyStoreResponse(ACTIVE, null, parseTime('2026-06-01T00:00Z'));

  it('keeps the entitlement the first time', () => {
    expect(missing.premium).toBe(true);
  });

  it('keeps the entitlement when it repeats within a day', () => {
    expect(applyStoreResponse(missing, null, parseTime('2026-06-01T23:00Z')).premium).toBe(true);
  });

  it('revokes the entitlement when it repeats a day later', () => {
    expect(applyStoreResponse(missing, null, parseTime('2026-06-02T00:00Z')).premium).toBe(false);
  });

  it('counts as the first again after the store has confirmed the subscription', () => {
    const confirmed = applyStoreResponse(missing, YEARLY, parseTime('2026-06-02'));
    expect(applyStoreResponse(confirmed, null, parseTime('2026-07-01')).premium).toBe(true);
  });
});

it.each([
  ['weekly', '2026-03-01', '2026-03-08'],
  ['weekly', '2026-03-20', '2026-03-22'],
  ['yearly', '2027-06-01', '2028-03-01'],
] as const)(
  'estimates that a %s Google Play plan seen on %s runs until %s',
  (plan, now, expected) => {
    const subscription = { ...YEARLY, plan, expiresAt: null };
    const { expiresAt } = applyStoreResponse(NO_ENTITLEMENT, subscription, parseTime(now));
    expect(expiresAt).toBe(parseTime(expected));
  },
);
