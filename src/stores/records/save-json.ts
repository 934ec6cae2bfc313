import { RefusedEdit } from '@/domain/records/change';
import type { KeyValueStorage } from '@/lib/storage';

/** For a value that the app cannot go on without: a full storage is a `RefusedEdit`. */
export function saveJson(storage: KeyValueStorage, key: string, value: unknown): void {
  try {
    storage.set(key, JSON.stringify(value));
  } catch (cause) {
    throw new RefusedEdit('storageFull', { cause });
  }
}
