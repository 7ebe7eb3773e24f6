import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AskScreen } from '../features/ask/AskScreen';
import { CatalogueScreen } from '../features/catalogue/CatalogueScreen';
import { ChecklistScreen } from '../features/checklist/ChecklistScreen';
import { DataPackRow } from '../features/dataPack/DataPackRow';
import { DataPackScreen } from '../features/dataPack/DataPackScreen';
import { LabelCheckScreen } from '../features/labelCheck/LabelCheckScreen';
import { LanguageScreen } from '../features/language/LanguageScreen';
import { MuseumDetailScreen } from '../features/museum/MuseumDetailScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { SubscriptionRow } from '../features/paywall/SubscriptionRow';
import { ResultScreen } from '../features/result/ResultScreen';
import { BackupScreen } from '../features/settings/BackupScreen';
import { LicencesScreen } from '../features/settings/LicencesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShareCardScreen } from '../features/shareCard/ShareCardScreen';
import { ValueScreen } from '../features/value/ValueScreen';
import { WebSearchScreen } from '../features/webSearch/WebSearchScreen';
import { WelcomeScreen } from '../features/welcome/WelcomeScreen';
import { WorkScreen } from '../features/work/WorkScreen';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useServices } from '../services/services';
import { useProfile } from '../store/profile';
import { useTheme } from '../ui/useTheme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function SettingsRoute(): ReactElement {
  return <SettingsScreen subscriptionRow={<SubscriptionRow />} dataPackRow={<DataPackRow />} />;
}

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const appWindow = useServices().window;
  const { onboarded } = useProfile();
  const theme = useNavigationTheme();
  const isReducedMotion = useReducedMotion();
  useEntitlementSync();

  return (
    <NavigationContainer
      theme={theme}
      direction={appWindow.layoutDirection}
      initialState={initialState}
      onReady={appWindow.hideSplashScreen}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="LabelCheck" component={LabelCheckScreen} />
            <Stack.Screen name="Ask" component={AskScreen} />
            <Stack.Screen name="Value" component={ValueScreen} />
            <Stack.Screen name="WebSearch" component={WebSearchScreen} />
            <Stack.Screen name="ShareCard" component={ShareCardScreen} />
            <Stack.Screen name="MuseumDetail" component={MuseumDetailScreen} />
            <Stack.Screen name="Checklist" component={ChecklistScreen} />
            <Stack.Screen name="Work" component={WorkScreen} />
            <Stack.Screen name="Catalogue" component={CatalogueScreen} />
            <Stack.Screen name="Settings" component={SettingsRoute} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="DataPack" component={DataPackScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ presentation: 'fullScreenModal' }}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
