import type { Device, DeviceKind } from '@domaplan/records';

import { isEntrance } from '../devices/condition';
import { fitWish, type Wish } from '../devices/wish';
import type { Draft } from './draft';
import type { Action } from './scenario';
import { WEEKDAYS } from './trigger';

export const IDEAS = ['dusk', 'allOff', 'arrival', 'watering'] as const;
export type Idea = (typeof IDEAS)[number];

/** A start that is still easy to read through. */
const MOST_ACTIONS = 30;

/** For each device of the kind, the first of these wishes that it takes. Garage doors and gates are left alone. */
function actionsFor(devices: readonly Device[], kind: DeviceKind, wishes: Wish[]): Action[] {
  return devices
    .filter((device) => device.kind === kind && !isEntrance(device))
    .flatMap((device) => {
      const wish = wishes.find((each) => fitWish(device, each));
      return wish ? { deviceId: device.id, ...wish } : [];
    })
    .slice(0, MOST_ACTIONS);
}

function arrival(devices: readonly Device[]): Pick<Draft, 'actions' | 'trigger'> {
  const door = devices.find(
    (device) => device.kind === 'sensor' && isEntrance(device) && device.capabilities.includes('open'),
  );
  if (!door) return { actions: [], trigger: null };
  const nearby = devices.filter(({ roomId }) => roomId !== null && roomId === door.roomId);
  return {
    actions: actionsFor(nearby, 'light', [{ control: 'on', value: true }]),
    trigger: { type: 'state', deviceId: door.id, control: 'open', operator: 'eq', value: true },
  };
}

/** As much of a common scenario as the owner's devices allow. */
export function sketchOf(idea: Idea, devices: readonly Device[]): Pick<Draft, 'actions' | 'trigger'> {
  switch (idea) {
    case 'dusk':
      return {
        actions: actionsFor(devices, 'shutter', [
          { control: 'position', value: 0 },
          { control: 'move', value: 'close' },
        ]),
        trigger: { type: 'time', time: '21:00', weekdays: WEEKDAYS },
      };
    case 'allOff':
      return { actions: actionsFor(devices, 'light', [{ control: 'on', value: false }]), trigger: null };
    case 'arrival':
      return arrival(devices);
    case 'watering':
      return {
        actions: actionsFor(devices, 'irrigation', [{ control: 'runMinutes', value: 10 }]),
        trigger: { type: 'time', time: '07:00', weekdays: [1, 3, 6] },
      };
  }
}
