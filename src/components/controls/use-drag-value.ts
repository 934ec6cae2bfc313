import type { Point } from '@domaplan/records';
import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

import { fitToRange, type Range } from '@/domain/devices/capabilities';
import { haptics } from '@/lib/haptics';

/** Finer ranges would buzz without pause, and take a screen reader too many swipes. */
const MOST_FELT_STEPS = 50;

export type Adjustable = {
  label: string;
  range: Range;
  /** Undefined while the device has not said. */
  value: number | undefined;
  describe: (value: number) => string;
  disabled?: boolean;
  onChange: (value: number) => void;
};

type DragValue = {
  /** Under the finger while there is one, whatever the device reports meanwhile. */
  shown: number | undefined;
  /** From 0 to 1 along the range. */
  share: number;
  /** Where the value was when the finger came down. */
  restingShare: number;
  isHeld: boolean;
  pan: PanGesture;
  tap: TapGesture;
  /** For the view that a screen reader or a keyboard adjusts. */
  spoken: ViewProps & { onKeyDown: (event: { key: string }) => void };
};

/** How a touch on the gesture's view reads as a share of the range. */
type Track = {
  /** Undefined for a tap that misses the track. */
  tapped: (point: Point) => number | undefined;
  dragged: (point: Point, shares: { resting: number; held: number }) => number;
};

export function shareOf(value: number | undefined, { min, max }: Range): number {
  return value === undefined ? 0 : Math.min(1, Math.max(0, (value - min) / (max - min || 1)));
}

const KEY_STEPS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** What sliders and the dial share. One touch gives one `onChange`, when the finger lifts. */
export function useDragValue(
  { label, range, value, describe, disabled = false, onChange }: Adjustable,
  track: Track,
): DragValue {
  const { min, max, step } = range;
  const [held, setHeld] = useState<{ value: number; restingShare: number }>();
  const shown = held?.value ?? value;
  const share = shareOf(shown, range);
  const restingShare = held?.restingShare ?? share;
  const steps = (max - min) / step;
  const valueAt = (at: number): number => fitToRange(min + at * (max - min), range);
  const draggedTo = (point: Point): number => valueAt(track.dragged(point, { resting: restingShare, held: share }));
  const stride = steps > MOST_FELT_STEPS ? step * Math.round(steps / 20) : step;

  function nudge(direction: number | undefined): void {
    if (direction && !disabled) onChange(fitToRange((value ?? min) + direction * stride, range));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .onUpdate((point) => {
      const next = draggedTo(point);
      if (next === held?.value) return;
      if (steps <= MOST_FELT_STEPS) haptics.tick();
      setHeld({ value: next, restingShare });
    })
    .onEnd((point, isFinished) => isFinished && onChange(draggedTo(point)))
    .onFinalize(() => setHeld(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(8)
    .onEnd((point, isFinished) => {
      const at = track.tapped(point);
      if (!isFinished || at === undefined) return;
      haptics.tick();
      onChange(valueAt(at));
    });

  return {
    shown,
    share,
    restingShare,
    isHeld: held !== undefined,
    pan,
    tap,
    spoken: {
      accessible: true,
      // iOS gives the ARIA role `slider` no trait, so VoiceOver could not adjust it.
      accessibilityRole: 'adjustable',
      tabIndex: disabled ? -1 : 0,
      'aria-label': label,
      'aria-disabled': disabled,
      // A phone takes whole numbers only; the text carries the half degree.
      'aria-valuemin': Math.floor(min),
      'aria-valuemax': Math.ceil(max),
      'aria-valuenow': Math.round(shown ?? min),
      'aria-valuetext': shown === undefined ? undefined : describe(shown),
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? 1 : -1),
      onKeyDown: ({ key }) => nudge(KEY_STEPS[key]),
    },
  };
}
