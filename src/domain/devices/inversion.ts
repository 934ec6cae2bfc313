import type { DeviceValues } from './capabilities';
import type { Wish } from './wish';

/** The values of a shutter that is wired the other way round, as the owner sees it. */
export function invertValues(values: DeviceValues): DeviceValues {
  const inverted = { ...values };
  if (values.position !== undefined) inverted.position = 100 - values.position;
  if (values.open !== undefined) inverted.open = inverted.position === undefined ? !values.open : inverted.position > 0;
  if (values.activity === 'opening') inverted.activity = 'closing';
  if (values.activity === 'closing') inverted.activity = 'opening';
  return inverted;
}

export function invertWish(wish: Wish): Wish {
  const { control, value } = wish;
  if (control === 'position') return { control, value: 100 - Number(value) };
  if (control === 'move' && value !== 'stop') return { control, value: value === 'open' ? 'close' : 'open' };
  return wish;
}
