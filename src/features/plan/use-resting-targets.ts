import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ShownMarks } from '@/components/plan/plan-canvas';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import type { Camera } from '@/domain/plan/camera';
import { createEmitter } from '@/lib/emitter';
import { useHome } from '@/stores/hooks';

import { computeTargets, type Target } from './compute-targets';

const REST_MS = 200;

/** The floor's markers as they were when the view last rested, so that a gesture renders nothing while it lasts. */
export function useRestingTargets(camera: PlanCamera, shown: ShownMarks): { targets: Target[]; isMoving: boolean } {
  const { states } = useHome();
  const [targets, setTargets] = useState<Target[]>([]);
  const [isMoving, setMoving] = useState(true);
  const [{ emit: tellMove, subscribe: onMove }] = useState(createEmitter<void>);
  const hasToldMove = useSharedValue(false);
  const { view } = camera;

  useAnimatedReaction(
    () => view.get(),
    () => {
      if (hasToldMove.get()) return;
      hasToldMove.set(true);
      scheduleOnRN(tellMove);
    },
  );

  useEffect(() => {
    let lastTargets: Target[] | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function settle(before: Camera): void {
      timer = undefined;
      if (!dequal(before, view.get())) return awaitRest();
      hasToldMove.set(false);
      setMoving(false);
      const marks = shown.getState();
      const nextTargets = marks ? computeTargets(marks, before, camera.size.get(), states) : [];
      if (!dequal(lastTargets, nextTargets)) setTargets(nextTargets);
      lastTargets = nextTargets;
    }
    function awaitRest(): void {
      timer ??= setTimeout(settle, REST_MS, view.get());
    }
    awaitRest();
    const stops = [onMove(awaitRest), onMove(() => setMoving(true)), shown.subscribe(awaitRest)];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [camera, view, shown, states, hasToldMove, onMove]);

  return { targets, isMoving };
}
