import { houseBounds, type PlanScene, propertyBounds } from './scene';

export type Viewpoint = 'house' | 'property';

/** A house that spans less of its land than this is too small to read, with all the land on a phone. */
const READABLE_SHARE = 0.5;
/** With more devices than this in a room, the whole property shows only counts. */
const BUSY_ROOM = 4;

/** How much of the property's width or depth the house spans, whichever is more. */
export function houseShare(scene: PlanScene): number {
  const house = houseBounds(scene);
  const all = propertyBounds(scene);
  return Math.max((house.maxX - house.minX) / (all.maxX - all.minX), (house.maxY - house.minY) / (all.maxY - all.minY));
}

export function usefulViewpoint(scene: PlanScene): Viewpoint {
  if (scene.isAloft) return 'house';
  if (scene.rooms.length === 0) return 'property';
  const indoors = scene.devices.filter(({ roomId }) => roomId !== null);
  return houseShare(scene) < READABLE_SHARE || indoors.length > BUSY_ROOM * scene.rooms.length ? 'house' : 'property';
}
