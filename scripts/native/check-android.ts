import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { ReleaseSettings } from '../../adapters/release-settings';
import { ANDROID_WIDGETS } from '../../adapters/widgets/names';
import { check } from './check';
import type { Project } from './prebuild';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } = AndroidConfig.Manifest;

/** docs/building.md says what each is for. */
const NEEDED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH up to API 30',
  'BLUETOOTH_ADMIN up to API 30',
  'ACCESS_COARSE_LOCATION up to API 30',
  'ACCESS_FINE_LOCATION up to API 30',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  'com.android.vending.BILLING',
];

type Attributes = Record<string, string | undefined>;

/** In the IoT category the car library builds from its manifest for apps that do not navigate. */
function manifestOf(packageFolder: string): string | undefined {
  return ['AndroidManifest-nonnav.xml', 'AndroidManifest.xml']
    .map((name) => path.join(packageFolder, 'android/src/main', name))
    .find(existsSync);
}

/** As Gradle merges them: the app's own manifest comes last and decides. Maven libraries are out of sight here. */
async function mergedPermissions(files: string[]): Promise<string[]> {
  const manifests = await Promise.all(files.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const byName = new Map<string, Attributes>(
    entries.map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]),
  );
  return [...byName].flatMap(([name, { 'tools:node': rule, 'android:maxSdkVersion': lastApi }]) => {
    if (rule === 'remove') return [];
    return lastApi ? `${name} up to API ${lastApi}` : name;
  });
}

export async function checkAndroid(
  { read, pathOf, linkedPackages }: Project,
  { androidPackage }: ReleaseSettings,
): Promise<void> {
  const file = pathOf('android/app/src/main/AndroidManifest.xml');
  const manifest = await readAndroidManifestAsync(file);
  const application = getMainApplicationOrThrow(manifest);
  const linked = linkedPackages('android');
  const libraries = Object.values(linked).flatMap((folder) => manifestOf(folder) ?? []);
  const carService: Attributes | undefined = application.service?.find(({ $ }) =>
    $['android:name'].endsWith('.AndroidAutoService'),
  )?.$;
  const privateReceivers = application.receiver?.filter(({ $ }) => $['android:exported'] === 'false');

  check('Android has its package name', read('android/app/build.gradle').includes(`applicationId '${androidPackage}'`));
  check(
    'Android asks only for the permissions needed',
    await mergedPermissions([...libraries, file]),
    NEEDED_PERMISSIONS,
  );
  check('Android reaches local devices over HTTP', application.$['android:usesCleartextTraffic'], 'true');
  check('Android turns every way', getMainActivityOrThrow(manifest).$['android:screenOrientation'], 'unspecified');
  check(
    'Android has a themed icon',
    read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml').includes('<monochrome'),
  );
  check(
    'Android has both widgets, closed to other apps',
    privateReceivers?.map(({ $ }) => $['android:name'].split('.').at(-1)),
    Object.values(ANDROID_WIDGETS),
  );
  check('Android links the car library', '@iternio/react-native-auto-play' in linked);
  check(
    'Android Auto lists the app under IoT',
    /^ReactNativeAutoPlay_androidAutoAppCategory=iot$/m.test(read('android/gradle.properties')),
  );
  check('Android Auto has no location service', carService?.['tools:remove'], 'android:foregroundServiceType');
}
