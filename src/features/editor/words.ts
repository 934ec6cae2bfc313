import { LIMITS, type Point } from '@domaplan/records';

import { currentFormat } from '@/components/controls/words';
import { isClosed, type ShapeKind, type ShapeRef, wallsOf } from '@/domain/editor/shapes';
import type { Fault } from '@/domain/editor/state';
import { distance, polygonArea } from '@/domain/geometry';
import type { HomeView } from '@/domain/records/home-view';
import { parseDecimal } from '@/domain/text';
import { i18n } from '@/lib/i18n';

export function shapeName(view: HomeView, { kind, id }: ShapeRef): string {
  return (view.areaById.get(id) ?? view.deviceById.get(id))?.name ?? i18n.t(`editor.shapes.${kind}`);
}

export function metres(length: number): string {
  const isOnGrid = Math.round(length * 100) % 50 === 0;
  return currentFormat().measure(length, 'm', isOnGrid ? 1 : 2);
}

/** The area of a ring or the length of a fence. Null until there is one. */
export function sizeOf(kind: ShapeKind, points: readonly Point[]): string | null {
  const length = wallsOf({ kind, points }).reduce((sum, { from, to }) => sum + distance(from, to), 0);
  if (!isClosed(kind)) return length > 0 ? metres(length) : null;
  const area = polygonArea(points);
  return area > 0 ? currentFormat().measure(area, 'm²', 0, 1) : null;
}

export function faultMessage({ kind, shape }: Fault): string {
  if (kind !== 'tooFewPoints') return i18n.t(`editor.faults.${kind}`);
  return i18n.t(`editor.tooFew.${shape === 'room' || shape === 'zone' || shape === 'fence' ? shape : 'outline'}`);
}

/** A length as a field shows it: without the grouping of thousands, which could not be read back. */
export function lengthText(length: number): string {
  const decimalSign = currentFormat().number(0.5, 1).charAt(1);
  return String(Number(length.toFixed(2))).replace('.', decimalSign);
}

export function readLength(typed: string, least: number): { length: number; error?: string } {
  const length = parseDecimal(typed, 'm') ?? 0;
  if (length >= least && length <= LIMITS.coordinateMetres) return { length };
  const { number } = currentFormat();
  return {
    length,
    error: i18n.t('editor.lengthRange', { min: number(least, 0, 2), max: number(LIMITS.coordinateMetres) }),
  };
}

export function floorName(level: number): string {
  if (level === 0) return i18n.t('editor.floors.ground');
  if (Math.abs(level) === 1) return i18n.t(level > 0 ? 'editor.floors.upstairs' : 'editor.floors.basement');
  return i18n.t(level > 0 ? 'editor.floors.above' : 'editor.floors.below', { level: Math.abs(level) });
}

/** The name, with the first number that sets it apart from the others. */
export function unusedName(name: string, others: readonly { name: string }[]): string {
  const taken = new Set(others.map((other) => other.name));
  let unused = name;
  for (let count = 2; taken.has(unused); count++) unused = `${name} ${count}`;
  return unused;
}
