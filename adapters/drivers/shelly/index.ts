import { mdiElectricSwitch } from '@mdi/js';

import type { Unsubscribe } from '@/lib/emitter';
import type { Localized } from '@/lib/languages';
import type { Announcement, DriverDefinition } from '@/services/device-driver';

import { browseLocal, type LocalService } from '../../network/announcements';
import type { Network } from '../../network/network';
import { openShelly } from './driver';
import { pairShelly } from './pair';
import { TEXTS } from './texts';

function discover(network: Network, onFound: (announcement: Announcement) => void): Unsubscribe {
  const announce = ({ name, host }: LocalService, incompatible?: Localized): void =>
    onFound({ key: name.toLowerCase(), name, input: { address: host }, incompatible });
  const stops = [
    browseLocal(network, 'shelly', (service) => announce(service, service.port === 443 ? TEXTS.httpsOnly : undefined)),
    // The first generation announces itself only as a web server.
    browseLocal(network, 'http', (service) => {
      if (/^shelly/i.test(service.name) && !service.txt.gen) announce(service, TEXTS.firstGeneration);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export function shellyDriver(network: Network): DriverDefinition {
  return {
    id: 'shelly',
    integration: 'lan',
    title: TEXTS.title,
    description: TEXTS.description,
    icon: mdiElectricSwitch,
    fields: [
      { name: 'address', type: 'address', label: TEXTS.address, help: TEXTS.addressHelp, example: '192.168.1.40' },
      { name: 'password', type: 'secret', label: TEXTS.password, help: TEXTS.passwordHelp, optional: true },
    ],
    discover: (onFound) => discover(network, onFound),
    pair: (input) => pairShelly(network, input),
    open: (credentials, save) => openShelly(network, credentials, save),
  };
}
