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
  isHeld: boolean;
  pan: PanGesture;
  tap: TapGesture;
  /** For the view that a screen reader or a keyboard adjusts. */
  spoken: ViewProps & { onKeyDown: (event: { key: string }) => void };
};

const KEY_STEPS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** What sliders and the dial share. One touch gives one `onChange`, when the finger lifts. */
export function useDragValue(
  { label, range, value, describe, disabled = false, onChange }: Adjustable,
  shareAt: (point: { x: number; y: number }) => number,
): DragValue {
  const { min, max, step } = range;
  const [held, setHeld] = useState<number>();
  const shown = held ?? value;
  const steps = (max - min) / step;
  const valueAt = (point: { x: number; y: number }): number => fitToRange(min + shareAt(point) * (max - min), range);
  const stride = steps > MOST_FELT_STEPS ? step * Math.round(steps / 20) : step;

  function nudge(direction: number | undefined): void {
    if (direction && !disabled) onChange(fitToRange((value ?? min) + direction * stride, range));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .onUpdate((point) => {
      const next = valueAt(point);
      if (next !== shown && steps <= MOST_FELT_STEPS) haptics.tick();
      setHeld(next);
    })
    .onEnd((point, isFinished) => isFinished && onChange(valueAt(point)))
    .onFinalize(() => setHeld(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(8)
    .onEnd((point, isFinished) => {
      if (!isFinished) return;
      haptics.tick();
      onChange(valueAt(point));
    });

  return {
    shown,
    share: shown === undefined ? 0 : Math.min(1, Math.max(0, (shown - min) / (max - min || 1))),
    isHeld: held !== undefined,
    pan,
    tap,
    spoken: {
      accessible: true,
      role: 'slider',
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
