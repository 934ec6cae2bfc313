import type { Device } from '@domaplan/records';
import { mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEdit } from '@/components/feedback/use-edit';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/rows';
import { useAppNavigation } from '@/lib/navigation';

export function DeleteRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edit = useEdit();

  async function askAndDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('devices.delete.title', { name: device.name }),
      message: t('devices.delete.message'),
      action: t('common.delete'),
      destructive: true,
    });
    if (!agreed || !edit([{ type: 'device', id: device.id, fields: null }])) return;
    const { routes } = navigation.getState();
    navigation.pop(routes.at(-2)?.name === 'DeviceDetail' ? 2 : 1);
  }

  return (
    <Row
      icon={mdiTrashCanOutline}
      tint="danger"
      label={t('devices.delete.action')}
      trailing={false}
      onPress={() => void askAndDelete()}
    />
  );
}
