import type { DeviceKind, DeviceTraits } from '@domaplan/records';
import Big from 'big.js';

import type { Capability, DeviceValues } from '@/domain/devices/capabilities';

import { asList, asNumber } from '../network/loose';

/** What a device is, and what it is doing. */
export type Description = { kind: DeviceKind; capabilities: Capability[]; traits: DeviceTraits; values: DeviceValues };

const PERCENT = [0, 100] as const;
const POSSIBLE: Partial<Record<string, readonly [min: number, max: number]>> = {
  brightness: PERCENT,
  position: PERCENT,
  humidity: PERCENT,
  battery: PERCENT,
  warmth: [1_000, 20_000],
  temperature: [-100, 1_000],
  targetTemperature: [-50, 150],
  illuminance: [0, 1_000_000],
};

/** Leaves out what is unknown or impossible, and the noise of binary fractions. */
export function plausible(values: DeviceValues): DeviceValues {
  const kept = Object.entries(values).flatMap(([name, value]): [string, unknown][] => {
    if (typeof value !== 'number') return value === undefined ? [] : [[name, value]];
    const [min, max] = POSSIBLE[name] ?? [-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];
    return value >= min && value <= max ? [[name, Number(value.toFixed(6))]] : [];
  });
  return Object.fromEntries(kept);
}

export function offered(conditions: Partial<Record<Capability, boolean>>): Capability[] {
  return (Object.keys(conditions) as Capability[]).filter((capability) => conditions[capability]);
}

export function hexColor(rgb: unknown): string | undefined {
  const channels = asList(rgb).map((channel) => Math.round(asNumber(channel)));
  if (channels.length !== 3 || !channels.every((channel) => channel >= 0 && channel <= 255)) return undefined;
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function rgbColor(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}

/** To the milliwatt-hour, which drops noise such as that of 14.736000000000004. */
export function decimalKwh(kWh: number): string {
  return new Big(kWh).round(6).toFixed();
}
