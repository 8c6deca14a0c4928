import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The waypoint that receives a chosen place. */
export type PlaceTarget =
  { kind: 'origin' } | { kind: 'newStop' } | { kind: 'stop'; stopId: string };

export type TabParamList = {
  Planner: undefined;
  Trips: undefined;
  Garage: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VehicleEditor: { vehicleId?: string; catalogModelId?: string } | undefined;
  ModelCatalog: undefined;
  PlaceSearch: { target: PlaceTarget };
  MapPicker: { target: PlaceTarget };
  RouteResults: undefined;
  TripDetail: undefined;
  LogRide: undefined;
  Account: undefined;
  PasswordReset: { email: string };
  EstimateGuide: undefined;
  DataSources: undefined;
};

export type PageProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
