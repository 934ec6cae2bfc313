import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

/** A native library of which every function does nothing. */
function mockSilentLibrary() {
  const silent = new Proxy(function () {}, {
    get: (_target, name) => (name === 'then' ? undefined : silent),
    apply: () => silent,
    construct: () => silent,
  });
  return silent;
}

jest.mock('@iternio/react-native-auto-play', () => mockSilentLibrary());
jest.mock('expo-iap', () => mockSilentLibrary());
jest.mock('expo-notifications', () => mockSilentLibrary());
jest.mock('expo-widgets', () => mockSilentLibrary());
jest.mock('react-native-android-widget', () => mockSilentLibrary());
jest.mock('react-native-ble-manager', () => mockSilentLibrary());
jest.mock('react-native-nitro-google-signin', () => mockSilentLibrary());
jest.mock('react-native-zeroconf', () => mockSilentLibrary());
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: async () => {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

test('the release entry starts with no sync server, and its demo switches a light', async () => {
  jest.useFakeTimers();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<Root />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try demo' }));
  for (const name of ['Zones', 'Energy', 'Settings', 'Devices']) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('tab', { name: 'Plan' }));
  fireEvent.press(await screen.findByRole('switch', { name: /Hall light/, checked: false }));
  expect(await screen.findByRole('switch', { name: /Hall light/, checked: true })).toBeOnTheScreen();
});
