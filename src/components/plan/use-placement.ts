import type { Point } from '@domaplan/records';
import { PixelRatio } from 'react-native';
import { type DerivedValue, useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { Bounds } from '@/domain/geometry';
import { placeCanvas, UNPLACED } from '@/domain/plan/placement';

import type { PlanCamera } from './use-plan-camera';

type Translation = ({ translateX: number } | { translateY: number })[];

type Placing = {
  /** For the view that holds the canvas. */
  slideStyle: ReturnType<typeof useAnimatedStyle<{ transform: Translation }>>;
  /** From the canvas's corner to the plan's origin. */
  toPlan: DerivedValue<Translation>;
  /** From the canvas's corner to the frame's. */
  toFrame: DerivedValue<Translation>;
};

const PIXELS = PixelRatio.get();
const BOUNDLESS: Bounds = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };

function translation(pixels: Point, less: Point): Translation {
  'worklet';
  return [{ translateX: (pixels.x - less.x) / PIXELS }, { translateY: (pixels.y - less.y) / PIXELS }];
}

/** Shares the camera's moves between sliding the canvas and drawing it. Without a `reach`, it never slides. */
export function usePlacement(
  { view, size }: PlanCamera,
  reach: DerivedValue<Bounds | null> | null,
  fade: number,
): Placing {
  const last = useSharedValue(UNPLACED);
  const placement = useDerivedValue(() => {
    const { x, y, scale } = view.get();
    // By whole pixels, so that markers and text stay crisp.
    const camera = { x: Math.round(x * PIXELS), y: Math.round(y * PIXELS), scale: scale * PIXELS };
    const frame = { width: size.get().width * PIXELS, height: size.get().height * PIXELS };
    if (frame.width > 0) last.set(placeCanvas(last.get(), camera, reach?.get() ?? BOUNDLESS, frame, fade * PIXELS));
    return last.get();
  });
  // Taken apart, so that a slide does not wake the canvas, nor a drawing the view.
  const across = useDerivedValue(() => placement.get().slide.x / PIXELS);
  const down = useDerivedValue(() => placement.get().slide.y / PIXELS);
  const drawn = useDerivedValue(() => placement.get().drawn);
  return {
    slideStyle: useAnimatedStyle(() => ({ transform: [{ translateX: across.get() }, { translateY: down.get() }] })),
    toPlan: useDerivedValue(() => translation(drawn.get().camera, drawn.get().at)),
    toFrame: useDerivedValue(() => translation({ x: 0, y: 0 }, drawn.get().at)),
  };
}
