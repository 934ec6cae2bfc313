import { mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '@/components/controls/words';
import { useDescribed } from '@/components/devices/use-described';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { areaOf } from '@/domain/records/home-view';
import { useHomeView } from '@/stores/hooks';

import type { PlanBrowser } from './use-plan-browser';

/** Says what is wrong and where, on any floor, and flies there on a tap. */
export function AlarmBanner({ plan, top = 0 }: { plan: PlanBrowser; top?: number }): ReactElement | null {
  const { t } = useTranslation();
  const [first, ...others] = plan.alarmed;
  const described = useDescribed(first?.id ?? '');
  const areaName = useHomeView((view) => first && areaOf(view, first)?.name);
  useAnnouncement(joinFacts([described?.summary, areaName]));
  if (!described) return null;

  const { device, summary, icon } = described;
  const where = joinFacts([areaName, device.name, others.length > 0 && t('plan.moreAlarms', { count: others.length })]);
  return (
    <View role="alert" className="px-4 pb-2" style={{ paddingTop: top }}>
      <Touchable
        label={`${summary}, ${where}`}
        onPress={() => plan.find({ type: 'device', id: device.id }, false)}
        className="flex-row items-center gap-3 rounded-2xl bg-alarm py-2.5 pr-2.5 pl-4"
      >
        <Icon path={icon} size={26} color="white" />
        <View className="flex-1">
          <Text variant="label" className="text-white">
            {summary}
          </Text>
          <Text variant="caption" numberOfLines={2} className="text-white">
            {where}
          </Text>
        </View>
        <Icon path={mdiChevronRight} color="white" />
      </Touchable>
    </View>
  );
}
