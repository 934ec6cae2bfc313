import type { Device, Value } from '@domaplan/records';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/devices/capabilities';
import { opensEntrance } from '@/domain/devices/condition';
import { useHome } from '@/stores/hooks';

import { confirm } from '../ui/confirm';

/** Sends what the owner touched. A garage door or gate asks before it opens. */
export function useSend(): (device: Device, control: Control, value: Value) => void {
  const { t } = useTranslation();
  const { commands, states } = useHome();
  return (device, control, value) => {
    const send = (): void => void commands.send(device.id, control, value);
    if (!opensEntrance(device, { control, value }, states.get(device.id).reported)) return send();
    void confirm({
      title: t('devices.entrance.title', { name: device.name }),
      message: t('devices.entrance.message'),
      action: t('devices.value.move.open'),
    }).then((agreed) => agreed && send());
  };
}
