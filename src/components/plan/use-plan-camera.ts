import type { Point } from '@domaplan/records';
import { dequal } from 'dequal';
import { useLayoutEffect, useState } from 'react';
import { cancelAnimation, makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

import type { Bounds } from '@/domain/geometry';
import type { Size } from '@/domain/plan/boxes';
import {
  type Camera,
  type CameraLimits,
  fitCamera,
  type Insets,
  panCamera,
  revealPoint,
  stageOf,
  zoomCamera,
} from '@/domain/plan/camera';
import { MOTION } from '@/lib/theme/motion';

type CameraOptions = {
  /** What cannot be lost off the screen. It can be shrunk to half its fit. */
  bounds: Bounds;
  /** What shows at first, if not all of `bounds`. It can be enlarged to eight times its fit. */
  start?: Bounds;
  /** What bars cover of the canvas. */
  insets?: Insets;
  /** For drawing, which needs a closer look and space around the plan. */
  free?: boolean;
  /** In points per metre. Replaces the default zoom limit, and so also caps a fit. */
  maxScale?: number;
};

/** The first four functions are worklets, and can be called from either thread. */
export type PlanCamera = {
  panBy: (dx: number, dy: number) => void;
  zoomBy: (factor: number, focal: Point) => void;
  /** Glides on from a velocity in points a second. */
  fling: (velocityX: number, velocityY: number) => void;
  stop: () => void;
  /** `coveredBottom` is the height of a sheet that lies over the canvas. */
  fit: (bounds: Bounds, coveredBottom?: number) => void;
  reveal: (point: Point, coveredBottom?: number) => void;
  glideTo: (camera: Camera) => void;
  /** Where the view is, or where it is gliding to. */
  destination: () => Camera;
  /** For the canvas to call. */
  resize: (size: Size) => void;
  view: SharedValue<Camera>;
  size: SharedValue<Size>;
  limits: SharedValue<CameraLimits>;
  /** What the platform adds to a pinch's focal point. */
  focalOffset: SharedValue<Point>;
  isPinching: SharedValue<boolean>;
};

const ZOOM = { out: 0.5, in: 8 };
const FREE_ZOOM = { out: 0.2, closest: 240 };
const GLIDE_SECONDS = 0.75;
/** On a phone a shared value reads as before until the UI thread has taken the new one. */
const HANDOVER_MS = 100;

function computeLimits(options: CameraOptions, size: Size): CameraLimits {
  const { bounds, start = bounds, insets = {}, free } = options;
  const stage = stageOf(size, insets);
  const wholeFit = fitCamera(bounds, stage).scale;
  const fitScale = fitCamera(start, stage).scale;
  const maxScale = options.maxScale ?? fitScale * ZOOM.in;
  if (!free) return { plan: bounds, stage, minScale: wholeFit * ZOOM.out, fitScale, maxScale };
  const { minX, minY, maxX, maxY } = bounds;
  const space = Math.max(maxX - minX, maxY - minY) / 4;
  return {
    plan: { minX: minX - space, minY: minY - space, maxX: maxX + space, maxY: maxY + space },
    stage,
    minScale: wholeFit * FREE_ZOOM.out,
    fitScale,
    maxScale: Math.max(maxScale, FREE_ZOOM.closest),
  };
}

function createCamera(initial: CameraOptions): { camera: PlanCamera; configure: (options: CameraOptions) => void } {
  let options = initial;
  let canvas: Size = { width: 0, height: 0 };
  let glide: { target: Camera; endsAt: number } | undefined;
  let lastFit: { bounds: Bounds; target: Camera } | undefined;
  const view = makeMutable<Camera>({ x: 0, y: 0, scale: 1 });
  const size = makeMutable(canvas);
  const limits = makeMutable(computeLimits(options, canvas));

  const stageAbove = (covered = 0): Bounds =>
    stageOf(canvas, { ...options.insets, bottom: Math.max(covered, options.insets?.bottom ?? 0) });
  const glideTo = (target: Camera): void => {
    glide = { target, endsAt: Date.now() + (MOTION.duration ?? 0) };
    view.set(withTiming(target, MOTION));
  };
  const destination = (): Camera => (glide && Date.now() < glide.endsAt ? glide.target : view.get());
  const fitted = (bounds: Bounds, covered?: number): Camera => {
    const target = fitCamera(bounds, stageAbove(covered), computeLimits(options, canvas).maxScale);
    lastFit = { bounds, target };
    return target;
  };

  const camera: PlanCamera = {
    view,
    size,
    limits,
    glideTo,
    destination,
    focalOffset: makeMutable({ x: 0, y: 0 }),
    isPinching: makeMutable(false),
    panBy: (x, y) => {
      'worklet';
      view.set(panCamera(view.get(), { x, y }, limits.get()));
    },
    zoomBy: (factor, focal) => {
      'worklet';
      view.set(zoomCamera(view.get(), factor, focal, limits.get()));
    },
    fling: (velocityX, velocityY) => {
      'worklet';
      // A cubic ease starts at three times its mean speed, so this glide starts at the finger's.
      const travel = { x: (velocityX * GLIDE_SECONDS) / 3, y: (velocityY * GLIDE_SECONDS) / 3 };
      const target = panCamera(view.get(), travel, limits.get());
      view.set(withTiming(target, { ...MOTION, duration: GLIDE_SECONDS * 1000 }));
    },
    stop: () => {
      'worklet';
      cancelAnimation(view);
    },
    fit: (bounds, covered) => {
      const target = fitted(bounds, covered);
      if (canvas.width > 0) glideTo(target);
    },
    reveal: (point, covered) => {
      if (canvas.width > 0) glideTo(revealPoint(destination(), point, stageAbove(covered)));
    },
    resize: ({ width, height }) => {
      // A screen that another one hides may measure nothing, and must come back as it was.
      if (width === 0 || height === 0 || (width === canvas.width && height === canvas.height)) return;
      const isUnmoved = canvas.width === 0 || dequal(lastFit?.target, destination());
      const hasTurned = width !== canvas.width;
      canvas = { width, height };
      limits.set(computeLimits(options, canvas));
      if (isUnmoved || hasTurned) {
        const target = fitted(isUnmoved && lastFit ? lastFit.bounds : (options.start ?? options.bounds));
        glide = { target, endsAt: Date.now() + HANDOVER_MS };
        view.set(target);
      }
      size.set(canvas);
    },
  };

  return {
    camera,
    configure: (next) => {
      options = next;
      limits.set(computeLimits(options, canvas));
    },
  };
}

/** Where a plan is looked at from. It lives outside React, so that moving it renders nothing. */
export function usePlanCamera(options: CameraOptions): PlanCamera {
  const [{ camera, configure }] = useState(() => createCamera(options));
  useLayoutEffect(() => configure(options));
  return camera;
}
