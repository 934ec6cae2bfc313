import { Canvas, DashPathEffect, Group, LinearGradient, Rect, RoundedRect, vec } from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Bar, BarLayout } from '@/domain/energy/bars';
import type { Day } from '@/domain/energy/calendar';
import { BAR_COLORS } from '@/lib/theme/energy-colors';
import { MOTION } from '@/lib/theme/motion';
import { PALETTES, type Scheme, withAlpha } from '@/lib/theme/palette';
import { useScheme } from '@/lib/theme/use-theme';

const CORNER = 9;
/** Room for a stroke or a sliver that sits on the canvas's lower edge. */
const FOOT = 4;

type BarShapeProps = { bar: Bar; scheme: Scheme; isToday: boolean; isChosen: boolean };

function BarShape({ bar: { look, x, y, width, height }, scheme, isToday, isChosen }: BarShapeProps): ReactElement {
  const { ink, dashed } = PALETTES[scheme];
  const frame = { x, y, width, height, r: Math.min(CORNER, width / 2.5) };
  if (look === 'ahead') return <RoundedRect {...frame} color={withAlpha(dashed, 0.25)} />;
  if (look === 'gap') {
    return (
      <RoundedRect {...frame} color={isChosen ? ink : dashed} style="stroke" strokeWidth={1.25}>
        <DashPathEffect intervals={[4, 3]} />
      </RoundedRect>
    );
  }
  const [tip, root] = look === 'exported' ? [y + height, y] : [y, y + height];
  const colors = isChosen ? [ink, ink] : BAR_COLORS[scheme][isToday && look === 'used' ? 'today' : look];
  return (
    <RoundedRect {...frame}>
      <LinearGradient start={vec(0, tip)} end={vec(0, root)} colors={colors} />
    </RoundedRect>
  );
}

type BarCanvasProps = BarLayout & { width: number; height: number; today: Day; chosen: Day | null };

export function BarCanvas({ bars, axisY, gridLines, width, height, today, chosen }: BarCanvasProps): ReactElement {
  const scheme = useScheme();
  const growth = useSharedValue(0);
  const transform = useDerivedValue(() => [{ scaleY: growth.get() }]);
  const period = `${bars[0]?.day.day}/${bars.length}`;
  useEffect(() => {
    growth.set(0.6);
    growth.set(withTiming(1, MOTION));
  }, [growth, period]);

  return (
    <Canvas style={{ width, height: height + FOOT }}>
      {gridLines.map(({ kWh, y }) => (
        <Rect
          key={kWh}
          x={0}
          y={y}
          width={width}
          height={1}
          color={withAlpha(PALETTES[scheme].dashed, kWh === 0 ? 0.5 : 0.18)}
        />
      ))}
      <Group origin={vec(0, axisY)} transform={transform}>
        {bars.map((bar) => (
          <BarShape
            key={bar.day.day}
            bar={bar}
            scheme={scheme}
            isToday={bar.day.day === today}
            isChosen={bar.day.day === chosen}
          />
        ))}
      </Group>
    </Canvas>
  );
}
