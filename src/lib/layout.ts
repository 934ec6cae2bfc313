import { useWindowDimensions } from 'react-native';

export const GUTTER = 16;
export const GAP = 12;
export const RAIL_WIDTH = 232;
export const TAB_BAR_HEIGHT = 66;

const TABLET_MIN_SIDE = 700;
const WIDE_FROM = 900;
const TWO_COLUMNS_MIN_WIDTH = 1000;

/** Whether the window is tablet-sized, in either orientation. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

/** Whether the window has room for the rail, and for controls beside the plan. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Whether two phone-width columns fit beside the rail. */
export function useHasTwoColumns(): boolean {
  return useWindowDimensions().width >= TWO_COLUMNS_MIN_WIDTH;
}

/** How many cards of at least this width fit between the gutters. */
export function columnsFor(width: number, minCardWidth: number): number {
  return Math.max(1, Math.floor((width - 2 * GUTTER + GAP) / (minCardWidth + GAP)));
}
