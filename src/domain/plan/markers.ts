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
/** A room's count marker is at least this far above the room's centre, in screen points. */
const MIN_LIFT = 9;
/** From a marker's centre to the wall below it: the marker's radius and one padded line of text. */
const LABEL_CLEARANCE = MARKER_RADIUS + 17;

export function occupanciesOf({ rooms, zones, devices }: PlanScene): Occupancy[] {
  const byArea = new Map([...rooms, ...zones].map((area): [string, Occupancy] => [area.id, { area, devices: [] }]));
  const elsewhere: Occupancy = { area: undefined, devices: [] };
  for (const device of devices) (byArea.get(device.roomId ?? device.zoneId ?? '') ?? elsewhere).devices.push(device);
  return [...byArea.values(), elsewhere];
}

export function markerOf(device: PlacedDevice): Marker {
  return { x: device.position.x, y: device.position.y, members: [device] };
}

/** Returns the upward offset, in screen points, that leaves space for the name below a room's count marker. */
function computeLift(roomHeight: number): number {
  const lift = Math.max(MIN_LIFT, LABEL_CLEARANCE - roomHeight / 2);
  const maxLift = roomHeight / 2 - MARKER_RADIUS / 2;
  return lift <= maxLift ? lift : 0;
}

function mergeWithin({ area, devices }: Occupancy, scale: number): Marker[] {
  if (devices.length < 2) return devices.map(markerOf);
  const markers = gather(devices.map(markerOf), SPACING / scale);
  if (!area || markers.length === devices.length) return markers;
  const { squareMetres, heart, bounds } = surveyOf(area.polygon);
  if (squareMetres * scale ** 2 >= markers.length * ELBOW_ROOM + devices.length * SPACING ** 2 * 0.5) return markers;
  const lift = computeLift((bounds.maxY - bounds.minY) * scale) / scale;
  return [{ x: heart.x, y: heart.y - lift, members: [...devices] }];
}

/** Markers merge inside their own room first, a crowded room into one, and only then across walls. */
export function mergeMarkers(occupancies: readonly Occupancy[], scale: number): Marker[] {
  return gather(
    occupancies.flatMap((occupancy) => mergeWithin(occupancy, scale)),
    SPACING / scale,
  );
}
