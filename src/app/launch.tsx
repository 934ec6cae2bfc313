import '../global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Uniwind } from 'uniwind';

import { startSurfaces } from '@/features/widgets/start-surfaces';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/services/services';
import type { Preferences } from '@/stores/preferences';
import { createSession, type Session } from '@/stores/session';

import { App } from './app';
import type { ExtraScreens } from './linking';

/** Lets an entry point reach the running session, and add screens of its own by path. */
export type Tooling = (session: Session) => ExtraScreens;

function applyPreferences({ language, appearance }: Preferences): void {
  void i18n.changeLanguage(language);
  Uniwind.setTheme(appearance);
}

export function launch(services: Services, tooling?: Tooling): void {
  void preventAutoHideAsync();
  const session = createSession(services);
  applyPreferences(session.preferences.getState());
  session.preferences.subscribe(applyPreferences);
  startSurfaces(session);
  const extraScreens = tooling?.(session) ?? {};
  registerRootComponent(() => <App session={session} extraScreens={extraScreens} />);
}
