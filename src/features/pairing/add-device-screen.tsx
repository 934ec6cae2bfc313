import { mdiDevices } from '@mdi/js';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refusalMessage } from '@/components/feedback/messages';
import { PremiumOffer } from '@/components/premium/premium-offer';
import { useAllows, useOpenUpgrade } from '@/components/premium/use-premium';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { FREE_DEVICES } from '@/domain/premium/gate';
import type { ScreenProps } from '@/lib/navigation';
import { useDevice } from '@/stores/hooks';

import { PairingFlow } from './flow/pairing-flow';

function LimitReached(): ReactElement {
  const { t } = useTranslation();
  const openUpgrade = useOpenUpgrade();
  useEffect(() => openUpgrade('devices'), [openUpgrade]);
  return (
    <Screen title={t('pairing.goal.add')}>
      <ScreenScroll className="gap-3">
        <PremiumOffer feature="devices" />
        <Notice message={t('pairing.limit', { limit: FREE_DEVICES })} />
      </ScreenScroll>
    </Screen>
  );
}

export function AddDeviceScreen({ route, navigation }: ScreenProps<'AddDevice'>): ReactElement {
  const { t } = useTranslation();
  const { replaces, sets } = route.params ?? {};
  const device = useDevice(replaces ?? sets);
  const mayAdd = useAllows('devices');
  // A flow that adds the last free device still runs to its end.
  const [isAdmitted, setIsAdmitted] = useState(mayAdd);
  if (mayAdd && !isAdmitted) setIsAdmitted(true);

  if (!replaces && !sets) {
    return isAdmitted ? <PairingFlow goal={{ type: 'add' }} onExit={navigation.goBack} /> : <LimitReached />;
  }
  const type = replaces ? 'replace' : 'set';
  if (device) return <PairingFlow key={device.id} goal={{ type, device }} onExit={navigation.goBack} />;
  return (
    <Screen title={t(`pairing.goal.${type}`)}>
      <EmptyState icon={mdiDevices} tint="quiet" title={refusalMessage('gone')} />
    </Screen>
  );
}
