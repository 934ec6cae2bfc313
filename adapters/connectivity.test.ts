import { createEmitter } from '@/lib/emitter';

import { connectivity } from './connectivity';

const mockNetworkStates = createEmitter();
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => ({ remove: mockNetworkStates.subscribe(listener) }),
}));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const WIFI_WITHOUT_INTERNET = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };

test.each([
  ['offline to Wi-Fi', 1, OFFLINE, WIFI],
  ['offline to Wi-Fi without internet', 1, OFFLINE, WIFI_WITHOUT_INTERNET],
  ['cellular to Wi-Fi', 1, CELLULAR, WIFI],
  ['Wi-Fi regaining internet', 1, WIFI_WITHOUT_INTERNET, WIFI],
  ['Wi-Fi losing internet', 0, WIFI, WIFI_WITHOUT_INTERNET],
  ['Wi-Fi to offline', 0, WIFI, OFFLINE],
  ['a repeated state', 0, WIFI, WIFI],
])('%s counts as %i reconnection', (_transition, expectedCallCount, previous, current) => {
  const listener = jest.fn();
  connectivity.onReconnect(listener);
  mockNetworkStates.emit(previous);
  listener.mockClear();
  mockNetworkStates.emit(current);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.onReconnect(listener);
  unsubscribe();
  mockNetworkStates.emit(WIFI);
  expect(listener).not.toHaveBeenCalled();
});
