import type { ExpoConfig } from 'expo/config';

import type { ReleaseSettings } from '../adapters/release-settings';

/** Apple's codes for why the app and its libraries use these. 1C8F.1 is the app group that feeds the widget. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

/** Only sync sends anything to the app's makers: the account's id, and the plan with its devices. */
export function privacyManifest({ syncUrl }: ReleaseSettings): NonNullable<ExpoConfig['ios']>['privacyManifests'] {
  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: (syncUrl ? ['UserID', 'OtherUserContent'] : []).map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  };
}
