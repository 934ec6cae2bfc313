import { useEffect } from 'react';

import { failureMessage } from '@/components/feedback/messages';
import { showToast } from '@/components/ui/toast';
import { i18n } from '@/lib/i18n';
import { useHome } from '@/stores/hooks';

/** Tells of a command that failed, whichever screen sent it, and of records found damaged at launch. */
export function useHomeAlerts(): void {
  const { commands, records } = useHome();
  useEffect(
    () =>
      commands.onFailed(({ origin, failure }) => {
        if (origin !== 'screen') return;
        const message = failure.code === 'timeout' ? i18n.t('common.failure.timeout') : failureMessage(failure);
        showToast({ message, isError: true });
      }),
    [commands],
  );
  useEffect(() => {
    const count = records.damagedCount;
    if (count > 0) showToast({ message: i18n.t('shell.damaged', { count }), isError: true });
  }, [records]);
}
