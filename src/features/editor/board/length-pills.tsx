import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Wall } from '@/domain/editor/walls';

import { metres } from '../words';
import { type Dimension, dimensionsOf, PILL, pillCentre } from './dimensions';
import type { Board } from './use-board';

type PillProps = { camera: PlanCamera; onPress?: (wall: Wall) => void };

function LengthPill({
  camera: { view, size },
  onPress,
  wall,
  length,
  anchor,
  outward,
}: PillProps & Dimension): ReactElement {
  const { t } = useTranslation();
  const place = useAnimatedStyle(() => {
    const centre = pillCentre({ length, anchor, outward }, view.get(), size.get().width);
    return {
      display: centre ? 'flex' : 'none',
      transform: [{ translateX: centre?.x ?? 0 }, { translateY: centre?.y ?? 0 }],
    };
  });
  const pill = (
    <View className="rounded-full bg-ink px-2 py-1">
      <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1} className="text-on-ink tabular-nums">
        {metres(length)}
      </Text>
    </View>
  );
  return (
    <Animated.View style={[styles.pill, place]}>
      {onPress ? (
        <Touchable
          label={t('editor.wall', { number: wall.index + 1, length: metres(length) })}
          onPress={() => onPress(wall)}
          className="h-11 min-w-11 justify-center"
        >
          {pill}
        </Touchable>
      ) : (
        pill
      )}
    </Animated.View>
  );
}

/** Buttons for a keyboard or a screen reader. Touches go through to the board, so that no length blocks a drag. */
export function LengthPills({ board, onPress, camera }: PillProps & { board: Board }): ReactElement {
  return (
    <View style={styles.layer}>
      {dimensionsOf(board).map((each) => (
        <LengthPill key={each.wall.index} {...each} camera={camera} onPress={board.isDrawing ? undefined : onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  pill: {
    position: 'absolute',
    left: -PILL.width / 2,
    top: -PILL.height / 2,
    width: PILL.width,
    height: PILL.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
