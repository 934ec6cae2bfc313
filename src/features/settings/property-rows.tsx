import { mdiHomeOutline, mdiHubOutline, mdiPencilRulerOutline, mdiTrashCanOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useEdit } from '@/components/feedback/use-edit';
import { confirm } from '@/components/ui/confirm';
import { NameSheet } from '@/components/ui/name-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { useAppNavigation } from '@/lib/navigation';
import { useHome, useHomeView } from '@/stores/hooks';

export function PropertyRows(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edit = useEdit();
  const property = useHomeView((view) => view.property);
  const isTroubled = useStore(useHome().connections.state, ({ connections, health }) =>
    connections.some(({ id }) => typeof health[id] === 'object'),
  );
  const [isRenaming, setIsRenaming] = useState(false);
  if (!property) return null;
  return (
    <>
      <RowGroup title={t('shell.settings.property')}>
        <Row icon={mdiHomeOutline} label={t('common.name')} value={property.name} onPress={() => setIsRenaming(true)} />
        <Row
          icon={mdiPencilRulerOutline}
          tint="tintLight"
          label={t('shell.settings.editPlan')}
          onPress={() => navigation.navigate('Editor')}
        />
        <Row
          icon={mdiHubOutline}
          tint="tintSensor"
          label={t('shell.settings.hubs')}
          detail={isTroubled ? t('shell.settings.hubTrouble') : undefined}
          onPress={() => navigation.navigate('Connections')}
        />
      </RowGroup>
      <NameSheet
        visible={isRenaming}
        title={t('shell.settings.rename')}
        name={property.name}
        onSave={(name) => edit([{ type: 'property', id: property.id, fields: { name } }]) !== null}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

export function DeletePropertyRow(): ReactElement {
  const { t } = useTranslation();
  const edit = useEdit();
  const property = useHomeView((view) => view.property);

  async function askAndDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('shell.settings.deleteTitle', { name: property?.name }),
      message: t('shell.settings.deleteMessage'),
      action: t('shell.settings.deleteAction'),
      destructive: true,
    });
    if (agreed && property) edit([{ type: 'property', id: property.id, fields: null }]);
  }

  return (
    <RowGroup>
      <Row
        icon={mdiTrashCanOutline}
        tint="danger"
        label={t('shell.settings.delete')}
        onPress={() => void askAndDelete()}
      />
    </RowGroup>
  );
}
