import type { Change } from '@/domain/records/change';
import { shortcutId } from '@/domain/records/shortcuts';
import type { Language } from '@/lib/languages';

import { named } from './names';
import { VILLA_ID as propertyId } from './villa';

const SHORTCUTS = [
  ['sofa-lamp', 'on'],
  ['bay-window', 'position'],
  ['hall-light', 'on'],
  ['thermostat', 'targetTemperature'],
  ['spa', 'heat'],
] as const;

/** The favorites, widget items and scenarios of the people who live there. */
export function villaHabits(language: Language): Change[] {
  const shortcuts = (['favorite', 'widgetItem'] as const).flatMap((type) =>
    SHORTCUTS.map(([deviceId, control], order): Change => ({
      type,
      id: shortcutId(deviceId, control),
      fields: { propertyId, deviceId, control, order },
    })),
  );
  return [
    ...shortcuts,
    {
      type: 'scenario',
      id: 'evening',
      fields: {
        propertyId,
        name: named('Evening', 'Soirée', 'Anochecer', 'Abend', 'Sera')[language],
        enabled: true,
        trigger: { type: 'time', time: '20:00', weekdays: [1, 2, 3, 4, 5] },
        actions: [
          { deviceId: 'bay-window', control: 'position', value: 0 },
          { deviceId: 'bedroom-shutter', control: 'position', value: 0 },
          { deviceId: 'sofa-lamp', control: 'brightness', value: 60 },
        ],
      },
    },
    {
      type: 'scenario',
      id: 'film',
      fields: {
        propertyId,
        name: named('Film night', 'Cinéma', 'Noche de cine', 'Filmabend', 'Serata film')[language],
        enabled: true,
        trigger: null,
        actions: [
          { deviceId: 'kitchen-light', control: 'on', value: false },
          { deviceId: 'sofa-lamp', control: 'brightness', value: 15 },
        ],
      },
    },
    {
      type: 'scenario',
      id: 'welcome',
      fields: {
        propertyId,
        name: named('Welcome home', 'Bienvenue', 'Bienvenida', 'Willkommen', 'Bentornati')[language],
        enabled: true,
        trigger: { type: 'state', deviceId: 'front-door', control: 'open', operator: 'eq', value: true },
        actions: [{ deviceId: 'hall-light', control: 'on', value: true }],
      },
    },
  ];
}
