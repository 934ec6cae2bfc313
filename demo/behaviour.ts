import type { DeviceValues } from '@/domain/devices/capabilities';
import type { Wish } from '@/domain/devices/wish';

const SHUTTER_PERCENT_PER_TICK = 5;
const PLUG_WATTS = 420;

/** A simulated device's values, and where a shutter is heading. */
export type Mechanism = { values: DeviceValues; target?: number; dockedAt?: number };

function withActivity(values: DeviceValues): DeviceValues {
  const { temperature, targetTemperature, mode, heat } = values;
  if (temperature === undefined || targetTemperature === undefined) return values;
  const heats = (heat ?? (mode === 'heat' || mode === 'auto')) && temperature < targetTemperature;
  const cools = (mode === 'cool' || mode === 'auto') && temperature > targetTemperature;
  return { ...values, activity: heats ? 'heating' : cools ? 'cooling' : 'idle' };
}

function travel(values: DeviceValues, target: number): Mechanism {
  const { position = 0 } = values;
  if (position === target) return { values: { ...values, activity: 'idle' } };
  return { values: { ...values, activity: target > position ? 'opening' : 'closing' }, target };
}

/** How a device answers a command at once. */
export function obey({ values }: Mechanism, { control, value }: Wish): Mechanism {
  const set = (changed: DeviceValues): Mechanism => ({ values: withActivity({ ...values, ...changed }) });
  switch (control) {
    case 'on':
      return set({
        on: value === true,
        runEndsAt: undefined,
        ...('powerW' in values && { powerW: value ? PLUG_WATTS : 0 }),
      });
    case 'brightness':
      return set(value === 0 ? { on: false } : { on: true, brightness: Number(value) });
    case 'warmth':
      return set({ on: true, warmth: Number(value), color: undefined });
    case 'color':
      return set({ on: true, color: String(value), warmth: undefined });
    case 'position':
      return travel(values, Number(value));
    case 'move':
      return travel(values, value === 'stop' ? (values.position ?? 0) : Number(value === 'open') * 100);
    case 'runMinutes':
      return set({ on: true, runEndsAt: Date.now() + Number(value) * 60_000 });
    case 'mow':
      if (value !== 'dock') return set({ activity: value === 'start' ? 'mowing' : 'paused' });
      return values.activity === 'docked'
        ? { values }
        : { ...set({ activity: 'returning' }), dockedAt: Date.now() + 8_000 };
    default:
      return set({ [control]: value });
  }
}

export function isBusy({ values, target, dockedAt }: Mechanism): boolean {
  return (target ?? dockedAt ?? values.runEndsAt) !== undefined;
}

/** One tick of what takes time. Gives the same object when nothing happened. */
export function advance(mechanism: Mechanism): Mechanism {
  const { values, target, dockedAt } = mechanism;
  if (target !== undefined) {
    const left = target - (values.position ?? 0);
    const position = target - Math.sign(left) * Math.max(0, Math.abs(left) - SHUTTER_PERCENT_PER_TICK);
    return travel({ ...values, position }, target);
  }
  if (dockedAt !== undefined && dockedAt <= Date.now()) return { values: { ...values, activity: 'docked' } };
  if (values.runEndsAt !== undefined && values.runEndsAt <= Date.now())
    return obey(mechanism, { control: 'on', value: false });
  return mechanism;
}
