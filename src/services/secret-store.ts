import type { KeyValueStorage } from '@/lib/storage';

/** The platform's secure store. Keys hold only letters, digits, `.`, `-` and `_`. */
export type SecretStore = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

/** Not secure: only for a home that has no real secrets, such as the demo. */
export function secretsIn(storage: KeyValueStorage): SecretStore {
  return {
    get: async (key) => storage.getString(key) ?? null,
    set: async (key, value) => storage.set(key, value),
    remove: async (key) => void storage.remove(key),
  };
}
