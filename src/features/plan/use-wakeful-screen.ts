import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';

const TAG = 'plan';

/** Keeps the display on while this screen is in front. The system may refuse, as it does to save a low battery. */
export function useWakefulScreen(): void {
  useFocusEffect(
    useCallback(() => {
      const granted = activateKeepAwakeAsync(TAG).then(
        () => true,
        () => false,
      );
      return () => void granted.then((isHeld) => (isHeld ? deactivateKeepAwake(TAG) : undefined));
    }, []),
  );
}
