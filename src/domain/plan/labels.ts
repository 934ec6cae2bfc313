import type { Point } from '@domaplan/records';

import { type Bounds, containsPoint } from '@/domain/geometry';

import { boxAround, boxesMeet, ringCrosses, type Size } from './boxes';
import type { Area, Ring } from './scene';
import { surveyOf } from './survey';

/** Type sizes and line heights, in screen points. */
export const TYPE = {
  name: { size: 13, height: 16 },
  small: { size: 11, height: 13 },
  value: { size: 12, height: 19 },
  count: { size: 14, height: 17 },
};

export type TypeStyle = keyof typeof TYPE;
export type MeasureText = (text: string, style: TypeStyle) => number;
export type LabelLine = { text: string; style: TypeStyle; width: number; isDetail: boolean };

/** One way to write a label. Its size is in screen points. */
type Wording = Size & { lines: LabelLine[] };

/** Its centre is in metres. */
export type Label = Point & Wording & { area: Area };

/** What a label must stay clear of, in metres. */
type Obstacles = { boxes: Bounds[]; rings: readonly Ring[] };

const PADDING: Size = { width: 5, height: 3 };
const FINEST_MOVE = 5;
const MOVES = { across: 3, down: 6 };
const SHORTEST_CUT = 6;

/** From the least move, and up or down rather than sideways. */
const OFFSETS = Array.from({ length: (2 * MOVES.across + 1) * (2 * MOVES.down + 1) }, (_, at) => ({
  x: (at % (2 * MOVES.across + 1)) - MOVES.across,
  y: MOVES.down - Math.floor(at / (2 * MOVES.across + 1)),
})).sort((a, b) => Math.hypot(3 * a.x, a.y) - Math.hypot(3 * b.x, b.y));

function halves(name: string): string[] | null {
  const breaks = [...name.matchAll(/[ -]/g)].map(({ index }) => index + 1);
  const [at] = breaks.sort((a, b) => Math.abs(2 * a - name.length) - Math.abs(2 * b - name.length));
  return at === undefined ? null : [name.slice(0, at).trim(), name.slice(at).trim()];
}

/** From the fullest to the tightest. */
export function* wordingsOf(
  { name, detail }: { name: string; detail: string | null },
  widest: number,
  measure: MeasureText,
): Generator<Wording> {
  const line = (text: string, style: TypeStyle, isDetail = false): LabelLine => ({
    text,
    style,
    isDetail,
    width: measure(text, style),
  });
  const stack = (...lines: LabelLine[]): Wording => ({
    lines,
    width: Math.max(...lines.map(({ width }) => width)),
    height: lines.reduce((sum, { style }) => sum + TYPE[style].height, 0),
  });
  if (detail !== null) {
    yield stack(line(name, 'name'), line(detail, 'small', true));
    yield stack(line(name, 'small'), line(detail, 'small', true));
  }
  yield stack(line(name, 'name'));
  const small = line(name, 'small');
  yield stack(small);
  const wrapped = halves(name);
  if (wrapped) yield stack(...wrapped.map((half) => line(half, 'small')));
  const letters = [...name];
  const kept = Math.floor((letters.length * (widest - PADDING.width)) / small.width) - 2;
  if (kept >= SHORTEST_CUT && kept < letters.length - 2) {
    yield stack(line(`${letters.slice(0, kept).join('').trimEnd()}…`, 'small'));
  }
}

function clearSpot(polygon: Ring, size: Size, obstacles: Obstacles, finestMove: number): Point | undefined {
  const { bounds, heart } = surveyOf(polygon);
  const spareX = bounds.maxX - bounds.minX - size.width;
  const spareY = bounds.maxY - bounds.minY - size.height;
  if (spareX <= 0 || spareY <= 0) return undefined;
  const stepX = Math.max(finestMove, spareX / (2 * MOVES.across + 1));
  const stepY = Math.max(finestMove, spareY / (2 * MOVES.down + 1));
  const onGrid = OFFSETS.map(({ x, y }) => ({ x: heart.x + x * stepX, y: heart.y + y * stepY }));
  // A gap between two markers may be too narrow for the grid to hit.
  const snug = obstacles.boxes.map(({ maxY }) => ({ x: heart.x, y: maxY + size.height * 0.501 }));
  for (const spot of [...onGrid, ...snug]) {
    const box = boxAround(spot, size);
    if (box.minX < bounds.minX || box.maxX > bounds.maxX || box.minY < bounds.minY || box.maxY > bounds.maxY) continue;
    if (obstacles.boxes.some((other) => boxesMeet(box, other))) continue;
    if (ringCrosses(polygon, box) || !containsPoint(polygon, spot)) continue;
    if (!obstacles.rings.some((ring) => ringCrosses(ring, box) || containsPoint(ring, spot))) return spot;
  }
  return undefined;
}

/** The fullest wording that fits inside the area, as near to its middle as the obstacles allow. */
export function placeLabel(area: Area, wordings: Iterable<Wording>, obstacles: Obstacles, scale: number): Label | null {
  for (const wording of wordings) {
    const size = { width: (wording.width + PADDING.width) / scale, height: (wording.height + PADDING.height) / scale };
    const spot = clearSpot(area.polygon, size, obstacles, FINEST_MOVE / scale);
    if (spot) return { ...spot, ...wording, area };
  }
  return null;
}
