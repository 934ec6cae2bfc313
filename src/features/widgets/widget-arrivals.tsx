import { type ReactElement, useEffect, useEffectEvent, useReducer } from 'react';
import { create } from 'zustand';

import { QuickControls } from '@/components/devices/quick-controls';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/lib/navigation';
import { useDevice, useSession } from '@/stores/hooks';

import { ownerHome } from './owner-home';
import { takePress } from './take-press';
import { allowedPress } from './widget-feed';

const useShown = create<{ deviceId?: string }>(() => ({}));

export const showControls = (deviceId: string | undefined): void => useShown.setState({ deviceId });
const hideControls = (): void => showControls(undefined);

/** Meets the owner who comes from a widget: it sends their press, and shows the device as it answers. */
export function WidgetArrivals(): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const device = useDevice(useShown().deviceId);
  // Leaving the demo replaces every screen, so the way to the setup is taken after that render.
  const [setupRequests, askForSetup] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (setupRequests === 0) return;
    navigation.navigate('Dashboard', { screen: 'Tabs', params: { screen: 'Widgets' } }, { pop: true });
  }, [navigation, setupRequests]);

  const arrive = useEffectEvent(async (link: string) => {
    const press = await allowedPress(session, link);
    if (!press) return;
    const home = ownerHome(session);
    session.homes.leaveDemo();
    if (press.action !== 'setUp') {
      showControls(press.action === 'ask' ? undefined : press.deviceId);
      await takePress(home, press);
    } else if (home.records.view.getState().property) {
      askForSetup();
    }
  });
  useEffect(() => session.services.widgets.onLink((link) => void arrive(link)), [session]);

  return (
    <Sheet bare visible={device !== undefined} title={device?.name ?? ''} onClose={hideControls}>
      {device && <QuickControls deviceId={device.id} onLeave={hideControls} />}
    </Sheet>
  );
}
