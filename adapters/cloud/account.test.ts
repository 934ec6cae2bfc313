import { createHash } from 'node:crypto';

import * as apple from 'expo-apple-authentication';
import { GoogleOneTapSignIn as google } from 'react-native-nitro-google-signin';

import { platform } from '../platform';
import { releaseSettings } from '../release-settings';
import { createCloud } from '.';
import { platformAccount as appleAccount } from './account.ts';
import { platformAccount as googleAccount } from './account.android';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationCredentialState: { REVOKED: 0, AUTHORIZED: 1, NOT_FOUND: 2, TRANSFERRED: 3 },
  signInAsync: jest.fn(),
  getCredentialStateAsync: jest.fn(),
  addRevokeListener: () => ({ remove() {} }),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: { configure: jest.fn(), checkPlayServices: jest.fn(), presentExplicitSignIn: jest.fn() },
}));
jest.mock('../platform', () => ({ platform: { activity: jest.requireActual('@/lib/emitter').createEmitter() } }));
jest.mock('../release-settings', () => ({ releaseSettings: {} }));

const sha256 = (text) => createHash('sha256').update(text).digest('hex');

beforeEach(() => Object.assign(releaseSettings, { syncUrl: 'https://sync.invalid', googleClientId: 'web-client' }));

it('has no cloud without a server address, nor on Android without a client id', () => {
  expect(createCloud().server.url).toBe('https://sync.invalid');
  Object.assign(releaseSettings, { syncUrl: null, googleClientId: null });
  expect([createCloud(), googleAccount()]).toEqual([null, null]);
});

describe('Apple', () => {
  it('asks for no name or email, and hands Apple only the hash of the nonce', async () => {
    apple.signInAsync.mockResolvedValue({ user: '001.abc', identityToken: 'jwt' });
    const { nonce, ...identity } = await appleAccount().signIn();
    expect(identity).toEqual({ accountId: '001.abc', label: null, token: 'jwt' });
    expect(apple.signInAsync).toHaveBeenLastCalledWith({ nonce: sha256(nonce), requestedScopes: [] });
  });

  it('tells a closed sheet from a failure', async () => {
    apple.signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    await expect(appleAccount().signIn()).resolves.toBeNull();
    apple.signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
    await expect(appleAccount().signIn()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });

  it('reports withdrawn access on coming to the foreground, but not a check that fails', async () => {
    const listener = jest.fn();
    const { AUTHORIZED, REVOKED } = apple.AppleAuthenticationCredentialState;
    apple.getCredentialStateAsync
      .mockResolvedValueOnce(AUTHORIZED)
      .mockRejectedValueOnce(new Error('No answer'))
      .mockResolvedValue(REVOKED);
    const stop = appleAccount().onRevoked('001.abc', listener);
    const reportsAfterForeground = async () => {
      platform.activity.emit(true);
      await new Promise(setImmediate);
      return listener.mock.calls.length;
    };
    expect([await reportsAfterForeground(), await reportsAfterForeground()]).toEqual([0, 1]);
    stop();
    expect(await reportsAfterForeground()).toBe(1);
  });
});

describe('Google', () => {
  it('gets a token for the web client, made with the hash of the nonce', async () => {
    const data = { idToken: 'jwt', user: { id: '108', email: 'owner@example.com' } };
    google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data });
    const { nonce, ...identity } = await googleAccount().signIn();
    expect(identity).toEqual({ accountId: '108', label: 'owner@example.com', token: 'jwt' });
    expect(google.configure).toHaveBeenLastCalledWith({ webClientId: 'web-client', nonce: sha256(nonce) });
  });

  it('tells a closed sheet from a phone without an account', async () => {
    google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
    await expect(googleAccount().signIn()).resolves.toBeNull();
    google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'noSavedCredentialFound', data: null });
    await expect(googleAccount().signIn()).rejects.toThrow('noSavedCredentialFound');
  });
});
