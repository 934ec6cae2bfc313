import type { Accessory, Characteristic, Service } from '../../../adapters/drivers/apple-home/home-kit';
import {
  CHARACTERISTIC,
  type CharacteristicName,
  SERVICE,
  type ServiceName,
  typeUuid,
} from '../../../adapters/drivers/apple-home/types';

type Values = Partial<Record<CharacteristicName, number | Partial<Characteristic>>>;
type ServiceSketch = [type: ServiceName, values: Values, name?: string];

const WRITABLE = /^(on|brightness|hue|saturation|mireds|active|setDuration|holdPosition|target.*)$/;

/** A service's id is its name, and a characteristic's is `Service name.on`. */
export function accessory(name: string, room: string | undefined, ...sketches: ServiceSketch[]): Accessory {
  const services = sketches.map(([type, values, id = name]): Service => {
    const characteristics = Object.entries(values).map(([part, given]) => ({
      id: `${id}.${part}`,
      type: typeUuid(CHARACTERISTIC[part as CharacteristicName]),
      readable: part !== 'holdPosition',
      writable: WRITABLE.test(part),
      ...(typeof given === 'number' ? { value: given } : given),
    }));
    return { id, name: id, type: typeUuid(SERVICE[type]), characteristics };
  });
  return { id: `accessory/${name}`, name, home: 'My Home', room, reachable: true, isBridge: false, services };
}

export const sampleAccessories = (): Accessory[] => [
  accessory('Floor lamp', 'Living room', [
    'lightbulb',
    {
      on: 1,
      brightness: 60,
      hue: { value: 0, step: 1 },
      saturation: { value: 0, step: 1 },
      mireds: { value: 370, min: 153, max: 454, step: 1 },
    },
  ]),
  accessory('Radiator', 'Living room', [
    'thermostat',
    {
      temperature: 20.5,
      targetTemperature: { value: 21.5, min: 10, max: 28, step: 0.5 },
      currentMode: 1,
      targetMode: { value: 1, validValues: [0, 1] },
    },
  ]),
  accessory('Kettle', 'Kitchen', ['outlet', { on: 0 }]),
  accessory('Office blind', 'Office', [
    'windowCovering',
    { currentPosition: 40, targetPosition: 40, positionState: 2, holdPosition: {} },
  ]),
  accessory(
    'Room sensor',
    'Office',
    ['temperatureSensor', { temperature: 21.3 }, 'Temperature'],
    ['humiditySensor', { humidity: 48 }, 'Humidity'],
    ['battery', { battery: 76 }, 'Battery'],
  ),
  accessory('Garden tap', 'Garden', [
    'valve',
    { active: 0, setDuration: { value: 300, min: 0, max: 3_600, step: 1 }, remainingDuration: 0 },
  ]),
  accessory('Front lock', 'Hall'),
];
