import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/ui/touchable';
import { layOutBars } from '@/domain/energy/bars';
import type { Day, PeriodKind } from '@/domain/energy/calendar';
import type { EnergyDay } from '@/domain/energy/days';
import { haptics } from '@/lib/haptics';

import { BarCanvas } from './bar-canvas';
import { MonthLabels, WeekLabels } from './bar-labels';
import { spokenDay } from './words';

const SCALE_WIDTH = 28;

type BarChartProps = {
  kind: PeriodKind;
  days: readonly EnergyDay[];
  /** Days that start later have no bar yet. */
  now: number;
  today: Day;
  height: number;
  chosen: Day | null;
  onChoose: (day: Day) => void;
};

export function BarChart({ kind, days, now, onChoose, ...shown }: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const { height, chosen } = shown;
  const [width, setWidth] = useState(0);
  const layout = layOutBars(days, { width, height }, now);
  const hasExports = layout.bars.some(({ look }) => look === 'exported');
  const hasScale = kind === 'month' && days.some(({ kWh }) => kWh !== null);
  const gridLines = layout.gridLines.filter(({ kWh }) => hasScale || (kWh === 0 && hasExports));
  const drawing = { ...layout, ...shown, gridLines, width };

  // A month's bars are narrower than a finger, so a slide picks them too.
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => {
      const day = days[Math.floor((x / width) * days.length)];
      if (!day || day.day === chosen || day.start > now) return;
      haptics.tick();
      onChoose(day.day);
    });

  return (
    <GestureDetector gesture={slide} touchAction="pan-y">
      <View
        collapsable={false}
        className="mt-6 mb-7"
        style={{ height, marginRight: kind === 'month' ? SCALE_WIDTH : 0 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden className="pointer-events-none absolute inset-0">
            <BarCanvas {...drawing} />
            <View className="absolute inset-0">
              {kind === 'week' ? <WeekLabels {...drawing} /> : <MonthLabels {...drawing} />}
            </View>
          </View>
        )}
        <View role="radiogroup" aria-label={t('energy.chart')} className="flex-1 flex-row">
          {layout.bars.map(({ day, look }) => (
            <Touchable
              key={day.day}
              role="radio"
              aria-checked={day.day === chosen}
              label={spokenDay(day, now)}
              disabled={look === 'ahead'}
              onPress={() => onChoose(day.day)}
              className="flex-1"
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
