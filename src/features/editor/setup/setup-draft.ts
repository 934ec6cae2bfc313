import { z } from 'zod';

import { applyOrExplain } from '@/components/feedback/use-edit';
import { startingOutline } from '@/domain/editor/starting-shapes';
import type { Change } from '@/domain/records/change';
import { keysUnder, type KeyValueStorage, readJson, writeCache } from '@/lib/storage';
import type { Home } from '@/stores/home';
import { createRecords, type Records } from '@/stores/records/records';

import { floorName } from '../words';

export const STEPS = ['name', 'land', 'house', 'floors'] as const;
export const USUAL_EXTENTS = { land: { width: 24, depth: 30 }, house: { width: 12, depth: 10 } };

const PREFIX = 'setup/';
const PROGRESS_KEY = 'progress';

const progressSchema = z.object({ step: z.enum(STEPS), name: z.string() });

export type Progress = z.infer<typeof progressSchema>;

/** A property in the making. It has records of its own, which outlast a restart and are never synced. */
export type SetupDraft = {
  records: Records;
  storage: KeyValueStorage;
  progress: Progress;
  keepProgress: (progress: Progress) => void;
  /** Names the property, which starts with a plot and a ground floor. Says whether that was saved. */
  name: (name: string) => boolean;
  /** Moves it into the home. */
  finish: () => void;
};

function within(storage: KeyValueStorage): KeyValueStorage {
  return {
    getString: (key) => storage.getString(PREFIX + key),
    set: (key, value) => storage.set(PREFIX + key, value),
    remove: (key) => storage.remove(PREFIX + key),
    getAllKeys: () => keysUnder(storage, PREFIX).map((key) => key.slice(PREFIX.length)),
  };
}

function founding(name: string, newId: () => string): Change[] {
  const propertyId = newId();
  const property = {
    name,
    landOutline: startingOutline('rectangle', USUAL_EXTENTS.land, []),
    houseOutline: [],
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createdAt: new Date().toISOString(),
  };
  return [
    { type: 'property', id: propertyId, fields: property },
    { type: 'floor', id: newId(), fields: { propertyId, name: floorName(0), level: 0, outline: null } },
  ];
}

export function openSetupDraft(home: Home): SetupDraft {
  const storage = within(home.storage);
  const records = createRecords({ storage, newId: home.newId });
  return {
    records,
    storage,
    progress: readJson(storage, PROGRESS_KEY, progressSchema) ?? { step: 'name', name: '' },
    keepProgress: (progress) => writeCache(storage, PROGRESS_KEY, progress),
    name: (name) => {
      const id = records.view.getState().property?.id;
      return (
        applyOrExplain(records, id ? [{ type: 'property', id, fields: { name } }] : founding(name, home.newId)) !== null
      );
    },
    finish: () => {
      const changes = records.live().map(({ type, id, data }) => ({ type, id, fields: data }) as Change);
      if (applyOrExplain(home.records, changes)) storage.getAllKeys().forEach(storage.remove);
    },
  };
}
