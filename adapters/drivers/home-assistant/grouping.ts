import { groupBy } from '@/domain/group-by';

import { classOf, type Entity, siblingsOf } from './entity';
import { circuitsOf, meterFinder } from './meters';
import { profileOf } from './profiles';
import { isWateringSwitch } from './profiles/irrigation';
import { byImportance, describeSensor, readingOf } from './sensors';

/** What an owner would call one device: the entity that leads it, and the sensors that belong to it. */
export type Group = { lead: Entity; sensors: Entity[] };

/** Devices of no kind that the app has. Their switches are settings, such as a speaker's loudness. */
const APPLIANCES = ['media_player', 'vacuum', 'lock', 'fan', 'humidifier'];
const LOAD_ROLE = /^(|switch|power|on_off)$|outlet|socket|plug|relay|channel|output|pump/;
const SETTING_NAME = /cloud_connection|child_lock|do_not_disturb/;
/** More probes than this on one device are the insides of a machine. */
const MOST_PROBES = 4;

const isActive = (entity: Entity): boolean => entity.domain === 'camera' || profileOf(entity) !== undefined;

function isFeatureSwitch(entity: Entity): boolean {
  if (entity.domain !== 'switch' || classOf(entity) === 'outlet' || isWateringSwitch(entity)) return false;
  return !LOAD_ROLE.test(entity.role) || SETTING_NAME.test(entity.id);
}

function activeLeads(shown: readonly Entity[]): Entity[] {
  const active = shown.filter(isActive);
  const proper = active.filter((entity) => !isFeatureSwitch(entity));
  if (proper.length > 0 || shown.some(({ domain }) => APPLIANCES.includes(domain))) return proper;
  // On a device that has nothing else, such as a pool controller, these switches are the point.
  return active.filter(({ device }) => device);
}

/** A device's readings make one sensor. Where it has several of a sort, such as an alarm panel's doors, each is its own. */
function sensorGroups(sensors: readonly Entity[]): Group[] {
  const sorts = groupBy([...sensors].sort(byImportance), (sensor) =>
    readingOf(sensor) === 'reading' ? `${sensor.domain}.${classOf(sensor)}` : readingOf(sensor),
  );

  const together: Entity[] = [];
  const apart: Entity[] = [];
  const hasClass = (entity: Entity): boolean => describeSensor(entity).traits.deviceClass !== undefined;
  for (const [first, ...others] of sorts.values()) {
    if (!first) continue;
    const isBinary = first.domain === 'binary_sensor';
    if (others.length > 0 && (isBinary || others.length < MOST_PROBES)) apart.push(first, ...others);
    // A device has one class. A second measurement that needs one gives way; an alarm or a contact never does.
    else if (!hasClass(first) || !together.some(hasClass)) together.push(first);
    else if (isBinary) apart.push(first);
  }
  const [lead, ...rest] = together;
  return [...(lead ? [{ lead, sensors: rest }] : []), ...apart.map((each) => ({ lead: each, sensors: [] }))];
}

function groupDevice(entities: readonly Entity[]): Group[] {
  const shown = entities.filter(
    ({ isBackstage, device, domain }) => !isBackstage && (!device?.isService || domain === 'light'),
  );
  const active = activeLeads(shown);
  // Makers often file a plug's counter, and nearly always a battery, under diagnostics.
  const metersOf = meterFinder(entities);
  const battery = entities.filter((entity) => readingOf(entity) === 'battery').slice(0, 1);

  const circuits = circuitsOf(shown);
  const hasOneMeter = circuits.length <= 1;
  const metered = active.map((lead) => ({ lead, sensors: metersOf(lead, hasOneMeter && active.length === 1) }));
  const claimed = new Set(metered.flatMap(({ sensors }) => sensors));

  const readsItself = active.some(({ domain }) => domain === 'climate' || domain === 'water_heater');
  const spokenFor = [undefined, 'battery', 'powerW', 'energyKwh', ...(readsItself ? ['temperature', 'humidity'] : [])];
  return [
    ...metered,
    ...circuits.filter((lead) => !claimed.has(lead)).map((lead) => ({ lead, sensors: metersOf(lead, hasOneMeter) })),
    ...sensorGroups(shown.filter((entity) => !spokenFor.includes(readingOf(entity)))),
  ].map(({ lead, sensors }) => ({ lead, sensors: [...sensors, ...battery] }));
}

const groupsByDevice = new WeakMap<object, Map<Entity, Group>>();

/** The group that this entity leads. Undefined when it is part of another, or nothing to put on a plan. */
export function groupLedBy(entity: Entity): Group | undefined {
  const owner = entity.device ?? entity;
  if (!groupsByDevice.has(owner)) {
    groupsByDevice.set(owner, new Map(groupDevice(siblingsOf(entity)).map((group) => [group.lead, group])));
  }
  return groupsByDevice.get(owner)?.get(entity);
}
