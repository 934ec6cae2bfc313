import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/lib/languages';
import type { Services } from '@/services/services';

import { createDemoHome } from './demo-home';
import type { Wakefulness } from './devices/wakefulness';
import { createHome, type Home } from './home';

/** The owner's home keeps running while the demo shows. */
export type HomesState = { owner: Home; demo: Home | null };

export type Homes = {
  state: StoreApi<HomesState>;
  enterDemo(language: Language): Promise<void>;
  leaveDemo(): void;
};

export function createHomes(services: Services, wakefulness: Wakefulness): Homes {
  const { secrets, drivers, newId } = services;
  const owner = createHome({ storage: services.openStorage('home'), secrets, drivers, wakefulness, newId });
  const state = createStore<HomesState>(() => ({ owner, demo: null }));

  function showDemo(demo: Home | null): void {
    const previous = state.getState().demo;
    state.setState({ demo });
    previous?.dispose();
  }

  return {
    state,
    enterDemo: async (language) => showDemo(await createDemoHome(services.demo, language, { wakefulness, newId })),
    leaveDemo: () => showDemo(null),
  };
}
