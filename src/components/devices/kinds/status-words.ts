import { type Controllable, type DeviceValues, type Reading, valueOf } from '@/domain/devices/capabilities';
import { alarmOf, isSwitchedOff, isTravelling, rankedReadings } from '@/domain/devices/condition';
import type { LiveDevice } from '@/domain/devices/live-device';
import { i18n } from '@/lib/i18n';

import { controlName, currentFormat, degrees, describeValue, deviceClassName, joinFacts } from '../../controls/words';

export type StatusWords = {
  /** One line, such as "On · 70%". */
  summary: string;
  /** The short value that a marker carries, such as "21°". */
  badge: string | null;
};

type Teller = (device: Controllable, values: DeviceValues) => StatusWords | null;

function said(device: Controllable, values: DeviceValues, name: keyof DeviceValues): string | null {
  const value = valueOf(values, name);
  return value === undefined ? null : describeValue(device, name, value);
}

const alarm: Teller = (device, values) => {
  const cause = alarmOf(device, values);
  if (!cause) return null;
  const name = cause === 'activity' ? i18n.t('devices.status.fault') : controlName(cause, device);
  return { summary: joinFacts([cause === 'reading' && name, said(device, values, cause)]), badge: name };
};

const mowing: Teller = (device, values) => {
  if (!device.capabilities.includes('mow') || values.activity === undefined) return null;
  return { summary: joinFacts([said(device, values, 'activity'), said(device, values, 'battery')]), badge: null };
};

const opening: Teller = (device, values) => {
  const { position } = values;
  const isPartWay = position !== undefined && position > 0 && position < 100;
  const badge = isPartWay ? currentFormat().percent(position) : null;
  if (isTravelling(values)) return { summary: joinFacts([said(device, values, 'activity'), badge]), badge };
  return position === undefined ? null : { summary: describeValue(device, 'position', position), badge };
};

/** What stands before a target temperature: "Heating to". */
export function climateGoal(values: DeviceValues): string {
  const { activity } = values;
  if (isSwitchedOff(values)) return i18n.t('devices.value.on.false');
  return i18n.t(`devices.goal.${activity === 'heating' || activity === 'cooling' ? activity : 'set'}`);
}

const climate: Teller = (device, values) => {
  const { temperature, targetTemperature, mode, heat } = values;
  if (targetTemperature === undefined && mode === undefined && heat === undefined) return null;
  const now = temperature === undefined ? null : degrees(temperature);
  const shown = temperature ?? targetTemperature;
  const badge = shown === undefined ? null : degrees(shown, 0);
  if (isSwitchedOff(values)) return { summary: joinFacts([i18n.t('devices.value.on.false'), now]), badge };
  if (targetTemperature === undefined) {
    return { summary: joinFacts([said(device, values, 'mode') ?? said(device, values, 'heat'), now]), badge };
  }
  return { summary: `${climateGoal(values)} ${degrees(targetTemperature)}`, badge };
};

const switched: Teller = (device, values) => {
  const { on, runMinutes, powerW } = values;
  if (on === undefined) return null;
  if (!on) return { summary: i18n.t('devices.value.on.false'), badge: null };
  if (device.kind === 'irrigation' || runMinutes !== undefined) {
    const badge = said(device, values, 'runMinutes');
    return { summary: joinFacts([i18n.t('devices.status.watering'), badge]), badge };
  }
  const badge = powerW ? describeValue(device, 'powerW', powerW) : null;
  return { summary: joinFacts([i18n.t('devices.value.on.true'), said(device, values, 'brightness') ?? badge]), badge };
};

function readingBadge(device: Controllable, values: DeviceValues, name: Reading): string | null {
  const value = values[name];
  if (typeof value !== 'number') return name === 'open' && value ? said(device, values, name) : null;
  if (name === 'battery') return null;
  return name === 'temperature' ? degrees(value, 0) : said(device, values, name);
}

const measuring: Teller = (device, values) => {
  const [first, second] = rankedReadings(device).filter((name) => values[name] !== undefined);
  if (!first) return null;
  const badge = readingBadge(device, values, first);
  const { powerW = 0 } = values;
  if (first === 'powerW' && powerW < 0) {
    return { summary: i18n.t('devices.status.exporting', { power: describeValue(device, first, -powerW) }), badge };
  }
  const isWorthTelling = second !== undefined && second !== 'battery' && second !== 'energyKwh';
  const summary = joinFacts([
    first === 'reading' && deviceClassName(device.traits.deviceClass),
    said(device, values, first),
    isWorthTelling && said(device, values, second),
  ]);
  return { summary, badge };
};

/** The first that has something to say speaks. None asks for the kind to know what the device can do. */
const TELLERS = [alarm, mowing, opening, climate, switched, measuring];

export function statusWords(device: Controllable, { status, values, reported, updatedAt }: LiveDevice): StatusWords {
  if (status === 'unlinked')
    return { summary: i18n.t('devices.status.unlinked'), badge: i18n.t('devices.status.setUp') };
  if (status === 'offline')
    return { summary: i18n.t('devices.status.offline'), badge: i18n.t('devices.status.offline') };
  // A shutter is where it says it is, and not yet where it was sent.
  const told = values.position === reported.position ? values : { ...values, position: reported.position };
  for (const tell of TELLERS) {
    const words = tell(device, told);
    if (words) return words;
  }
  return { summary: i18n.t(updatedAt === null ? 'devices.status.connecting' : 'devices.status.online'), badge: null };
}
