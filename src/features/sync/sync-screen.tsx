import { mdiAlertOutline, mdiCellphoneLock, mdiFloorPlan } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { failureText } from '@/components/sync/words';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import type { CloudSync } from '@/stores/sync/sync';

import { AccountRows } from './account-rows';
import { OwnersCloud } from './owners-cloud';
import { StatusCard } from './status-card';
import { usePropertyChoice } from './use-property-choice';

const PARKED_SHOWN = 10;

function ParkedRows({ sync }: { sync: CloudSync }): ReactElement | null {
  const { t } = useTranslation();
  const parked = useStore(sync.state, (state) => state.parked);
  if (parked.length === 0) return null;
  return (
    <RowGroup title={t('sync.parked.title')}>
      {parked.slice(0, PARKED_SHOWN).map(({ record: { writeId, data }, reason }) => (
        <Row
          key={writeId}
          icon={mdiAlertOutline}
          tint="tintThermostat"
          label={typeof data?.name === 'string' ? data.name : t('sync.parked.unnamed')}
          detail={failureText(reason)}
        />
      ))}
    </RowGroup>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const choice = usePropertyChoice();
  const title = t('sync.title');
  return (
    <OwnersCloud title={title}>
      {(sync) => (
        <Screen title={title}>
          <ScreenScroll>
            <StatusCard sync={sync} />
            {choice.isNeeded && (
              <Notice level="warning" message={t('sync.choice.open')}>
                <Button tone="raised" size="small" label={t('sync.choice.choose')} onPress={choice.ask} />
              </Notice>
            )}
            <ParkedRows sync={sync} />
            <AccountRows sync={sync} />
            <RowGroup title={t('sync.scope.title')}>
              <Row icon={mdiFloorPlan} label={t('sync.scope.shared')} detail={t('sync.scope.sharedDetail')} />
              <Row
                icon={mdiCellphoneLock}
                tint="tintSensor"
                label={t('sync.scope.local')}
                detail={t('sync.scope.localDetail')}
              />
            </RowGroup>
          </ScreenScroll>
        </Screen>
      )}
    </OwnersCloud>
  );
}
