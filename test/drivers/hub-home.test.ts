import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '@/lib/storage';
import { secretsIn } from '@/services/secret-store';
import { createWakefulness } from '@/stores/devices/wakefulness';
import { createHome } from '@/stores/home';

import { homeAssistantDriver } from '../../adapters/drivers/home-assistant';
import { villaRecords } from '../../demo/villa';
import { memoryNetwork } from '../../dev/stand-ins/network/far-end';
import { HUB_TOKEN, standInHub } from '../../dev/stand-ins/network/hub';
import { faultyNetwork } from './faulty-network';
import { pass, settled, withFakeTime } from './harness';

withFakeTime();

/** The app's own stores above the real driver, with the villa's front door linked to the hub's back door. */
async function homeWithDoor() {
  const hub = standInHub();
  const { network, inflict, openCount } = faultyNetwork(memoryNetwork({ 'hub:8123': hub }));
  const definition = homeAssistantDriver(network);
  const { records, connections, states } = createHome({
    storage: createMemoryStorage(),
    secrets: secretsIn(createMemoryStorage()),
    drivers: [definition],
    wakefulness: createWakefulness({ isActive: () => true, subscribe: () => undefined }),
    newId: randomUUID,
  });
  records.apply(villaRecords('en'));
  const { id } = await connections.add(
    definition.id,
    await settled(definition.pair({ address: 'hub', token: HUB_TOKEN })),
  );
  connections.link([{ deviceId: 'front-door', connectionId: id, handle: 'binary_sensor.back_door' }]);
  await pass(0);
  const statuses = new Set(['online']);
  states.subscribeAll((deviceId) => statuses.add(states.get(deviceId).status));
  return { hub, inflict, openCount, statuses, door: () => states.get('front-door') };
}

test('case C16: a door that is quiet for six hours is closed, and offline a minute after the hub falls silent', async () => {
  const { inflict, statuses, door } = await homeWithDoor();
  await pass(6 * 3_600_000);
  expect([door().values.open, ...statuses]).toEqual([false, 'online']);
  inflict('silence');
  await pass(60_000);
  expect(door().status).toBe('offline');
  inflict(null);
  await pass(20_000);
  expect(door().status).toBe('online');
});

test('a hub that flaps greys nothing, loses no change and leaves one socket', async () => {
  const { hub, openCount, statuses, door } = await homeWithDoor();
  for (let flap = 0; flap < 40; flap++) {
    hub.hangUp();
    hub.set('binary_sensor.back_door', flap % 2 ? 'on' : 'off');
    await pass(6_000);
    expect(door().values.open).toBe(flap % 2 === 1);
  }
  expect([openCount(), ...statuses]).toEqual([1, 'online']);
});
