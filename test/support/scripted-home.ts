import { randomUUID } from 'node:crypto';

import { createEmitter } from '@/lib/emitter';
import { createMemoryStorage } from '@/lib/storage';
import { secretsIn } from '@/services/secret-store';
import { createWakefulness } from '@/stores/devices/wakefulness';
import { createHome } from '@/stores/home';

/** A home with one device, `device`, whose far end says only what the test tells it to. */
export async function scriptedHome(fields, values, storage = createMemoryStorage()) {
  const far = {
    values,
    sent: [],
    opened: 0,
    closeCount: 0,
    connectMs: 0,
    failure: null,
    listener: null,
    report(next = far.values) {
      far.values = next;
      far.listener.onReport('handle', { reachable: true, values: next });
    },
  };
  const unlessFailing = (result) => (far.failure ? Promise.reject(far.failure) : Promise.resolve(result));
  const open = () => {
    far.opened++;
    return {
      readState: () => unlessFailing({ reachable: true, values: far.values }),
      send: (_link, control, value) => {
        far.sent.push([control, value]);
        return unlessFailing('sent');
      },
      subscribe: (_links, listener) => {
        far.listener = listener;
        const timer = setTimeout(() => far.report(), far.connectMs);
        return () => clearTimeout(timer);
      },
      close: () => void far.closeCount++,
    };
  };

  const activity = createEmitter();
  const wakefulness = createWakefulness({ isActive: () => true, subscribe: activity.subscribe });
  const secretStorage = createMemoryStorage();
  const reopen = () =>
    createHome({
      storage,
      secrets: secretsIn(secretStorage),
      drivers: [{ id: 'scripted', open }],
      wakefulness,
      newId: randomUUID,
    });
  const home = reopen();
  const createdAt = new Date().toISOString();
  const nowhere = { floorId: null, roomId: null, zoneId: null, position: null };
  home.records.apply([
    {
      type: 'property',
      id: 'home',
      fields: { name: 'Home', landOutline: [], houseOutline: [], timeZone: 'UTC', createdAt },
    },
    {
      type: 'device',
      id: 'device',
      fields: { propertyId: 'home', name: 'Device', integration: 'lan', createdAt, ...nowhere, ...fields },
    },
  ]);
  const { id } = await home.connections.add('scripted', { key: 'hub', name: 'Hub', settings: {}, secret: 'hub-token' });
  home.connections.link([{ deviceId: 'device', connectionId: id, handle: 'handle' }]);
  await jest.advanceTimersByTimeAsync(0);
  return {
    home,
    far,
    reopen,
    secretStorage,
    wakefulness,
    setActive: activity.emit,
    live: () => home.states.get('device'),
  };
}
