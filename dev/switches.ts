import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Puts a value under `window.domaplan`, for the browser's console, tests and benchmarks. */
export function expose<T>(name: string, value: T): T {
  const scope = globalThis as { domaplan?: Record<string, unknown> };
  (scope.domaplan ??= {})[name] = value;
  return value;
}

/** A stand-in's state, which outlives a reload. */
export function createSwitches<T>(name: string, defaults: T): StoreApi<T> {
  const options = { name: `stand-in/${name}`, storage: createJSONStorage<T>(() => localStorage) };
  const store = createStore<T>()(persist(() => defaults, options));
  // A switch flipped on /dev in another tab takes effect in this one.
  addEventListener('storage', ({ key }) => key === options.name && void store.persist.rehydrate());
  return store;
}
