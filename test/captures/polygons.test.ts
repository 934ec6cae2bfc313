import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { polygonProblem } from '@/domain/geometry';

import { ring } from '../plan/homes';

const file = path.join(process.env.CAPTURES_DIR, 'plans/polygons.json');
const rings = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];

test(`each of ${rings.length} rings is found valid or not, as its source says`, { skip: rings.length === 0 }, () => {
  const wrong = rings.filter(({ points, valid }) => (polygonProblem(ring(...points)) === null) !== valid);
  assert.deepEqual(wrong, []);
});
