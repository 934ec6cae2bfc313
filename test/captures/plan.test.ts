import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { polygonArea } from '@/domain/geometry';
import { sceneOf } from '@/domain/plan/scene';

import { faultsAt, laidOut } from '../plan/collisions';
import { homeView, surveyedHome } from '../plan/homes';

const folder = path.join(process.env.CAPTURES_DIR, 'plans');
const files = existsSync(folder) ? readdirSync(folder).filter((file) => file.endsWith('.json')) : [];

for (const file of files) {
  const plan = JSON.parse(readFileSync(path.join(folder, file), 'utf8'));
  if (!plan.floors) continue;
  const view = homeView(surveyedHome(plan, 70));
  const scenes = view.floors.map(({ id }) => sceneOf(view, id));

  test(`${file} with 70 devices has no overlap at any zoom`, () => {
    assert.equal(scenes.flatMap(({ devices }) => devices).length, 70);
    for (const scene of scenes) {
      for (let scale = 1; scale < 400; scale *= 1.03) assert.deepEqual(faultsAt(scene, scale), [], `at ${scale} pt/m`);
    }
  });

  test(`${file} names every room over 6 m² from close by`, () => {
    for (const scene of scenes) {
      const named = laidOut(scene, 100).labels.map(({ area }) => area);
      const nameless = scene.rooms.filter((room) => polygonArea(room.polygon) > 6 && !named.includes(room));
      assert.deepEqual(nameless, []);
    }
  });
}
