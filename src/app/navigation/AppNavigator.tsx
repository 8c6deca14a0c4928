import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';

import { useIsOnboarded } from '@/entities/preferences';
import { DataSourcesPage, EstimateGuidePage } from '@/pages/about';
import { AccountPage, PasswordResetPage } from '@/pages/account';
import { LogRidePage } from '@/pages/log-ride';
import { OnboardingPage } from '@/pages/onboarding';
import { MapPickerPage, PlaceSearchPage } from '@/pages/place-search';
import { RouteResultsPage } from '@/pages/route-results';
import { TripDetailPage } from '@/pages/trip-detail';
import { ModelCatalogPage, VehicleEditorPage } from '@/pages/vehicle-editor';
import { useDependencies } from '@/shared/dependencies';
import type { StackParamList } from '@/shared/navigation';

import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackParamList>();

export function AppNavigator(): ReactElement {
  const { crashReporter } = useDependencies();
  const theme = useNavigationTheme();
  const isOnboarded = useIsOnboarded();
  const [wasOnboardedAtLaunch] = useState(isOnboarded);

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <Stack.Navigator
        // From iOS 26, a back swipe can start anywhere, which would capture slider and chart drags.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenListeners={({ route }) => ({
          focus: () => crashReporter.addBreadcrumb('navigation', route.name),
        })}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              initialParams={{ screen: wasOnboardedAtLaunch ? 'Planner' : 'Garage' }}
            />
            <Stack.Screen name="VehicleEditor" component={VehicleEditorPage} />
            <Stack.Screen name="ModelCatalog" component={ModelCatalogPage} />
            <Stack.Screen name="PlaceSearch" component={PlaceSearchPage} />
            <Stack.Screen name="MapPicker" component={MapPickerPage} />
            <Stack.Screen name="RouteResults" component={RouteResultsPage} />
            <Stack.Screen name="TripDetail" component={TripDetailPage} />
            <Stack.Screen name="LogRide" component={LogRidePage} />
            <Stack.Screen name="Account" component={AccountPage} />
            <Stack.Screen name="PasswordReset" component={PasswordResetPage} />
            <Stack.Screen name="EstimateGuide" component={EstimateGuidePage} />
            <Stack.Screen name="DataSources" component={DataSourcesPage} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
