import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { keysUnder, type KeyValueStorage, readJson, writeCache } from '@/lib/storage';

const PREFIX = 'scenario-run/';

const runsSchema = z.object({
  lastRunAt: z.number(),
  /** The devices that failed in the last run. */
  failedIds: z.array(z.string()),
  triggeredAt: z.array(z.number()),
  /** The keys of the latest time slots that have fired. */
  slots: z.array(z.string()),
});

/** What this phone remembers of one scenario's runs. Never synced, since a run would overwrite an edit. */
export type Runs = z.infer<typeof runsSchema>;

export type RunLog = {
  /** By scenario id. */
  state: StoreApi<Readonly<Record<string, Runs | undefined>>>;
  note(scenarioId: string, changed: Partial<Runs>): void;
};

const NO_RUNS: Runs = { lastRunAt: 0, failedIds: [], triggeredAt: [], slots: [] };

export function openRunLog(storage: KeyValueStorage): RunLog {
  const state: RunLog['state'] = createStore(() =>
    Object.fromEntries(
      keysUnder(storage, PREFIX).map((key) => [key.slice(PREFIX.length), readJson(storage, key, runsSchema)]),
    ),
  );
  return {
    state,
    note: (scenarioId, changed) => {
      const runs = { ...NO_RUNS, ...state.getState()[scenarioId], ...changed };
      writeCache(storage, PREFIX + scenarioId, runs);
      state.setState({ [scenarioId]: runs });
    },
  };
}
