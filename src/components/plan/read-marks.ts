import { shallow } from 'zustand/vanilla/shallow';

import { climateOf } from '@/components/devices/climate';
import { describeDevice, type DeviceDescription, kindOf } from '@/components/devices/kinds';
import { type DeviceLook, isActive, lookOf } from '@/domain/devices/condition';
import type { LiveDevice } from '@/domain/devices/live-device';
import { boxesMeet, boxHolds } from '@/domain/plan/boxes';
import type { Frame } from '@/domain/plan/frame';
import type { MeasureText } from '@/domain/plan/labels';
import { layOut, type PlanLayout } from '@/domain/plan/layout';
import { type Marker, markerOf, mergeMarkers, type Occupancy } from '@/domain/plan/markers';
import type { Area, PlacedDevice, PlanScene } from '@/domain/plan/scene';
import { surveyOf } from '@/domain/plan/survey';

import { currentFormat } from '../controls/words';

/** How a marker is drawn. A merged one has its count in place of an icon. */
export type Face = Pick<DeviceDescription, 'look' | 'active' | 'tint' | 'badge'> & { icon: string | null };

/** All that keeps its size on the screen. `faces` goes with `markers`, which are those of `everyMarker` near the view. */
export type Marks = PlanLayout & { everyMarker: Marker[]; markers: Marker[]; faces: Face[] };

export type PlanSource = {
  scene: PlanScene;
  occupancies: readonly Occupancy[];
  liveOf: (deviceId: string) => LiveDevice;
  drafting: boolean;
  /** Which devices get a marker, if not all. */
  isMarked?: (device: PlacedDevice) => boolean;
};

const URGENCY: Record<DeviceLook, number> = { alarm: 5, pending: 4, offline: 3, active: 2, unlinked: 1, idle: 0 };

/** A merged marker shows its most urgent member. Among equals that is a lamp, which is what people look for first. */
export function faceOf({ members }: Marker, liveOf: PlanSource['liveOf']): Face {
  const rankOf = (device: PlacedDevice): number =>
    2 * URGENCY[lookOf(device, liveOf(device.id))] + Number(device.kind === 'light');
  const { device } = members
    .map((member) => ({ device: member, rank: rankOf(member) }))
    .reduce((first, other) => (other.rank > first.rank ? other : first));
  const live = liveOf(device.id);
  if (members.length === 1) return describeDevice(device, live);
  const look = lookOf(device, live);
  return {
    look,
    active: live.status === 'online' && isActive(live.values),
    tint: kindOf(device).tint,
    icon: null,
    badge: look === 'alarm' ? describeDevice(device, live).badge : null,
  };
}

function isSameFace(a: Face, b: Face | undefined): boolean {
  return a.look === b?.look && a.active === b.active && a.tint === b.tint && a.icon === b.icon;
}

/** Reads the marks of one frame again and again. It lays out only when words change, and repeats what has not changed. */
export function marksReader(source: PlanSource, { scale, window }: Frame, measure: MeasureText): () => Marks {
  const { scene, occupancies, liveOf, drafting, isMarked } = source;
  const marked = isMarked
    ? occupancies.map(({ area, devices }) => ({ area, devices: devices.filter(isMarked) }))
    : occupancies;
  const everyMarker = drafting ? marked.flatMap(({ devices }) => devices.map(markerOf)) : mergeMarkers(marked, scale);
  const markers = everyMarker.filter((marker) => boxHolds(window, marker));
  const named = occupancies.flatMap(({ area, devices }) =>
    area && !(scene.isAloft && 'type' in area) && boxesMeet(window, surveyOf(area.polygon).bounds)
      ? { area, devices, size: sizeOf(area) }
      : [],
  );
  const areas = named.map(({ area }) => area);

  function sizeOf(area: Area): string | null {
    if ('type' in area && !drafting) return null;
    return currentFormat().measure(surveyOf(area.polygon).squareMetres, 'm²', 0, drafting ? 1 : 0);
  }

  let last: { marks: Marks; words: (string | null)[] } | undefined;
  return () => {
    const faces = markers.map((marker) => faceOf(marker, liveOf));
    const values = faces.map(({ badge }) => (drafting ? null : badge));
    const details = named.map(({ devices, size }) => (drafting || !size ? size : (climateOf(devices, liveOf) ?? size)));
    const words = [...values, ...details];
    const kept = last && shallow(last.words, words) ? last.marks : undefined;
    if (kept && faces.every((face, at) => isSameFace(face, kept.faces[at]))) return kept;
    const { tags, labels } = kept ?? layOut({ scene, scale, markers, values, areas, details, measure });
    last = { words, marks: { everyMarker, markers, faces, tags, labels } };
    return last.marks;
  };
}
