import type { Device, Value } from '@domaplan/records';

/** In the order that screens show them. */
export const CONTROLS = [
  'on',
  'heat',
  'brightness',
  'warmth',
  'color',
  'targetTemperature',
  'mode',
  'position',
  'move',
  'runMinutes',
  'mow',
] as const;

export const READINGS = [
  'leak',
  'smoke',
  'temperature',
  'humidity',
  'illuminance',
  'motion',
  'open',
  'reading',
  'powerW',
  'energyKwh',
  'battery',
  'activity',
] as const;

export const MODES = ['off', 'heat', 'cool', 'heat_cool', 'auto', 'dry', 'fan_only'] as const;

export type Activity =
  | 'idle'
  | 'heating'
  | 'cooling'
  | 'opening'
  | 'closing'
  | 'mowing'
  | 'paused'
  | 'returning'
  | 'docked'
  | 'charging'
  | 'error';

export type Control = (typeof CONTROLS)[number];
export type Reading = (typeof READINGS)[number];
export type Capability = Control | Reading | 'liveView';

/** What is known of a device. A value that is unknown or impossible is left out. */
export type DeviceValues = {
  on?: boolean;
  heat?: boolean;
  /** 0 to 100. */
  brightness?: number;
  /** Kelvin; left out while a lamp shows a colour. */
  warmth?: number;
  /** `#rrggbb`; left out while a lamp shows white. */
  color?: string;
  /** °C. */
  targetTemperature?: number;
  mode?: string;
  /** 0 closed to 100 open. */
  position?: number;
  /** Epoch milliseconds at which the device's own timer ends the watering. */
  runEndsAt?: number;
  /** Minutes of watering left. Worked out from `runEndsAt`; drivers do not report it. */
  runMinutes?: number;
  /** °C. */
  temperature?: number;
  humidity?: number;
  battery?: number;
  /** Lux. */
  illuminance?: number;
  motion?: boolean;
  open?: boolean;
  leak?: boolean;
  smoke?: boolean;
  /** Negative while exporting. */
  powerW?: number;
  /** A running total. */
  energyKwh?: number;
  activity?: Activity;
  /** Any other sensor's value, in the unit of the device's traits. */
  reading?: Value;
};

export type NumericControl = 'brightness' | 'warmth' | 'targetTemperature' | 'position' | 'runMinutes';
export type ChoiceControl = 'mode' | 'move' | 'mow';
export type Range = { min: number; max: number; step: number };

/** As much of a device as decides its controls. */
export type Controllable = Pick<Device, 'kind' | 'capabilities' | 'traits'>;

const APP_RANGES: Record<NumericControl, Range> = {
  brightness: { min: 0, max: 100, step: 1 },
  warmth: { min: 2000, max: 6500, step: 50 },
  targetTemperature: { min: 5, max: 30, step: 0.5 },
  position: { min: 0, max: 100, step: 1 },
  runMinutes: { min: 1, max: 120, step: 1 },
};
const SPA_RANGE: Range = { min: 20, max: 40, step: 0.5 };

const USUAL_OPTIONS: Record<ChoiceControl, readonly string[]> = {
  mode: [],
  move: ['open', 'stop', 'close'],
  mow: ['start', 'pause', 'dock'],
};

export function isControl(name: string): name is Control {
  return (CONTROLS as readonly string[]).includes(name);
}

export function isNumericControl(name: string): name is NumericControl {
  return Object.hasOwn(APP_RANGES, name);
}

/** The overlap of the app's range and the device's own, on whole steps. Empty when `min > max`. */
export function controlRange(device: Controllable, control: NumericControl): Range {
  const ours = control === 'targetTemperature' && device.kind === 'spa' ? SPA_RANGE : APP_RANGES[control];
  const theirs = device.traits.ranges?.[control] ?? ours;
  const step = ours.step * Math.max(1, Math.round((theirs.step ?? 0) / ours.step));
  return {
    min: Math.ceil(Math.max(ours.min, theirs.min) / step) * step,
    max: Math.floor(Math.min(ours.max, theirs.max) / step) * step,
    step,
  };
}

export function fitToRange(value: number, { min, max, step }: Range): number {
  return Math.min(max, Math.max(min, Math.round(value / step) * step));
}

export function controlOptions(device: Controllable, control: ChoiceControl): readonly string[] {
  return device.traits.options?.[control] ?? USUAL_OPTIONS[control];
}

export function offeredControls(device: Controllable): Control[] {
  return CONTROLS.filter((control) => {
    if (!device.capabilities.includes(control)) return false;
    // Many relays have a timer, which means watering only once the owner calls the relay irrigation.
    if (control === 'runMinutes' && device.kind !== 'irrigation') return false;
    if (!isNumericControl(control)) return true;
    const { min, max } = controlRange(device, control);
    return min <= max;
  });
}

/** The control behind a device's one on/off button. */
export function switchControl(device: Controllable): 'on' | 'heat' | null {
  return (['on', 'heat'] as const).find((control) => device.capabilities.includes(control)) ?? null;
}

/** Looks a value up by a stored name, which may be one that has no value, such as `move`. */
export function valueOf(values: DeviceValues, name: string): Value | undefined {
  return Object.hasOwn(values, name) ? values[name as keyof DeviceValues] : undefined;
}
