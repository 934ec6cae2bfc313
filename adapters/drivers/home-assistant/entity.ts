import type { Wish } from '@/domain/devices/wish';

import { asNumber, asText, type Fields } from '../../network/loose';
import type { Description } from '../description';

export type HubUnit = '°C' | '°F';

export type EntityState = { state: string; attributes: Fields };

export type HubDevice = {
  name: string | undefined;
  /** A forecast, an ad blocker or the like, with no place in the home. */
  isService: boolean;
  entities: Entity[];
};

export type Entity = EntityState & {
  id: string;
  domain: string;
  /** Stays the same when the owner renames the entity. Entities from YAML may have none. */
  registryId: string | undefined;
  uniqueId: string;
  /** The integration that provides it. */
  platform: string;
  /** What its integration calls it, in English whatever the hub's language. */
  role: string;
  /** A setting, a diagnostic, or one that the owner has hidden. */
  isBackstage: boolean;
  room: string | null;
  device: HubDevice | undefined;
};

export type ServiceCall = {
  /** With its domain, where that is not the entity's own. */
  service: string;
  data?: Fields;
  /** Where that is not the entity itself. */
  target?: Entity;
  /** The state may follow long after, so the hub's acceptance is the confirmation. */
  isSlow?: boolean;
};

/** How entities of one sort are read and commanded. `call` is asked only for what `describe` offers. */
export type Profile = {
  describe(entity: Entity, unit: HubUnit): Description;
  call(entity: Entity, wish: Wish, unit: HubUnit): ServiceCall;
};

export const classOf = (entity: Entity): string | undefined => asText(entity.attributes.device_class);

export const siblingsOf = (entity: Entity): readonly Entity[] => entity.device?.entities ?? [entity];

export function supports(entity: Entity, feature: number): boolean {
  return (asNumber(entity.attributes.supported_features) & feature) !== 0;
}

export function isOn({ state }: Entity): boolean | undefined {
  if (['on', 'open', 'opening'].includes(state)) return true;
  return ['off', 'closed', 'closing'].includes(state) ? false : undefined;
}

/** NaN when the unit is no temperature's. */
export function toCelsius(value: unknown, unit: unknown): number {
  const degrees = asNumber(value);
  if (unit === '°F') return Math.round(((degrees - 32) / 1.8) * 100) / 100;
  return unit === '°C' ? degrees : unit === 'K' ? degrees - 273.15 : NaN;
}
