import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../services/device';

export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
