import type { DeviceReport, FoundDevice } from '@/services/device-driver';

import { asText } from '../../network/loose';
import { type Description, plausible } from '../description';
import type { Catalog } from './catalog';
import type { Entity, HubUnit } from './entity';
import { type Group, groupLedBy } from './grouping';
import { profileOf } from './profiles';
import { describeSensor } from './sensors';

const CAMERA: Description = { kind: 'camera', capabilities: ['liveView'], traits: {}, values: {} };

/** The entity id is for people to read. Only the registry id counts, where there is one. */
const handleOf = ({ id, registryId }: Entity): string => (registryId ? `${id}@${registryId}` : id);

/** Follows an entity through a rename, and never takes another that was given its old name. */
export function findGroup(catalog: Catalog, handle: string): Group | undefined {
  const [id = '', registryId] = handle.split('@');
  const lead = registryId ? catalog.byRegistryId.get(registryId) : catalog.byId.get(id);
  return lead && (groupLedBy(lead) ?? { lead, sensors: [] });
}

export function describeGroup({ lead, sensors }: Group, unit: HubUnit): Description & DeviceReport {
  const own = lead.domain === 'camera' ? CAMERA : (profileOf(lead)?.describe(lead, unit) ?? describeSensor(lead));
  const parts = [own, ...sensors.map(describeSensor)];
  const reachable = lead.state !== 'unavailable';
  return {
    kind: own.kind,
    reachable,
    capabilities: parts.flatMap((part) => part.capabilities),
    traits: Object.assign({}, ...parts.map((part) => part.traits)),
    values: reachable ? plausible(Object.assign({}, ...parts.map((part) => part.values))) : {},
  };
}

function nameOf({ lead, sensors }: Group): string {
  const { device, attributes, id, domain } = lead;
  // "Hall sensor", rather than the "Hall sensor Temperature" of its first reading.
  const isWholeDevice =
    domain.endsWith('sensor') &&
    sensors.length > 0 &&
    !device?.entities.some((each) => each !== lead && groupLedBy(each));
  return (
    (isWholeDevice ? device?.name : undefined) ??
    asText(attributes.friendly_name) ??
    id.slice(domain.length + 1).replaceAll('_', ' ')
  );
}

export function listDevices(catalog: Catalog): FoundDevice[] {
  return [...catalog.byId.values()].flatMap((entity) => {
    const group = groupLedBy(entity);
    if (!group) return [];
    return {
      handle: handleOf(entity),
      fingerprint: `home-assistant:${entity.registryId ?? `${catalog.name}/${entity.id}`}`,
      name: nameOf(group),
      room: entity.room,
      ...describeGroup(group, catalog.unit),
    };
  });
}
