import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { GaragePage } from '@/pages/garage';
import { PlannerPage } from '@/pages/planner';
import { SavedTripsPage } from '@/pages/saved-trips';
import { SettingsPage } from '@/pages/settings';
import type { TabParamList } from '@/shared/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Planner" component={PlannerPage} />
      <Tab.Screen name="Trips" component={SavedTripsPage} />
      <Tab.Screen name="Garage" component={GaragePage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
