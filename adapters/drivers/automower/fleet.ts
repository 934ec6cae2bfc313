import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { type DriverFailure, toDriverFailure } from '@/services/driver-failure';

import { asFields, type Fields } from '../../network/loose';
import { bounded } from '../../network/waiting';
import type { Api } from './api';
import { createPace, createReadAllowance, type Pace } from './quota';

const READ_MS = 8_000;
const RETRY_AFTER_MS = 30_000;

/** What is known of an account's mowers. However often it is asked, it reads them only as the quota allows. */
export type Fleet = {
  pace: Pace;
  mowers(): ReadonlyMap<string, Fields>;
  load(api: Api, signal: AbortSignal): Promise<void>;
  /** Loads if what is known is older than this. Otherwise it ends as the last load did. */
  refresh(api: Api, signal: AbortSignal, maxAgeMs: number): Promise<void>;
  applyEvent(event: Fields): void;
  onChange(listener: () => void): Unsubscribe;
};

export function createFleet(): Fleet {
  const changed = createEmitter();
  const mayRead = createReadAllowance();
  let mowers = new Map<string, Fields>();
  let last: { at: number; failure?: DriverFailure } = { at: -Infinity };
  let loading: { signal: AbortSignal; done: Promise<void> } | undefined;

  async function load(api: Api, signal: AbortSignal): Promise<void> {
    mowers = await bounded((deadline) => api.listMowers(AbortSignal.any([signal, deadline])), READ_MS);
    last = { at: Date.now() };
    changed.emit();
  }

  async function loadOrRemember(api: Api, signal: AbortSignal): Promise<void> {
    try {
      await load(api, signal);
    } catch (error) {
      // A driver that was closed has learnt nothing about the server.
      if (!signal.aborted) last = { at: Date.now(), failure: toDriverFailure(error) };
      throw error;
    } finally {
      if (loading?.signal === signal) loading = undefined;
    }
  }

  return {
    load,
    pace: createPace(),
    mowers: () => mowers,
    onChange: changed.subscribe,
    refresh: async (api, signal, maxAgeMs) => {
      if (loading && !loading.signal.aborted) return loading.done;
      const isDue = Math.abs(Date.now() - last.at) >= (last.failure ? Math.min(maxAgeMs, RETRY_AFTER_MS) : maxAgeMs);
      if (isDue && mayRead()) {
        loading = { signal, done: loadOrRemember(api, signal) };
        return loading.done;
      }
      if (last.failure) throw last.failure;
    },
    applyEvent: ({ id, attributes }) => {
      const known = mowers.get(String(id));
      if (!known) return;
      const groups = Object.entries(asFields(attributes)).map(([name, part]) => [
        name,
        { ...asFields(known[name]), ...asFields(part) },
      ]);
      // Only a mower that is connected tells of its work.
      const metadata = 'mower' in asFields(attributes) ? { connected: true } : known.metadata;
      mowers.set(String(id), { ...known, metadata, ...Object.fromEntries(groups) });
      changed.emit();
    },
  };
}
