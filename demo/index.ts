import { mdiHomeAutomation } from '@mdi/js';

import type { Demo } from '@/services/demo';

import { named } from './names';
import { foundDevices, villaModelOf } from './network';
import { createSimulation } from './simulation';
import { villaRecords } from './villa';
import { villaHabits } from './villa-habits';

const TITLE = named('Demo hub', 'Hub de démo', 'Hub de la demo', 'Demo-Hub', 'Hub della demo');

/** Not on the plan yet, so that a visitor can try Add device. */
const SPARES = {
  'sofa-lamp#1': named('Terrace lights', 'Guirlande', 'Guirnalda', 'Lichterkette', 'Luci terrazza'),
  'bedroom-shutter#1': named('Kitchen blind', 'Store cuisine', 'Estor de cocina', 'Küchenrollo', 'Tenda cucina'),
  'coffee#1': named('Fan', 'Ventilateur', 'Ventilador', 'Ventilator', 'Ventilatore'),
};

export const demo: Demo = {
  records: (language) => [...villaRecords(language), ...villaHabits(language)],
  createDriver: (language) => {
    const simulation = createSimulation(villaModelOf);
    return {
      id: 'demo',
      integration: 'lan',
      title: TITLE,
      description: named(
        'Simulated devices',
        'Appareils simulés',
        'Dispositivos simulados',
        'Simulierte Geräte',
        'Dispositivi simulati',
      ),
      icon: mdiHomeAutomation,
      simulated: true,
      fields: [],
      pair: async () => ({ key: 'demo', name: TITLE[language], settings: {}, secret: null }),
      open: () => ({ ...simulation, listDevices: async () => foundDevices(language, SPARES) }),
    };
  },
};
