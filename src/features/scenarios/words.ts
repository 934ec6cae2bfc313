import type { Device } from '@domaplan/records';

import { controlName, currentFormat, describeValue, joinFacts } from '@/components/controls/words';
import { isControl } from '@/domain/devices/capabilities';
import type { Draft } from '@/domain/scenarios/draft';
import type { Action } from '@/domain/scenarios/scenario';
import { readTrigger, type StateTrigger, WEEKDAYS } from '@/domain/scenarios/trigger';
import { i18n } from '@/lib/i18n';
import { shortList } from '@/stores/automation/run-message';
import type { TRANSLATIONS } from '@/translations';

type Devices = ReadonlyMap<string, Device>;
type Verb = keyof (typeof TRANSLATIONS)['en']['scenarios']['does'];

const NAMES_IN_A_CLAUSE = 3;
const CLAUSES = 3;

/** By control and value, or by control alone. Any other action "sets". */
const VERBS = new Map<string, Verb>([
  ['on/true', 'on'],
  ['on/false', 'off'],
  ['brightness/0', 'off'],
  ['mode/off', 'off'],
  ['heat/true', 'heat'],
  ['heat/false', 'stopHeating'],
  ['position/0', 'close'],
  ['position/100', 'open'],
  ['move/close', 'close'],
  ['move/open', 'open'],
  ['move/stop', 'stop'],
  ['mow/start', 'start'],
  ['mow/pause', 'pause'],
  ['mow/dock', 'dock'],
  ['color', 'color'],
  ['runMinutes', 'water'],
]);

const NAMED_DAYS: Record<string, 'daily' | 'weekdays' | 'weekends' | undefined> = {
  1234567: 'daily',
  12345: 'weekdays',
  67: 'weekends',
};

const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function weekdayName(weekday: number, length: 'long' | 'short' | 'narrow'): string {
  // 2024 began on a Monday.
  return currentFormat().date(Date.UTC(2024, 0, weekday), { weekday: length, timeZone: 'UTC' });
}

export function describeDays(weekdays: readonly number[]): string {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day));
  const name = NAMED_DAYS[days.join('')];
  return name ? i18n.t(`scenarios.days.${name}`) : capitalized(days.map((day) => weekdayName(day, 'short')).join(', '));
}

function describeCondition({ control, operator, value }: StateTrigger, device: Device): string {
  return i18n.t(`scenarios.when.${typeof value === 'number' ? operator : 'changes'}`, {
    device: device.name,
    subject: controlName(control, device),
    value: control === 'position' ? currentFormat().percent(Number(value)) : describeValue(device, control, value),
  });
}

/** "Weekdays at 20:00". */
export function describeTrigger(stored: Draft['trigger'], devices: Devices): string {
  const trigger = readTrigger(stored);
  if (!trigger) return i18n.t(stored ? 'scenarios.when.unknown' : 'scenarios.start.manual.title');
  if (trigger.type === 'time')
    return i18n.t('scenarios.when.time', { days: describeDays(trigger.weekdays), time: trigger.time });
  const device = devices.get(trigger.deviceId);
  return device ? describeCondition(trigger, device) : i18n.t('scenarios.when.gone');
}

/** "Brightness · 60%", or just "Off". */
export function describeSetting({ control, value }: Action, device: Device): string {
  if (control === 'color') return controlName(control);
  const speaksForItself = !isControl(control) || ['on', 'position', 'move', 'runMinutes', 'mow'].includes(control);
  return joinFacts([!speaksForItself && controlName(control), describeValue(device, control, value)]);
}

/** "Closes Bay window and Bedroom shutter, sets Sofa lamp to 60%." */
export function describeActions(actions: readonly Action[], devices: Devices): string {
  const groups = new Map<string, { verb: Verb; value: string; names: string[] }>();
  for (const action of actions) {
    const device = devices.get(action.deviceId);
    if (!device) continue;
    const verb = VERBS.get(`${action.control}/${action.value}`) ?? VERBS.get(action.control) ?? 'set';
    const value = verb === 'set' || verb === 'water' ? describeValue(device, action.control, action.value) : '';
    const group = groups.get(verb + value) ?? { verb, value, names: [] };
    group.names.push(device.name);
    groups.set(verb + value, group);
  }
  const all = [...groups.values()];
  const clauses = all
    .slice(0, CLAUSES)
    .map(({ verb, value, names }) =>
      i18n.t(`scenarios.does.${verb}`, { value, devices: shortList(names, NAMES_IN_A_CLAUSE) }),
    );
  const count = all.slice(CLAUSES).flatMap(({ names }) => names).length;
  if (count > 0) clauses.push(i18n.t('scenarios.moreActions', { count }));
  return capitalized(clauses.join(', ')).replace(/\.?$/, '.');
}
