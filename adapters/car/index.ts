import { Platform } from 'react-native';

import type { CarScreen } from '@/services/car-screen';

import { releaseSettings } from '../release-settings';
import type * as AutoPlay from './auto-play';

export function createCarScreen(): CarScreen | null {
  if (Platform.OS === 'ios' && !releaseSettings.carPlay) return null;
  // The library reaches for its native half as it is imported, and an iOS build without CarPlay has none.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('./auto-play') as typeof AutoPlay).createAutoPlayScreen();
}
