import type { ServiceName } from '../types';
import { covering, garageDoor } from './covers';
import { light, outlet } from './light';
import type { Profile } from './profile';
import { carbonDioxideSensor, carbonMonoxideSensor, sensor } from './sensors';
import { thermostat } from './thermostat';
import { valve } from './valve';

export const PROFILES: Partial<Record<ServiceName, Profile>> = {
  lightbulb: light,
  outlet,
  switch: outlet,
  thermostat,
  windowCovering: covering(),
  window: covering('window'),
  door: covering('door'),
  garageDoor,
  valve,
  carbonMonoxideSensor,
  carbonDioxideSensor,
  contactSensor: sensor,
  humiditySensor: sensor,
  leakSensor: sensor,
  lightSensor: sensor,
  motionSensor: sensor,
  occupancySensor: sensor,
  smokeSensor: sensor,
  temperatureSensor: sensor,
};
