import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/lib/navigation';

import { confirm } from '../ui/confirm';

/** Asks before unsaved changes are left behind. Returns how to go back without asking, once they are saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      action: t('common.discard.action'),
      cancel: t('common.discard.keep'),
      destructive: true,
    }).then((agreed) => agreed && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
