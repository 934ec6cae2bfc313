import { type Floor, LIMITS } from '@domaplan/records';

import type { Workbench } from './workbench';

/** 1 is up from the ground, and -1 down. */
export type Direction = 1 | -1;

export type FloorEdits = {
  add: (level: number, name: string) => void;
  change: (floor: Floor, to: { name: string; level: number; hasOutline: boolean }) => boolean;
  remove: (floor: Floor) => void;
};

/** The first free level in that direction. Null when there is none within the limits. */
export function nextLevel(floors: readonly Floor[], direction: Direction): number | null {
  let level = Math.min(0, direction);
  while (floors.some((floor) => floor.level === level)) level += direction;
  return level < LIMITS.lowestLevel || level > LIMITS.highestLevel ? null : level;
}

export function floorEdits(bench: Workbench, showFloor: (floorId: string) => void): FloorEdits {
  const { view, commit } = bench;
  return {
    add: (level, name) => {
      const id = bench.newId();
      const fields = { propertyId: view().property?.id, name, level, outline: null };
      if (commit([{ type: 'floor', id, fields }])) showFloor(id);
    },
    change: (floor, { name, level, hasOutline }) => {
      const { id } = floor;
      const gainsOutline = hasOutline && !floor.outline;
      const fields = {
        ...(name !== floor.name && { name }),
        ...(level !== floor.level && { level }),
        ...(gainsOutline && { outline: view().property?.houseOutline }),
        ...(!hasOutline && floor.outline && { outline: null }),
      };
      if (!commit([{ type: 'floor', id, fields }])) return false;
      if (gainsOutline)
        bench.state.setState({ floorId: id, tool: bench.restingTool, selected: { kind: 'outline', id } });
      return true;
    },
    remove: ({ id }) => void commit([{ type: 'floor', id, fields: null }]),
  };
}
