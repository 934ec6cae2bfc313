import { shallow } from 'zustand/vanilla/shallow';

import { climateOf, measuresRoom } from '@/components/devices/climate';
import { describeDevice, type DeviceDescription, kindOf } from '@/components/devices/kinds';
import { type DeviceLook, isActive, lookOf } from '@/domain/devices/condition';
import { boxesMeet, boxHolds } from '@/domain/plan/boxes';
import type { Frame } from '@/domain/plan/frame';
import type { MeasureText } from '@/domain/plan/labels';
import { layOut, type PlanLayout } from '@/domain/plan/layout';
import { type Marker, markerOf, mergeMarkers } from '@/domain/plan/markers';
import type { Area, PlacedDevice } from '@/domain/plan/scene';
import { surveyOf } from '@/domain/plan/survey';

import { currentFormat } from '../controls/words';
import { type PlanSource, type Reader, readerByGroup } from './reader';

/** How a marker is drawn. A merged one has its count in place of an icon. */
export type Face = Pick<DeviceDescription, 'look' | 'active' | 'tint' | 'badge'> & { icon: string | null };

/** All that keeps its size on the screen. `faces` goes with `markers`, which are those of `everyMarker` near the view. */
export type Marks = PlanLayout & { everyMarker: Marker[]; markers: Marker[]; faces: readonly Face[] };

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

function sizeOf(area: Area, drafting: boolean): string | null {
  if ('type' in area && !drafting) return null;
  return currentFormat().measure(surveyOf(area.polygon).squareMetres, 'm²', 0, drafting ? 1 : 0);
}

function markersOf({ occupancies, drafting, onlyKind }: PlanSource, scale: number): Marker[] {
  if (drafting) return occupancies.flatMap(({ devices }) => devices.map(markerOf));
  if (onlyKind === undefined) return mergeMarkers(occupancies, scale);
  const ofKind = occupancies.map(({ area, devices }) => ({
    area,
    devices: devices.filter(({ kind }) => kind === onlyKind),
  }));
  return mergeMarkers(ofKind, scale);
}

/** The marks of one frame. Markers merge once, and words are laid out again only when they change. */
export function marksReader(source: PlanSource, { scale, window }: Frame, measure: MeasureText): Reader<Marks> {
  const { scene, occupancies, liveOf, drafting } = source;
  const everyMarker = markersOf(source, scale);
  const markers = everyMarker.filter((marker) => boxHolds(window, marker));
  const named = occupancies.flatMap(({ area, devices }) =>
    area && !(scene.isAloft && 'type' in area) && boxesMeet(window, surveyOf(area.polygon).bounds)
      ? { area, sensors: drafting || 'type' in area ? [] : devices.filter(measuresRoom) }
      : [],
  );
  const areas = named.map(({ area }) => area);
  const readFaces = readerByGroup(
    markers,
    ({ members }) => members,
    (marker) => faceOf(marker, liveOf),
  );
  const readDetails = readerByGroup(
    named,
    ({ sensors }) => sensors,
    ({ area, sensors }) => climateOf(sensors, liveOf) ?? sizeOf(area, drafting),
  );

  let last: { marks: Marks; values: (string | null)[]; details: readonly (string | null)[] } | undefined;
  return (changedIds) => {
    const faces = readFaces(changedIds);
    const details = readDetails(changedIds);
    if (last?.details === details && last.marks.faces === faces) return last.marks;
    const values = faces.map(({ badge }) => (drafting ? null : badge));
    const { tags, labels } =
      last?.details === details && shallow(last.values, values)
        ? last.marks
        : layOut({ scene, scale, markers, values, areas, details, measure });
    last = { values, details, marks: { everyMarker, markers, faces, tags, labels } };
    return last.marks;
  };
}
