import { mdiFlashOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import type { Draft } from '@/domain/scenarios/draft';
import { entranceOpenedBy, needsOnePhone } from '@/domain/scenarios/scenario';
import { useHome, useHomeView, useSession } from '@/stores/hooks';

type TriggerOptionsProps = { draft: Draft; onEnable: (enabled: boolean) => void; onMoveTo: (phoneId: string) => void };

/** Whether the trigger is on, and what the owner should know before it acts with nobody watching. */
export function TriggerOptions({
  draft: { actions, enabled, runsOn },
  onEnable,
  onMoveTo,
}: TriggerOptionsProps): ReactElement {
  const { t } = useTranslation();
  const devices = useHomeView((view) => view.deviceById);
  const { phoneId } = useSession().automation.runnerOf(useHome());
  const entrance = entranceOpenedBy(actions, devices);
  const isElsewhere = runsOn !== null && runsOn !== phoneId;
  return (
    <View className="gap-3">
      {entrance && <Notice level="warning" message={t('scenarios.opensEntrance', { name: entrance.name })} />}
      {needsOnePhone(actions, devices) && (
        <Notice message={t(isElsewhere ? 'scenarios.obstacle.otherPhone' : 'scenarios.editor.runsHere')}>
          {isElsewhere && (
            <Button size="small" tone="ink" label={t('scenarios.editor.moveHere')} onPress={() => onMoveTo(phoneId)} />
          )}
        </Notice>
      )}
      <RowGroup>
        <SwitchRow
          icon={mdiFlashOutline}
          label={t('scenarios.editor.enabled')}
          detail={t(enabled ? 'scenarios.editor.startsItself' : 'scenarios.editor.onlyByHand')}
          on={enabled}
          onChange={onEnable}
        />
      </RowGroup>
    </View>
  );
}
