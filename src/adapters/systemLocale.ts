import { getLocales } from 'expo-localization';

import type { SystemLocale } from '../services/device';

export function readSystemLocale(): SystemLocale {
  const locales = getLocales();
  const { measurementSystem } = locales[0];
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    measurementSystem:
      measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
  };
}
