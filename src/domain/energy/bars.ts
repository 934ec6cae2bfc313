import type { EnergyDay } from './days';

const WIDEST_BAR = 64;
/** A day of nothing still has a sliver, so that it cannot be taken for a gap. */
const LOWEST_BAR = 3;
const GAP_HEIGHT = 36;

export type BarLook = 'used' | 'exported' | 'gap' | 'ahead';

/** In points, with y downwards. */
export type Bar = { day: EnergyDay; look: BarLook; x: number; y: number; width: number; height: number };

export type BarLayout = { bars: Bar[]; axisY: number; gridLines: { kWh: number; y: number }[] };

/** 1, 2 or 5 times a power of ten, for about three lines. */
function gridStep(range: number): number {
  const power = 10 ** Math.floor(Math.log10(range / 4));
  return power * ([1, 2, 5].find((factor) => power * factor >= range / 4) ?? 10);
}

export function layOutBars(
  days: readonly EnergyDay[],
  size: { width: number; height: number },
  now: number,
): BarLayout {
  const amounts = days.map(({ kWh }) => Number(kWh));
  const lowest = Math.min(0, ...amounts);
  // A period of exports still needs room above the axis, for its gaps.
  const highest = Math.max(0.1, -lowest / 3, ...amounts);
  const scale = size.height / (highest - lowest);
  const axisY = highest * scale;
  const pitch = size.width / days.length;
  const width = Math.min(WIDEST_BAR, pitch * 0.78);
  const step = gridStep(highest - lowest);

  function verticalOf({ kWh, start }: EnergyDay): Pick<Bar, 'look' | 'y' | 'height'> {
    if (kWh === null) {
      const height = start > now ? LOWEST_BAR : Math.min(GAP_HEIGHT, axisY);
      return { look: start > now ? 'ahead' : 'gap', y: axisY - height, height };
    }
    const height = Math.max(LOWEST_BAR, Math.abs(Number(kWh)) * scale);
    return Number(kWh) < 0 ? { look: 'exported', y: axisY, height } : { look: 'used', y: axisY - height, height };
  }

  const firstLine = Math.ceil(lowest / step);
  return {
    axisY,
    bars: days.map((day, at) => ({ day, x: (at + 0.5) * pitch - width / 2, width, ...verticalOf(day) })),
    gridLines: Array.from({ length: Math.floor(highest / step) - firstLine + 1 }, (_, at) => {
      const kWh = (firstLine + at) * step;
      return { kWh, y: axisY - kWh * scale };
    }),
  };
}
