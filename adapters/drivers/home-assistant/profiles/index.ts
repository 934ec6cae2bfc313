import { classOf, type Entity, type Profile } from '../entity';
import { spa, thermostat, waterHeater } from './climate';
import { cover } from './cover';
import { irrigation, isWateringSwitch } from './irrigation';
import { light, plug } from './light';
import { mower } from './mower';

const SPA_PLATFORMS = ['balboa', 'smarttub', 'gecko', 'bestway', 'intex_spa'];
const SPA_NAME = /[._](spa|jacuzzi|hot_?tub)(_|$)/;

/** Undefined for an entity that takes no commands from this app. */
export function profileOf(entity: Entity): Profile | undefined {
  switch (entity.domain) {
    case 'light':
      return light;
    case 'switch':
      return isWateringSwitch(entity) ? irrigation : plug;
    case 'valve':
      return classOf(entity) === 'gas' ? undefined : irrigation;
    case 'cover':
      return cover;
    case 'climate':
      return SPA_PLATFORMS.includes(entity.platform) || SPA_NAME.test(entity.id) ? spa : thermostat;
    case 'water_heater':
      return waterHeater;
    case 'lawn_mower':
      return mower;
    default:
      return undefined;
  }
}
