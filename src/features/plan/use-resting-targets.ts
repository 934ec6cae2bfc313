import type { Point } from '@domaplan/records';
import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { describeDevice } from '@/components/devices/kinds';
import type { ShownMarks } from '@/components/plan/plan-canvas';
import { faceOf } from '@/components/plan/read-marks';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { type Camera, clamp, toScreen } from '@/domain/plan/camera';
import { MARKER_REACH } from '@/domain/plan/hit';
import type { Marker } from '@/domain/plan/markers';
import { createEmitter } from '@/lib/emitter';
import { i18n } from '@/lib/i18n';
import type { DeviceStates } from '@/stores/devices/device-states';
import { useHome } from '@/stores/hooks';

/** A marker for those who do not see the canvas. One that is off the screen waits at its edge. */
export type Target = Point & { key: string; label: string; marker: Marker };

const REST_MS = 200;
const NAMES_SPOKEN = 5;
/** More than any screen has room for. The farthest ones follow as the view moves towards them. */
const MOST_TARGETS = 300;
/** Markers within this depth of each other are read as one row. */
const ROW_METRES = 2;

function labelOf(marker: Marker, states: DeviceStates): string {
  const { members } = marker;
  const [first, second] = members;
  if (first && !second) return `${first.name}, ${describeDevice(first, states.get(first.id)).summary}`;
  const names = members.slice(0, NAMES_SPOKEN).map(({ name }) => name);
  const heading = [i18n.t('plan.devices', { count: members.length }), faceOf(marker, states.get).badge];
  return `${heading.filter(Boolean).join(', ')}: ${names.join(', ')}${members.length > NAMES_SPOKEN ? '…' : ''}`;
}

function targetsOf(markers: readonly Marker[], camera: PlanCamera, states: DeviceStates): Target[] {
  const view = camera.view.get();
  const { width, height } = camera.size.get();
  const rowOf = ({ y }: Marker): number => Math.round(y / ROW_METRES);
  return markers
    .map((marker) => {
      const at = toScreen(view, marker);
      const x = clamp(at.x, MARKER_REACH, width - MARKER_REACH);
      const y = clamp(at.y, MARKER_REACH, height - MARKER_REACH);
      return { marker, x, y, beyond: Math.hypot(at.x - x, at.y - y) };
    })
    .sort((a, b) => a.beyond - b.beyond)
    .slice(0, MOST_TARGETS)
    .sort((a, b) => rowOf(a.marker) - rowOf(b.marker) || a.marker.x - b.marker.x)
    .map(({ marker, x, y }) => ({ marker, x, y, key: marker.members[0]?.id ?? '', label: labelOf(marker, states) }));
}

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
    let told: Target[] | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function settle(before: Camera): void {
      timer = undefined;
      if (!dequal(before, view.get())) return awaitRest();
      hasToldMove.set(false);
      setMoving(false);
      const fresh = targetsOf(shown.getState()?.everyMarker ?? [], camera, states);
      if (!dequal(told, fresh)) setTargets(fresh);
      told = fresh;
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
