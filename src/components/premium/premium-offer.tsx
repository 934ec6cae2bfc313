import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PremiumFeature } from '@/domain/premium/gate';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { PremiumBanner } from './premium-banner';
import { useAllows, useOpenUpgrade } from './use-premium';

/** The locked state of a feature. Nothing where the feature is allowed. */
export function PremiumOffer({ feature }: { feature: PremiumFeature }): ReactElement | null {
  const { t } = useTranslation();
  const openUpgrade = useOpenUpgrade();
  if (useAllows(feature)) return null;
  return (
    <PremiumBanner>
      <Text role="heading" variant="heading" className="text-white">
        {t(`premium.features.${feature}.title`)}
      </Text>
      <Text variant="caption" className="text-white opacity-80">
        {t(`premium.features.${feature}.detail`)}
      </Text>
      <Button size="small" className="mt-2 self-start" label={t('premium.see')} onPress={() => openUpgrade(feature)} />
    </PremiumBanner>
  );
}
