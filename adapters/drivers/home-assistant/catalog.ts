import { z } from 'zod';

import { readReply } from '../../network/http';
import { asFields, asText, type Fields } from '../../network/loose';
import { type Entity, type HubDevice, type HubUnit } from './entity';
import type { HubSocket } from './hub-socket';
import { TEXTS } from './texts';

type Config = { name: string; unit: HubUnit; isStarting: boolean };

/** A hub's entities with their registry entries, as they were when it was asked. */
export type Catalog = Config & { byId: ReadonlyMap<string, Entity>; byRegistryId: ReadonlyMap<string, Entity> };

const configSchema = z.looseObject({ unit_system: z.object({ temperature: z.enum(['°C', '°F']) }) });
const listSchema = z.array(z.unknown());

export async function loadConfig(socket: HubSocket): Promise<Config> {
  const config = readReply(configSchema, await socket.ask({ type: 'get_config' }));
  return {
    name: asText(config.location_name) ?? TEXTS.title.en,
    unit: config.unit_system.temperature,
    isStarting: config.state === 'STARTING' || config.state === 'NOT_RUNNING',
  };
}

async function loadTable(socket: HubSocket, type: string, key: string): Promise<Map<unknown, Fields>> {
  const rows = readReply(listSchema, await socket.ask({ type })).map(asFields);
  return new Map(rows.filter((row) => asText(row[key])).map((row) => [row[key], row]));
}

export async function loadCatalog(socket: HubSocket): Promise<Catalog> {
  const [config, states, entries, deviceRows, areas] = await Promise.all([
    loadConfig(socket),
    loadTable(socket, 'get_states', 'entity_id'),
    // The shorter list that the hub offers for display lacks the ids that outlive a rename.
    loadTable(socket, 'config/entity_registry/list', 'entity_id'),
    loadTable(socket, 'config/device_registry/list', 'id'),
    loadTable(socket, 'config/area_registry/list', 'area_id'),
  ]);

  const devices = new Map<unknown, HubDevice>();
  for (const [id, row] of deviceRows) {
    const name = asText(row.name_by_user) ?? asText(row.name);
    devices.set(id, { name, isService: row.entry_type === 'service', entities: [] });
  }

  const byId = new Map<string, Entity>();
  const byRegistryId = new Map<string, Entity>();
  for (const id of [...new Set([...states.keys(), ...entries.keys()])].map(String).sort()) {
    const domain = /^(\w+)\.\w+$/.exec(id)?.[1];
    const entry = entries.get(id) ?? {};
    if (!domain || entry.disabled_by) continue;
    const entity: Entity = {
      id,
      domain,
      state: asText(states.get(id)?.state) ?? 'unavailable',
      attributes: asFields(states.get(id)?.attributes),
      registryId: asText(entry.id),
      uniqueId: asText(entry.unique_id) ?? '',
      platform: asText(entry.platform) ?? '',
      role: asText(entry.translation_key) ?? '',
      isBackstage: Boolean(entry.entity_category || entry.hidden_by) || !states.has(id),
      room: asText(areas.get(entry.area_id ?? deviceRows.get(entry.device_id)?.area_id)?.name) ?? null,
      device: devices.get(entry.device_id),
    };
    entity.device?.entities.push(entity);
    byId.set(id, entity);
    if (entity.registryId) byRegistryId.set(entity.registryId, entity);
  }
  return { ...config, byId, byRegistryId };
}
