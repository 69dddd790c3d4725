import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { PlansScreen } from '@/screens/plans/PlansScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TemplatesScreen } from '@/screens/templates/TemplatesScreen';

import { PillBar } from './PillBar';
import type { TabRoutes } from './routes';
import { Scene } from './Scene';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <Scene route={route}>{children}</Scene>}
      tabBar={(bar) => <PillBar {...bar} />}
    >
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Templates" getComponent={() => TemplatesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
