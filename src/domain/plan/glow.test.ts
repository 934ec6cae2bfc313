import { prepareGlows } from './glow';

const ROOM_SQUARE_METRES = 20;
const SPOTLIGHTS = [1, 1.2, 1.4, 1.6, 1.8].map((x, index) => ({ id: `spot-${index}`, position: { x, y: 1 } }));
const FLOOR_LAMPS = [3.6, 4].map((x, index) => ({ id: `floor-${index}`, position: { x, y: 4.5 } }));

const computeGlows = prepareGlows([...SPOTLIGHTS, ...FLOOR_LAMPS], ROOM_SQUARE_METRES);

function computeGlowsFor(litLamps, values = {}) {
  return computeGlows(new Map(litLamps.map(({ id }) => [id, values])));
}

test('a room with no lit lamp has no glow', () => {
  expect(computeGlowsFor([])).toEqual([]);
});

test('a glow has the color of its lamp', () => {
  expect(computeGlowsFor([SPOTLIGHTS[0]], { color: '#3366ff' })).toMatchObject([{ color: '#3366ff' }]);
});

test('radius and strength increase with brightness', () => {
  const [dim] = computeGlowsFor([SPOTLIGHTS[0]], { brightness: 20 });
  const [bright] = computeGlowsFor([SPOTLIGHTS[0]], { brightness: 90 });
  expect(bright.strength).toBeGreaterThan(dim.strength);
  expect(bright.radius).toBeGreaterThan(dim.radius);
});

test('up to three lit lamps each glow at their own position', () => {
  const litLamps = SPOTLIGHTS.slice(0, 3);
  expect(computeGlowsFor(litLamps)).toMatchObject(litLamps.map(({ position }) => position));
});

test('more lit lamps share one glow at the centre of their cluster', () => {
  expect(computeGlowsFor(SPOTLIGHTS)).toMatchObject([{ x: expect.closeTo(1.4), y: 1 }]);
});

test('switching off one lamp of a lit cluster leaves its glow unchanged', () => {
  expect(computeGlowsFor(SPOTLIGHTS.slice(1))).toEqual(computeGlowsFor(SPOTLIGHTS));
});

test('the only lit lamp of a cluster glows at its own position', () => {
  const glows = computeGlowsFor([...SPOTLIGHTS, FLOOR_LAMPS[1]]);
  expect(glows).toContainEqual(expect.objectContaining(FLOOR_LAMPS[1].position));
});

test('a shared glow takes the color of its brightest lamp', () => {
  const litValues = new Map(SPOTLIGHTS.map(({ id }) => [id, { brightness: 30, color: '#ff0000' }]));
  litValues.set(SPOTLIGHTS[3].id, { brightness: 80, color: '#00ff00' });
  expect(computeGlows(litValues)).toMatchObject([{ color: '#00ff00' }]);
});
