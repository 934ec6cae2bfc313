import { isLanguage } from '@/lib/languages';
import { translateDemoHome } from '@/stores/demo-home';
import { useSession } from '@/stores/hooks';
import type { Preferences } from '@/stores/preferences';

import { applyOrExplain } from '../feedback/use-edit';

/** Writes to the active home, so a preference set in the demo is discarded with the demo. */
export function useSetPreference(): <Name extends keyof Preferences>(name: Name, value: Preferences[Name]) => void {
  const { homes, services } = useSession();
  return (name, value) => {
    const { owner, demo } = homes.state.getState();
    applyOrExplain((demo ?? owner).records, [{ type: 'setting', id: name, fields: { value } }]);
    if (demo && isLanguage(value)) translateDemoHome(demo, services.demo, value);
  };
}
