import { createEmitter, type Emitter } from '@/lib/emitter';

import type { Accessory, Characteristic, HomeKit, HomeKitEvents } from '../../../adapters/drivers/apple-home/home-kit';

export type HomeKitMood = { authorized: boolean; silent?: boolean; errorCode?: string };

export type StandInHomeKit = HomeKit & {
  writes: [id: string, value: number][];
  /** A change made at the accessory, or by another app. */
  set(id: string, value: number): void;
  setReachable(name: string, reachable: boolean): void;
  /** Listeners and notifications that are still on. */
  openCount(): number;
};

const failure = (code: string): Error => Object.assign(new Error(code), { code });

/** Answers as modules/home-kit does, from accessories in memory. */
export function standInHomeKit(accessories: Accessory[], mood: () => HomeKitMood): StandInHomeKit {
  const events: { [Name in keyof HomeKitEvents]: Emitter<HomeKitEvents[Name]> } = {
    onValue: createEmitter(),
    onChange: createEmitter(),
  };
  const writes: StandInHomeKit['writes'] = [];
  const listeners = new Set<unknown>();
  let observed: string[] = [];

  function find(id: string): { owner: Accessory; part: Characteristic } | undefined {
    return accessories
      .flatMap((owner) =>
        owner.services.flatMap(({ characteristics }) => characteristics.map((part) => ({ owner, part }))),
      )
      .find(({ part }) => part.id === id);
  }

  async function answer<T>(work: () => T): Promise<T> {
    const { silent, errorCode } = mood();
    if (silent) await new Promise(() => undefined);
    if (errorCode) throw failure(errorCode);
    return work();
  }

  function reach(id: string): Characteristic {
    const found = find(id);
    if (!mood().authorized) throw failure('ERR_NOT_AUTHORIZED');
    if (!found?.owner.reachable) throw failure(found ? 'ERR_UNREACHABLE' : 'ERR_NOT_FOUND');
    return found.part;
  }

  function set(id: string, value: number): void {
    const part = find(id)?.part;
    if (part) part.value = value;
    if (observed.includes(id)) events.onValue.emit({ id, value });
  }

  function write(id: string, value: number): void {
    const part = reach(id);
    if (!part.writable || value < (part.min ?? 0) || value > (part.max ?? Infinity)) throw failure('ERR_REFUSED');
    writes.push([id, value]);
    part.value = value;
    const [service, name] = id.split('.');
    if (name === 'targetPosition') set(`${service}.currentPosition`, value);
    if (name === 'active')
      set(`${service}.remainingDuration`, value * (find(`${service}.setDuration`)?.part.value ?? 0));
  }

  return {
    writes,
    set,
    setReachable: (name, reachable) => {
      accessories.filter((each) => each.name === name).forEach((each) => (each.reachable = reachable));
      events.onChange.emit({});
    },
    openCount: () => listeners.size + observed.length,
    requestAccess: async () => mood().authorized,
    listAccessories: () => answer(() => (mood().authorized ? accessories : [])),
    read: (id) => answer(() => reach(id).value ?? null),
    write: (id, value) => answer(() => write(id, value)),
    observe: async (ids) => void (observed = ids),
    addListener: (name, listener) => {
      const unsubscribe = events[name].subscribe(listener);
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) && unsubscribe() };
    },
  };
}
