import { mdiHomeAssistant } from '@mdi/js';

import type { DriverDefinition } from '@/services/device-driver';

import { browseLocal, type LocalService } from '../../network/announcements';
import type { Network } from '../../network/network';
import { openHub } from './driver';
import { announcedAddress } from './locate';
import { pairHub } from './pair';
import { TEXTS } from './texts';
import { createTimedRuns } from './timed-runs';

export function homeAssistantDriver(network: Network): DriverDefinition {
  const runs = createTimedRuns();
  const discovered = new Map<string, LocalService>();
  return {
    id: 'home-assistant',
    integration: 'lan',
    title: TEXTS.title,
    description: TEXTS.description,
    icon: mdiHomeAssistant,
    fields: [
      { name: 'address', type: 'address', label: TEXTS.address, example: 'homeassistant.local:8123' },
      { name: 'token', type: 'secret', label: TEXTS.token, help: TEXTS.tokenHelp },
      {
        name: 'remoteAddress',
        type: 'address',
        label: TEXTS.remoteAddress,
        help: TEXTS.remoteAddressHelp,
        example: 'https://home.example.org',
        optional: true,
      },
    ],
    discover: (onFound) => {
      discovered.clear();
      return browseLocal(network, 'home-assistant', (service) => {
        discovered.set(service.host, service);
        onFound({
          key: service.txt.uuid || service.host,
          name: service.txt.location_name || service.name,
          input: { address: announcedAddress(service) },
        });
      });
    },
    pair: (input) => pairHub(network, input, [...discovered.values()]),
    open: (credentials, save) => openHub(network, credentials, save, runs),
  };
}
