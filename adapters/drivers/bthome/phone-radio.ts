import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleScanMode, type BleState } from 'react-native-ble-manager';

import type { Radio, RadioState } from './radio';

/** Android starves a scan that has run for long, and a failed one is not restarted. */
const RESCAN_MS = 4 * 60_000;

/** The other states pass by themselves. */
const SETTLED_STATES: Partial<Record<`${BleState}`, RadioState>> = {
  on: 'on',
  off: 'off',
  unauthorized: 'denied',
  unsupported: 'unavailable',
};

function androidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (Platform.Version < 31) return ['android.permission.ACCESS_FINE_LOCATION'];
  // The library reads each sender's name, which counts as connecting.
  return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
}

let started: Promise<void> | undefined;

/** Starting is what prompts on iOS, where the state stays unknown until the owner answers. */
function watchState(onState: (state: RadioState) => void): { remove(): void } {
  let last: RadioState | 'removed' | undefined;
  function tell(state: RadioState | undefined): void {
    if (!state || state === last || last === 'removed') return;
    last = state;
    onState(state);
  }
  async function check(): Promise<RadioState | undefined> {
    const granted = await Promise.all(androidPermissions().map((each) => PermissionsAndroid.check(each)));
    if (granted.includes(false)) return 'denied';
    await (started ??= BleManager.start({ showAlert: false }));
    return SETTLED_STATES[await BleManager.checkState()];
  }
  const changes = BleManager.onDidUpdateState(({ state }) => {
    if (last !== 'denied') tell(SETTLED_STATES[state]);
  });
  check().then(tell, () => tell('unavailable'));
  return {
    remove: () => {
      last = 'removed';
      changes.remove();
    },
  };
}

export async function requestBluetooth(): Promise<boolean> {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(androidPermissions());
  return new Promise((resolve) => {
    const watch = watchState((state) => {
      watch.remove();
      resolve(state !== 'denied');
    });
  });
}

export const phoneRadio: Radio = {
  scan: (service, { onState, onAdvertisement }) => {
    let isOn = false;
    const stop = (): Promise<void> => BleManager.stopScan().catch(() => undefined);

    async function restart(): Promise<void> {
      await stop();
      if (!isOn) return;
      // No service filter: it looks at the list of services, which BTHome senders leave out.
      await BleManager.scan({ allowDuplicates: true, scanMode: BleScanMode.Balanced }).then(
        () => isOn && onState('on'),
        () => isOn && onState('unavailable'),
      );
    }

    const subscriptions = [
      BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
        const bytes = advertising.serviceData?.[service]?.bytes;
        if (bytes)
          onAdvertisement({ id, name: advertising.localName || name || null, serviceData: Uint8Array.from(bytes) });
      }),
      watchState((state) => {
        isOn = state === 'on';
        if (isOn) void restart();
        else onState(state);
      }),
    ];
    const timer = setInterval(() => isOn && void restart(), RESCAN_MS);
    return () => {
      if (isOn) void stop();
      isOn = false;
      clearInterval(timer);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
