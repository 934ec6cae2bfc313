import type { Point } from '@domaplan/records';

import type { Bounds } from '@/domain/geometry';

import type { Size } from './boxes';

/** A point of the plan, in metres, shows at `point × scale + (x, y)`, in screen points. */
export type Camera = { x: number; y: number; scale: number };

export type Insets = { top?: number; right?: number; bottom?: number; left?: number };

/** What keeps the plan from being lost: it must stay near the middle of the `stage`, which is in screen points. */
export type CameraLimits = { plan: Bounds; stage: Bounds; minScale: number; fitScale: number; maxScale: number };

/** Leaves room for a marker that sits on an outer wall. */
const MARGIN = 17;
const STEPS_PER_DOUBLING = 8;

export function toScreen(camera: Camera, { x, y }: Point): Point {
  'worklet';
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

export function toWorld(camera: Camera, { x, y }: Point): Point {
  'worklet';
  return { x: (x - camera.x) / camera.scale, y: (y - camera.y) / camera.scale };
}

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/**
 * The scale that markers and labels are laid out for. It is never above the camera's, and what is clear at one scale
 * stays clear at any larger one, so a layout serves a whole step of a pinch. The steps count from the scale of the fit,
 * where the plan rests most of the time.
 */
export function layoutScale(scale: number, fitScale: number): number {
  'worklet';
  return fitScale * 2 ** (Math.floor(Math.log2(scale / fitScale) * STEPS_PER_DOUBLING) / STEPS_PER_DOUBLING);
}

/** The part of the canvas that no bar covers. */
export function stageOf({ width, height }: Size, { top = 0, right = 0, bottom = 0, left = 0 }: Insets): Bounds {
  const minX = left + MARGIN;
  const minY = top + MARGIN;
  return {
    minX,
    minY,
    maxX: Math.max(minX + MARGIN, width - right - MARGIN),
    maxY: Math.max(minY + MARGIN, height - bottom - MARGIN),
  };
}

export function fitCamera(shown: Bounds, stage: Bounds, maxScale = Infinity): Camera {
  const scale = Math.min(
    maxScale,
    (stage.maxX - stage.minX) / (shown.maxX - shown.minX),
    (stage.maxY - stage.minY) / (shown.maxY - shown.minY),
  );
  return {
    x: (stage.minX + stage.maxX - (shown.minX + shown.maxX) * scale) / 2,
    y: (stage.minY + stage.maxY - (shown.minY + shown.maxY) * scale) / 2,
    scale,
  };
}

export function panCamera(camera: Camera, by: Point, { plan, stage }: CameraLimits): Camera {
  'worklet';
  const { scale } = camera;
  const keptX = (stage.maxX - stage.minX) / 3;
  const keptY = (stage.maxY - stage.minY) / 3;
  return {
    x: clamp(camera.x + by.x, stage.minX + keptX - plan.maxX * scale, stage.maxX - keptX - plan.minX * scale),
    y: clamp(camera.y + by.y, stage.minY + keptY - plan.maxY * scale, stage.maxY - keptY - plan.minY * scale),
    scale,
  };
}

/** Keeps what is under the focal point there. */
export function zoomCamera(camera: Camera, factor: number, focal: Point, limits: CameraLimits): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, limits.minScale, limits.maxScale);
  const held = toWorld(camera, focal);
  return panCamera({ x: -held.x * scale, y: -held.y * scale, scale }, focal, limits);
}

/** The least move that brings a point of the plan well inside the stage. */
export function revealPoint(camera: Camera, point: Point, stage: Bounds): Camera {
  const { x, y } = toScreen(camera, point);
  const clearance = Math.min(2 * MARGIN, (stage.maxY - stage.minY) / 2);
  return {
    x: camera.x + clamp(x, stage.minX, stage.maxX) - x,
    y: camera.y + clamp(y, stage.minY, stage.maxY - clearance) - y,
    scale: camera.scale,
  };
}
