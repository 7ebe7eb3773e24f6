import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Suspense, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { resolveLanguage } from './domain/languages';
import { PackProvider } from './hooks/PackProvider';
import { activateLanguage } from './i18n/activateLanguage';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services/services';
import { CrashScreen } from './startup/CrashScreen';
import { LanguageLoader } from './startup/LanguageLoader';
import { StoreLoader } from './startup/StoreLoader';
import { useAppQueryClient } from './startup/useAppQueryClient';
import { FONT_ASSETS } from './ui/fonts';

interface AppProps {
  services: Services;
  /** Opens the app on these routes instead of its first screen. */
  initialState?: InitialState;
}

export function App({ services, initialState }: AppProps): ReactElement | null {
  const queryClient = useAppQueryClient();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  // The crash screen needs a language even when the store, which holds the choice, cannot open.
  useState(() => {
    const { languageTags } = services.systemLocale;
    activateLanguage(resolveLanguage(languageTags), languageTags);
  });

  if (!hasFonts && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <I18nProvider i18n={i18n}>
              <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
                <Suspense>
                  <StoreLoader>
                    <LanguageLoader>
                      <PackProvider>
                        <RootNavigator initialState={initialState} />
                      </PackProvider>
                    </LanguageLoader>
                  </StoreLoader>
                </Suspense>
              </ErrorBoundary>
            </I18nProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
