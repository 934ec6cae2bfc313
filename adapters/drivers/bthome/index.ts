import { mdiBluetooth } from '@mdi/js';

import type { DriverDefinition } from '@/services/device-driver';

import { openSensors } from './driver';
import type { Radio } from './radio';
import type { Sensor } from './sensor';
import { TEXTS } from './texts';

/** BTHome sensors only broadcast: there is nothing to pair with, and nothing to command. */
export function bthomeDriver(radio: Radio): DriverDefinition {
  const sensors = new Map<string, Sensor>();
  return {
    id: 'bthome',
    integration: 'bluetooth',
    title: TEXTS.title,
    description: TEXTS.description,
    icon: mdiBluetooth,
    fields: [],
    pair: async () => ({ key: 'radio', name: 'Bluetooth', settings: {}, secret: null }),
    open: () => openSensors(radio, sensors),
  };
}
