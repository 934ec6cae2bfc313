import { Linking, Platform } from 'react-native';

import type { HomeWidgets } from '@/services/home-widgets';

import { startAndroidWidgets } from './android-widgets';
import { startIosWidget } from './ios-widget';

export function createHomeWidgets(): HomeWidgets {
  let hasFreshLaunchLink = true;
  return {
    start: Platform.OS === 'ios' ? startIosWidget : startAndroidWidgets,
    onLink: (listener) => {
      if (hasFreshLaunchLink) void Linking.getInitialURL().then((link) => link !== null && listener(link));
      // Android may bring up a new screen, by a new link, in a running app. iOS repeats its first link, which would send twice.
      hasFreshLaunchLink = Platform.OS === 'android';
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
