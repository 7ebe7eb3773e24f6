import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createTestServices } from '../../test/support/renderApp';
import { ServicesContext } from '../services/services';
import { useEntitlement } from '../store/billing';
import { openStore } from '../store/openStore';
import { StoreProvider } from '../store/StoreProvider';
import { useEntitlementSync } from './useEntitlementSync';

const DAY_MS = 24 * 60 * 60 * 1000;

const advanceDays = (dayCount: number) =>
  act(() => jest.advanceTimersByTimeAsync(dayCount * DAY_MS));

async function renderWeeklySubscriber() {
  const services = createTestServices();
  const store = await openStore(services.userStorage);
  jest.useFakeTimers();
  services.purchases.grantSubscription('weekly');
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <StoreProvider store={store}>{children}</StoreProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => {
      useEntitlementSync();
      return useEntitlement();
    },
    { wrapper },
  );
  await advanceDays(0);
  return { entitlement: result, purchases: services.purchases };
}

afterEach(() => jest.useRealTimers());

it('loads the subscription at launch', async () => {
  const { entitlement } = await renderWeeklySubscriber();
  expect(entitlement.current).toMatchObject({ premium: true, plan: 'weekly' });
});

it('keeps the cached entitlement while the store is unreachable', async () => {
  const { entitlement, purchases } = await renderWeeklySubscriber();
  purchases.connection = 'unreachable';
  await act(async () => purchases.grantSubscription('yearly'));
  await advanceDays(6);
  expect(entitlement.current).toMatchObject({ premium: true, plan: 'weekly' });
});

it.each(['online', 'unreachable'] as const)(
  'expires on time when the store is %s',
  async (connection) => {
    const { entitlement, purchases } = await renderWeeklySubscriber();
    purchases.connection = connection;
    await advanceDays(7);
    expect(entitlement.current.premium).toBe(false);
  },
);

it('continues after a renewal that sent no event', async () => {
  const { entitlement, purchases } = await renderWeeklySubscriber();
  purchases.subscription = { ...purchases.subscription!, expiresAt: Date.now() + 14 * DAY_MS };
  await advanceDays(8);
  expect(entitlement.current.premium).toBe(true);
});
