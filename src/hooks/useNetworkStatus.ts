import { useSyncExternalStore } from 'react';

import type { NetworkStatus } from '../services/device';
import { useServices } from '../services/services';

export function useNetworkStatus(): NetworkStatus {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getStatus);
}
