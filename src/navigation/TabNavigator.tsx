import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { getCollectorPreferences } from '../domain/collectorType';
import { CollectionScreen } from '../features/collection/CollectionScreen';
import { RematchOffers } from '../features/dataPack/RematchOffers';
import { MapScreen } from '../features/map/MapScreen';
import { ScannerScreen } from '../features/scanner/ScannerScreen';
import { useProfile } from '../store/profile';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function CollectionRoute(): ReactElement {
  return <CollectionScreen header={<RematchOffers />} />;
}

export function TabNavigator(): ReactElement {
  const { openingTab } = getCollectorPreferences(useProfile().collectorType);
  return (
    <Tab.Navigator
      initialRouteName={openingTab}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Scanner" component={ScannerScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Collection" component={CollectionRoute} />
    </Tab.Navigator>
  );
}
