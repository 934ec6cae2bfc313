import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  /** With an id, the plan flies to that device, room or zone. */
  Plan: { deviceId?: string; areaId?: string } | undefined;
  Zones: undefined;
  Devices: undefined;
  Energy: { deviceId?: string } | undefined;
  Scenarios: undefined;
  Cameras: undefined;
  Widgets: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Setup: undefined;
  Dashboard: NavigatorScreenParams<{ Tabs: NavigatorScreenParams<TabRoutes> }> | undefined;
  Editor: { floorId?: string; tool?: 'room' | 'device' } | undefined;
  PlaceDevice: { deviceId: string };
  FullscreenPlan: undefined;
  /** `replaces` swaps a device's hardware; `sets` links one that came from another phone. */
  AddDevice: { replaces?: string; sets?: string } | undefined;
  Connections: undefined;
  DeviceDetail: { deviceId: string };
  DeviceEdit: { deviceId: string };
  Area: { areaId: string };
  FullscreenCamera: { deviceId: string };
  /** `idea` names a template that fills in a new scenario. */
  ScenarioEditor: { scenarioId?: string; idea?: string } | undefined;
  Sync: undefined;
  Backups: undefined;
  About: undefined;
  Notices: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type AppNavigation = NativeStackNavigationProp<RootRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes whatever lies above the dashboard, and shows one of its tabs. */
export function showTab<Name extends keyof TabRoutes>(
  navigation: Pick<AppNavigation, 'navigate'>,
  screen: Name,
  params?: TabRoutes[Name],
): void {
  navigation.navigate(
    'Dashboard',
    { screen: 'Tabs', params: { screen, params } as NavigatorScreenParams<TabRoutes> },
    { pop: true },
  );
}
