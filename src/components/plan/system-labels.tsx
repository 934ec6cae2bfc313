import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/ui/text';
import { type Camera, toScreen } from '@/domain/plan/camera';
import { type Label, TYPE } from '@/domain/plan/labels';
import { PLAN_COLORS } from '@/lib/theme/plan-colors';
import { useScheme } from '@/lib/theme/use-theme';

import type { Lettering } from './lettering';
import { labelColor } from './paint/stamps';
import type { Marks } from './read-marks';

function SystemLabel({ label, view }: { label: Label; view: SharedValue<Camera> }): ReactElement {
  const colors = PLAN_COLORS[useScheme()];
  const { x, y, width, height } = label;
  const place = useAnimatedStyle(() => {
    const centre = toScreen(view.get(), { x, y });
    return { transform: [{ translateX: centre.x - width / 2 }, { translateY: centre.y - height / 2 }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.label, { width }, place]}>
      {label.lines.map((line, at) => (
        <Text
          key={at}
          variant="control"
          numberOfLines={1}
          allowFontScaling={false}
          className="text-center"
          style={{
            fontSize: TYPE[line.style].size,
            lineHeight: TYPE[line.style].height,
            color: labelColor(label, line, colors),
          }}
        >
          {line.text}
        </Text>
      ))}
    </Animated.View>
  );
}

type SystemLabelsProps = { shown: StoreApi<Marks | null>; lettering: Lettering; view: SharedValue<Camera> };

/** Names with emoji, or in a script that Inter lacks, laid over the canvas in the system's own text. */
export function SystemLabels({ shown, lettering, view }: SystemLabelsProps): ReactElement[] {
  const labels = useStore(
    shown,
    useShallow((marks) => marks?.labels.filter(({ area }) => !lettering.canSpell(area.name)) ?? []),
  );
  return labels.map((label) => <SystemLabel key={label.area.id} label={label} view={view} />);
}

const styles = StyleSheet.create({ label: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
