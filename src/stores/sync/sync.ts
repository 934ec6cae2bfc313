import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSyncApi, type SyncApi } from '@/lib/api/sync-api';
import { SyncFailure } from '@/lib/api/sync-failure';
import type { Unsubscribe } from '@/lib/emitter';
import type { KeyValueStorage } from '@/lib/storage';
import type { Cloud, CloudIdentity } from '@/services/cloud';
import type { Services } from '@/services/services';

import type { Wakefulness } from '../devices/wakefulness';
import type { Homes } from '../homes';
import { type Backups, createBackups } from './backups';
import { type Engine, startEngine, SYNCED_AT_KEY } from './engine';
import { createLogins, type Login } from './login';
import { type Progress, SYNC_OFF, type SyncState } from './status';

/** Acts on the owner's home, whichever is showing. It makes no request until it is turned on. */
export type CloudSync = {
  state: StoreApi<SyncState>;
  provider: string;
  /** Shows the system's sheet, also to sign in again or change account. False when the owner closes it. */
  turnOn(): Promise<boolean>;
  /** Keeps all data, here and in the cloud. */
  turnOff(): Promise<void>;
  /** Resolves when the round has ended; `state` says how. */
  syncNow(): Promise<void>;
  /** Keeps the phone's data and turns sync off. Without a login it shows the sheet, and is false when that is closed. */
  deleteCloudData(): Promise<boolean>;
  backups(): Backups;
};

/** Null in a build without a sync server. */
export type Sync = CloudSync | null;

type SyncOptions = {
  services: Pick<Services, 'cloud' | 'secrets' | 'activity' | 'connectivity' | 'newId'>;
  wakefulness: Wakefulness;
  phoneStorage: KeyValueStorage;
  queryClient: QueryClient;
  homes: Homes;
};

async function askForIdentity({ account, server }: Cloud): Promise<(CloudIdentity & { api: SyncApi }) | null> {
  const identity = await account.signIn().catch((cause: unknown) => {
    throw new SyncFailure('signIn', { cause });
  });
  return identity && { ...identity, api: createSyncApi(server, async () => identity) };
}

function refuseAsSignedOut(): never {
  throw new SyncFailure('unauthorized');
}

function createCloudSync(cloud: Cloud, { services, phoneStorage, homes, ...options }: SyncOptions): CloudSync {
  const state = createStore<SyncState>(() => SYNC_OFF);
  const logins = createLogins(phoneStorage, services.secrets, services.newId);
  const apiFor = (login: Login): SyncApi => createSyncApi(cloud.server, logins.bearerOf(login));
  let backups = createBackups(homes.state.getState().owner, refuseAsSignedOut);
  let engine: Engine | null = null;
  let stopWatching: Unsubscribe | undefined;

  function stop(): void {
    engine?.stop();
    engine = null;
    stopWatching?.();
    stopWatching = undefined;
  }

  function onProgress(progress: Partial<Progress>): void {
    // Only the owner can mend a refused login, so retrying is of no use.
    if (progress.failure === 'unauthorized') stop();
    state.setState(progress);
  }

  function start(login: Login): void {
    const { id, label } = login;
    const home = homes.state.getState().owner;
    state.setState({ ...SYNC_OFF, account: { id, label } });
    const { activity, connectivity } = services;
    const started = startEngine({ ...options, activity, connectivity, home, api: apiFor(login), onProgress });
    engine = started;
    // Bound to this engine, so that work begun for one account cannot go on in the next.
    backups = createBackups(home, () => (engine === started ? started.exchange : refuseAsSignedOut()));
    stopWatching = cloud.account.onRevoked?.(id, () => {
      onProgress({ isBusy: false, failure: 'unauthorized' });
      void logins.dropToken();
    });
  }

  async function turnOff(): Promise<void> {
    stop();
    state.setState(SYNC_OFF);
    await logins.clear();
  }

  async function turnOn(): Promise<boolean> {
    const identity = await askForIdentity(cloud);
    if (!identity) return false;
    const renewalToken = await identity.api.requestRenewalToken();
    const login = await logins.save({ id: identity.accountId, label: identity.label }, renewalToken);
    stop();
    state.setState(SYNC_OFF);
    homes.openAccount(login.id);
    // The cloud's data may have been deleted since then.
    homes.state.getState().owner.storage.remove(SYNCED_AT_KEY);
    start(login);
    return true;
  }

  async function deleteCloudData(): Promise<boolean> {
    const login = logins.saved();
    const target = login && engine ? { accountId: login.id, api: apiFor(login) } : await askForIdentity(cloud);
    if (!target) return false;
    await target.api.deleteAccount();
    if (target.accountId === login?.id) await turnOff();
    homes.releaseAccount(target.accountId);
    return true;
  }

  const saved = logins.saved();
  if (saved && saved.id === homes.state.getState().accountId) start(saved);

  return {
    state,
    provider: cloud.account.provider,
    turnOn,
    turnOff,
    syncNow: async () => engine?.syncNow(),
    deleteCloudData,
    backups: () => backups,
  };
}

export function createSync(options: SyncOptions): Sync {
  return options.services.cloud && createCloudSync(options.services.cloud, options);
}
