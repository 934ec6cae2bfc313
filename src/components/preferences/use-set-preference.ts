import { isLanguage } from '@/lib/languages';
import { translateDemoHome } from '@/stores/demo-home';
import { useSession } from '@/stores/hooks';
import type { Preferences } from '@/stores/preferences';

import { applyOrExplain } from '../feedback/use-edit';

/** Language and appearance are the owner's, whichever home is showing. */
export function useSetPreference(): <Name extends keyof Preferences>(name: Name, value: Preferences[Name]) => void {
  const { homes, services } = useSession();
  return (name, value) => {
    const { owner, demo } = homes.state.getState();
    applyOrExplain(owner.records, [{ type: 'setting', id: name, fields: { value } }]);
    if (demo && isLanguage(value)) translateDemoHome(demo, services.demo, value);
  };
}
