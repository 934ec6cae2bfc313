import { useIsFocused } from '@react-navigation/native';
import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Bounds } from '@/domain/geometry';
import { type Frame, frameFor } from '@/domain/plan/frame';
import { occupanciesOf } from '@/domain/plan/markers';
import type { PlanScene } from '@/domain/plan/scene';
import { useLanguage } from '@/lib/i18n';
import { PLAN_COLORS } from '@/lib/theme/plan-colors';
import { useScheme } from '@/lib/theme/use-theme';
import { useHome } from '@/stores/hooks';

import type { Lettering } from './lettering';
import { record } from './paint/brush';
import { createPainter, type Drawing, recordAtScale } from './paint/painter';
import { release } from './paint/release';
import { createEffectsReader } from './read-effects';
import { type Marks, marksReader } from './read-marks';
import type { Reader } from './reader';
import type { PlanCamera } from './use-plan-camera';
import { watchChanges } from './watch-changes';

export type PlanContent = {
  camera: PlanCamera;
  scene: PlanScene;
  /** For the editor: a grid and the floor below, no glow or values, and markers that never merge. */
  drafting?: boolean;
  /** Shows only the markers of this kind. */
  onlyKind?: string;
  /** The device, room or zone that stands out. */
  chosenId?: string;
};

/** Tells the JavaScript thread of each new frame, and of no other move of the camera. */
function useFrames({ view, size, limits, isPinching }: PlanCamera): StoreApi<Frame | null> {
  const [frames] = useState(() => createStore<Frame | null>(() => null));
  const announce = useCallback((frame: Frame) => frames.setState(frame, true), [frames]);
  const current = useSharedValue<Frame | null>(null);
  useAnimatedReaction(
    () => ({ camera: view.get(), canvas: size.get(), passing: isPinching.get() }),
    ({ camera, canvas, passing }) => {
      const known = current.get();
      const frame = frameFor(camera, canvas, limits.get().fitScale, known, passing);
      if (frame === known || canvas.width === 0) return;
      current.set(frame);
      scheduleOnRN(announce, frame);
    },
  );
  return frames;
}

/**
 * Derived, since Reanimated then runs it before the canvas. Set from a reaction, it would come a frame after the camera
 * that it belongs to. Without a drawing, the last picture stays.
 */
function useScaledPicture(drawing: SharedValue<Drawing | null>, { view }: PlanCamera): DerivedValue<SkPicture> {
  const [blank] = useState(() => record(() => undefined));
  const last = useSharedValue<{ picture: SkPicture; content?: Drawing; scale?: number }>({ picture: blank });
  return useDerivedValue(() => {
    const known = last.get();
    const content = drawing.get();
    const { scale } = view.get();
    if (!content || (content === known.content && scale === known.scale)) return known.picture;
    const picture = recordAtScale(content, scale);
    last.set({ picture, content, scale });
    release(known.picture);
    return picture;
  });
}

/** The live plan. A device's change or a move of the camera reaches it without React, and at rest it does nothing. */
export function usePlanPicture(
  { camera, scene, drafting = false, onlyKind, chosenId }: PlanContent,
  lettering: Lettering,
  shown: StoreApi<Marks | null>,
): { picture: DerivedValue<SkPicture>; reach: DerivedValue<Bounds | null> } {
  const { states } = useHome();
  const colors = PLAN_COLORS[useScheme()];
  const language = useLanguage();
  const isFocused = useIsFocused();
  const frames = useFrames(camera);
  const drawing = useSharedValue<Drawing | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const source = { scene, drafting, onlyKind, occupancies: occupanciesOf(scene), liveOf: states.get };
    const readEffects = createEffectsReader(source);
    const painter = createPainter({ scene, colors, drafting }, lettering, chosenId);
    let framed: { scale: number; readMarks: Reader<Marks> } | undefined;

    function paint(changedIds: Iterable<string>): boolean {
      const effects = readEffects(changedIds);
      if (!framed) return false;
      const marks = framed.readMarks(changedIds);
      const next = painter.paint(framed.scale, effects, marks);
      if (next) drawing.set(next);
      shown.setState(marks, true);
      return next !== null;
    }
    function enter(frame: Frame | null): void {
      if (frame) framed = { scale: frame.scale, readMarks: marksReader(source, frame, lettering.measure) };
      paint([]);
    }

    enter(frames.getState());
    const stopFraming = frames.subscribe(enter);
    const stopWatching = watchChanges(states, paint);
    return () => {
      stopFraming();
      stopWatching();
      drawing.set(null);
      painter.dispose();
    };
  }, [isFocused, scene, drafting, onlyKind, chosenId, states, colors, language, lettering, frames, drawing, shown]);

  const reach = useDerivedValue(() => drawing.get()?.reach ?? null);
  return { picture: useScaledPicture(drawing, camera), reach };
}
