import type { Value } from '@domaplan/records';

import type { Reading } from '@/domain/devices/capabilities';

import { asNumber, asText } from '../../network/loose';
import type { Description } from '../description';
import { classOf, type Entity, isOn, toCelsius } from './entity';

type Meaning = [reading: Reading, deviceClass?: string];

/** By the hub's domain and class. In this order, the first that a device has speaks for it. */
const MEANINGS: Record<string, Meaning> = {
  'binary_sensor.smoke': ['smoke'],
  'binary_sensor.moisture': ['leak'],
  'binary_sensor.carbon_monoxide': ['reading', 'co'],
  'binary_sensor.gas': ['reading', 'gas'],
  'binary_sensor.door': ['open', 'door'],
  'binary_sensor.window': ['open', 'window'],
  'binary_sensor.garage_door': ['open', 'garage'],
  'binary_sensor.opening': ['open', 'opening'],
  'binary_sensor.motion': ['motion'],
  'binary_sensor.occupancy': ['motion'],
  'binary_sensor.rain': ['reading', 'rain'],
  'binary_sensor.vibration': ['reading', 'vibration'],
  'sensor.carbon_dioxide': ['reading', 'co2'],
  'sensor.moisture': ['reading', 'moisture'],
  'sensor.temperature': ['temperature'],
  'sensor.humidity': ['humidity'],
  'sensor.illuminance': ['illuminance'],
  'sensor.carbon_monoxide': ['reading', 'co'],
  'sensor.pm25': ['reading', 'pm25'],
  'sensor.pm10': ['reading', 'pm10'],
  'sensor.volatile_organic_compounds': ['reading', 'voc'],
  'sensor.volatile_organic_compounds_parts': ['reading', 'voc'],
  'sensor.aqi': ['reading', 'aqi'],
  'sensor.ph': ['reading', 'ph'],
  'sensor.atmospheric_pressure': ['reading', 'pressure'],
  'sensor.pressure': ['reading', 'pressure'],
  'sensor.wind_speed': ['reading', 'wind'],
  'sensor.precipitation': ['reading', 'rain'],
  'sensor.sound_pressure': ['reading', 'noise'],
  'sensor.water': ['reading', 'water'],
  'sensor.gas': ['reading', 'gas'],
  'sensor.power': ['powerW'],
  'sensor.energy': ['energyKwh'],
  'sensor.battery': ['battery'],
};
const RANKING = Object.keys(MEANINGS);

const WATTS: Record<string, number> = { mW: 1e-3, W: 1, kW: 1e3, MW: 1e6, GW: 1e9, 'BTU/h': 0.293_071_07 };
const WATT_HOURS: Record<string, number> = {
  ...{ mWh: 1e-3, Wh: 1, kWh: 1e3, MWh: 1e6, GWh: 1e9 },
  ...{ J: 1 / 3600, kJ: 1e3 / 3600, MJ: 1e6 / 3600, GJ: 1e9 / 3600 },
  ...{ cal: 4.184 / 3600, kcal: 4184 / 3600, Mcal: 4184e3 / 3600, Gcal: 4184e6 / 3600 },
};

/** What an appliance aims for or works out has the class of a measurement, and is none. */
const NOT_MEASURED = /set_?point|threshold|target|climate_react|dew_?point|forecast|difference|avg_|power_average/;

function sortOf(entity: Entity): string {
  const sort = `${entity.domain}.${classOf(entity)}`;
  // Rain is no leak, and must raise no alarm.
  const isRain = sort === 'binary_sensor.moisture' && /(^|[._])rain(?!.*leak)/.test(entity.role || entity.id);
  return isRain ? 'binary_sensor.rain' : sort;
}

/** Undefined for a sensor that says nothing about the home, such as a signal strength. */
export function readingOf(entity: Entity): Reading | undefined {
  if (entity.domain === 'sensor' && NOT_MEASURED.test(entity.role || entity.id)) return undefined;
  return MEANINGS[sortOf(entity)]?.[0];
}

export function byImportance(one: Entity, other: Entity): number {
  return RANKING.indexOf(sortOf(one)) - RANKING.indexOf(sortOf(other));
}

function valueOf(entity: Entity, reading: Reading, unit = ''): Value | undefined {
  if (entity.domain === 'binary_sensor') return isOn(entity);
  const value = asNumber(entity.state);
  switch (reading) {
    case 'temperature':
      return toCelsius(value, unit);
    case 'powerW':
      return value * asNumber(WATTS[unit]);
    case 'energyKwh':
      return (value * asNumber(WATT_HOURS[unit])) / 1000;
    case 'illuminance':
      return unit === '%' ? undefined : value;
    default:
      return value;
  }
}

export function describeSensor(entity: Entity): Description {
  const [reading, deviceClass] = MEANINGS[sortOf(entity)] ?? [];
  if (!reading) return { kind: 'sensor', capabilities: [], traits: {}, values: {} };
  const unit = asText(entity.attributes.unit_of_measurement);
  return {
    kind: reading === 'powerW' || reading === 'energyKwh' ? 'energyMonitor' : 'sensor',
    capabilities: [reading],
    traits: { ...(deviceClass && { deviceClass }), ...(reading === 'reading' && unit && { unit }) },
    values: { [reading]: valueOf(entity, reading, unit) },
  };
}
