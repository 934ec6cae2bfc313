import type { DeviceReport, FoundDevice } from '@/services/device-driver';

import { asText } from '../../network/loose';
import { plausible } from '../description';
import type { Component, Components } from './components';
import { cover, light, relay, wateringZone } from './parts/outputs';
import type { Part, ReadPart } from './parts/part';
import { meter, sensor, thermometer } from './parts/sensors';
import { partnerThermostat, radiatorValve, wallThermostat } from './parts/thermostats';

const READERS = new Map<string, ReadPart>([
  ['switch', relay],
  ...['light', 'cct', 'rgb', 'rgbw', 'rgbcct'].map((type) => [type, light] as const),
  ['cover', cover],
  ['boolean', wateringZone],
  ['thermostat', wallThermostat],
  ['blutrv', radiatorValve],
  ['number', partnerThermostat],
  ['em', meter],
  ['em1', meter],
  ['temperature', thermometer],
  ['humidity', sensor('humidity', 'rh')],
  ['illuminance', sensor('illuminance', 'lux')],
  ['presencezone', sensor('motion', 'value')],
  ['flood', sensor('leak', 'alarm')],
  ['smoke', sensor('smoke', 'alarm')],
]);

/** With the same id, these are one sensor, which the first of them leads. */
const AMBIENT = ['temperature', 'humidity', 'illuminance'];

function readOne(unit: Components, key: string): Part | undefined {
  const component = unit.get(key);
  return component && READERS.get(component.type)?.(component, unit);
}

export function partOf(unit: Components, key: string): Part | undefined {
  const [type = '', id] = key.split(':');
  const own = readOne(unit, key);
  if (!own || !AMBIENT.includes(type)) return own;
  const readings = AMBIENT.map((each) => readOne(unit, `${each}:${id}`));
  if (readings.findIndex(Boolean) !== AMBIENT.indexOf(type)) return undefined;
  return {
    ...own,
    capabilities: readings.flatMap((each) => each?.capabilities ?? []),
    values: Object.assign({}, ...readings.map((each) => each?.values)),
  };
}

export function reportOf(part: Part | undefined): DeviceReport {
  return { reachable: part !== undefined, values: plausible(part?.values ?? {}) };
}

export function listDevices(unit: { id: string; name: string }, components: Components): FoundDevice[] {
  const parts = [...components.values()].flatMap((component): [Component, Part][] => {
    const part = partOf(components, component.key);
    return part ? [[component, part]] : [];
  });
  return parts.map(([{ key, config }, part]) => {
    const alike = parts.filter(([, other]) => other.kind === part.kind);
    const number = alike.length > 1 ? ` ${alike.findIndex(([, other]) => other === part) + 1}` : '';
    return {
      handle: key,
      fingerprint: `shelly:${unit.id}/${key}`,
      name: asText(part.name ?? config.name) ?? unit.name + number,
      room: null,
      kind: part.kind,
      capabilities: part.capabilities,
      traits: part.traits,
      ...reportOf(part),
    };
  });
}
