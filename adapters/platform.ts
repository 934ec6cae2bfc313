import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { Platform } from '@/services/services';

import { connectivity } from './connectivity';

export const platform: Platform = {
  openStorage: (id) => createMMKV({ id }),
  newId: randomUUID,
  systemLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  connectivity,
  activity: {
    // iOS is `inactive` under a system sheet or Control Centre, where the app still runs.
    isActive: () => AppState.currentState !== 'background',
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
      return () => subscription.remove();
    },
  },
};
