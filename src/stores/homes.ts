import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/lib/languages';
import { readJson } from '@/lib/storage';
import type { Services } from '@/services/services';

import { createDemoHome } from './demo-home';
import type { Wakefulness } from './devices/wakefulness';
import { createHome, type Home } from './home';
import { saveJson } from './records/save-json';

const STORES_KEY = 'home-stores';

const storeSchema = z.object({ name: z.string(), accountId: z.string().nullable() });

/** A storage with a home in it, and the cloud account that it belongs to. */
type HomeStore = z.infer<typeof storeSchema>;

const FIRST_STORE: HomeStore = { name: 'home', accountId: null };

export type HomesState = {
  /** Keeps running while the demo shows. */
  owner: Home;
  /** The cloud account that the owner's home belongs to, also while sync is off. */
  accountId: string | null;
  demo: Home | null;
};

export type Homes = {
  state: StoreApi<HomesState>;
  enterDemo(language: Language): Promise<void>;
  leaveDemo(): void;
  /** Makes this account's home the owner's. A home that has no account joins it; another account's stays stored. */
  openAccount(accountId: string): void;
  /** Lets the home of a deleted account join the next one. */
  releaseAccount(accountId: string): void;
};

export function createHomes(services: Services, wakefulness: Wakefulness): Homes {
  const { secrets, drivers, newId } = services;
  const phoneStorage = services.openStorage('phone');
  const open = ({ name }: HomeStore): Home =>
    createHome({ storage: services.openStorage(name), secrets, drivers, wakefulness, newId });
  /** The one in use comes first. */
  let stores = readJson(phoneStorage, STORES_KEY, z.tuple([storeSchema], storeSchema)) ?? [FIRST_STORE];
  const state = createStore<HomesState>(() => ({ owner: open(stores[0]), accountId: stores[0].accountId, demo: null }));

  function keep(current: HomeStore, others: HomeStore[]): void {
    saveJson(phoneStorage, STORES_KEY, [current, ...others]);
    const previous = state.getState().owner;
    const owner = current.name === stores[0].name ? previous : open(current);
    stores = [current, ...others];
    state.setState({ owner, accountId: current.accountId });
    if (owner !== previous) previous.dispose();
  }

  function showDemo(demo: Home | null): void {
    const previous = state.getState().demo;
    state.setState({ demo });
    previous?.dispose();
  }

  return {
    state,
    enterDemo: async (language) => showDemo(await createDemoHome(services.demo, language, { wakefulness, newId })),
    leaveDemo: () => showDemo(null),
    openAccount: (accountId) => {
      const storeOf = (owner: string | null): HomeStore | undefined => stores.find((each) => each.accountId === owner);
      const known = storeOf(accountId) ?? storeOf(null);
      const others = stores.filter((each) => each !== known);
      keep({ name: known?.name ?? `home-${newId()}`, accountId }, others);
    },
    releaseAccount: (accountId) => {
      const release = (store: HomeStore): HomeStore =>
        store.accountId === accountId ? { ...store, accountId: null } : store;
      keep(release(stores[0]), stores.slice(1).map(release));
    },
  };
}
