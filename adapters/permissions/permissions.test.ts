import { pass, withFakeTime } from '../../test/drivers/harness';

withFakeTime();

/** The adapter and the phone's radio over scripted native modules. */
function phone({
  os = 'ios',
  version = 0,
  state = 'on',
  grants = true,
  localNetwork = async () => 'granted',
  homeKit = null,
}) {
  const listeners = { state: new Set(), peripheral: new Set() };
  const on = (event) => (listener) => {
    listeners[event].add(listener);
    return { remove: () => listeners[event].delete(listener) };
  };
  const call = () => jest.fn(async () => undefined);
  const ble = {
    start: call(),
    scan: call(),
    stopScan: call(),
    checkState: async () => state,
    onDidUpdateState: on('state'),
    onDiscoverPeripheral: on('peripheral'),
  };
  const android = { requestMultiple: call(), check: async () => grants };
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: os, Version: version }, PermissionsAndroid: android }));
  jest.doMock('react-native-ble-manager', () => ({ __esModule: true, default: ble, BleScanMode: { Balanced: 1 } }));
  jest.doMock('react-native-zeroconf', () => jest.fn(() => ({ checkLocalNetworkAccess: localNetwork })));
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => homeKit }));
  return {
    ...jest.requireActual('.').createPermissions(),
    drivers: jest.requireActual('../drivers/native-drivers').nativeDrivers(),
    emit: (event, payload) => listeners[event].forEach((listener) => listener(payload)),
    listenerCount: () => listeners.state.size + listeners.peripheral.size,
    ble,
    android,
  };
}

test('nothing prompts at start-up, and Apple Home is offered only where its module is', () => {
  const homeKit = { requestAccess: jest.fn() };
  const { drivers, ble } = phone({ homeKit });
  expect(drivers.map(({ id }) => id)).toEqual(['bthome', 'apple-home']);
  expect([ble.start.mock.calls, homeKit.requestAccess.mock.calls]).toEqual([[], []]);
  expect(phone({ os: 'android' }).drivers.map(({ id }) => id)).toEqual(['bthome']);
});

test.each([
  ['unauthorized', false],
  ['on', true],
  ['off', true],
])('on iOS, Bluetooth waits for the owner’s answer: %s', async (state, expected) => {
  const { request, emit, listenerCount } = phone({ state: 'unknown' });
  const answered = jest.fn();
  void request('bluetooth').then(answered);
  await pass(60_000);
  expect(answered).not.toHaveBeenCalled();
  emit('state', { state });
  await pass(0);
  expect([answered.mock.calls, listenerCount()]).toEqual([[[expected]], 0]);
});

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Android %i asks for %j, and a refusal leaves the radio alone', async (version, names) => {
  const { request, android, ble } = phone({ os: 'android', version, grants: false });
  expect(await request('bluetooth')).toBe(false);
  expect(android.requestMultiple).toHaveBeenCalledWith(names.map((name) => `android.permission.${name}`));
  expect(ble.start).not.toHaveBeenCalled();
});

test('only a plain denial of the local network is a refusal', async () => {
  expect(await phone({ localNetwork: async () => 'denied' }).request('lan')).toBe(false);
  expect(await phone({ localNetwork: async () => 'unknown' }).request('lan')).toBe(true);
  expect(await phone({ localNetwork: () => Promise.reject(new Error('no Wi-Fi')) }).request('lan')).toBe(true);
});

test('the scan starts when Bluetooth comes on, hears only BTHome, and ends with the driver', async () => {
  const { drivers, emit, ble, listenerCount } = phone({ state: 'off' });
  const driver = drivers[0].open();
  const onList = jest.fn();
  driver.watchDevices(onList);
  await pass(0);
  expect(ble.scan).not.toHaveBeenCalled();
  emit('state', { state: 'on' });
  await pass(0);
  emit('peripheral', { id: 'a', name: 'Earbuds', advertising: { serviceData: { fe2c: { bytes: [0x40, 0x57, 9] } } } });
  emit('peripheral', {
    id: 'b',
    advertising: { localName: 'Porch', serviceData: { fcd2: { bytes: [0x40, 0x57, 21] } } },
  });
  expect(onList.mock.lastCall[0]).toMatchObject([{ name: 'Porch', values: { temperature: 21 } }]);
  ble.stopScan.mockClear();
  driver.close();
  expect([ble.scan.mock.calls.length, ble.stopScan.mock.calls.length, listenerCount(), jest.getTimerCount()]).toEqual([
    1, 1, 0, 0,
  ]);
});
