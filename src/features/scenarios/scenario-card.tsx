import type { Scenario } from '@domaplan/records';
import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiHistory, mdiLockOutline, mdiPlay } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useNow } from '@/components/devices/use-now';
import { useEdit } from '@/components/feedback/use-edit';
import { useAllows, usePremiumGate } from '@/components/premium/use-premium';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { RoundButton } from '@/components/ui/round-button';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { dayOf, timeOf } from '@/domain/energy/calendar';
import { HOURLY_CAP, isCapped } from '@/domain/scenarios/pace';
import { obstacleOf } from '@/domain/scenarios/scenario';
import { useFormat } from '@/lib/format';
import { useAppNavigation } from '@/lib/navigation';
import type { Runs } from '@/stores/automation/run-log';
import { failedDevicesMessage } from '@/stores/automation/run-message';
import { useHome, useHomeView, useSession } from '@/stores/hooks';

import { startOf, STARTS } from './starts';
import { useRun } from './use-run';
import { Wash } from './wash';
import { describeActions, describeTrigger } from './words';

function LastRun({ runs }: { runs: Runs | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const devices = useHomeView((view) => view.deviceById);
  const timeZone = useHomeView((view) => view.property?.timeZone ?? 'UTC');
  const problem =
    runs &&
    (isCapped(runs.triggeredAt, now)
      ? t('scenarios.run.capped', { cap: HOURLY_CAP })
      : failedDevicesMessage(runs.failedIds, devices));

  function describe(at: number): string {
    const day = dayOf(at, timeZone);
    return t(day < dayOf(now, timeZone) ? 'scenarios.run.earlier' : 'scenarios.run.today', {
      date: format.date(Date.parse(day), { day: 'numeric', month: 'short', timeZone: 'UTC' }),
      time: timeOf(at, timeZone),
    });
  }

  return (
    <View accessible className="flex-1 flex-row items-center gap-2 py-2.5">
      <Icon
        size={18}
        path={problem ? mdiAlertCircleOutline : runs ? mdiCheckCircleOutline : mdiHistory}
        color={problem ? 'danger' : runs ? 'green' : 'quiet'}
      />
      <View className="flex-1">
        <Text variant="caption">{runs ? describe(runs.lastRunAt) : t('scenarios.run.never')}</Text>
        {Boolean(problem) && (
          <Text variant="caption" className="text-danger">
            {problem}
          </Text>
        )}
      </View>
    </View>
  );
}

export const ScenarioCard = memo(function ScenarioCard({ scenario }: { scenario: Scenario }): ReactElement {
  const { id, name, actions, trigger, enabled } = scenario;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edit = useEdit();
  const gate = usePremiumGate();
  const isAllowed = useAllows('scenarios');
  const devices = useHomeView((view) => view.deviceById);
  const runner = useSession().automation.runnerOf(useHome());
  const runs = useStore(runner.runs, (all) => all[id]);
  const run = useRun(scenario);

  const obstacle = obstacleOf(scenario, devices, runner.phoneId);
  const isEmpty = obstacle === 'noActions';
  const isResting = !isAllowed || isEmpty || (trigger !== null && !enabled);
  const { icon, tint } = STARTS[startOf(trigger)];
  const when = describeTrigger(trigger, devices);
  const what = isEmpty ? null : describeActions(actions, devices);
  const flag = obstacle && t(`scenarios.obstacle.${obstacle}`);

  return (
    <Card role="group" aria-label={name} className="grow overflow-hidden rounded-[20px] p-0">
      {!isResting && <Wash tint={tint} />}
      <Touchable
        label={[name, when, what, flag].filter(Boolean).join(', ')}
        className="grow gap-2.5 p-4 pb-3"
        onPress={() => gate('scenarios', () => navigation.navigate('ScenarioEditor', { scenarioId: id }))}
      >
        <View className="min-h-11 flex-row items-center gap-3 pr-14">
          <IconTile icon={icon} tint={isResting ? 'quiet' : tint} iconSize={22} className="size-10" />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" className="text-quiet-on-sky">
              {when}
            </Text>
          </View>
        </View>
        {what !== null && <Text className="text-[14px] leading-[20px]">{what}</Text>}
        {flag !== null && (
          <Notice level={obstacle === 'otherPhone' ? 'info' : 'warning'} message={flag} className="p-2.5" />
        )}
      </Touchable>
      <RoundButton
        {...run}
        className="absolute top-4 right-4"
        tone={isAllowed && !isEmpty ? 'accent' : 'sunken'}
        icon={isAllowed ? mdiPlay : mdiLockOutline}
        label={t('scenarios.run.named', { name })}
        disabled={isEmpty}
      />
      <View className="mx-4 min-h-12 flex-row items-center gap-3 border-t border-hairline">
        <LastRun runs={runs} />
        {trigger !== null && isAllowed && (
          <Switch
            label={t('scenarios.enabledNamed', { name })}
            on={enabled}
            onChange={(on) => edit([{ type: 'scenario', id, fields: { enabled: on } }])}
          />
        )}
      </View>
    </Card>
  );
});
