import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { haptics } from '@/lib/haptics';
import type { PurchaseOutcome } from '@/stores/entitlement/entitlement';
import { useSession } from '@/stores/hooks';

/** The outcomes that leave the sheet open. The others unlock premium. */
const NOTICE_LEVELS: Partial<Record<PurchaseOutcome, 'info' | 'warning' | 'error'>> = {
  cancelled: 'info',
  pending: 'warning',
  nothingToRestore: 'warning',
  failed: 'error',
  unreachable: 'error',
};

/** The store's price, Buy and Restore, and what came of them. There is no Buy without a price. */
export function Checkout(): ReactElement {
  const { t } = useTranslation();
  const { entitlement, services } = useSession();
  const isPending = useStore(entitlement.state, (state) => state.pending);
  const price = useQuery({
    queryKey: ['premium-price'],
    queryFn: () => services.billing.getPrice(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const purchase = useMutation({
    mutationFn: (step: 'buy' | 'restore') => entitlement[step](),
    networkMode: 'always',
    onSuccess: (outcome) => {
      if (NOTICE_LEVELS[outcome]) return;
      haptics.success();
      showToast({ message: t(`premium.outcome.${outcome}`) });
    },
  });
  const running = purchase.isPending ? purchase.variables : null;
  const outcome = purchase.data ?? (price.isError ? 'unreachable' : isPending ? 'pending' : null);
  const level = outcome && NOTICE_LEVELS[outcome];

  function retry(): void {
    purchase.reset();
    void price.refetch();
  }

  return (
    <View className="gap-1">
      {level && <Notice level={level} message={t(`premium.outcome.${outcome}`)} className="mb-2" />}
      {price.isError ? (
        <Button tone="ink" label={t('common.retry')} onPress={retry} />
      ) : (
        <Button
          label={price.isPending ? t('premium.askingPrice') : t('premium.buy', { price: price.data })}
          busy={price.isPending || running === 'buy'}
          disabled={running !== null}
          onPress={() => purchase.mutate('buy')}
        />
      )}
      <Button
        tone="plain"
        size="small"
        label={t('premium.restore')}
        busy={running === 'restore'}
        disabled={running !== null}
        onPress={() => purchase.mutate('restore')}
      />
    </View>
  );
}
