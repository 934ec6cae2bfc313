import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/lib/emitter';
import { createMemoryStorage } from '@/lib/storage';
import { secretsIn } from '@/services/secret-store';
import { createAutomation } from '@/stores/automation/automation';
import { createWakefulness } from '@/stores/devices/wakefulness';
import { createHome } from '@/stores/home';

import { villaModelOf } from '../../demo/network';
import { createSimulation } from '../../demo/simulation';
import { VILLA_ID, villaRecords } from '../../demo/villa';

/** The villa's devices, which several phones can share. One whose handle is in `dead` never answers. */
export function sharedHouse() {
  const simulation = createSimulation(villaModelOf);
  const house = { change: simulation.change, sent: [], dead: new Set(), energyHistory: async () => null };
  const open = () => ({
    ...simulation,
    close() {},
    energyHistory: (_link, period) => house.energyHistory(period),
    send(link, control, value) {
      house.sent.push([link.handle, control, value]);
      return house.dead.has(link.handle) ? new Promise(() => {}) : simulation.send(link, control, value);
    },
  });
  return Object.assign(house, { driver: { id: 'house', open } });
}

/** A premium phone with the villa in Paris. Given a phone that has quit, it starts again on that one's storage. */
export async function startPhone(
  house,
  {
    storage = createMemoryStorage(),
    phoneStorage = createMemoryStorage(),
    secrets = secretsIn(createMemoryStorage()),
  } = {},
) {
  const activity = createEmitter();
  const wakefulness = createWakefulness({ isActive: () => true, subscribe: activity.subscribe });
  const home = createHome({ storage, secrets, drivers: [house.driver], wakefulness, newId: randomUUID });
  const homes = { state: createStore(() => ({ owner: home, demo: null })) };
  const entitlement = { state: createStore(() => ({ premium: true })) };
  const notifier = { askPermission: jest.fn(), schedule: jest.fn(async () => 'raised'), cancel: jest.fn() };
  const services = { notifier, secrets, newId: randomUUID };
  const automation = createAutomation({ services, wakefulness, phoneStorage, homes, entitlement });

  home.records.apply([...villaRecords('en'), { type: 'property', id: VILLA_ID, fields: { timeZone: 'Europe/Paris' } }]);
  const connection = await home.connections.add('house', { key: 'house', name: 'House', settings: {}, secret: null });
  const { devices } = home.records.view.getState();
  home.connections.link(devices.map(({ id }) => ({ deviceId: id, connectionId: connection.id, handle: id })));
  await jest.advanceTimersByTimeAsync(0);

  const runner = automation.runnerOf(home);
  return {
    ...{ home, homes, storage, phoneStorage, secrets, wakefulness, entitlement, notifier, automation },
    id: runner.phoneId,
    runs: (id) => runner.runs.getState()[id],
    setActive: activity.emit,
    save: (id, trigger, actions, fields = {}) => {
      const listed = actions.map(([deviceId, control, value]) => ({ deviceId, control, value }));
      const whole = { propertyId: VILLA_ID, name: id, enabled: true, trigger, actions: listed, ...fields };
      home.records.apply([{ type: 'scenario', id, fields: whole }]);
    },
    quit: () => {
      runner.dispose();
      home.dispose();
    },
  };
}
