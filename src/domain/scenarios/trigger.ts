import type { Scenario, Value } from '@domaplan/records';
import { z } from 'zod';

import { type Controllable, type DeviceValues, valueOf } from '../devices/capabilities';
import { addDays, type Day, instantOf, MINUTE_MS, weekdayOf } from '../energy/calendar';

export const OPERATORS = ['gt', 'lt', 'eq'] as const;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** What a trigger can watch, from the likeliest. */
const SUBJECTS = [
  'leak',
  'smoke',
  'motion',
  'open',
  'on',
  'heat',
  'position',
  'temperature',
  'humidity',
  'illuminance',
  'reading',
  'powerW',
  'activity',
  'brightness',
  'targetTemperature',
  'mode',
  'battery',
] as const;

const timeTrigger = z.object({
  type: z.literal('time'),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  weekdays: z.array(z.int().min(1).max(7)).min(1).default(WEEKDAYS),
});
const stateTrigger = z.object({
  type: z.literal('state'),
  deviceId: z.string(),
  control: z.enum(SUBJECTS),
  operator: z.enum(OPERATORS),
  value: z.union([z.number(), z.boolean(), z.string()]),
});
const knownTrigger = z.discriminatedUnion('type', [timeTrigger, stateTrigger]);

export type Subject = (typeof SUBJECTS)[number];
export type TimeTrigger = z.infer<typeof timeTrigger>;
export type StateTrigger = z.infer<typeof stateTrigger>;
export type Trigger = TimeTrigger | StateTrigger;

/** Null when there is none, or when a later release wrote one that this one cannot follow. */
export function readTrigger(stored: Scenario['trigger']): Trigger | null {
  return knownTrigger.safeParse(stored).data ?? null;
}

export function subjectsOf(device: Controllable): Subject[] {
  return SUBJECTS.filter((subject) => device.capabilities.includes(subject));
}

export function subjectValue(values: DeviceValues, subject: Subject): Value | undefined {
  // A lamp that is off reports no brightness, or its last one.
  return subject === 'brightness' && values.on === false ? 0 : valueOf(values, subject);
}

export function holds({ operator, value }: StateTrigger, actual: Value): boolean {
  if (operator === 'eq') return actual === value;
  if (typeof actual !== 'number' || typeof value !== 'number') return false;
  return operator === 'gt' ? actual > value : actual < value;
}

/** One time that a trigger is due. Its key is the local date and time, so a repeated hour has one slot. */
export type Slot = { key: string; dueAt: number };

const LATEST_START_MS = 2 * MINUTE_MS;

/** The slots that can be open on this day: its own, and yesterday's from just before midnight. */
export function slotsOn(today: Day, { time, weekdays }: TimeTrigger, timeZone: string): Slot[] {
  return [addDays(today, -1), today]
    .filter((day) => weekdays.includes(weekdayOf(day)))
    .map((day) => ({ key: `${day} ${time}`, dueAt: instantOf(day, time, timeZone) }));
}

/** A slot that was missed is not made up for later. */
export function isOpen({ dueAt }: Slot, now: number): boolean {
  return now >= dueAt && now < dueAt + LATEST_START_MS;
}
