import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarClearance } from '@/components/ui/screen';
import { CamerasScreen } from '@/features/cameras/cameras-screen';
import { DevicesScreen } from '@/features/devices/devices-screen';
import { EnergyScreen } from '@/features/energy/energy-screen';
import { PlanScreen } from '@/features/plan/plan-screen';
import { ScenariosScreen } from '@/features/scenarios/scenarios-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { WidgetsScreen } from '@/features/widgets/widgets-screen';
import { ZonesScreen } from '@/features/zones/zones-screen';
import { GAP, RAIL_WIDTH, TAB_BAR_HEIGHT, useIsWide } from '@/lib/layout';
import type { TabRoutes } from '@/lib/navigation';
import { useColors } from '@/lib/theme/use-theme';

import { Menu } from './menu';
import { TabBar } from './tab-bar';

const DRAWER_WIDTH = 296;

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs(): ReactElement {
  const isWide = useIsWide();
  return (
    <TabBarClearance value={isWide ? 0 : TAB_BAR_HEIGHT + GAP}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => !isWide && <TabBar {...props} />}>
        <Tab.Screen name="Plan" component={PlanScreen} />
        <Tab.Screen name="Zones" component={ZonesScreen} />
        <Tab.Screen name="Devices" component={DevicesScreen} />
        <Tab.Screen name="Energy" component={EnergyScreen} />
        <Tab.Screen name="Scenarios" component={ScenariosScreen} />
        <Tab.Screen name="Cameras" component={CamerasScreen} />
        <Tab.Screen name="Widgets" component={WidgetsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </TabBarClearance>
  );
}

/** Tabs and a drawer on a phone; in a wide window the drawer stays open as a rail. */
export function Dashboard(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const colors = useColors();
  const { left } = useSafeAreaInsets();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <Menu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: isWide ? 'permanent' : 'front',
        // The plan needs every drag for itself.
        swipeEdgeWidth: 0,
        overlayAccessibilityLabel: t('common.dismiss'),
        drawerStyle: {
          width: left + (isWide ? RAIL_WIDTH : DRAWER_WIDTH),
          backgroundColor: colors.raised,
          borderRightColor: colors.hairline,
        },
      }}
    >
      <Drawer.Screen name="Tabs" component={Tabs} />
    </Drawer.Navigator>
  );
}
