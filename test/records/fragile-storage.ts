import { createMemoryStorage } from '../../src/lib/storage';

/** A way into `disk` that can fill up, or be killed: after `writesLeft` more writes, nothing reaches the disk. */
export function fragileStorage(disk = createMemoryStorage()) {
  const storage = {
    ...disk,
    disk,
    writesLeft: Infinity,
    capacity: Infinity,
    isKilled: () => storage.writesLeft < 0,
    size: () => disk.getAllKeys().reduce((sum, key) => sum + disk.getString(key).length, 0),
    set: (key, value) => {
      const growth = value.length - (disk.getString(key)?.length ?? 0);
      if (storage.capacity < Infinity && storage.size() + growth > storage.capacity) throw new Error('No space left');
      if (storage.writesLeft-- > 0) disk.set(key, value);
    },
    remove: (key) => storage.writesLeft-- > 0 && disk.remove(key),
  };
  return storage;
}

export const contentsOf = (storage) =>
  Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)]));
