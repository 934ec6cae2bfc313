import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isLanguage, type Language } from '@/lib/languages';
import type { Platform } from '@/services/services';

import type { Homes } from './homes';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Each is a `setting` record of the owner's home, under its name as id. */
export type Preferences = { language: Language; appearance: (typeof APPEARANCES)[number] };

/** The owner's choices, or the phone's own until one is made. A default is never written. */
export function createPreferences(homes: Homes, platform: Platform): StoreApi<Preferences> {
  function read(): Preferences {
    const { settings } = homes.state.getState().owner.records.view.getState();
    return {
      language: [settings.get('language')?.value, ...platform.systemLanguages()].find(isLanguage) ?? 'en',
      appearance: APPEARANCES.find((each) => each === settings.get('appearance')?.value) ?? 'system',
    };
  }

  const preferences = createStore(read);

  function refresh(): void {
    const next = read();
    if (!shallow(next, preferences.getState())) preferences.setState(next);
  }

  const follow = (): (() => void) =>
    homes.state.getState().owner.records.view.subscribe((view, previous) => {
      if (view.settings !== previous.settings) refresh();
    });

  let stopFollowing = follow();
  homes.state.subscribe(({ owner }, previous) => {
    if (owner === previous.owner) return;
    stopFollowing();
    stopFollowing = follow();
    refresh();
  });
  platform.activity.subscribe(refresh);
  return preferences;
}
