import { Canvas, Circle, LinearGradient, Shadow } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { adjustableOf } from '@/components/controls/number-input';
import { Stepper } from '@/components/controls/stepper';
import { shareOf, useDragValue } from '@/components/controls/use-drag-value';
import { useSend } from '@/components/controls/use-send';
import { degrees } from '@/components/controls/words';
import { climateGoal } from '@/components/devices/kinds/status-words';
import type { Described } from '@/components/devices/use-described';
import { Text } from '@/components/ui/text';
import { DIAL_GRADIENTS } from '@/lib/theme/devices-colors';
import { MOTION } from '@/lib/theme/motion';
import { withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

import { Glow, Stroke } from './backdrops';
import { DIAL, dialPoint, dialShare, followDial, isOnRing } from './dial-geometry';
import { times } from './scene';

const HANDLE = 72;

const svgPoint = (share: number, radius = DIAL.radius): string => Object.values(dialPoint(share, radius)).join(' ');
const RING = `M${svgPoint(0)} A${DIAL.radius} ${DIAL.radius} 0 1 1 ${svgPoint(1)}`;
const TICKS = times(51, (at) => `M${svgPoint(at / 50, at % 5 ? 101 : 97)} L${svgPoint(at / 50, 105)}`).join('');

/** The knob drags and the ring takes a tap. Anywhere else, a finger scrolls the page. */
export function ThermostatDial({ device, live, active, summary }: Described): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const send = useSend();
  const { temperature, targetTemperature, mode, activity } = live.values;
  const isOnline = live.status === 'online';
  const adjustable = adjustableOf({
    device,
    control: 'targetTemperature',
    value: targetTemperature,
    disabled: !isOnline,
    onChange: (value) => send(device, 'targetTemperature', value),
  });
  const { shown, share, restingShare, isHeld, pan, tap, spoken } = useDragValue(adjustable, {
    tapped: (point) => (isOnRing(point) ? dialShare(point) : undefined),
    dragged: ({ x, y }, shares) => {
      const handle = dialPoint(shares.resting, DIAL.radius);
      return followDial({ x: handle.x + x - HANDLE / 2, y: handle.y + y - HANDLE / 2 }, shares.held);
    },
  });
  const reach = useDerivedValue(() => (isHeld ? share : withTiming(share, MOTION)));
  const knob = useDerivedValue(() => dialPoint(reach.get(), DIAL.radius));
  const handle = dialPoint(restingShare, DIAL.radius);
  const gradient = DIAL_GRADIENTS[mode === 'cool' || activity === 'cooling' ? 'cool' : 'heat'];

  return (
    <View className="items-center">
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View {...spoken} testID="device-picture" collapsable={false} style={styles.dial}>
          <Canvas style={styles.canvas}>
            <Circle c={dialPoint(0, 0)} r={90} color={colors.card} />
            {active && <Glow x={DIAL.size / 2} y={DIAL.size / 2} r={90} color={gradient[0]} strength={0.2} />}
            <Stroke path={TICKS} color={withAlpha(colors.ink, 0.22)} strokeWidth={1.5} />
            <Stroke path={RING} color={withAlpha(colors.ink, 0.09)} strokeWidth={DIAL.thickness} />
            {isOnline && temperature !== undefined && (
              <Circle c={dialPoint(shareOf(temperature, adjustable.range), 101)} r={4.5} color={colors.ink} />
            )}
            {shown !== undefined && (
              <>
                <Stroke
                  path={RING}
                  end={reach}
                  color={colors.dashed}
                  opacity={active ? 1 : 0.55}
                  strokeWidth={DIAL.thickness}
                >
                  {active && (
                    <LinearGradient
                      start={dialPoint(0, DIAL.radius)}
                      end={dialPoint(0.66, DIAL.radius)}
                      colors={[...gradient]}
                    />
                  )}
                </Stroke>
                <Circle c={knob} r={isHeld ? 19 : 17} color={colors.white}>
                  <Shadow dx={0} dy={1} blur={2} color={withAlpha(colors.black, 0.3)} />
                </Circle>
              </>
            )}
          </Canvas>
          <View className="pointer-events-none absolute inset-x-[72px] top-10 bottom-0 items-center justify-center">
            <Text
              variant="control"
              maxFontSizeMultiplier={1.2}
              className={active ? 'text-center' : 'text-center text-quiet'}
            >
              {isOnline ? climateGoal(live.values) : summary}
            </Text>
            <Text variant="display" maxFontSizeMultiplier={1} className="text-[50px] leading-[56px] tabular-nums">
              {shown === undefined ? '–' : degrees(shown)}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.2} className="min-h-[18px] text-[14px]">
              {isOnline && temperature !== undefined && t('devices.detail.now', { temperature: degrees(temperature) })}
            </Text>
          </View>
          <GestureDetector gesture={pan.minDistance(2)}>
            <View
              collapsable={false}
              style={[styles.handle, { left: handle.x - HANDLE / 2, top: handle.y - HANDLE / 2 }]}
            />
          </GestureDetector>
        </View>
      </GestureDetector>
      <Stepper {...adjustable} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL.size, height: DIAL.height },
  canvas: { flex: 1, pointerEvents: 'none' },
  handle: { position: 'absolute', width: HANDLE, height: HANDLE },
});
