import { mdiFloorPlan, mdiLightbulbOnOutline, mdiLinkVariant, mdiMapMarkerPlusOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { kindOf } from '@/components/devices/kinds';
import { useAddDevice } from '@/components/devices/use-add-device';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { useAppNavigation } from '@/lib/navigation';
import { useHome, useHomeView } from '@/stores/hooks';

type Step = 'place' | 'setUp' | 'rooms' | 'devices';

/** The tray refills as its devices are dealt with. */
const TRAY_PLACES = 20;

/** What the plan still lacks, if anything. */
export function useNextStep(): Step | null {
  // Only until the first link: a phone may leave some devices unlinked for good, and their markers say so.
  const hasLinks = useStore(useHome().connections.state, ({ links }) => links.size > 0);
  return useHomeView(({ rooms, zones, devices }) => {
    if (devices.length > 0 && !hasLinks) return 'setUp';
    if (devices.some(({ position }) => position === null)) return 'place';
    if (rooms.length + zones.length === 0) return 'rooms';
    return devices.length === 0 ? 'devices' : null;
  });
}

function Tray({ step }: { step: 'place' | 'setUp' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPlacing = step === 'place';
  const waiting = useHomeView(
    useShallow((view) => view.devices.filter(({ position }) => !isPlacing || position === null)),
  );
  const take = (deviceId: string): void =>
    isPlacing ? navigation.navigate('PlaceDevice', { deviceId }) : navigation.navigate('AddDevice', { sets: deviceId });
  return (
    <View className="gap-2.5 py-3">
      <View className="flex-row items-center gap-2 px-3.5">
        <Icon path={isPlacing ? mdiMapMarkerPlusOutline : mdiLinkVariant} size={18} color="green" />
        <Text variant="control" className="flex-1">
          {t(`plan.next.${step}.title`, { count: waiting.length })}
        </Text>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-3">
        {waiting.slice(0, TRAY_PLACES).map((device) => (
          <Chip
            key={device.id}
            icon={kindOf(device).icon}
            label={device.name}
            aria-label={t(`plan.next.${step}.action`, { name: device.name })}
            className="max-w-[220px]"
            onPress={() => take(device.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function Invitation({ step, floorId }: { step: 'rooms' | 'devices'; floorId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addDevice = useAddDevice();
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={step === 'rooms' ? mdiFloorPlan : mdiLightbulbOnOutline} />
        <View className="flex-1">
          <Text variant="label">{t(`plan.next.${step}.title`)}</Text>
          <Text variant="caption">{t(`plan.next.${step}.message`)}</Text>
        </View>
      </View>
      {step === 'rooms' ? (
        <Button
          size="small"
          label={t('plan.next.rooms.action')}
          onPress={() => navigation.navigate('Editor', { floorId, tool: 'room' })}
        />
      ) : (
        <Button size="small" label={t('common.addDevice')} onPress={addDevice} />
      )}
    </View>
  );
}

type NextStepProps = { step: Step; floorId: string | undefined; onLayout: (event: LayoutChangeEvent) => void };

export function NextStep({ step, floorId, onLayout }: NextStepProps): ReactElement {
  return (
    <View onLayout={onLayout} className={twMerge('w-full max-w-[480px] self-center rounded-3xl', TONES.raised.fill)}>
      {step === 'place' || step === 'setUp' ? <Tray step={step} /> : <Invitation step={step} floorId={floorId} />}
    </View>
  );
}
