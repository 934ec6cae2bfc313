import { mdiClockOutline, mdiGestureTap, mdiMotionSensor } from '@mdi/js';

import type { Draft } from '@/domain/scenarios/draft';
import type { ColorRole } from '@/lib/theme/palette';

/** The ways that a scenario can start. */
export const STARTS = {
  manual: { icon: mdiGestureTap, tint: 'accent' },
  time: { icon: mdiClockOutline, tint: 'tintShutter' },
  state: { icon: mdiMotionSensor, tint: 'tintSensor' },
} as const satisfies Record<string, { icon: string; tint: ColorRole }>;

export type Start = keyof typeof STARTS;

export function startOf(trigger: Draft['trigger']): Start {
  if (trigger === null) return 'manual';
  return trigger.type === 'time' ? 'time' : 'state';
}
