import { containsPoint } from '@/domain/geometry';
import { layoutScale } from '@/domain/plan/camera';
import { TYPE } from '@/domain/plan/labels';
import { layOut } from '@/domain/plan/layout';
import { MARKER_RADIUS, mergeMarkers, occupanciesOf } from '@/domain/plan/markers';

const VALUES = { thermostat: '21°', shutter: '60%', energyMonitor: '12,842 W', plug: 'Hors ligne', sensor: '26°' };

/** A floor as it shows at this many points a metre, with values on most kinds and a climate line in each room. */
export function laidOut(scene, cameraScale) {
  const scale = layoutScale(cameraScale, 1);
  const markers = mergeMarkers(occupanciesOf(scene), scale);
  const values = markers.map(({ members }) => (members.length === 1 ? (VALUES[members[0].kind] ?? null) : null));
  const areas = [...scene.rooms, ...scene.zones];
  const details = areas.map(() => '21.5° · 46%');
  const measure = (text, style) => text.length * TYPE[style].size * 0.58;
  return { markers, ...layOut({ scene, scale, markers, values, areas, details, measure }) };
}

/** Compares every pair in screen points, with no index and none of the layout's own boxes. */
export function faultsAt(scene, scale) {
  const { markers, tags, labels } = laidOut(scene, scale);
  const shape = (name, owner, { x, y }, offset, width, height, radius = 0) => ({
    name,
    owner,
    x: x * scale + offset.x,
    y: y * scale + offset.y,
    width,
    height,
    radius,
  });
  const centred = { x: 0, y: 0 };
  const shapes = [
    ...markers.map((marker) => shape(marker.members[0].name, marker, marker, centred, 0, 0, MARKER_RADIUS)),
    ...tags.map(({ text, marker, offset, width, height }) => shape(text, marker, marker, offset, width, height)),
    ...labels.map((label) => shape(label.area.name, label, label, centred, label.width, label.height)),
  ];
  const overlap = (a, b) => {
    const across = Math.abs(a.x - b.x) - (a.width + b.width) / 2;
    const down = Math.abs(a.y - b.y) - (a.height + b.height) / 2;
    return (across < 0 && down < 0) || Math.hypot(Math.max(across, 0), Math.max(down, 0)) < a.radius + b.radius;
  };
  const isInside = ({ x, y, width, height, area }) =>
    [-0.5, 0.5].every((right) =>
      [-0.5, 0.5].every((down) =>
        containsPoint(area.polygon, { x: x + (right * width) / scale, y: y + (down * height) / scale }),
      ),
    );
  const marked = markers.flatMap(({ members }) => members);
  return [
    ...shapes.flatMap((a, at) =>
      shapes.slice(at + 1).flatMap((b) => (a.owner !== b.owner && overlap(a, b) ? `${a.name} overlaps ${b.name}` : [])),
    ),
    ...labels.filter((label) => !isInside(label)).map(({ area }) => `${area.name} sticks out`),
    ...scene.devices
      .filter((device) => marked.filter((each) => each === device).length !== 1)
      .map(({ name }) => `${name} is not in exactly one marker`),
  ];
}
