import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Asked for by Expo's template, its file system and notifications, and the car library. */
const UNUSED = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
];

const LOCATION = ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'];

/** A Bluetooth scan needs location up to Android 11. Two libraries ask for it on every version. */
const withLocationForOldScans: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.removePermissions(mod.modResults, LOCATION);
    for (const name of LOCATION) {
      const $ = { 'android:name': name, 'android:maxSdkVersion': '30', 'tools:node': 'replace' };
      mod.modResults.manifest['uses-permission']?.push({ $ });
    }
    return mod;
  });

const withFewestPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(withLocationForOldScans(config), UNUSED);

export default withFewestPermissions;
