import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { LocationFix } from '../domain/types';
import { useServices } from '../services/services';
import { usePermission } from './usePermission';

const REFRESH_INTERVAL_MS = 30_000;

/** The device's position, refreshed while the calling screen is focused. Never prompts. */
export function useLocationFix(): LocationFix | null {
  const { location } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: ['locationFix'],
    queryFn: () => location.getLocation(),
    enabled: isGranted && isFocused,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return isGranted ? (data ?? null) : null;
}
