import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import type { LocationFix } from '../domain/types';
import type { LocationService } from '../services/device';
import { useServices } from '../services/services';
import { usePermission } from './usePermission';

const REFRESH_INTERVAL_MS = 30_000;
const MAX_FIX_AGE_MS = 60_000;

function createFixQuery(location: LocationService) {
  return queryOptions({ queryKey: ['locationFix'], queryFn: () => location.getLocation() });
}

/** Resolves at once while a screen keeps the fix current with `useLocationFix`. */
export function fetchLocationFix(
  queryClient: QueryClient,
  location: LocationService,
): Promise<LocationFix | null> {
  return queryClient
    .fetchQuery({ ...createFixQuery(location), staleTime: MAX_FIX_AGE_MS })
    .catch(() => null);
}

/** The device's position, refreshed while the calling screen is focused. Never prompts. */
export function useLocationFix(): LocationFix | null {
  const { location } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const isFocused = useIsFocused();
  const { data } = useQuery({
    ...createFixQuery(location),
    enabled: isGranted && isFocused,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return isGranted ? (data ?? null) : null;
}
