import type { Device, Scenario } from '@domaplan/records';

import { isControl } from '../devices/capabilities';
import { opensEntrance } from '../devices/condition';
import { readTrigger } from './trigger';

export type Action = Scenario['actions'][number];

type Devices = ReadonlyMap<string, Device>;

/** Every other action sets a value, so two phones sending it do no harm. */
export function needsOnePhone(actions: readonly Action[], devices: Devices): boolean {
  return actions.some(
    ({ deviceId, control, value }) =>
      control === 'runMinutes' ||
      (control === 'mow' && value === 'start') ||
      (control === 'on' && value === true && ['irrigation', 'mower'].includes(devices.get(deviceId)?.kind ?? '')),
  );
}

/** A garage door or gate that these actions would open. */
export function entranceOpenedBy(actions: readonly Action[], devices: Devices): Device | undefined {
  return actions.flatMap(({ deviceId, control, value }) => {
    const device = devices.get(deviceId);
    return device && isControl(control) && opensEntrance(device, { control, value }, {}) ? device : [];
  })[0];
}

type Obstacle = 'noActions' | 'unknownTrigger' | 'triggerDeviceGone' | 'noPhone' | 'otherPhone';

/** What keeps a scenario from running, or its trigger from firing on this phone. */
export function obstacleOf(
  { actions, trigger: stored, runsOn }: Pick<Scenario, 'actions' | 'trigger' | 'runsOn'>,
  devices: Devices,
  phoneId: string,
): Obstacle | null {
  if (actions.length === 0) return 'noActions';
  if (stored === null) return null;
  const trigger = readTrigger(stored);
  if (!trigger) return 'unknownTrigger';
  if (trigger.type === 'state' && !devices.has(trigger.deviceId)) return 'triggerDeviceGone';
  if (runsOn === phoneId || !needsOnePhone(actions, devices)) return null;
  return runsOn === null ? 'noPhone' : 'otherPhone';
}
