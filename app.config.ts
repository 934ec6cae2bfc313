import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { LOCAL_DOMAINS } from './adapters/network/local-domains';
import type { ServiceType } from './adapters/network/network';
import { releaseSettings } from './adapters/release-settings';
import { version } from './package.json';
import { privacyManifest } from './plugins/privacy-manifest';
import { LOCALES, permissionTexts } from './plugins/system-texts';
import { ANDROID_WIDGET_OPTIONS, IOS_WIDGET_OPTIONS } from './plugins/widget-options';
import { PALETTES } from './src/lib/theme/palette';

const { light, dark } = PALETTES;

/** iOS finds only the services that are listed here. */
const BONJOUR_SERVICES: Record<ServiceType, string> = {
  'home-assistant': '_home-assistant._tcp',
  shelly: '_shelly._tcp',
  http: '_http._tcp',
};

const PLAIN_HTTP = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };

const config: ExpoConfig = {
  name: 'Domaplan',
  slug: 'domaplan',
  version,
  scheme: 'domaplan',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: light.green,
  icon: './assets/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: releaseSettings.iosBundleId,
    buildNumber: '1',
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest(releaseSettings),
    infoPlist: {
      ...permissionTexts('en'),
      CFBundleAllowMixedLocalizations: true,
      NSBonjourServices: Object.values(BONJOUR_SERVICES),
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries(LOCAL_DOMAINS.map((domain) => [domain, PLAIN_HTTP])),
      },
    },
  },
  android: {
    package: releaseSettings.androidPackage,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: light.accent,
    },
  },
  plugins: [
    // Expo applies the first plugin last, so these four see what the libraries' plugins have written.
    './plugins/with-apple-capabilities.ts',
    './plugins/with-car-screen.ts',
    './plugins/with-fewest-permissions.ts',
    './plugins/with-widget-translations.ts',
    // Android allows plain HTTP for the whole app or not at all; adapters/network keeps it to local addresses.
    ['expo-build-properties', { android: { usesCleartextTraffic: true }, ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.page },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    ['expo-notifications', { icon: './assets/notification.png', color: light.green }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-iap',
    ['expo-widgets', IOS_WIDGET_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
};

export default config;
