import type { Device } from '@domaplan/records';
import { mdiStar, mdiStarOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { controlName } from '@/components/controls/words';
import { useEdit } from '@/components/feedback/use-edit';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { starrable } from '@/domain/devices/favorites';
import { toggleShortcut } from '@/domain/records/shortcuts';
import { useHomeView } from '@/stores/hooks';

/** A star for each control. A device with only one needs no more than the star in its header. */
export function FavoriteControls({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const edit = useEdit();
  const favorites = useHomeView((view) => view.favorites);
  const controls = starrable(device);
  if (controls.length < 2) return null;
  return (
    <Card role="group" aria-label={t('devices.favorites.choose')} className="gap-3">
      <View>
        <Text role="heading" variant="label">
          {t('devices.favorites.choose')}
        </Text>
        <Text variant="caption">{t('devices.favorites.hint')}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {controls.map((control) => {
          const isStarred = favorites.some((each) => each.deviceId === device.id && each.control === control);
          return (
            <Chip
              key={control}
              role="checkbox"
              label={controlName(control)}
              icon={isStarred ? mdiStar : mdiStarOutline}
              selected={isStarred}
              className="pl-3"
              onPress={() => edit(toggleShortcut('favorite', favorites, device, control))}
            />
          );
        })}
      </View>
    </Card>
  );
}
