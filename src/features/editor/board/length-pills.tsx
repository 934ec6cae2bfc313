import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isClosed, isDrawnKind } from '@/domain/editor/shapes';
import { formOf } from '@/domain/editor/starting-shapes';
import { directionOf, numberedWalls, outwardOf, TOLERANCE, type Wall } from '@/domain/editor/walls';
import { boundsOf, centreOf, distance, dot, pointAlong, scaled, subtract } from '@/domain/geometry';
import { toScreen } from '@/domain/plan/camera';
import { houseBounds } from '@/domain/plan/scene';

import { metres } from '../words';
import type { Board } from './use-board';

const PILL = { width: 66, height: 44 };
/** From the wall to the pill's edge, which leaves the wall free to be dragged. */
const CLEARANCE = 10;
const SHORTEST_WALL = 44;
const MOST_PILLS = 24;

type PillProps = { camera: PlanCamera; wall: Wall; onPress?: (wall: Wall) => void };

/** The two lengths at an inward corner would meet, so the second goes on the other side of its wall. */
function startsInNotch(wall: Wall): boolean {
  const before = isClosed(wall.shape.kind) ? wall.shape.points.at(wall.index - 1) : undefined;
  return before !== undefined && dot(subtract(before, wall.from), outwardOf(wall)) > TOLERANCE;
}

function LengthPill({ camera: { view, size }, wall, onPress }: PillProps): ReactElement {
  const { t } = useTranslation();
  const length = distance(wall.from, wall.to);
  const outward = scaled(outwardOf(wall), startsInNotch(wall) ? -1 : 1);
  // Beside the middle of a room's upright wall there is a name.
  const anchor = pointAlong(wall, 0.5 - (wall.shape.kind === 'room' ? directionOf(wall).y * 0.3 : 0));
  const place = useAnimatedStyle(() => {
    const { x, y } = toScreen(view.get(), anchor);
    const { width } = size.get();
    const away = { x: outward.x * (PILL.width / 2 + CLEARANCE), y: outward.y * (PILL.height / 2 + CLEARANCE) };
    const fitsOutside = Math.abs(x + away.x - width / 2) < (width - PILL.width) / 2;
    const side = fitsOutside ? 1 : -1;
    return {
      display: length * view.get().scale < SHORTEST_WALL ? 'none' : 'flex',
      transform: [{ translateX: x + side * away.x }, { translateY: y + side * away.y }],
    };
  });
  const pill = (
    <View className="rounded-full bg-ink px-[7px] py-1">
      <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1} className="text-on-ink tabular-nums">
        {metres(length)}
      </Text>
    </View>
  );
  return (
    <Animated.View style={[styles.pill, !onPress && styles.inert, place]}>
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

function measuredWalls({ subject, isDrawing, state: { cursor, doomed }, scene }: Board): Wall[] {
  if (!subject || !isDrawnKind(subject.kind) || doomed) return [];
  const walls = numberedWalls(subject);
  if (isClosed(subject.kind) && formOf(subject.points) === 'rectangle' && (!isDrawing || cursor)) {
    // Opposite sides say the same. Those that show are clear of the drawing finger, or of the screen's edge.
    if (isDrawing) return walls.filter(({ index }) => index % 3 === 0);
    const inwards = Math.sign(centreOf(houseBounds(scene)).x - centreOf(boundsOf(subject.points)).x) || -1;
    return walls.filter((wall) => dot(outwardOf(wall), { x: inwards, y: 1 }) > 0);
  }
  return (isDrawing && isClosed(subject.kind) ? walls.slice(0, -1) : walls)
    .sort((a, b) => distance(b.from, b.to) - distance(a.from, a.to))
    .slice(0, MOST_PILLS);
}

/** The length of each wall, beside it. Those of a saved shape can be pressed, to type another. */
export function LengthPills({ board, onPress, camera }: Omit<PillProps, 'wall'> & { board: Board }): ReactElement {
  return (
    <View style={styles.layer}>
      {measuredWalls(board).map((wall) => (
        <LengthPill key={wall.index} camera={camera} wall={wall} onPress={board.isDrawing ? undefined : onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  pill: {
    position: 'absolute',
    left: -PILL.width / 2,
    top: -PILL.height / 2,
    width: PILL.width,
    height: PILL.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
});
