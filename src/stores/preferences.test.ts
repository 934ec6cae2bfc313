import { randomUUID } from 'node:crypto';

import { createEmitter } from '@/lib/emitter';
import { createMemoryStorage } from '@/lib/storage';
import { secretsIn } from '@/services/secret-store';

import { demo } from '../../demo';
import { createHomes } from './homes';
import { createPreferences } from './preferences';

function createFixture() {
  const services = {
    demo,
    drivers: [],
    newId: randomUUID,
    openStorage: () => createMemoryStorage(),
    secrets: secretsIn(createMemoryStorage()),
    activity: createEmitter(),
    systemLanguages: () => ['nl', 'fr'],
  };
  const homes = createHomes(services, {
    ...createEmitter(),
    isAwake: () => false,
    onSuspend: createEmitter().subscribe,
  });
  const writeSetting = (homeName, id, value) =>
    homes.state.getState()[homeName].records.apply([{ type: 'setting', id, fields: { value } }]);
  return { homes, writeSetting, preferences: createPreferences(homes, services) };
}

beforeEach(() => jest.useFakeTimers());

test('the defaults are the first supported system language and the system appearance', () => {
  expect(createFixture().preferences.getState()).toEqual({ language: 'fr', appearance: 'system' });
});

test('a demo setting overrides only the owner setting with the same name', async () => {
  const { homes, writeSetting, preferences } = createFixture();
  writeSetting('owner', 'language', 'it');
  writeSetting('owner', 'appearance', 'dark');
  await homes.enterDemo('it');
  writeSetting('demo', 'appearance', 'system');
  expect(preferences.getState()).toEqual({ language: 'it', appearance: 'system' });
});

test('leaving the demo restores the owner settings, including one that changed meanwhile', async () => {
  const { homes, writeSetting, preferences } = createFixture();
  await homes.enterDemo('fr');
  writeSetting('demo', 'language', 'de');
  writeSetting('demo', 'appearance', 'dark');
  writeSetting('owner', 'language', 'es');
  homes.leaveDemo();
  expect(preferences.getState()).toEqual({ language: 'es', appearance: 'system' });
});
