import { mdiPlus } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { joinFacts } from '@/components/controls/words';
import { AreaDevices } from '@/components/devices/area-devices';
import { useAddDevice } from '@/components/devices/use-add-device';
import { useSummary } from '@/components/devices/use-tally';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { surveyOf } from '@/domain/plan/survey';
import { useFormat } from '@/lib/format';
import { useHomeView } from '@/stores/hooks';

import { areaAround, devicesOf, type Selection } from './selection';

/** The name of a device or an area, or the count of a merged marker. */
export function useSelectionTitle(selection: Selection | null): string {
  const { t } = useTranslation();
  const id = selection?.id ?? '';
  const name = useHomeView((view) => (view.deviceById.get(id) ?? view.areaById.get(id))?.name);
  return selection?.type === 'group' ? t('plan.devices', { count: selection.deviceIds.length }) : (name ?? '');
}

type GroupControlsProps = {
  selection: Selection;
  onOpen: (deviceId: string) => void;
  /** Called before it opens another screen, for a sheet to close. */
  onLeave?: () => void;
  closeButton: ReactNode;
};

/** The devices of a room, a zone or a merged marker, each with its switch. */
export function GroupControls({ selection, onOpen, onLeave, closeButton }: GroupControlsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const addDevice = useAddDevice();
  const title = useSelectionTitle(selection);
  const devices = useHomeView(useShallow((view) => devicesOf(view, selection)));
  const area = useHomeView((view) => areaAround(view, selection));
  const summary = useSummary(devices);
  const where =
    area && selection.type === 'area' ? format.measure(surveyOf(area.polygon).squareMetres, 'm²') : area?.name;
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2} className="text-[20px] leading-[26px]">
            {title}
          </Text>
          <Text variant="caption" className="text-quiet-on-sky">
            {joinFacts([where, summary])}
          </Text>
        </View>
        {closeButton}
      </View>
      {devices.length > 0 ? (
        <AreaDevices deviceIds={devices.map(({ id }) => id)} onOpen={onOpen} />
      ) : (
        <Button
          icon={mdiPlus}
          label={t('common.addDevice')}
          onPress={() => {
            onLeave?.();
            addDevice();
          }}
        />
      )}
    </View>
  );
}
