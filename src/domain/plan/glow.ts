import type { Point } from '@domaplan/records';

import type { DeviceValues } from '@/domain/devices/capabilities';
import { lampColor } from '@/domain/devices/hue';

import { clamp } from './camera';
import { gather, type Gathering } from './gather';

export type Lamp = { id: string; position: Point };

/** A radial gradient on the floor: `radius` in metres, and `strength` from 0 to 1. */
export type Glow = Point & { color: string; radius: number; strength: number };

/** Takes the values of the lit lamps, by lamp id. */
export type ComputeGlows = (litValues: ReadonlyMap<string, DeviceValues>) => Glow[];

/** Above this count, lamps share glows: each one costs the GPU a fill of most of the room. */
const MAX_SEPARATE_GLOWS = 3;
/** Merge distances as fractions of the glow radius, tried in order until few enough clusters remain. */
const MERGE_FRACTIONS = [0.25, 0.5, 0.75];

function getLevel({ brightness = 100 }: DeviceValues): number {
  return brightness / 100;
}

function createCluster(lamp: Lamp): Gathering<Lamp> {
  return { x: lamp.position.x, y: lamp.position.y, members: [lamp] };
}

function clusterLamps(lamps: readonly Lamp[], maxRadius: number): Gathering<Lamp>[] {
  let clusters = lamps.map(createCluster);
  for (const fraction of MERGE_FRACTIONS) {
    if (clusters.length > MAX_SEPARATE_GLOWS) clusters = gather(clusters, maxRadius * fraction);
  }
  return clusters;
}

/**
 * Prepares the glows of one room. Clusters depend on lamp positions and not on state, so switching one lamp of a lit
 * cluster moves no glow and needs no redraw.
 */
export function prepareGlows(lamps: readonly Lamp[], squareMetres: number): ComputeGlows {
  const maxRadius = clamp(Math.sqrt(squareMetres) * 0.9, 2.2, 6);
  const clusters = clusterLamps(lamps, maxRadius);

  return (litValues) => {
    const isLit = ({ id }: Lamp): boolean => litValues.has(id);
    const litLamps = lamps.filter(isLit);
    const litClusters =
      litLamps.length <= MAX_SEPARATE_GLOWS
        ? litLamps.map(createCluster)
        : clusters.filter(({ members }) => members.some(isLit));
    const overlapFactor = Math.min(litClusters.length, MAX_SEPARATE_GLOWS) ** -0.35;

    return litClusters.map((cluster) => {
      const litMembers = cluster.members.filter(isLit);
      const [firstLit, secondLit] = litMembers;
      const { x, y } = firstLit && !secondLit ? firstLit.position : cluster;
      const brightest = litMembers
        .flatMap(({ id }) => litValues.get(id) ?? [])
        .reduce((best, values) => (getLevel(values) > getLevel(best) ? values : best));
      const level = getLevel(brightest);
      return {
        x,
        y,
        color: lampColor(brightest),
        radius: maxRadius * (0.65 + 0.35 * level),
        strength: (0.3 + 0.7 * level) * overlapFactor,
      };
    });
  };
}
