import { offered } from '../../description';
import { classOf, type Entity, isOn, type Profile, type ServiceCall, siblingsOf } from '../entity';
import { plug } from './light';

/** The brand's own service, with which its controller ends the run by itself. A plain valve has none. */
function timedRun(entity: Entity, minutes = 1): ServiceCall | undefined {
  const { platform, attributes, uniqueId, domain } = entity;
  if (platform === 'rainbird') return { service: 'rainbird.start_irrigation', data: { duration: minutes } };
  if (platform === 'rachio' && ('Zone number' in attributes || uniqueId.endsWith('-valve'))) {
    return { service: 'rachio.start_watering', data: { duration: minutes } };
  }
  if (platform === 'rainmachine' && attributes.activity_type === 'zone') {
    return { service: 'rainmachine.start_zone', data: { zone_run_time: minutes * 60 } };
  }
  if (platform !== 'hydrawise' || domain !== 'valve') return undefined;
  // This service is for the zone's "watering" sensor, and not for its valve.
  const target = siblingsOf(entity).find((each) => each.domain === 'binary_sensor' && classOf(each) === 'running');
  return target && { service: 'hydrawise.start_watering', data: { duration: minutes }, target };
}

/** A zone, or a whole programme, which runs for its own time. */
export function isWateringSwitch(entity: Entity): boolean {
  const { platform, attributes, uniqueId } = entity;
  if (platform === 'rainmachine' && attributes.activity_type === 'program') return true;
  return (platform === 'rachio' && uniqueId.includes('-schedule-')) || timedRun(entity) !== undefined;
}

export const irrigation: Profile = {
  describe: (entity) => ({
    kind: 'irrigation',
    capabilities: offered({ on: true, runMinutes: timedRun(entity) !== undefined }),
    traits: {},
    values: { on: isOn(entity) },
  }),
  call: (entity, wish, unit) => {
    const timed = wish.control === 'runMinutes' ? timedRun(entity, Number(wish.value)) : undefined;
    const valve = { service: wish.value ? 'open_valve' : 'close_valve' };
    // The hub asks Hydrawise for news only every five minutes.
    const isSlow = entity.platform === 'hydrawise';
    return { ...(timed ?? (entity.domain === 'valve' ? valve : plug.call(entity, wish, unit))), isSlow };
  },
};
