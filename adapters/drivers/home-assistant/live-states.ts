import { asFields, asList, asText, type Fields } from '../../network/loose';
import type { Entity, EntityState } from './entity';
import type { HubSocket } from './hub-socket';

type LiveStates = {
  /** Resolves once these entities' states are known. The hub pushes their changes from then on. */
  follow(entityIds: readonly string[]): Promise<unknown>;
  /** A followed entity as it is now. */
  current(entity: Entity): Entity;
};

type Listener = { onChange(entityId: string): void; onComeOrGone(entityId: string): void };

function applyChange(before: EntityState, change: Fields): EntityState {
  const added = asFields(change['+']);
  const attributes = { ...before.attributes, ...asFields(added.a) };
  for (const name of asList(asFields(change['-']).a)) delete attributes[String(name)];
  return { state: 's' in added ? (asText(added.s) ?? 'unknown') : before.state, attributes };
}

/** Follows only the entities in use, so that a large hub costs no more than a small one. */
export function createLiveStates(socket: HubSocket, { onChange, onComeOrGone }: Listener): LiveStates {
  const states = new Map<string, EntityState>();
  const followed = new Map<string, Promise<void>>();

  function apply(event: Fields, isFirst: boolean): void {
    const [added, changed, removed] = [asFields(event.a), asFields(event.c), asList(event.r).map(String)];
    for (const [id, whole] of Object.entries(added)) {
      states.set(id, applyChange({ state: 'unknown', attributes: {} }, { '+': whole }));
    }
    for (const [id, change] of Object.entries(changed)) {
      const before = states.get(id);
      if (before) states.set(id, applyChange(before, asFields(change)));
    }
    removed.forEach((id) => states.delete(id));
    if (!isFirst) [...Object.keys(added), ...removed].forEach(onComeOrGone);
    Object.keys(changed).forEach(onChange);
  }

  function subscribe(entityIds: string[]): Promise<void> {
    return new Promise((resolve, reject) => {
      let isFirst = true;
      const onEvent = (event: Fields): void => {
        apply(event, isFirst);
        isFirst = false;
        resolve();
      };
      socket.subscribe({ type: 'subscribe_entities', entity_ids: entityIds }, onEvent).catch(reject);
      void socket.channel.closed.then(reject);
    });
  }

  return {
    current: (entity) => ({ ...entity, state: 'unavailable', ...states.get(entity.id) }),
    follow: (entityIds) => {
      const added = [...new Set(entityIds)].filter((id) => !followed.has(id));
      // To the hub, an empty list means every entity.
      if (added.length > 0) {
        const subscription = subscribe(added);
        added.forEach((id) => followed.set(id, subscription));
      }
      return Promise.all(entityIds.map((id) => followed.get(id)));
    },
  };
}
