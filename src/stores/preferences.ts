import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/lib/emitter';
import { isLanguage, type Language } from '@/lib/languages';
import type { Platform } from '@/services/services';

import type { Home } from './home';
import type { Homes } from './homes';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

type Appearance = (typeof APPEARANCES)[number];

/** Each is a `setting` record of a home, with the preference's name as its id. */
export type Preferences = { language: Language; appearance: Appearance };

function isAppearance(value: unknown): value is Appearance {
  return APPEARANCES.some((appearance) => appearance === value);
}

/** The effective preferences: the demo's settings, then the owner's, then the system's. Defaults are never written. */
export function createPreferences(homes: Homes, platform: Platform): StoreApi<Preferences> {
  function getHomesByPriority(): Home[] {
    const { demo, owner } = homes.state.getState();
    return demo ? [demo, owner] : [owner];
  }

  function readSettingValues(name: keyof Preferences): (string | undefined)[] {
    return getHomesByPriority().map(({ records }) => records.view.getState().settings.get(name)?.value);
  }

  function readPreferences(): Preferences {
    return {
      language: [...readSettingValues('language'), ...platform.systemLanguages()].find(isLanguage) ?? 'en',
      appearance: readSettingValues('appearance').find(isAppearance) ?? 'system',
    };
  }

  const preferences = createStore(readPreferences);

  function refreshPreferences(): void {
    const next = readPreferences();
    if (!shallow(next, preferences.getState())) preferences.setState(next);
  }

  function subscribeToSettings({ records }: Home): Unsubscribe {
    return records.view.subscribe((view, previous) => {
      if (view.settings !== previous.settings) refreshPreferences();
    });
  }

  let subscriptions = getHomesByPriority().map(subscribeToSettings);
  homes.state.subscribe(() => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = getHomesByPriority().map(subscribeToSettings);
    refreshPreferences();
  });
  platform.activity.subscribe(refreshPreferences);
  return preferences;
}
