import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { releaseSettings } from '../adapters/release-settings';
import { ANDROID_WIDGETS, IOS_WIDGET } from '../adapters/widgets/names';
import { SYSTEM_TEXTS } from './system-texts';

const description = SYSTEM_TEXTS.widget.en;

export const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${releaseSettings.iosBundleId}.widgets`,
  groupIdentifier: `group.${releaseSettings.iosBundleId}`,
  widgets: [
    {
      name: IOS_WIDGET,
      displayName: 'Domaplan',
      description,
      ios: { supportedFamilies: ['systemMedium', 'systemLarge'], contentMarginsDisabled: true },
    },
  ],
};

const androidWidget = {
  label: 'Domaplan',
  description,
  minWidth: '250dp',
  targetCellWidth: 4,
  resizeMode: 'horizontal|vertical',
  // As often as Android allows, to keep each state's age true.
  updatePeriodMillis: 30 * 60_000,
} satisfies Partial<Widget>;

export const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  widgets: [
    {
      ...androidWidget,
      name: ANDROID_WIDGETS.medium,
      minHeight: '110dp',
      targetCellHeight: 2,
      previewImage: './assets/widget-medium.png',
    },
    {
      ...androidWidget,
      name: ANDROID_WIDGETS.large,
      minHeight: '300dp',
      targetCellHeight: 4,
      previewImage: './assets/widget-large.png',
    },
  ],
};
