import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createMemoryUserStorage } from '../../dev/fakes/memoryUserStorage';
import { saveStoreResponse } from '../store/billing';
import { openStore } from '../store/openStore';
import { StoreProvider } from '../store/StoreProvider';
import { useGate } from './useGate';

const Stack = createNativeStackNavigator();

async function renderGate() {
  const store = await openStore(createMemoryUserStorage());
  const wrapper = ({ children }: { children: ReactNode }) => (
    <StoreProvider store={store}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Gated">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </StoreProvider>
  );
  return { store, gate: renderHook(() => useGate('question'), { wrapper }).result };
}

it('consumes the free use when the task succeeds', async () => {
  const { gate } = await renderGate();
  await act(() => gate.current.runGated(async () => true));
  expect(gate.current.status).toBe('used');
});

it('keeps the free use when the task reports a failure', async () => {
  const { gate } = await renderGate();
  await act(() => gate.current.runGated(async () => false));
  expect(gate.current.status).toBe('free');
});

it('allows another attempt after the task has thrown', async () => {
  const { gate } = await renderGate();
  const task = jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue(false);
  await expect(gate.current.runGated(task)).rejects.toThrow('timeout');
  await gate.current.runGated(task);
  expect(task).toHaveBeenCalledTimes(2);
});

it('runs the task once on a double tap', async () => {
  const { gate } = await renderGate();
  const task = jest.fn(async () => true);
  await act(() => Promise.all([gate.current.runGated(task), gate.current.runGated(task)]));
  expect(task).toHaveBeenCalledTimes(1);
});

it("does not consume a subscriber's free use", async () => {
  const { gate, store } = await renderGate();
  const subscription = {
    plan: 'weekly',
    purchasedAt: 0,
    expiresAt: null,
    willRenew: true,
  } as const;
  await act(() => saveStoreResponse(store, subscription));
  await act(() => gate.current.runGated(async () => true));
  await act(() => saveStoreResponse(store, { ...subscription, expiresAt: 1 }));
  expect(gate.current.status).toBe('free');
});
