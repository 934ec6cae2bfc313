import { UNLINKED_DEVICE } from '@/domain/devices/live-device';
import { markerOf } from '@/domain/plan/markers';

import { computeTargets } from './compute-targets';

const SCREEN = { width: 400, height: 800 };
const CAMERA = { x: 0, y: 0, scale: 100 };
const LIT = { ...UNLINKED_DEVICE, status: 'online', values: { on: true } };
const UNLIT = { ...LIT, values: { on: false } };

function createMarker(name, x, y) {
  return markerOf({ id: name, name, kind: 'light', capabilities: ['on'], traits: {}, position: { x, y } });
}

function createMarks(markers) {
  return { everyMarker: markers, markers, faces: markers.map(() => ({})), tags: [], labels: [] };
}

function getTargetKeys(markers, camera = CAMERA) {
  return computeTargets(createMarks(markers), camera, SCREEN, { get: () => LIT }).map(({ key }) => key);
}

/** One marker a metre, of which the first three are on screen. */
const ROW = Array.from({ length: 60 }, (_, index) => createMarker(`lamp-${index + 1}`, index + 1, 1));

test('targets are ordered by row, and then from left to right', () => {
  const markers = [createMarker('bottom', 1, 5), createMarker('right', 3, 1.2), createMarker('left', 1, 1.8)];
  expect(getTargetKeys(markers)).toEqual(['left', 'right', 'bottom']);
});

test('only the 24 nearest off-screen markers get a target', () => {
  expect(getTargetKeys(ROW).at(-1)).toBe('lamp-27');
});

test('panning to the last target makes the next markers reachable', () => {
  expect(getTargetKeys(ROW, { ...CAMERA, x: -2400 })).toContain('lamp-28');
});

test('a label is recomputed when the face of its marker changes', () => {
  const markers = [createMarker('Desk', 1, 1)];
  const getLabel = (live) => computeTargets(createMarks(markers), CAMERA, SCREEN, { get: () => live })[0].label;
  expect([getLabel(LIT), getLabel(UNLIT)]).toEqual(['Desk, On', 'Desk, Off']);
});
