import type { Activity } from '@/domain/devices/capabilities';
import type { DeviceReport, FoundDevice } from '@/services/device-driver';

import { asFields, asNumber, asText, type Fields } from '../../network/loose';
import { plausible } from '../description';

/** `ResumeSchedule` would do nothing outside the scheduled hours, and Start means now. */
const START_MINUTES = 180;

export const ACTIONS = new Map<unknown, Fields>([
  ['start', { type: 'Start', attributes: { duration: START_MINUTES } }],
  ['pause', { type: 'Pause' }],
  ['dock', { type: 'ParkUntilNextSchedule' }],
]);

/** These come first: a mower that is paused or stuck still names the activity that it had. */
const BY_STATE = new Map<unknown, Activity>([
  ['ERROR', 'error'],
  ['FATAL_ERROR', 'error'],
  ['ERROR_AT_POWER_UP', 'error'],
  ['STOPPED', 'error'],
  ['PAUSED', 'paused'],
  ['WAIT_UPDATING', 'idle'],
  ['WAIT_POWER_UP', 'idle'],
]);

const BY_ACTIVITY = new Map<unknown, Activity>([
  ['MOWING', 'mowing'],
  ['LEAVING', 'mowing'],
  ['GOING_HOME', 'returning'],
  ['CHARGING', 'charging'],
  ['PARKED_IN_CS', 'docked'],
  ['STOPPED_IN_GARDEN', 'idle'],
]);

export function reportOf({ mower, battery, metadata }: Fields = {}): DeviceReport {
  const { state, activity } = asFields(mower);
  if (asFields(metadata).connected !== true || state === 'OFF') return { reachable: false, values: {} };
  const values = {
    activity: BY_STATE.get(state) ?? BY_ACTIVITY.get(activity) ?? (state === 'RESTRICTED' ? 'docked' : undefined),
    battery: asNumber(asFields(battery).batteryPercent),
  } as const;
  return { reachable: true, values: plausible(values) };
}

export function foundMower([id, attributes]: [string, Fields]): FoundDevice {
  return {
    handle: id,
    fingerprint: `automower:${id}`,
    name: asText(asFields(attributes.system).name) ?? 'Automower',
    kind: 'mower',
    room: null,
    capabilities: ['mow', 'battery', 'activity'],
    traits: {},
    ...reportOf(attributes),
  };
}
