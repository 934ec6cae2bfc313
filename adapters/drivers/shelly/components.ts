import { z } from 'zod';

import { toDriverFailure } from '@/services/driver-failure';

import { readReply } from '../../network/http';
import { asFields, type Fields } from '../../network/loose';
import type { Call } from './rpc';

/** One part of a unit, such as `switch:0`. */
export type Component = { key: string; type: string; id: number; config: Fields; status: Fields };
export type Components = Map<string, Component>;

const MOST_PAGES = 50;

const wholeUnitSchema = z.looseObject({ sys: z.looseObject({}) });
const pageSchema = z.object({ components: z.array(z.looseObject({ key: z.string() })), total: z.number() });

function component(key: string, config: unknown, status: unknown): Component {
  const [type = '', id] = key.split(':');
  return { key, type, id: Number(id), config: asFields(config), status: asFields(status) };
}

/** Radiator valves and virtual components, which come in pages. */
async function loadDynamic(call: Call): Promise<Component[]> {
  const found: Component[] = [];
  for (let page = 0; page < MOST_PAGES; page++) {
    const reply = await call('Shelly.GetComponents', { dynamic_only: true, offset: found.length });
    const { components, total } = readReply(pageSchema, reply);
    found.push(...components.map(({ key, config, status }) => component(key, config, status)));
    if (components.length === 0 || found.length >= total) break;
  }
  return found;
}

export async function loadStatus(call: Call): Promise<Fields> {
  return readReply(wholeUnitSchema, await call('Shelly.GetStatus'));
}

export async function loadComponents(call: Call): Promise<Components> {
  const config = readReply(wholeUnitSchema, await call('Shelly.GetConfig'));
  const dynamic = await loadDynamic(call).catch((error: unknown) => {
    // Early firmware has no such components, and does not know the method.
    if (toDriverFailure(error).code !== 'refused') throw error;
    return [];
  });
  const fixed = Object.entries(await loadStatus(call)).map(([key, status]) => component(key, config[key], status));
  return new Map([...fixed, ...dynamic].map((each) => [each.key, each]));
}

/** A notification holds only the fields that changed. */
export function mergeStatus(components: Components, changes: Fields): void {
  for (const [key, change] of Object.entries(changes)) {
    const known = components.get(key);
    if (known) known.status = { ...known.status, ...asFields(change) };
  }
}
