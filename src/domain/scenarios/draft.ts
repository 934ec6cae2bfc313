import type { Device, RecordData, Value } from '@domaplan/records';
import { dequal } from 'dequal';

import {
  type Activity,
  type Control,
  controlOptions,
  controlRange,
  type DeviceValues,
  fitToRange,
  isNumericControl,
  type NumericControl,
} from '../devices/capabilities';
import { type Action, needsOnePhone } from './scenario';
import type { Subject } from './trigger';

/** What the editor changes of a scenario. */
export type Draft = Omit<RecordData<'scenario'>, 'propertyId'>;

const USUAL_NUMBERS: Record<NumericControl, number> = {
  brightness: 70,
  warmth: 2700,
  targetTemperature: 20,
  position: 0,
  runMinutes: 10,
};

/** The value that a new action starts with. A lamp or thermostat suggests what it is set to now. */
export function startingValue(device: Device, control: Control, values: DeviceValues): Value {
  if (control === 'on' || control === 'heat') return true;
  if (control === 'color') return values.color ?? '#ff9500';
  if (!isNumericControl(control)) return controlOptions(device, control)[0] ?? '';
  const current = control === 'runMinutes' || control === 'position' ? undefined : values[control];
  return fitToRange(current ?? USUAL_NUMBERS[control], controlRange(device, control));
}

export function actionKey({ deviceId, control }: Action): string {
  return `${deviceId}/${control}`;
}

/** Adds actions, or puts them in the place of one. A control of a device is set once, so the newer value wins. */
export function withActions(actions: readonly Action[], added: readonly Action[], replaced?: Action): Action[] {
  const placed = replaced
    ? actions.flatMap((each) => (actionKey(each) === actionKey(replaced) ? added : each))
    : actions;
  return [...new Map([...placed, ...added].map((each) => [actionKey(each), each])).values()];
}

function activitiesOf({ capabilities }: Device): Activity[] {
  if (capabilities.includes('mow')) return ['mowing', 'paused', 'returning', 'docked', 'charging', 'error'];
  const travels = capabilities.includes('position') || capabilities.includes('move');
  return travels ? ['opening', 'closing', 'idle'] : ['heating', 'cooling', 'idle'];
}

/** The values that a condition can wait for, or what kind of value is typed in. */
export function conditionValues(
  device: Device,
  subject: Subject,
  values: DeviceValues,
): readonly Value[] | 'number' | 'text' {
  if (subject === 'activity') return activitiesOf(device);
  if (subject === 'mode') return controlOptions(device, 'mode');
  if (subject === 'reading' && typeof values.reading === 'string') return 'text';
  const isTwoState =
    ['leak', 'smoke', 'motion', 'open', 'on', 'heat'].includes(subject) || typeof values[subject] === 'boolean';
  return isTwoState ? [true, false] : 'number';
}

/** A trigger that waters or starts a mower belongs to the phone that first saves it. */
export function withPhone(draft: Draft, devices: ReadonlyMap<string, Device>, phoneId: string): Draft {
  const needsPhone = draft.trigger !== null && needsOnePhone(draft.actions, devices);
  return { ...draft, runsOn: draft.runsOn ?? (needsPhone ? phoneId : null) };
}

/** Only what was edited, so that what another phone changed meanwhile stays. `hidden` are the actions of absent devices. */
export function editedFields(opened: Draft, draft: Draft, hidden: readonly Action[]): Partial<Draft> {
  const fields: Partial<Draft> = Object.fromEntries(
    Object.entries(draft).filter(([name, value]) => !dequal(value, opened[name as keyof Draft])),
  );
  return fields.actions ? { ...fields, actions: withActions(fields.actions, hidden) } : fields;
}
