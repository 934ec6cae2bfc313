import type { Device, Point } from '@domaplan/records';

import type { Marker } from '@/domain/plan/markers';
import type { Area } from '@/domain/plan/scene';
import { areaOf, type HomeView } from '@/domain/records/home-view';

/** What the owner has picked on the plan: a device, a room or zone, or the devices of a merged marker. */
export type Selection =
  { type: 'device' | 'area'; id: string } | { type: 'group'; id?: undefined; deviceIds: string[] };

export function selectionOf({ members }: Marker): Selection {
  const [first, second] = members;
  return first && !second
    ? { type: 'device', id: first.id }
    : { type: 'group', deviceIds: members.map(({ id }) => id) };
}

export function devicesOf(view: HomeView, selection: Selection): Device[] {
  if (selection.type === 'area') return view.devices.filter((device) => areaOf(view, device)?.id === selection.id);
  return (selection.type === 'group' ? selection.deviceIds : [selection.id]).flatMap(
    (id) => view.deviceById.get(id) ?? [],
  );
}

/** The room or zone that holds all of the selection, if one does. */
export function areaAround(view: HomeView, selection: Selection): Area | null {
  if (selection.type === 'area') return view.areaById.get(selection.id) ?? null;
  const [area = null, ...others] = new Set(devicesOf(view, selection).map((device) => areaOf(view, device)));
  return others.length === 0 ? area : null;
}

export function pointsOf(view: HomeView, selection: Selection): Point[] {
  if (selection.type === 'area') return view.areaById.get(selection.id)?.polygon ?? [];
  return devicesOf(view, selection).flatMap(({ position }) => position ?? []);
}

/** False once it has been deleted, on this phone or another. */
export function stillExists(view: HomeView, selection: Selection): boolean {
  return selection.type === 'area' ? view.areaById.has(selection.id) : devicesOf(view, selection).length > 0;
}
