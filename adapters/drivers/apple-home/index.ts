import { mdiHomeVariant } from '@mdi/js';

import type { DriverDefinition } from '@/services/device-driver';

import { bounded } from '../../network/waiting';
import { openHome } from './driver';
import { type HomeKit, loadAccessories } from './home-kit';
import { TEXTS } from './texts';

export function appleHomeDriver(homeKit: HomeKit): DriverDefinition {
  return {
    id: 'apple-home',
    integration: 'homeFramework',
    title: TEXTS.title,
    description: TEXTS.description,
    icon: mdiHomeVariant,
    fields: [],
    pair: async () => {
      await bounded(() => loadAccessories(homeKit));
      return { key: 'homes', name: 'Apple Home', settings: {}, secret: null };
    },
    open: () => openHome(homeKit),
  };
}
