import type { Device } from '@domaplan/records';
import { mdiStar, mdiStarOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { starrable, toggleStar } from '@/domain/devices/favorites';
import { useHomeView } from '@/stores/hooks';

import { useEdit } from '../feedback/use-edit';
import { RoundButton } from '../ui/round-button';
import { showToast } from '../ui/toast';

export function StarButton({ device, tone }: { device: Device; tone: 'raised' | 'plain' }): ReactElement | null {
  const { t } = useTranslation();
  const edit = useEdit();
  const favorites = useHomeView((view) => view.favorites);
  const isStarred = favorites.some((favorite) => favorite.deviceId === device.id);
  if (!isStarred && starrable(device).length === 0) return null;

  function toggle(): void {
    const undo = edit(toggleStar(favorites, device));
    // A second tap would bring back only the main control.
    if (undo && undo.length > 1) {
      const action = { label: t('common.undo'), onPress: () => void edit(undo) };
      showToast({ message: t('devices.favorites.removed'), action });
    }
  }

  return (
    <RoundButton
      role="checkbox"
      aria-checked={isStarred}
      label={t('devices.favorites.star')}
      icon={isStarred ? mdiStar : mdiStarOutline}
      iconSize={24}
      color={isStarred ? 'star' : 'ink'}
      tone={tone}
      onPress={toggle}
    />
  );
}
