import { gather, type Gathering } from './gather';
import type { Area, PlacedDevice, PlanScene } from './scene';
import { surveyOf } from './survey';

/** One device, or several that would collide. Its place is in metres, and its size in screen points. */
export type Marker = Gathering<PlacedDevice>;

/** The devices of one room or zone, or those that are in none. */
export type Occupancy = { area: Area | undefined; devices: PlacedDevice[] };

export const MARKER_RADIUS = 16;

const SPACING = 2 * MARKER_RADIUS + 1;
/** A room with less space than this for each marker has none left for its name. */
const ELBOW_ROOM = 46 * 46;
/** A room's only marker sits this far above its middle, and its name below. */
const LIFT = 9;

export function occupanciesOf({ rooms, zones, devices }: PlanScene): Occupancy[] {
  const byArea = new Map([...rooms, ...zones].map((area): [string, Occupancy] => [area.id, { area, devices: [] }]));
  const elsewhere: Occupancy = { area: undefined, devices: [] };
  for (const device of devices) (byArea.get(device.roomId ?? device.zoneId ?? '') ?? elsewhere).devices.push(device);
  return [...byArea.values(), elsewhere];
}

export function markerOf(device: PlacedDevice): Marker {
  return { x: device.position.x, y: device.position.y, members: [device] };
}

function mergeWithin({ area, devices }: Occupancy, scale: number): Marker[] {
  if (devices.length < 2) return devices.map(markerOf);
  const markers = gather(devices.map(markerOf), SPACING / scale);
  if (!area || markers.length === devices.length) return markers;
  const { squareMetres, heart, bounds } = surveyOf(area.polygon);
  if (squareMetres * scale ** 2 >= markers.length * ELBOW_ROOM + devices.length * SPACING ** 2 * 0.5) return markers;
  const lift = Math.min(LIFT / scale, (bounds.maxY - bounds.minY) / 6);
  return [{ x: heart.x, y: heart.y - lift, members: [...devices] }];
}

/** Markers merge inside their own room first, a crowded room into one, and only then across walls. */
export function mergeMarkers(occupancies: readonly Occupancy[], scale: number): Marker[] {
  return gather(
    occupancies.flatMap((occupancy) => mergeWithin(occupancy, scale)),
    SPACING / scale,
  );
}
