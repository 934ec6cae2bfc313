import { offered } from '../../description';
import { flagOf, type Profile } from './profile';

export const sensor: Profile = {
  describe: ({ leak, smoke, temperature, humidity, lightLevel, occupancy, motion = occupancy, contact }) => ({
    kind: 'sensor',
    capabilities: offered({
      leak: leak?.readable,
      smoke: smoke?.readable,
      temperature: temperature?.readable,
      humidity: humidity?.readable,
      illuminance: lightLevel?.readable,
      motion: motion?.readable,
      open: contact?.readable,
    }),
    traits: {},
    values: {
      leak: flagOf(leak),
      smoke: flagOf(smoke),
      temperature: temperature?.value,
      humidity: humidity?.value,
      illuminance: lightLevel?.value,
      motion: flagOf(motion),
      // 0 is contact, which is closed.
      open: flagOf(contact),
    },
  }),
};

export const carbonMonoxideSensor: Profile = {
  describe: ({ carbonMonoxide }) => ({
    kind: 'sensor',
    capabilities: offered({ reading: carbonMonoxide?.readable }),
    traits: { deviceClass: 'co' },
    values: { reading: flagOf(carbonMonoxide) },
  }),
};

export const carbonDioxideSensor: Profile = {
  describe: ({ carbonDioxideLevel }) => ({
    kind: 'sensor',
    capabilities: offered({ reading: carbonDioxideLevel?.readable }),
    traits: { deviceClass: 'co2', unit: 'ppm' },
    values: { reading: carbonDioxideLevel?.value },
  }),
};
