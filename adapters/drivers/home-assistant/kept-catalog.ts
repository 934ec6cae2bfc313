import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { toDriverFailure } from '@/services/driver-failure';

import { type Catalog, loadCatalog } from './catalog';
import type { HubSocket } from './hub-socket';

/** A rename, or an integration that reloads, comes as a burst of events. */
const SETTLE_MS = 500;

/** A catalog that follows the hub. Loading it is costly, so only news of an entity in use brings that about at once. */
type KeptCatalog = {
  get(): Catalog;
  reload(): Promise<Catalog>;
  /** Reloads, unless it has only just been loaded. */
  fresh(): Promise<Catalog>;
  onReload(listener: () => void): Unsubscribe;
  /** This id came or went, so until the next load it is not known which device it names. */
  doubt(entityId: string): void;
  doubts(entityIds: readonly string[]): boolean;
  /** The registry has changed, or the hub was still starting and lacked some entities. */
  isBehind(): boolean;
};

export async function keepCatalog(socket: HubSocket): Promise<KeptCatalog> {
  const reloaded = createEmitter();
  /** By entity id, the number of the last load that began before the doubt. */
  const doubtful = new Map<string, number>();
  let catalog = await loadCatalog(socket);
  let loadedAt = Date.now();
  let loads = 0;
  let hasRegistryChanged = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function reload(): Promise<Catalog> {
    const load = ++loads;
    clearTimeout(timer);
    timer = undefined;
    hasRegistryChanged = false;
    catalog = await loadCatalog(socket);
    loadedAt = Date.now();
    doubtful.forEach((before, entityId) => before < load && doubtful.delete(entityId));
    reloaded.emit();
    return catalog;
  }

  function reloadSoon(): void {
    timer ??= setTimeout(
      () => reload().catch((error: unknown) => socket.channel.close(toDriverFailure(error))),
      SETTLE_MS,
    );
  }

  // Where these are refused, a rename still shows as an entity that goes.
  const on = (type: string, listener: () => void): void =>
    void socket.subscribe({ type: 'subscribe_events', event_type: type }, listener).catch(() => undefined);
  on('core_config_updated', reloadSoon);
  on('entity_registry_updated', () => (hasRegistryChanged = true));
  void socket.channel.closed.then(() => clearTimeout(timer));

  return {
    reload,
    get: () => catalog,
    fresh: async () => (Math.abs(Date.now() - loadedAt) < SETTLE_MS && !hasRegistryChanged ? catalog : reload()),
    onReload: reloaded.subscribe,
    isBehind: () => hasRegistryChanged || catalog.isStarting,
    doubts: (entityIds) => entityIds.some((entityId) => doubtful.has(entityId)),
    doubt: (entityId) => {
      doubtful.set(entityId, loads);
      reloadSoon();
    },
  };
}
