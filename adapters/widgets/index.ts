import { Platform } from 'react-native';

import type { HomeWidgets } from '@/services/home-widgets';

import { startAndroidWidgets } from './android-widgets';
import { startIosWidget } from './ios-widget';
import { createIosLinkSubscriber, subscribeToAndroidLinks } from './links';

export function createHomeWidgets(): HomeWidgets {
  return Platform.OS === 'ios'
    ? { start: startIosWidget, onLink: createIosLinkSubscriber() }
    : { start: startAndroidWidgets, onLink: subscribeToAndroidLinks };
}
