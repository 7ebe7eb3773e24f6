import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { getGateStatus, type GateStatus } from '../domain/gating';
import type { GatedAction } from '../domain/types';
import { consumeFreeUse, readGateStatus, useEntitlement, useFreeUseUsedAt } from '../store/billing';
import { useAppStore } from '../store/StoreProvider';

/** iOS cannot present a share sheet or a picker while a modal's dismissal is animating. */
const PAYWALL_DISMISSAL_MS = 500;

interface Gate {
  status: GateStatus;
  /**
   * Runs `task` if the action is allowed. Otherwise opens the Paywall, and runs `task` if the user
   * returns with a subscription. The free use is consumed only when `task` resolves to true.
   * A call is ignored while an earlier `task` runs.
   */
  runGated(task: () => Promise<boolean>): Promise<void>;
}

export function useGate(action: GatedAction): Gate {
  const store = useAppStore();
  const navigation = useNavigation();
  const status = getGateStatus(useEntitlement().premium, useFreeUseUsedAt(action));
  const isRunningRef = useRef(false);
  const resolveFocusRef = useRef<(() => void) | null>(null);

  useFocusEffect(useCallback(() => resolveFocusRef.current?.(), []));

  /** Resolves, once the Paywall has closed, to whether the action continues. */
  const showPaywall = useCallback(async (): Promise<boolean> => {
    await new Promise<void>((resolve) => {
      resolveFocusRef.current = resolve;
      navigation.navigate('Paywall', { action });
    });
    if (readGateStatus(store, action) !== 'premium') return false;
    await new Promise((resolve) => setTimeout(resolve, PAYWALL_DISMISSAL_MS));
    return navigation.isFocused();
  }, [action, navigation, store]);

  const runGated = useCallback(
    async (task: () => Promise<boolean>): Promise<void> => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      try {
        const initialStatus = readGateStatus(store, action);
        if (initialStatus === 'used' && !(await showPaywall())) return;
        const hasSucceeded = await task();
        if (hasSucceeded && initialStatus === 'free') await consumeFreeUse(store, action);
      } finally {
        isRunningRef.current = false;
      }
    },
    [action, showPaywall, store],
  );

  return { status, runGated };
}
