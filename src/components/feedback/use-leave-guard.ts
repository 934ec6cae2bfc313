import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from '@/lib/navigation';

import { confirmDiscard } from '../ui/confirm';

/** Asks before unsaved changes are left behind. Returns how to go back without asking, once they are saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useAppNavigation();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    // A screen replaces itself only to continue after saving.
    if (isSaved.current || data.action.type === 'REPLACE') return navigation.dispatch(data.action);
    void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
