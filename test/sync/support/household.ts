import { randomUUID } from 'node:crypto';

import { QueryClient } from '@tanstack/react-query';

import { createLocalIssuer } from '../../../dev/stand-ins/cloud/issuer';
import { sha256 } from '../../../server/src/identity';
import { createEmitter } from '../../../src/lib/emitter';
import { createMemoryStorage } from '../../../src/lib/storage';
import { secretsIn } from '../../../src/services/secret-store';
import { createHomes } from '../../../src/stores/homes';
import { statusOf } from '../../../src/stores/sync/status';
import { createSync } from '../../../src/stores/sync/sync';
import { smallHome } from '../../records/changes';
import { fragileStorage } from '../../records/fragile-storage';
import { createRoutes } from './routes';

const sharedIssuer = createLocalIssuer();

export const refusal = (status) => Response.json({ code: 'test' }, { status });
export const unreachable = () => Promise.reject(new TypeError('Network request failed'));

/** The app's homes and sync as a session builds them. It starts asleep, so that it syncs only when a test says so. */
function createPhone({ routes, issuer }) {
  const [revoked, activity] = [createEmitter(), createEmitter()];
  const wakefulness = { ...createEmitter(), isAwake: () => false, onSuspend: createEmitter().subscribe };
  const phone = {
    account: 'household',
    storages: {},
    secrets: createMemoryStorage(),
    requests: [],
    /** Stands between the phone and the server: `pass()` makes the real call. */
    intercept: (_request, pass) => pass(),
    revoke: revoked.emit,
    setActive: activity.emit,
    home: () => phone.homes.state.getState().owner,
    view: () => phone.home().records.view.getState(),
    apply: (changes) => phone.home().records.apply(changes),
    state: () => phone.sync.state.getState(),
    status: () => statusOf(phone.state()),
    backups: () => phone.sync.backups(),
    syncNow: () => phone.sync.syncNow(),
    join: async (account = phone.account) => {
      phone.account = account;
      await phone.sync.turnOn();
      await phone.syncNow();
    },
    reconnect: () => {
      phone.intercept = (_request, pass) => pass();
      return phone.syncNow();
    },
  };

  async function signIn() {
    const [accountId, nonce] = [phone.account, randomUUID()];
    return (
      accountId && { accountId, label: null, nonce, token: await issuer.sign({ sub: accountId, nonce: sha256(nonce) }) }
    );
  }
  async function fetch(url, request) {
    phone.requests.push({ url, ...request });
    return phone.intercept({ url, ...request }, () => routes.fetch(url, request));
  }
  const services = {
    openStorage: (name) => (phone.storages[name] ??= fragileStorage()),
    newId: randomUUID,
    secrets: secretsIn(phone.secrets),
    drivers: [],
    activity,
    connectivity: { onReconnect: createEmitter().subscribe },
    cloud: {
      server: { url: '', fetch },
      account: { provider: 'Test', signIn, onRevoked: (_id, listener) => revoked.subscribe(listener) },
    },
  };

  phone.launch = () => {
    phone.homes?.state.getState().owner.dispose();
    phone.homes = createHomes(services, wakefulness);
    phone.sync = createSync({
      services,
      homes: phone.homes,
      wakefulness,
      phoneStorage: services.openStorage('phone'),
      queryClient: new QueryClient(),
    });
  };
  phone.launch();
  return phone;
}

/** A server and two fresh phones with sync off. */
export async function household(t) {
  const issuer = await sharedIssuer;
  const routes = createRoutes({ issuers: [issuer] });
  const [a, b] = [createPhone({ routes, issuer }), createPhone({ routes, issuer })];
  t.after(async () => {
    for (const phone of [a, b]) await phone.sync.turnOff().then(() => phone.home().dispose());
  });
  const { id: accountId } = await routes.store.openAccount({ provider: issuer.issuer, subject: a.account });
  return { routes, accountId, a, b };
}

/** Both phones in step, with a small home. */
export async function syncedHousehold(t) {
  const world = await household(t);
  world.a.apply(smallHome());
  await world.a.join();
  await world.b.join();
  return world;
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.syncNow();
}

export const namesOf = (list) => list.map(({ name }) => name);
