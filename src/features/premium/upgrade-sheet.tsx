import { mdiClose } from '@mdi/js';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PremiumBanner } from '@/components/premium/premium-banner';
import { upgradeRequest } from '@/components/premium/upgrade-request';
import { Button } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FREE_DEVICES } from '@/domain/premium/gate';
import { useSession } from '@/stores/hooks';

import { Checkout } from './checkout';
import { FeatureList } from './feature-list';

const close = (): void => upgradeRequest.setState(null, true);

function carryOn(): void {
  const proceed = upgradeRequest.getState()?.proceed;
  close();
  proceed?.();
}

export function UpgradeSheet(): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useSession();
  const request = useStore(upgradeRequest);
  const owned = useStore(entitlement.state, (state) => state.premium);
  // Premium may also arrive with no tap, when a pending payment clears.
  useEffect(
    () => entitlement.state.subscribe((state, previous) => state.premium && !previous.premium && carryOn()),
    [entitlement],
  );

  return (
    <Sheet bare visible={request !== null} title={t('premium.title')} onClose={close}>
      <PremiumBanner>
        <Text role="heading" variant="title" className="text-[26px] leading-[30px] text-white">
          {t('premium.title')}
        </Text>
        <Text variant="control" className="text-accent">
          {t(owned ? 'premium.owned' : 'premium.terms')}
        </Text>
        <RoundButton icon={mdiClose} className="absolute top-2.5 right-2.5" label={t('common.close')} onPress={close} />
      </PremiumBanner>
      {request?.feature !== undefined && !owned && (
        <Text className="font-medium">{t(`premium.features.${request.feature}.stop`, { limit: FREE_DEVICES })}</Text>
      )}
      <FeatureList owned={owned} />
      {owned ? (
        <>
          <Text variant="caption">{t('premium.otherPhones')}</Text>
          <Button tone="sunken" label={t('common.done')} onPress={close} />
        </>
      ) : (
        <Checkout />
      )}
    </Sheet>
  );
}
