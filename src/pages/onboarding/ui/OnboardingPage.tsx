import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StepParamList } from '../model/steps';
import { ILLUSTRATION_COLORS } from './illustrationColors';
import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { OnboardingHeader } from './OnboardingHeader';
import { UnitsStep } from './UnitsStep';

// A stack of its own gives the steps the back gesture and Android's back button.
const Stack = createNativeStackNavigator<StepParamList>();

export function OnboardingPage(): ReactElement {
  return (
    <View className="flex-1" style={{ backgroundColor: ILLUSTRATION_COLORS.road }}>
      <StatusBar style="light" />
      <OnboardingHeader />
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-surface">
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
          <Stack.Screen name="Language" component={LanguageStep} />
          <Stack.Screen name="Units" component={UnitsStep} />
          <Stack.Screen name="Location" component={LocationStep} />
        </Stack.Navigator>
      </View>
    </View>
  );
}
