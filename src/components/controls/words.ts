import type { Value } from '@domaplan/records';

import type { Capability, Controllable } from '@/domain/devices/capabilities';
import { hueName } from '@/domain/devices/hue';
import { type Format, formatFor } from '@/lib/format';
import { currentLanguage, i18n } from '@/lib/i18n';
import { TRANSLATIONS } from '@/translations';

export function currentFormat(): Format {
  return formatFor(currentLanguage());
}

function currentTexts(): (typeof TRANSLATIONS)['en']['devices'] {
  return TRANSLATIONS[currentLanguage()].devices;
}

/** For a key that a device supplied, which may be any text. */
function lookUp<T>(table: Record<string, T> | undefined, key: string | undefined): T | undefined {
  return table && key !== undefined && Object.hasOwn(table, key) ? table[key] : undefined;
}

export function joinFacts(facts: readonly (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "21.5°". With no decimals asked for, a half still shows. */
export function degrees(celsius: number, digits = 1): string {
  return `${currentFormat().number(celsius, digits, 1)}°`;
}

/** "Garage door" for `garage`; nothing for a class that the app has no name for. */
export function deviceClassName(deviceClass: string | undefined): string | undefined {
  return lookUp(currentTexts().class, deviceClass);
}

/** The name of a control or a reading. With the device, its own `reading` is named after its class. */
export function controlName(control: Capability, device?: Controllable): string {
  const ofClass = control === 'reading' ? deviceClassName(device?.traits.deviceClass) : undefined;
  return ofClass ?? i18n.t(`devices.control.${control}`);
}

function describeNumber({ traits }: Controllable, name: string, value: number): string {
  const format = currentFormat();
  switch (name) {
    case 'position':
      if (value > 0 && value < 100) return i18n.t('devices.status.partOpen', { percent: format.percent(value) });
      return i18n.t(`devices.value.open.${value > 0}`);
    case 'brightness':
    case 'humidity':
    case 'battery':
      return format.percent(value);
    case 'temperature':
    case 'targetTemperature':
      return format.measure(value, '°C', 1);
    case 'warmth':
      return format.measure(value, 'K');
    case 'runMinutes':
      return i18n.t('devices.time.minutes', { amount: format.number(value) });
    case 'illuminance':
      return format.measure(value, 'lx');
    case 'powerW':
      return format.measure(value, 'W', 0, Math.abs(value) < 10 ? 1 : 0);
    case 'energyKwh':
      return format.measure(value, 'kWh', 2);
    default:
      return traits.unit ? format.measure(value, traits.unit, 0, 2) : format.number(value, 0, 2);
  }
}

/** The value of a control or a reading as the owner reads it: "70%", "Closed", "Cool". */
export function describeValue(device: Controllable, name: string, value: Value): string {
  if (typeof value === 'number') return describeNumber(device, name, value);
  if (name === 'color') return i18n.t(`devices.hue.${hueName(String(value))}`);
  const words = lookUp<Record<string, string>>(currentTexts().value, name === 'heat' ? 'on' : name);
  const plain = String(value).replaceAll('_', ' ');
  return lookUp(words, String(value)) ?? plain.charAt(0).toUpperCase() + plain.slice(1);
}
