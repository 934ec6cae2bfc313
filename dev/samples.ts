import type { Change } from '@/domain/records/change';
import type { Language } from '@/lib/languages';
import type { Home } from '@/stores/home';

import { demo } from '../demo';
import { fingerprintOf } from '../demo/network';
import { VILLA_ID, villaRecords } from '../demo/villa';
import { VILLA_DEVICES } from '../demo/villa-devices';
import { seededRandom } from './seeded-random';
import { localDriver } from './stand-ins/local-driver';

export type Sample = {
  /** The villa's devices to keep, by id, or how many to scatter over it. All of them by default. */
  devices?: string[] | number;
  /** With the demo's favorites, widget items and scenarios. */
  habits?: boolean;
  language?: Language;
  seed?: number;
  /** In place of the villa. A device with the id `model~n` is one more of that model of the villa. */
  records?: Change[];
  /** False leaves the devices as they arrive on a second phone. */
  linked?: boolean;
};

function scatteredDevices(plan: Change[], count: number, language: Language, seed: number): Change[] {
  const random = seededRandom(seed);
  const rooms = plan.filter((change) => change.type === 'room');
  return Array.from({ length: count }, (_, at): Change[] => {
    const model = VILLA_DEVICES[at % VILLA_DEVICES.length];
    const room = rooms[Math.floor(random() * rooms.length)];
    const [from, , to] = room?.fields?.polygon ?? [];
    if (!model || !room || !from || !to) return [];
    const between = (low: number, high: number): number =>
      Math.round((low + 0.3 + random() * (high - low - 0.6)) * 100) / 100;
    const fields = {
      propertyId: VILLA_ID,
      name: `${model.name[language]} ${at + 1}`,
      kind: model.kind,
      integration: 'lan' as const,
      floorId: room.fields?.floorId,
      roomId: room.id,
      zoneId: null,
      position: { x: between(from.x, to.x), y: between(from.y, to.y) },
      capabilities: model.capabilities,
      traits: model.traits ?? {},
      fingerprint: fingerprintOf(`${model.id}#${at}`),
      createdAt: new Date(at * 1000).toISOString(),
    };
    return [{ type: 'device', id: `${model.id}~${at}`, fields }];
  }).flat();
}

function sampleRecords({ devices, habits, language = 'en', seed = 1 }: Sample): Change[] {
  const villa = habits ? demo.records(language) : villaRecords(language);
  if (devices === undefined) return villa;
  if (typeof devices !== 'number') return villa.filter(({ type, id }) => type !== 'device' || devices.includes(id));
  const plan = villa.filter(({ type }) => type !== 'device');
  return [...plan, ...scatteredDevices(plan, devices, language, seed)];
}

/** Replaces the home's property with a sample whose devices are on the stand-in network. */
export async function loadSample({ records, connections }: Home, sample: Sample): Promise<void> {
  const changes = sample.records ?? sampleRecords(sample);
  const { properties, devices } = records.view.getState();
  if (sample.linked !== false) {
    const { id: connectionId } = await connections.add(localDriver.id, await localDriver.pair({}));
    const added = changes.filter(({ type }) => type === 'device');
    connections.link(added.map(({ id }) => ({ deviceId: id, connectionId, handle: id.replace('~', '#') })));
  }
  records.apply([
    ...properties.map(({ id }): Change => ({ type: 'property', id, fields: null })),
    ...devices.map(({ id }): Change => ({ type: 'device', id, fields: null })),
    ...changes,
  ]);
}
