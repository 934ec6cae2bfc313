import { mdiDotsHorizontal } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useStore } from 'zustand';

import { joinFacts } from '@/components/controls/words';
import { failureMessage } from '@/components/feedback/messages';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Disc } from '@/components/ui/disc';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/lib/i18n';
import type { ConnectionsState } from '@/stores/devices/connections';
import { useHome } from '@/stores/hooks';

import { driverEmblem } from '../parts/integrations';
import type { Hub } from '../parts/use-hubs';
import { KindCounts } from './kind-counts';

const DOTS = {
  connected: 'bg-green',
  connecting: 'bg-star',
  unused: 'bg-dashed',
  offline: 'bg-dashed',
  refused: 'bg-alarm',
};

/** A connection without devices is not kept open, so nothing is known of it. */
function stateOf(health: ConnectionsState['health'][string], deviceCount: number): keyof typeof DOTS {
  if (deviceCount === 0) return 'unused';
  if (!health) return 'connecting';
  if (health === 'connected') return health;
  return health.code === 'unauthorized' || health.code === 'permission' ? 'refused' : 'offline';
}

type HubCardProps = { hub: Hub; onPress: () => void; onRepair: () => void };

export function HubCard({ hub, onPress, onRepair }: HubCardProps): ReactElement {
  const { t } = useTranslation();
  const { connection, definition, devices } = hub;
  const deviceCount = devices.length;
  const language = useLanguage();
  const title = definition.title[language];
  const health = useStore(useHome().connections.state, (all) => all.health[connection.id]);
  const failure = health === 'connected' || deviceCount === 0 ? undefined : health;
  const state = stateOf(health, deviceCount);
  const status = joinFacts([
    t(`pairing.state.${state}`),
    deviceCount > 0 && t('pairing.deviceCount', { count: deviceCount }),
  ]);
  const detail = title === connection.name ? definition.description[language] : title;

  return (
    <Card className="rounded-3xl p-0">
      <Touchable
        label={`${connection.name}, ${status}, ${detail}`}
        onPress={onPress}
        className="flex-row items-center gap-3.5 p-4"
      >
        <Disc {...driverEmblem(definition)} {...(failure && { tint: 'sunken' })} size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {connection.name}
          </Text>
          <Text variant="caption">{detail}</Text>
          <View className="flex-row items-center gap-1.5">
            <View className={twMerge('size-2 rounded-full', DOTS[state])} />
            <Text variant="caption" className={twMerge('flex-1 font-semibold', state === 'connected' && 'text-green')}>
              {status}
            </Text>
          </View>
        </View>
        <Icon path={mdiDotsHorizontal} color="quiet" />
      </Touchable>
      {failure && (
        <Notice
          level="warning"
          className="mx-3 mb-3"
          message={failure.code === 'unauthorized' ? t('pairing.connections.revoked') : failureMessage(failure)}
        >
          <Button size="small" tone="ink" label={t('pairing.connections.repair')} onPress={onRepair} />
        </Notice>
      )}
      {deviceCount > 0 && <KindCounts devices={devices} />}
    </Card>
  );
}
