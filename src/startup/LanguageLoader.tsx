import { useLingui } from '@lingui/react';
import { useLayoutEffect, type ReactNode } from 'react';

import { getLayoutDirection, resolveLanguage } from '../domain/languages';
import { activateLanguage } from '../i18n/activateLanguage';
import { useServices } from '../services/services';
import { useProfile } from '../store/profile';

/** Keeps the active language and the layout direction equal to the profile's language. */
export function LanguageLoader({ children }: { children: ReactNode }): ReactNode {
  const { systemLocale, window: appWindow } = useServices();
  const { i18n } = useLingui();
  const chosenLanguage = useProfile().language;
  const language = resolveLanguage(chosenLanguage ? [chosenLanguage] : systemLocale.languageTags);

  useLayoutEffect(() => {
    if (i18n.locale !== language) activateLanguage(language, systemLocale.languageTags);
  }, [i18n, language, systemLocale]);

  useLayoutEffect(() => {
    const direction = getLayoutDirection(language);
    if (direction !== appWindow.layoutDirection) appWindow.restartWithLayoutDirection(direction);
  }, [appWindow, language]);

  return children;
}
