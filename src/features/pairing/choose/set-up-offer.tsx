import { mdiLinkVariant } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Disc } from '@/components/ui/disc';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';

import { useFlow } from '../flow/flow-context';
import type { Linker } from './linker';
import type { DeviceCandidate } from './use-candidates';

type SetUpOfferProps = { candidates: readonly DeviceCandidate[]; linker: Linker };

/** Links, in one tap, every device of the plan whose fingerprint this connection lists. */
export function SetUpOffer({ candidates, linker }: SetUpOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { goal, exit } = useFlow();
  const pairs = candidates.flatMap(({ standing, device, found }) =>
    standing === 'waiting' ? [{ deviceId: device.id, found }] : [],
  );
  const count = pairs.length;
  if (count === 0 || goal.type === 'replace') return null;

  function setUp(): void {
    if (!linker.setUp(pairs)) return;
    showToast({ message: t('pairing.setUp.done', { count }) });
    if (goal.type === 'connect' || pairs.some(({ deviceId }) => deviceId === goal.device?.id)) exit();
  }

  return (
    <Card className="gap-4 rounded-3xl">
      <View className="flex-row items-center gap-3">
        <Disc icon={mdiLinkVariant} tint="accent" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t('pairing.setUp.title', { count })}</Text>
          <Text variant="caption">{t('pairing.setUp.message')}</Text>
        </View>
      </View>
      <Button label={t('pairing.setUp.action', { count })} onPress={setUp} />
    </Card>
  );
}
