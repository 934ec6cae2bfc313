import type { LinkingOptions } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { RootRoutes } from '@/lib/navigation';

/** By the path that opens each. */
export type ExtraScreens = Record<string, ComponentType>;

/** The browser's addresses. On a phone no link from outside navigates. */
export function linkingFor(extraScreens: ExtraScreens, first: keyof RootRoutes): LinkingOptions<RootRoutes> {
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
      initialRouteName: first,
      screens: {
        ...Object.fromEntries(Object.keys(extraScreens).map((path) => [path, path])),
        Welcome: 'welcome',
        Setup: 'setup',
        Dashboard: {
          screens: {
            Tabs: {
              screens: {
                Plan: 'plan',
                Zones: 'zones',
                Devices: 'devices',
                Energy: 'energy',
                Scenarios: 'scenarios',
                Cameras: 'cameras',
                Widgets: 'widgets',
                Settings: 'settings',
              },
            },
          },
        },
        Editor: 'plan/edit',
        FullscreenPlan: 'plan/fullscreen',
        Area: 'zones/:areaId',
        AddDevice: 'devices/add',
        DeviceDetail: 'devices/:deviceId',
        DeviceEdit: 'devices/:deviceId/edit',
        PlaceDevice: 'devices/:deviceId/place',
        FullscreenCamera: 'cameras/:deviceId',
        ScenarioEditor: 'scenarios/edit',
        Connections: 'settings/hubs',
        Sync: 'settings/sync',
        Backups: 'settings/backups',
        About: 'settings/about',
        Notices: 'settings/notices',
      },
    },
  };
}
