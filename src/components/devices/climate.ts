import type { Device } from '@domaplan/records';

import type { LiveDevice } from '@/domain/devices/live-device';

import { currentFormat, degrees, joinFacts } from '../controls/words';

/** A spa measures its water and a plug its own chip: neither tells of the room. */
export function measuresRoom({ kind, capabilities }: Device): boolean {
  return (kind === 'sensor' || kind === 'thermostat') && capabilities.includes('temperature');
}

/** "21.5° · 46%", from the first of a room's devices that knows. */
export function climateOf(devices: readonly Device[], liveOf: (deviceId: string) => LiveDevice): string | null {
  for (const { id } of devices.filter(measuresRoom)) {
    const { status, values } = liveOf(id);
    const { temperature, humidity } = values;
    if (status !== 'online' || temperature === undefined) continue;
    return joinFacts([degrees(temperature), humidity !== undefined && currentFormat().percent(humidity)]);
  }
  return null;
}
