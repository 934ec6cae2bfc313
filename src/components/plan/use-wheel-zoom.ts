import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { PlanCamera } from './use-plan-camera';

/** Only a browser has a wheel. */
export function useWheelZoom(_frame: RefObject<View | null>, _camera: PlanCamera | null): void {}
