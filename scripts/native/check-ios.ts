import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/lib/languages';

import type { ReleaseSettings } from '../../adapters/release-settings';
import { IOS_WIDGET } from '../../adapters/widgets/names';
import { check } from './check';
import type { Project } from './prebuild';

const when = <T>(condition: unknown, value: T): T[] => (condition ? [value] : []);

function countWidgetResources(projectRoot: string): number {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  return buildPhases.flatMap(({ value }: { value: string }) => resourcePhases[value]?.files ?? []).length;
}

export function checkIos({ read, pathOf, linkedPackages, resolveExpoPods }: Project, settings: ReleaseSettings): void {
  const { appleHome, carPlay, syncUrl, iosBundleId } = settings;
  const info = plist.parse(read('ios/Domaplan/Info.plist'));
  const entitlements = plist.parse(read('ios/Domaplan/Domaplan.entitlements'));
  const widgetEntitlements = plist.parse(read('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'));
  const privacy = plist.parse(read('ios/Domaplan/PrivacyInfo.xcprivacy'));
  const xcodeProject = read('ios/Domaplan.xcodeproj/project.pbxproj');
  const linked = linkedPackages('ios');
  const transport = info.NSAppTransportSecurity;
  const groups = 'com.apple.security.application-groups';
  const prompts = [
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
    ...when(appleHome, 'NSHomeKitUsageDescription'),
  ];
  const translations = LANGUAGES.map((language) => read(`ios/Domaplan/Supporting/${language}.lproj/InfoPlist.strings`));

  check('iOS has only the entitlements needed', Object.keys(entitlements), [
    groups,
    ...when(syncUrl, 'com.apple.developer.applesignin'),
    ...when(appleHome, 'com.apple.developer.homekit'),
    ...when(carPlay, 'com.apple.developer.carplay-driving-task'),
  ]);
  check(
    'iOS asks only for the permissions needed',
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    prompts,
  );
  check(
    'iOS asks in five languages',
    new Set(translations.filter((text) => prompts.every((key) => text.includes(key)))).size,
    5,
  );
  check('iOS runs nothing in the background', info.UIBackgroundModes ?? [], []);
  check('iOS allows plain HTTP only nearby', transport.NSAllowsLocalNetworking && !transport.NSAllowsArbitraryLoads);
  check('iOS may browse for hubs', info.NSBonjourServices.includes('_home-assistant._tcp'));
  check('iOS turns every way', info.UISupportedInterfaceOrientations.length, 4);
  check('iOS has the widget target', xcodeProject.includes(`${iosBundleId}.widgets`));
  check(
    'iOS has the medium and the large widget',
    read(`ios/ExpoWidgetsTarget/${IOS_WIDGET}.swift`).includes('[.systemMedium, .systemLarge]'),
  );
  check(
    'iOS describes the widget in five languages',
    new Set(LANGUAGES.map((language) => read(`ios/ExpoWidgetsTarget/${language}.lproj/Localizable.strings`))).size,
    LANGUAGES.length,
  );
  check('iOS bundles those descriptions with the widget', countWidgetResources(pathOf('.')), LANGUAGES.length);
  check(
    'iOS shares its app group with the widget',
    [...entitlements[groups], ...widgetEntitlements[groups]],
    [`group.${iosBundleId}`, `group.${iosBundleId}`],
  );
  check('iOS has a car scene only with CarPlay', Object.keys(info.UIApplicationSceneManifest.UISceneConfigurations), [
    'UIWindowSceneSessionRoleApplication',
    ...when(carPlay, 'CPTemplateApplicationSceneSessionRoleApplication'),
  ]);
  check(
    'iOS starts React Native for the car scene only with CarPlay',
    read('ios/Domaplan/AppDelegate.swift').includes('initializeReactHost('),
    carPlay,
  );
  check('iOS leaves Google sign-in out', 'react-native-nitro-google-signin' in linked, false);
  check('iOS links the car library only with CarPlay', '@iternio/react-native-auto-play' in linked, carPlay);
  check('iOS links HomeKit only with Apple Home', resolveExpoPods().includes('DomaplanHomeKit'), appleHome);
  check(
    'iOS ships its privacy manifest',
    xcodeProject.includes('PrivacyInfo.xcprivacy') && privacy.NSPrivacyTracking === false,
  );
  check('iOS declares collected data only with sync', privacy.NSPrivacyCollectedDataTypes.length > 0, syncUrl !== null);
}
