import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { I18nManager } from 'react-native';

import type { WindowService } from '../services/device';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createPhoneWindow(): WindowService {
  void SplashScreen.preventAutoHideAsync();
  return {
    layoutDirection: I18nManager.isRTL ? 'rtl' : 'ltr',
    restartWithLayoutDirection(direction) {
      // Both flags are needed to override the system's direction either way.
      I18nManager.allowRTL(direction === 'rtl');
      I18nManager.forceRTL(direction === 'rtl');
      void reloadAppAsync('Layout direction changed');
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
