import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/storage';
import type { Services } from '@/services/services';

import { type Automation, createAutomation } from './automation/automation';
import { createWakefulness, type Wakefulness } from './devices/wakefulness';
import { recordCounters } from './energy/counters';
import { createEntitlement, type Entitlement } from './entitlement/entitlement';
import { createHomes, type Homes } from './homes';
import { createPreferences, type Preferences } from './preferences';
import { createSync, type Sync } from './sync/sync';

/** All that runs for as long as the app does, with or without a screen. */
export type Session = {
  services: Services;
  /** For what belongs to this phone whichever account is in use. Never synced. */
  phoneStorage: KeyValueStorage;
  queryClient: QueryClient;
  wakefulness: Wakefulness;
  homes: Homes;
  preferences: StoreApi<Preferences>;
  entitlement: Entitlement;
  sync: Sync;
  automation: Automation;
};

export function createSession(services: Services): Session {
  const wakefulness = createWakefulness(services.activity);
  const core = {
    services,
    wakefulness,
    phoneStorage: services.openStorage('phone'),
    queryClient: new QueryClient(),
    homes: createHomes(services, wakefulness),
  };
  recordCounters(core.homes);
  const entitlement = createEntitlement(core);
  return {
    ...core,
    entitlement,
    preferences: createPreferences(core.homes, services),
    sync: createSync(core),
    automation: createAutomation({ ...core, entitlement }),
  };
}
