import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import { createObservable } from '../services/observable';
import type { NetworkService, NetworkStatus } from '../services/device';

export function createPhoneNetwork(): NetworkService {
  // The default reachability check polls a third-party URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const status = createObservable<NetworkStatus>({ isConnected: true, isWifi: false });
  NetInfo.addEventListener(({ isConnected, type }) => {
    status.setValue({
      isConnected: isConnected !== false,
      isWifi: type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet,
    });
  });
  return { getStatus: status.getValue, subscribe: status.subscribe };
}
