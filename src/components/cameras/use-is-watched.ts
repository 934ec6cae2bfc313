import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import { useSession } from '@/stores/hooks';

/** Whether the app is in front, and so is the screen around. A sheet has no screen, and counts as in front. */
export function useIsWatched(): boolean {
  const navigation = use(NavigationContext);
  const { activity } = useSession().services;
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        activity.subscribe(listener),
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [activity, navigation],
  );
  return useSyncExternalStore(subscribe, () => activity.isActive() && (navigation?.isFocused() ?? true));
}
