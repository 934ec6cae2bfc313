import type { Device } from '@domaplan/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { kindOf } from '@/components/devices/kinds';
import { Chip } from '@/components/ui/chip';

type DeviceTrayProps = { waiting: readonly Device[]; heldId: string | undefined; onPick: (deviceId: string) => void };

/** The devices that have no place on the plan yet. */
export function DeviceTray({ waiting, heldId, onPick }: DeviceTrayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('editor.waiting')}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-3 pb-3"
      data={waiting}
      extraData={heldId}
      renderItem={({ item }) => (
        <Chip
          icon={kindOf(item).icon}
          label={item.name}
          selected={item.id === heldId}
          onPress={() => onPick(item.id)}
        />
      )}
    />
  );
}
