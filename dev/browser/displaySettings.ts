import { Dimensions } from 'react-native';

import {
  getLayoutDirection,
  resolveLanguage,
  type LayoutDirection,
} from '../../src/domain/languages';
import type { SystemLocale, WindowService } from '../../src/services/device';
import { typography } from '../../src/ui/tokens';

const DIRECTION_STORAGE_KEY = 'layoutDirection';

export const urlParameters = new URLSearchParams(location.search);

const languageParameter = urlParameters.get('language');

export const browserLocale: SystemLocale = {
  languageTags: languageParameter ? [languageParameter] : [...navigator.languages],
  measurementSystem: 'metric',
};

const systemLanguage = resolveLanguage(browserLocale.languageTags);
const storedDirection = sessionStorage.getItem(DIRECTION_STORAGE_KEY) as LayoutDirection | null;

export const browserWindow: WindowService = {
  layoutDirection: storedDirection ?? getLayoutDirection(systemLanguage),
  restartWithLayoutDirection(direction) {
    sessionStorage.setItem(DIRECTION_STORAGE_KEY, direction);
    location.reload();
  },
  hideSplashScreen: () => document.body.setAttribute('data-ready', ''),
};

/** Does what a phone does and react-native-web does not: scale text and mirror its alignment. */
export function applyDisplaySettings(): void {
  const fontScale = Number(urlParameters.get('fontScale') ?? 1);
  Object.assign(Dimensions.get('window'), { fontScale });
  for (const token of Object.values(typography)) {
    const scale = Math.min(fontScale, token.maxScale);
    token.fontSize *= scale;
    token.lineHeight *= scale;
    if (browserWindow.layoutDirection === 'rtl') token.textAlign = 'right';
  }
  document.documentElement.lang = systemLanguage;
  document.documentElement.dir = browserWindow.layoutDirection;
}
