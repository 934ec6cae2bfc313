import '@/lib/i18n';

import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { SessionContext } from '@/stores/hooks';
import { SYNC_OFF } from '@/stores/sync/status';

import { platformAccount as createAppleAccount } from '../../../adapters/cloud/account.ts';
import { JoinSyncButton } from './join-sync-button';

jest.mock('expo-apple-authentication', () => {
  const { Pressable } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: (props) => <Pressable role="button" aria-label="Continue with Apple" {...props} />,
  };
});

/** Returns the mock of `sync.turnOn`, which stays pending as if the system's sheet were open. */
function renderJoinButton(account) {
  const turnOn = jest.fn(() => new Promise(() => {}));
  const session = {
    services: { cloud: { account } },
    sync: { state: createStore(() => SYNC_OFF), provider: account.provider, turnOn },
  };
  render(
    <QueryClientProvider client={new QueryClient()}>
      <SessionContext value={session}>
        <NavigationContainer>
          <PortalProvider>
            <JoinSyncButton />
          </PortalProvider>
        </NavigationContainer>
      </SessionContext>
    </QueryClientProvider>,
  );
  return turnOn;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => jest.useFakeTimers());

test('an Apple sign-in starts only from Apple’s button', async () => {
  const turnOn = renderJoinButton(createAppleAccount());
  await pressButton('I already use Domaplan');
  expect(turnOn).not.toHaveBeenCalled();
  await pressButton('Continue with Apple');
  expect(turnOn).toHaveBeenCalledTimes(1);
});

test('a busy button replaces Apple’s while the sign-in is pending', async () => {
  renderJoinButton(createAppleAccount());
  await pressButton('I already use Domaplan');
  await pressButton('Continue with Apple');
  expect(await screen.findByRole('button', { name: 'Turn on sync', busy: true })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('a provider without a button signs in on the first press', async () => {
  const turnOn = renderJoinButton({ provider: 'Google' });
  await pressButton('I already use Domaplan');
  expect(turnOn).toHaveBeenCalledTimes(1);
});
