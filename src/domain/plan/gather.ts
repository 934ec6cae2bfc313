import type { Point } from '@domaplan/records';

export type Gathering<T> = Point & { members: T[] };

/** More cells than a row can hold at any zoom, so that a column and a row make one number. */
const ROW = 2 ** 22;
const NEIGHBOURS = [0, -1, 1, -ROW, ROW, -ROW - 1, -ROW + 1, ROW - 1, ROW + 1];

function join<T>(a: Gathering<T>, b: Gathering<T>): Gathering<T> {
  const [large, small] = a.members.length >= b.members.length ? [a, b] : [b, a];
  const pull = small.members.length / (large.members.length + small.members.length);
  large.x += (small.x - large.x) * pull;
  large.y += (small.y - large.y) * pull;
  large.members.push(...small.members);
  return large;
}

/**
 * Joins whatever is nearer than `spacing`, at the common centre, until nothing is. It takes over the gatherings it is
 * given. A grid of cells as wide as the spacing finds neighbours in constant time.
 */
export function gather<T>(loose: Iterable<Gathering<T>>, spacing: number): Gathering<T>[] {
  const cells = new Map<number, Gathering<T>[]>();
  const cellOf = ({ x, y }: Point): number => Math.floor(x / spacing) + Math.floor(y / spacing) * ROW;

  function takeNeighbour(of: Point): Gathering<T> | undefined {
    const home = cellOf(of);
    const isNear = ({ x, y }: Point): boolean => (x - of.x) ** 2 + (y - of.y) ** 2 < spacing ** 2;
    for (const offset of NEIGHBOURS) {
      const cell = cells.get(home + offset);
      const at = cell?.findIndex(isNear) ?? -1;
      if (at >= 0) return cell?.splice(at, 1)[0];
    }
    return undefined;
  }

  for (let gathering of loose) {
    for (let near = takeNeighbour(gathering); near; near = takeNeighbour(gathering)) gathering = join(near, gathering);
    const home = cellOf(gathering);
    const cell = cells.get(home);
    if (cell) cell.push(gathering);
    else cells.set(home, [gathering]);
  }
  return [...cells.values()].flat();
}
