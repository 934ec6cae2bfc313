import type { Device } from '@domaplan/records';

import { alarmOf, isActive, isEntrance } from './condition';
import type { LiveDevice } from './live-device';

/** What a summary counts, from the most worth telling. */
export const FACTS = ['alarm', 'lit', 'offline', 'unlinked', 'open', 'watering', 'mowing', 'heating', 'on'] as const;

export type Fact = (typeof FACTS)[number];

/** The devices that each fact is true of. A device counts once. */
export type Tally = Record<Fact, Set<Device>>;

function factOf(device: Device, { status, values }: LiveDevice): Fact | null {
  if (status !== 'online') return status;
  if (alarmOf(device, values)) return 'alarm';
  if (values.activity === 'mowing' || values.activity === 'heating') return values.activity;
  if (values.on) return device.kind === 'light' ? 'lit' : device.kind === 'irrigation' ? 'watering' : 'on';
  // An open shutter is no news; an open door is.
  const isOpen = isEntrance(device) ? isActive(values) : values.open && device.kind !== 'shutter';
  return isOpen ? 'open' : null;
}

export function emptyTally(): Tally {
  return Object.fromEntries(FACTS.map((fact) => [fact, new Set()])) as Tally;
}

/** Files one device anew, at the same cost in a home of any size. Returns whether the tally changed. */
export function recount(tally: Tally, device: Device, live: LiveDevice): boolean {
  const before = FACTS.find((fact) => tally[fact].has(device)) ?? null;
  const now = factOf(device, live);
  if (before === now) return false;
  if (before) tally[before].delete(device);
  if (now) tally[now].add(device);
  return true;
}
