import { mdiCar, mdiCctv, mdiLightbulbGroup, mdiPlay, mdiWidgets } from '@mdi/js';

import type { PremiumFeature } from '@/domain/premium/gate';
import type { ColorRole } from '@/lib/theme/palette';

export const FEATURE_LOOKS: Record<PremiumFeature, { icon: string; tint: ColorRole }> = {
  devices: { icon: mdiLightbulbGroup, tint: 'tintLight' },
  scenarios: { icon: mdiPlay, tint: 'tintShutter' },
  cameras: { icon: mdiCctv, tint: 'tintCamera' },
  widgets: { icon: mdiWidgets, tint: 'accent' },
  car: { icon: mdiCar, tint: 'tintIrrigation' },
};
