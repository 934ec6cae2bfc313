import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { keysUnder, type KeyValueStorage, readJson } from '@/lib/storage';
import type { Credentials, DeviceDriver, DriverDefinition, Pairing } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';
import type { SecretStore } from '@/services/secret-store';

import { saveJson } from '../records/save-json';

const connectionSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  key: z.string(),
  name: z.string(),
  settings: z.record(z.string(), z.string()),
});
const linkSchema = z.object({
  deviceId: z.string(),
  connectionId: z.string(),
  handle: z.string(),
  linkedAt: z.string(),
});

/** A hub, account or single device that this phone has paired with. Never synced. */
export type Connection = z.infer<typeof connectionSchema>;

/** Ties a device on the plan to a physical one, on this phone alone. */
export type DeviceLink = z.infer<typeof linkSchema>;

export type ConnectionsState = {
  connections: readonly Connection[];
  /** By device id. */
  links: ReadonlyMap<string, DeviceLink>;
  /** By connection id; missing until the connection has been heard from. */
  health: Readonly<Record<string, 'connected' | DriverFailure | undefined>>;
};

export type Connections = {
  state: StoreApi<ConnectionsState>;
  /** Keeps a pairing. It repairs the connection named by `repairsId`, or else the one with the same key. */
  add(driverId: string, pairing: Pairing, repairsId?: string): Promise<Connection>;
  /** Erases the secret and the links. The devices stay on the plan. */
  remove(connectionId: string): Promise<void>;
  link(links: readonly Omit<DeviceLink, 'linkedAt'>[]): void;
  unlink(deviceIds: readonly string[]): void;
  /** The connection's one open driver. */
  driver(connectionId: string): Promise<DeviceDriver>;
  /** The driver and link of a device; rejects with `missing` when it is not set up here. */
  reach(deviceId: string): Promise<{ driver: DeviceDriver; link: DeviceLink }>;
  closeAll(): void;
  /** Tells when a connection's driver was closed, so that whoever listened to it asks for a new one. */
  onClosed(listener: (connectionId: string) => void): Unsubscribe;
};

type ConnectionsOptions = {
  storage: KeyValueStorage;
  secrets: SecretStore;
  drivers: readonly DriverDefinition[];
  newId: () => string;
};

const secretKey = (connectionId: string): string => `connection.${connectionId}`;

function readAll<T>(storage: KeyValueStorage, prefix: string, schema: z.ZodType<T>): T[] {
  return keysUnder(storage, prefix).flatMap((key) => readJson(storage, key, schema) ?? []);
}

export function createConnections({ storage, secrets, drivers, newId }: ConnectionsOptions): Connections {
  const state = createStore<ConnectionsState>(() => ({
    connections: readAll(storage, 'connection/', connectionSchema),
    links: new Map(readAll(storage, 'link/', linkSchema).map((link) => [link.deviceId, link])),
    health: {},
  }));
  const opened = new Map<string, Promise<DeviceDriver>>();
  const closed = createEmitter<string>();
  const find = (id: string): Connection | undefined => state.getState().connections.find((each) => each.id === id);

  async function save(known: Omit<Connection, 'settings'>, { settings, secret }: Credentials): Promise<Connection> {
    const connection = { ...known, settings };
    saveJson(storage, `connection/${known.id}`, connection);
    await (secret === null ? secrets.remove(secretKey(known.id)) : secrets.set(secretKey(known.id), secret));
    state.setState(({ connections }) => ({
      connections: find(known.id)
        ? connections.map((each) => (each.id === known.id ? connection : each))
        : [...connections, connection],
    }));
    return connection;
  }

  async function open(id: string): Promise<DeviceDriver> {
    const connection = find(id);
    const definition = drivers.find((each) => each.id === connection?.driverId);
    if (!connection || !definition) throw new DriverFailure('missing');
    const secret = await secrets.get(secretKey(id));
    return definition.open({ settings: connection.settings, secret }, async (credentials) => {
      // A late answer must not bring back a secret that the owner erased.
      if (find(id)) await save(connection, credentials);
    });
  }

  function driver(id: string): Promise<DeviceDriver> {
    const known = opened.get(id);
    if (known) return known;
    const opening = open(id);
    opened.set(id, opening);
    opening.catch(() => opened.delete(id));
    return opening;
  }

  function close(id: string): void {
    const opening = opened.get(id);
    opened.delete(id);
    void opening?.then(
      (each) => each.close(),
      () => undefined,
    );
    closed.emit(id);
  }

  function unlink(deviceIds: readonly string[]): void {
    const links = new Map(state.getState().links);
    const removed = deviceIds.filter((deviceId) => links.delete(deviceId));
    removed.forEach((deviceId) => storage.remove(`link/${deviceId}`));
    if (removed.length > 0) state.setState({ links });
  }

  return {
    state,
    driver,
    unlink,
    onClosed: closed.subscribe,
    closeAll: () => [...opened.keys()].forEach(close),
    add: async (driverId, { key, name, ...credentials }, repairsId) => {
      const same = state.getState().connections.find((each) => each.driverId === driverId && each.key === key);
      const connection = await save({ id: repairsId ?? same?.id ?? newId(), driverId, key, name }, credentials);
      state.setState(({ health }) => ({ health: { ...health, [connection.id]: 'connected' } }));
      close(connection.id);
      return connection;
    },
    remove: async (id) => {
      const links = [...state.getState().links.values()].filter(({ connectionId }) => connectionId === id);
      unlink(links.map(({ deviceId }) => deviceId));
      state.setState(({ connections }) => ({ connections: connections.filter((each) => each.id !== id) }));
      close(id);
      await secrets.remove(secretKey(id));
      storage.remove(`connection/${id}`);
    },
    link: (added) => {
      const links = new Map(state.getState().links);
      try {
        for (const each of added) {
          const link = { ...each, linkedAt: new Date().toISOString() };
          saveJson(storage, `link/${link.deviceId}`, link);
          links.set(link.deviceId, link);
        }
      } finally {
        state.setState({ links });
      }
    },
    reach: async (deviceId) => {
      const link = state.getState().links.get(deviceId);
      if (!link) throw new DriverFailure('missing');
      return { link, driver: await driver(link.connectionId) };
    },
  };
}
