import { BlendMode, Canvas, Group, Picture, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { letteringWith } from './lettering';
import { drawBand, record } from './paint/brush';
import type { Marks } from './read-marks';
import { SystemLabels } from './system-labels';
import { usePlacement } from './use-placement';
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
  const { picture, reach } = usePlanPicture(content, lettering, marks);
  // The editor's grid and handles cover the whole canvas.
  const canSlide = !content.drafting && !children;
  const { slideStyle, toPlan, toFrame } = usePlacement(camera, canSlide ? reach : null, fadesAtTop ? FADE_HEIGHT : 0);
  useWheelZoom(frame, gesture ? camera : null);

  // Skia draws a frame whenever it is given new elements.
  const layers = useMemo(
    () => (
      <>
        <Group transform={toPlan}>
          <Picture picture={picture} />
        </Group>
        <Group transform={toFrame}>
          {fadesAtTop && <Picture picture={fadeAtTop()} />}
          {children}
        </Group>
      </>
    ),
    [toPlan, picture, toFrame, fadesAtTop, children],
  );
  const surface = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.canvas, slideStyle]}>
        {/* On iOS's default P3 surface Skia converts a paint's colour, but not a shader's. */}
        <Canvas style={styles.canvas} colorSpace="srgb">
          {layers}
        </Canvas>
      </Animated.View>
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
