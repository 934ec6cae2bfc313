import type { z } from 'zod';

/** The part of MMKV that the app uses. `set` throws when the storage is full. */
export type KeyValueStorage = {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
};

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** Undefined when the value is missing or damaged. */
export function readJson<T>(storage: KeyValueStorage, key: string, schema: z.ZodType<T>): T | undefined {
  const text = storage.getString(key);
  if (text === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** For caches and conveniences, which the app can do without when the storage is full. */
export function writeCache(storage: KeyValueStorage, key: string, value: unknown): void {
  try {
    storage.set(key, JSON.stringify(value));
  } catch {
    storage.remove(key);
  }
}

export function keysUnder(storage: KeyValueStorage, prefix: string): string[] {
  return storage.getAllKeys().filter((key) => key.startsWith(prefix));
}
