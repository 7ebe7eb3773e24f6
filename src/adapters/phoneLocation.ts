import * as Location from 'expo-location';

import type { LocationService } from '../services/device';
import { toPermissionStatus } from './permissionStatus';

const MAX_CACHED_FIX_AGE_MS = 60_000;
const MAX_CACHED_FIX_ACCURACY_M = 100;
/** Indoors, and with no signal, a position request can stay unanswered. */
const FIX_TIMEOUT_MS = 8_000;
/** The entrance is often the last position with satellite reception. */
const MAX_FALLBACK_FIX_AGE_MS = 30 * 60_000;

async function requestPosition(): Promise<Location.LocationObject | null> {
  const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS));
  const position = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  // The request rejects when no provider has a fix.
  return Promise.race([position.catch(() => null), timeout]);
}

export const phoneLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),

  async getLocation() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted || !(await Location.hasServicesEnabledAsync())) return null;
    const position =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_CACHED_FIX_AGE_MS,
        requiredAccuracy: MAX_CACHED_FIX_ACCURACY_M,
      })) ??
      (await requestPosition()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_FALLBACK_FIX_AGE_MS }));
    if (!position) return null;
    const { latitude, longitude, accuracy } = position.coords;
    return { lat: latitude, lon: longitude, accuracyM: accuracy };
  },
};
