import { type ConfigPlugin, withEntitlementsPlist, withPodfile } from 'expo/config-plugins';

import { releaseSettings } from '../adapters/release-settings';

const withEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    // Notifications are local. Two libraries ask for push all the same.
    delete mod.modResults['aps-environment'];
    if (!releaseSettings.syncUrl) delete mod.modResults['com.apple.developer.applesignin'];
    if (releaseSettings.appleHome) mod.modResults['com.apple.developer.homekit'] = true;
    return mod;
  });

/** The App Store refuses an app that links HomeKit and does not say why. */
const withoutHomeKitModule: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      /use_expo_modules!$/m,
      "use_expo_modules!(exclude: ['home-kit'])",
    );
    return mod;
  });

const withAppleCapabilities: ConfigPlugin = (config) =>
  withEntitlements(releaseSettings.appleHome ? config : withoutHomeKitModule(config));

export default withAppleCapabilities;
