import { type Floor, LIMITS } from '@domaplan/records';

/** The free level next above (1) or below (-1) the ground. Null when there is none within the limits. */
export function nextLevel(floors: readonly Floor[], direction: 1 | -1): number | null {
  let level = Math.min(0, direction);
  while (floors.some((floor) => floor.level === level)) level += direction;
  return level < LIMITS.lowestLevel || level > LIMITS.highestLevel ? null : level;
}

export function levelProblem(level: number | null, others: readonly Floor[]): 'levelRange' | 'levelTaken' | null {
  const isWhole = level !== null && Number.isInteger(level);
  if (!isWhole || level < LIMITS.lowestLevel || level > LIMITS.highestLevel) return 'levelRange';
  return others.some((floor) => floor.level === level) ? 'levelTaken' : null;
}
