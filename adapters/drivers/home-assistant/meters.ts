import type { Entity } from './entity';
import { readingOf } from './sensors';

const EXPORTED = /export|return|produc|deliver|inject|feed_?in/;
const PARTIAL =
  /tariff|phase|(^|_)[lt]\d(_|$)|average|avg|peak|(^|_)m(in|ax)|demand|hour|day|daily|week|month|year|bill|charge(_|$)/;

const wordsOf = (entity: Entity): string => `${entity.role}_${entity.id}`;

/** 0 for a meter's whole consumption; more for a part of it, or for what flows the other way. */
const sideness = (entity: Entity): number =>
  Number(PARTIAL.test(wordsOf(entity))) + 2 * Number(EXPORTED.test(wordsOf(entity)));

const plainestFirst = (one: Entity, other: Entity): number =>
  sideness(one) - sideness(other) || one.id.length - other.id.length;

/** The name that the entities of one channel share: `pump_2` of switch.pump_2 and sensor.pump_2_power. */
const channelOf = ({ id }: Entity): string =>
  id.replace(/^\w+\.|(_(switch|total|current|active|power|energy|import|consumption))+(?=(_\d+)?$)/g, '');

function withReading(entities: readonly Entity[], reading: string): Entity[] {
  return entities.filter((entity) => readingOf(entity) === reading).sort(plainestFirst);
}

/** Finds an entity's power and energy sensors: those of its channel, or where it is alone on its device, the device's. */
export function meterFinder(sensors: readonly Entity[]): (owner: Entity, isAlone: boolean) => Entity[] {
  const sorts = ['powerW', 'energyKwh'].map((reading) => {
    const ranked = withReading(sensors, reading);
    const main = ranked.find((each) => sideness(each) < 2);
    return { reading, main, byChannel: new Map(ranked.reverse().map((each) => [channelOf(each), each])) };
  });
  return (owner, isAlone) =>
    sorts
      .filter(({ reading }) => reading !== readingOf(owner))
      .flatMap(({ main, byChannel }) => byChannel.get(channelOf(owner)) ?? ((isAlone && main) || []));
}

/** One sensor for each circuit that a meter measures, without its phases, tariffs and averages. */
export function circuitsOf(sensors: readonly Entity[]): Entity[] {
  const powers = withReading(sensors, 'powerW');
  const leads = powers.length > 0 ? powers : withReading(sensors, 'energyKwh');
  return leads.filter((entity, at) => at === 0 || sideness(entity) === 0);
}

/** The counter of what a meter sends back to the grid. */
export function exportCounterOf(sensors: readonly Entity[]): Entity | undefined {
  const counters = withReading(sensors, 'energyKwh').filter((entity) => sideness(entity) === 2);
  return counters.length === 1 && counters.every((each) => /export|return/.test(wordsOf(each)))
    ? counters[0]
    : undefined;
}
