import { BlendMode, Canvas, Group, Picture, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { letteringWith } from './lettering';
import { drawBand, record } from './paint/brush';
import { toPixel } from './paint/stamps';
import type { Marks } from './read-marks';
import { SystemLabels } from './system-labels';
import { usePlanFonts } from './use-plan-fonts';
import { type PlanContent, usePlanPicture } from './use-plan-picture';
import { useWheelZoom } from './use-wheel-zoom';

/** What a canvas shows at the moment. */
export type ShownMarks = StoreApi<Marks | null>;

type PlanCanvasProps = PlanContent & {
  /** Without one, the plan takes no touch and no wheel. */
  gesture?: ComposedGesture | GestureType;
  /** From `useShownMarks`, for a caller that needs to know where the markers are. */
  shown?: ShownMarks;
  /** Melts into whatever lies above it, in place of ending at a hard edge. */
  fadesAtTop?: boolean;
  /** Skia elements, drawn on top in screen points. */
  children?: ReactNode;
};

const FADE_HEIGHT = 28;
const TOP_EDGE = { points: [0, 10_000].map((x) => ({ x, y: 0 })), isClosed: false };

let topFade: SkPicture | undefined;

function fadeAtTop(): SkPicture {
  return (topFade ??= record((canvas) => {
    drawBand(canvas, [TOP_EDGE], { color: 'black', width: FADE_HEIGHT, blur: FADE_HEIGHT, blend: BlendMode.DstOut });
  }));
}

export function useShownMarks(): ShownMarks {
  return useState(() => createStore<Marks | null>(() => null))[0];
}

/** One floor with its live devices. It fills its parent. */
export function PlanCanvas({ gesture, shown, fadesAtTop, children, ...content }: PlanCanvasProps): ReactElement {
  const { camera } = content;
  const { view } = camera;
  const frame = useRef<View>(null);
  const fonts = usePlanFonts();
  const lettering = useMemo(() => letteringWith(fonts), [fonts]);
  const ownMarks = useShownMarks();
  const marks = shown ?? ownMarks;
  const picture = usePlanPicture(content, lettering, marks);
  // By whole pixels, so that markers and text stay crisp.
  const shift = useDerivedValue(() => [{ translateX: toPixel(view.get().x) }, { translateY: toPixel(view.get().y) }]);
  useWheelZoom(frame, gesture ? camera : null);

  const surface = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      {/* On iOS's default P3 surface Skia converts a paint's colour, but not a shader's. */}
      <Canvas style={styles.canvas} colorSpace="srgb">
        <Group transform={shift}>
          <Picture picture={picture} />
        </Group>
        {fadesAtTop && <Picture picture={fadeAtTop()} />}
        {children}
      </Canvas>
    </View>
  );
  return (
    <View ref={frame} style={styles.frame} onLayout={({ nativeEvent }) => camera.resize(nativeEvent.layout)}>
      {gesture ? <GestureDetector gesture={gesture}>{surface}</GestureDetector> : surface}
      <SystemLabels shown={marks} lettering={lettering} view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  canvas: { flex: 1, pointerEvents: 'none' },
});
