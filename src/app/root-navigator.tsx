import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { ConfirmHost } from '@/components/ui/confirm-host';
import { SheetLayer } from '@/components/ui/sheet-stack';
import { ToastHost } from '@/components/ui/toast';
import { FullscreenCameraScreen } from '@/features/cameras/fullscreen-camera-screen';
import { DeviceDetailScreen } from '@/features/devices/device-detail-screen';
import { DeviceEditScreen } from '@/features/devices/device-edit-screen';
import { EditorScreen } from '@/features/editor/editor-screen';
import { PlaceDeviceScreen } from '@/features/editor/place-device-screen';
import { SetupScreen } from '@/features/editor/setup-screen';
import { AddDeviceScreen } from '@/features/pairing/add-device-screen';
import { ConnectionsScreen } from '@/features/pairing/connections-screen';
import { FullscreenPlanScreen } from '@/features/plan/fullscreen-plan-screen';
import { UpgradeSheet } from '@/features/premium/upgrade-sheet';
import { ScenarioEditorScreen } from '@/features/scenarios/scenario-editor-screen';
import { AboutScreen } from '@/features/settings/about-screen';
import { NoticesScreen } from '@/features/settings/notices-screen';
import { BackupsScreen } from '@/features/sync/backups-screen';
import { PropertyChoiceSheet } from '@/features/sync/property-choice-sheet';
import { SyncScreen } from '@/features/sync/sync-screen';
import { WelcomeScreen } from '@/features/welcome/welcome-screen';
import { WidgetArrivals } from '@/features/widgets/widget-arrivals';
import { AreaScreen } from '@/features/zones/area-screen';
import type { RootRoutes } from '@/lib/navigation';
import { useColors, useScheme } from '@/lib/theme/use-theme';
import { useHome, useHomeView } from '@/stores/hooks';

import { Dashboard } from './dashboard';
import { DemoFrame } from './demo-frame';
import { type ExtraScreens, linkingFor } from './linking';
import { useHomeAlerts } from './use-home-alerts';

const Stack = createNativeStackNavigator<RootRoutes>();

/** From iOS 26 a swipe anywhere goes back, which a slider's drag would set off. */
const EVERY_SCREEN = { headerShown: false, fullScreenGestureEnabled: false };
/** A swipe from the edge would fight with drawing and panning. */
const NO_SWIPE = { gestureEnabled: false };

export function RootNavigator({ extraScreens }: { extraScreens: ExtraScreens }): ReactElement {
  const { instanceId } = useHome();
  const hasProperty = useHomeView((view) => view.property !== null);
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  const linking = useMemo(
    () => linkingFor(extraScreens, hasProperty ? 'Dashboard' : 'Welcome'),
    [extraScreens, hasProperty],
  );
  useHomeAlerts();

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <DemoFrame>
        <PortalProvider>
          <SheetLayer>
            <Stack.Navigator screenOptions={EVERY_SCREEN}>
              {hasProperty ? (
                <Stack.Group navigationKey={instanceId}>
                  <Stack.Screen name="Dashboard" component={Dashboard} />
                  <Stack.Screen name="Editor" component={EditorScreen} options={NO_SWIPE} />
                  <Stack.Screen name="PlaceDevice" component={PlaceDeviceScreen} options={NO_SWIPE} />
                  <Stack.Screen
                    name="FullscreenPlan"
                    component={FullscreenPlanScreen}
                    options={{ ...NO_SWIPE, animation: 'fade' }}
                  />
                  <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
                  <Stack.Screen name="Connections" component={ConnectionsScreen} />
                  <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
                  <Stack.Screen name="DeviceEdit" component={DeviceEditScreen} />
                  <Stack.Screen name="Area" component={AreaScreen} />
                  <Stack.Screen
                    name="FullscreenCamera"
                    component={FullscreenCameraScreen}
                    options={{ animation: 'fade' }}
                  />
                  <Stack.Screen name="ScenarioEditor" component={ScenarioEditorScreen} />
                  <Stack.Screen name="Sync" component={SyncScreen} />
                  <Stack.Screen name="About" component={AboutScreen} />
                  <Stack.Screen name="Notices" component={NoticesScreen} />
                </Stack.Group>
              ) : (
                <Stack.Group navigationKey={instanceId}>
                  <Stack.Screen name="Welcome" component={WelcomeScreen} />
                  <Stack.Screen name="Setup" component={SetupScreen} options={NO_SWIPE} />
                </Stack.Group>
              )}
              <Stack.Screen name="Backups" component={BackupsScreen} navigationKey={`${instanceId}/${hasProperty}`} />
              {Object.entries(extraScreens).map(([path, component]) => (
                <Stack.Screen key={path} name={path as keyof RootRoutes} component={component} />
              ))}
            </Stack.Navigator>
          </SheetLayer>
          <WidgetArrivals />
          <UpgradeSheet />
          <PropertyChoiceSheet />
          <ConfirmHost />
        </PortalProvider>
        <ToastHost />
      </DemoFrame>
    </NavigationContainer>
  );
}
