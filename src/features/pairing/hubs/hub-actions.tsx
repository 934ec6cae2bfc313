import { mdiFormatListChecks, mdiLinkVariantOff, mdiWrenchOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/rows';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { useHome } from '@/stores/hooks';

import { repairStep, type Step } from '../flow/steps';
import type { Hub } from '../parts/use-hubs';

type HubActionsProps = { hub: Hub; onStep: (step: Step) => void; onClose: () => void };

export function HubActions({ hub: { connection, definition }, onStep, onClose }: HubActionsProps): ReactElement {
  const { t } = useTranslation();
  const { connections } = useHome();
  const { name } = connection;

  async function disconnect(): Promise<void> {
    onClose();
    const question = t('pairing.connections.disconnect', { returnObjects: true, name });
    if (!(await confirm({ ...question, destructive: true }))) return;
    await connections.remove(connection.id).then(
      () => showToast({ message: t('pairing.connections.disconnected', { name }) }),
      () => showToast({ message: t('pairing.connections.notErased'), isError: true }),
    );
  }

  return (
    <RowGroup>
      <Row
        icon={mdiFormatListChecks}
        label={t('pairing.connections.devices')}
        onPress={() => onStep({ name: 'devices', connection, definition })}
      />
      <Row
        icon={mdiWrenchOutline}
        tint="tintShutter"
        label={t('pairing.connections.repair')}
        detail={definition.fields.length > 0 ? t('pairing.connections.repairDetail') : undefined}
        onPress={() => onStep(repairStep(definition, connection))}
      />
      <Row
        icon={mdiLinkVariantOff}
        tint="danger"
        label={t('pairing.connections.disconnect.action')}
        onPress={disconnect}
      />
    </RowGroup>
  );
}
