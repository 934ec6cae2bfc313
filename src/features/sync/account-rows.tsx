import { mdiAccountCircleOutline, mdiAccountSwitchOutline, mdiCloudOffOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSyncAction } from '@/components/sync/use-sync-action';
import { confirm } from '@/components/ui/confirm';
import { Row, RowGroup } from '@/components/ui/rows';
import type { CloudSync } from '@/stores/sync/sync';

export function AccountRows({ sync }: { sync: CloudSync }): ReactElement | null {
  const { t } = useTranslation();
  const account = useStore(sync.state, (state) => state.account);
  const actions = { change: useSyncAction(sync.turnOn), turnOff: useSyncAction(sync.turnOff) };
  if (!account) return null;

  async function ask(name: keyof typeof actions): Promise<void> {
    const agreed = await confirm({
      title: t(`sync.account.${name}Title`),
      message: t(`sync.account.${name}Message`),
      action: t(`sync.account.${name}`),
    });
    if (agreed) actions[name].mutate();
  }

  return (
    <RowGroup title={t('sync.account.title')}>
      <Row
        icon={mdiAccountCircleOutline}
        tint="tintIrrigation"
        label={t('sync.account.name', { provider: sync.provider })}
        detail={account.label ?? undefined}
      />
      <Row
        icon={mdiAccountSwitchOutline}
        tint="tintShutter"
        label={t('sync.account.change')}
        disabled={actions.change.isPending}
        onPress={() => void ask('change')}
      />
      <Row
        icon={mdiCloudOffOutline}
        tint="quiet"
        label={t('sync.account.turnOff')}
        onPress={() => void ask('turnOff')}
      />
    </RowGroup>
  );
}
