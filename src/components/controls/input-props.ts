import type { Value } from '@domaplan/records';

import type { Control, Controllable } from '@/domain/devices/capabilities';

export type InputProps<C extends Control = Control> = {
  device: Controllable;
  control: C;
  /** Undefined when nothing is known or chosen yet. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
};
