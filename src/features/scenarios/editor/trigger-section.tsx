import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Draft } from '@/domain/scenarios/draft';
import { readTrigger, subjectsOf, type Trigger } from '@/domain/scenarios/trigger';
import { useHomeView } from '@/stores/hooks';

import { type Start, startOf, STARTS } from '../starts';
import { describeTrigger } from '../words';
import { ConditionForm } from './condition-form';
import { ScheduleForm } from './schedule-form';
import { WithDevice } from './with-device';

type TriggerSectionProps = { stored: Draft['trigger']; onChange: (trigger: Draft['trigger']) => void };

export function TriggerSection({ stored, onChange }: TriggerSectionProps): ReactElement {
  const { t } = useTranslation();
  const devices = useHomeView((view) => view.deviceById);
  const [editing, setEditing] = useState<Start | null>(null);
  const trigger = readTrigger(stored);
  const condition = trigger?.type === 'state' ? trigger : undefined;
  const close = (): void => setEditing(null);

  function finish(edited: Trigger): void {
    // A later release may have added fields to this kind of trigger.
    onChange(edited.type === stored?.type ? { ...stored, ...edited } : edited);
    close();
  }

  return (
    <View className="gap-2">
      <Text role="heading" variant="heading" className="px-1">
        {t('scenarios.editor.when')}
      </Text>
      <View role="radiogroup" aria-label={t('scenarios.editor.when')}>
        <RowGroup note={stored ? t('scenarios.whileOpen') : undefined}>
          {(Object.keys(STARTS) as Start[]).map((start) => {
            const isChosen = start === startOf(stored);
            return (
              <Row
                key={start}
                {...STARTS[start]}
                role="radio"
                aria-checked={isChosen}
                label={isChosen ? describeTrigger(stored, devices) : t(`scenarios.start.${start}.title`)}
                detail={t(isChosen && stored ? 'scenarios.start.change' : `scenarios.start.${start}.detail`)}
                trailing={
                  <Icon path={isChosen ? mdiCheckCircle : mdiCircleOutline} color={isChosen ? 'ink' : 'dashed'} />
                }
                onPress={() => (start === 'manual' ? onChange(null) : setEditing(start))}
              />
            );
          })}
        </RowGroup>
      </View>
      <Sheet visible={editing === 'time'} title={t('scenarios.start.time.title')} onClose={close}>
        <ScheduleForm trigger={trigger?.type === 'time' ? trigger : undefined} onDone={finish} />
      </Sheet>
      <Sheet visible={editing === 'state'} title={t('scenarios.start.state.title')} onClose={close}>
        <WithDevice deviceId={condition?.deviceId} suits={(device) => subjectsOf(device).length > 0}>
          {(device) => <ConditionForm device={device} trigger={condition} onDone={finish} />}
        </WithDevice>
      </Sheet>
    </View>
  );
}
