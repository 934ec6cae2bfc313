import { mdiClose, mdiDragVertical } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { kindOf } from '@/components/devices/kinds';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Action } from '@/domain/scenarios/scenario';
import { useDevice } from '@/stores/hooks';

import { describeSetting } from '../words';

type ActionRowProps = { action: Action; onEdit: () => void; onRemove: () => void; onMove: (places: -1 | 1) => void };

export function ActionRow({ action, onEdit, onRemove, onMove }: ActionRowProps): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice(action.deviceId);
  if (!device) return null;
  const { icon, tint } = kindOf(device);
  // A replacement may lack a control that its predecessor had.
  const isOffered = device.capabilities.includes(action.control);
  const setting = isOffered ? describeSetting(action, device) : t('scenarios.action.notOffered');
  const name = `${device.name}, ${setting}`;

  return (
    <View className="flex-row items-center rounded-2xl border border-hairline bg-raised pr-1.5">
      <Sortable.Handle>
        <View className="h-16 w-11 items-center justify-center">
          <Icon path={mdiDragVertical} color="quiet" />
        </View>
      </Sortable.Handle>
      <Touchable
        label={name}
        accessibilityActions={(['earlier', 'later'] as const).map((way) => ({
          name: way,
          label: t(`scenarios.action.${way}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'earlier' ? -1 : 1)}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2"
        onPress={onEdit}
      >
        <IconTile icon={icon} tint={tint} iconSize={22} className="size-10" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {device.name}
          </Text>
          <Text variant="caption" className={isOffered ? undefined : 'text-danger'}>
            {setting}
          </Text>
        </View>
        {action.control === 'color' && (
          <View className="size-6 rounded-full" style={{ backgroundColor: String(action.value) }} />
        )}
      </Touchable>
      <Touchable
        label={t('scenarios.action.remove', { name })}
        className="size-11 items-center justify-center"
        onPress={onRemove}
      >
        <IconTile icon={mdiClose} tint="danger" iconSize={16} className="size-8 rounded-full" />
      </Touchable>
    </View>
  );
}
