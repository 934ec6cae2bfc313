import { AppState } from 'react-native';

import type { WidgetSource } from '@/services/home-widgets';

/** The home screen is hidden while the app is in front, so changes wait for the moment that it leaves. */
export function keepDrawn(source: WidgetSource, draw: () => void): void {
  source.onChange(() => AppState.currentState !== 'active' && draw());
  AppState.addEventListener('change', (state) => state !== 'active' && draw());
}
