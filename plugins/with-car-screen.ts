import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

import { releaseSettings } from '../adapters/release-settings';

const CAR_SERVICE = 'com.margelo.nitro.swe.iternio.reactnativeautoplay.AndroidAutoService';
const CAR_SCENE_ROLE = 'CPTemplateApplicationSceneSessionRoleApplication';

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
        [CAR_SCENE_ROLE]: [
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

/** `initializeReactHost` does nothing when React Native is already running, and a later window reuses its host. */
const CAR_SCENE_OBSERVER = `\
    _ = NotificationCenter.default.addObserver(
      forName: UIScene.willConnectNotification, object: nil, queue: .main
    ) { notification in
      let scene = notification.object as? UIScene
      MainActor.assumeIsolated {
        guard scene?.session.role.rawValue == "${CAR_SCENE_ROLE}" else { return }
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }`;

/** Expo starts React Native with the phone's window, which does not exist when the car launches the app. */
const withCarPlayLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: CAR_SCENE_OBSERVER,
      tag: 'carplay-launch',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withCarScreen: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIotCategory,
    withoutLocationService,
    ...(releaseSettings.carPlay ? [withCarPlayEntitlement, withCarPlayScene, withCarPlayLaunch] : []),
  ]);

export default withCarScreen;
