import { z } from 'zod';

import { DriverFailure, type FailureCode } from '@/services/driver-failure';

import { readReply } from '../../network/http';
import { asFields } from '../../network/loose';

/** Far above any real home. It bounds the validation that runs on the JavaScript thread at every check. */
const MAX_ACCESSORY_COUNT = 10_000;

const accessoryListSchema = z.array(z.unknown()).max(MAX_ACCESSORY_COUNT);
const measure = z.number().optional().catch(undefined);

const characteristicSchema = z.object({
  id: z.string(),
  type: z.string(),
  readable: z.boolean(),
  writable: z.boolean(),
  /** What the phone last heard, which may be old. */
  value: measure,
  min: measure,
  max: measure,
  step: measure,
  validValues: z.array(z.number()).optional(),
});

const serviceSchema = z.object({
  id: z.string(),
  type: z.string(),
  name: z.string(),
  characteristics: z.array(characteristicSchema),
});

const accessorySchema = z.object({
  id: z.string(),
  name: z.string(),
  home: z.string(),
  room: z.string().optional(),
  reachable: z.boolean(),
  isBridge: z.boolean(),
  services: z.array(serviceSchema),
});

export type Characteristic = z.infer<typeof characteristicSchema>;
export type Service = z.infer<typeof serviceSchema>;
export type Accessory = z.infer<typeof accessorySchema>;

export type HomeKitEvents = {
  /** Not sent for the app's own writes. */
  onValue: { id: string; value: number | null };
  /** A home, an accessory, its reachability or the app's access has changed. */
  onChange: object;
};

/** The native module of modules/home-kit. Every value is a number; ids differ between phones. */
export type HomeKit = {
  /** Prompts the first time, and waits until the homes have loaded. */
  requestAccess(): Promise<boolean>;
  listAccessories(): Promise<unknown>;
  read(characteristicId: string): Promise<unknown>;
  write(characteristicId: string, value: number): Promise<void>;
  /** Replaces the characteristics that `onValue` tells of. */
  observe(characteristicIds: string[]): Promise<void>;
  addListener<Name extends keyof HomeKitEvents>(
    name: Name,
    listener: (event: HomeKitEvents[Name]) => void,
  ): { remove(): void };
};

const FAILURE_CODES = new Map<unknown, FailureCode>([
  ['ERR_NOT_AUTHORIZED', 'permission'],
  ['ERR_NOT_FOUND', 'missing'],
  ['ERR_TIMED_OUT', 'timeout'],
  ['ERR_REFUSED', 'refused'],
]);

export function throwNamed(cause: unknown): never {
  throw new DriverFailure(FAILURE_CODES.get(asFields(cause).code) ?? 'unreachable', { cause });
}

/** An accessory that cannot be read is left out, and spoils no other. */
export async function loadAccessories(homeKit: HomeKit): Promise<Accessory[]> {
  if (!(await homeKit.requestAccess())) throw new DriverFailure('permission');
  const listed = readReply(accessoryListSchema, await homeKit.listAccessories());
  const accessories = listed.flatMap((each) => accessorySchema.safeParse(each).data ?? []);
  // A list with no valid entry is a faulty reply, not an empty home.
  if (listed.length > 0 && accessories.length === 0) throw new DriverFailure('badReply');
  return accessories;
}

export async function readCharacteristic(homeKit: HomeKit, characteristicId: string): Promise<number | null> {
  const value = await homeKit.read(characteristicId).catch(throwNamed);
  if (value !== null && typeof value !== 'number') throw new DriverFailure('badReply');
  return value;
}
