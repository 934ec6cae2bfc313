import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readReleaseSettings } from './release-settings';

test('.env.example states the defaults, which need no server and no grant from Apple', () => {
  const settings = readReleaseSettings(parseEnv(readFileSync('.env.example', 'utf8')));
  expect(settings).toEqual(readReleaseSettings({}));
  expect(settings).toMatchObject({ syncUrl: null, carPlay: false });
});

test('settings are read as people write them', () => {
  const typed = {
    EXPO_PUBLIC_SYNC_URL: ' https://example.com/sync/ ',
    EXPO_PUBLIC_CARPLAY: 'TRUE',
    EXPO_PUBLIC_APPLE_HOME: '0',
  };
  expect(readReleaseSettings(typed)).toMatchObject({
    syncUrl: 'https://example.com/sync',
    carPlay: true,
    appleHome: false,
  });
});

test.each([
  ['EXPO_PUBLIC_SYNC_URL', 'sync.example.com'],
  ['EXPO_PUBLIC_SYNC_URL', 'http://sync.example.com'],
  ['EXPO_PUBLIC_SYNC_URL', 'http://localhost.example.com'],
  ['EXPO_PUBLIC_SYNC_URL', 'https://me:secret@example.com'],
  ['EXPO_PUBLIC_GOOGLE_CLIENT_ID', '1234'],
  ['EXPO_PUBLIC_PRODUCT_ID', 'Premium Unlock'],
  ['EXPO_PUBLIC_IOS_BUNDLE_ID', 'com.my_team.app'],
  ['EXPO_PUBLIC_ANDROID_PACKAGE', 'com.my-team.app'],
  ['EXPO_PUBLIC_CARPLAY', 'maybe'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readReleaseSettings({ [name]: value })).toThrow(name);
});
