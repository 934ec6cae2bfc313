import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

import { releaseSettings } from '../adapters/release-settings';

const CAR_SERVICE = 'com.margelo.nitro.swe.iternio.reactnativeautoplay.AndroidAutoService';

const withIotCategory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'ReactNativeAutoPlay_androidAutoAppCategory',
      'iot',
    );
    return mod;
  });

/** The library declares its service as one that follows the car's position, which only its map template does. */
const withoutLocationService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== CAR_SERVICE) ?? [];
    const $ = { 'android:name': CAR_SERVICE, 'tools:remove': 'android:foregroundServiceType' };
    application.service = [...others, { $ }];
    return mod;
  });

const withCarPlayEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.carplay-driving-task'] = true;
    return mod;
  });

/** The phone keeps Expo's own scene, on which the splash screen and links depend. */
const withCarPlayScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const phone = mod.modResults.UIApplicationSceneManifest as { UISceneConfigurations: object };
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...phone.UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneClassName: 'CPTemplateApplicationScene',
            UISceneConfigurationName: 'CarPlayHeadUnit',
            UISceneDelegateClassName: 'HeadUnitSceneDelegate',
          },
        ],
      },
    };
    return mod;
  });

const withCarScreen: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIotCategory,
    withoutLocationService,
    ...(releaseSettings.carPlay ? [withCarPlayEntitlement, withCarPlayScene] : []),
  ]);

export default withCarScreen;
