import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/text';
import type { Bar, BarLayout } from '@/domain/energy/bars';
import { type Day, weekdayOf } from '@/domain/energy/calendar';
import { toHundredths } from '@/domain/energy/days';
import { useFormat } from '@/lib/format';

import { dayName, NO_FIGURE } from './words';

const LABEL_WIDTH = 64;
/** Labels share a row with their neighbours, so they grow less than other text. */
const FONT_SCALE = 1.15;

type LabelProps = { centre: number; top: number; className?: string; children: string };

function Label({ centre, top, className, children }: LabelProps): ReactElement {
  return (
    <View className="absolute items-center" style={{ left: centre - LABEL_WIDTH / 2, top, width: LABEL_WIDTH }}>
      <Text variant="tiny" maxFontSizeMultiplier={FONT_SCALE} className={twMerge('text-quiet tabular-nums', className)}>
        {children}
      </Text>
    </View>
  );
}

const centreOf = ({ x, width }: Bar): number => x + width / 2;

type LabelsProps = BarLayout & { width: number; height: number; today: Day };

/** Seven bars have room for a figure each. */
export function WeekLabels({ bars, height, today }: LabelsProps): ReactElement[] {
  const format = useFormat();
  const figure = (amount: number): string => format.number(amount, Math.abs(amount) < 1000 ? 2 : 0);
  return bars.map((bar) => {
    const { day, kWh } = bar.day;
    return (
      <View key={day}>
        {bar.look !== 'ahead' && (
          <Label centre={centreOf(bar)} top={bar.y - 19}>
            {kWh === null ? NO_FIGURE : figure(toHundredths(kWh))}
          </Label>
        )}
        <Label
          centre={centreOf(bar)}
          top={height + 9}
          className={twMerge('text-[12px]', day === today && 'font-bold text-ink')}
        >
          {dayName(day, { weekday: 'short' })}
        </Label>
      </View>
    );
  });
}

/** A month has a scale at its side, and the date of each Monday below. */
export function MonthLabels({ bars, gridLines, width, height }: LabelsProps): ReactElement {
  const format = useFormat();
  return (
    <View>
      {gridLines.map(({ kWh, y }) => (
        <Label key={kWh} centre={width + 17} top={y - 7}>
          {format.number(kWh, 0, 2)}
        </Label>
      ))}
      {bars
        .filter(({ day }) => weekdayOf(day.day) === 1)
        .map((bar) => (
          <Label key={bar.day.day} centre={centreOf(bar)} top={height + 9} className="text-[12px]">
            {String(Number(bar.day.day.slice(8)))}
          </Label>
        ))}
    </View>
  );
}
