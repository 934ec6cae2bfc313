import type { Wish } from '@/domain/devices/wish';

import type { Description } from '../../description';
import type { Characteristic } from '../home-kit';
import type { CharacteristicName } from '../types';

/** The characteristics of one device. `heardAt` is missing where the value is only the phone's old copy. */
export type Parts = Partial<Record<CharacteristicName, Characteristic & { heardAt?: number }>>;

export type Write = [CharacteristicName, number];

export type Profile = {
  describe(parts: Parts): Description;
  /** In the order that they must be made. */
  writes?(parts: Parts, wish: Wish): Write[];
  /** It takes longer to arrive than the app waits, so an accepted write confirms. */
  isSlow?: boolean;
};

export function flagOf(part: Characteristic | undefined): boolean | undefined {
  return part?.value === undefined ? undefined : part.value !== 0;
}

/** The entry that an enumerated value stands for. */
export function entryOf<T>(entries: readonly T[], part: Characteristic | undefined): T | undefined {
  return entries[part?.value ?? -1];
}
