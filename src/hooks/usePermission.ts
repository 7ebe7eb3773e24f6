import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '../services/device';
import { useServices } from '../services/services';

interface Permission {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** The status is read again when the app returns to the foreground from the system settings. */
export function usePermission(name: 'camera' | 'location'): Permission {
  const service = useServices()[name];
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await service.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
