import { mdiRobotMower } from '@mdi/js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { DriverDefinition } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

import { parseJson } from '../../network/http';
import type { Network } from '../../network/network';
import { briefly } from '../../network/waiting';
import { createApi } from './api';
import { openAccount } from './driver';
import { createFleet, type Fleet } from './fleet';
import { createTokens, type Login, loginSchema } from './login';
import { TEXTS } from './texts';

const withoutSpaces = (typed = ''): string => typed.replace(/\s/g, '');

export function automowerDriver(network: Network): DriverDefinition {
  // The app opens a driver anew after each sleep, and the quota belongs to the key.
  const fleets = new Map<string, Fleet>();
  function fleetOf({ key }: Login): Fleet {
    const fleet = fleets.get(key) ?? createFleet();
    fleets.set(key, fleet);
    return fleet;
  }

  return {
    id: 'automower',
    integration: 'vendorCloud',
    title: TEXTS.title,
    description: TEXTS.description,
    icon: mdiRobotMower,
    fields: [
      { name: 'key', type: 'text', label: TEXTS.key, help: TEXTS.keyHelp },
      { name: 'secret', type: 'secret', label: TEXTS.secret },
    ],
    pair: (input) =>
      briefly(async (signal) => {
        let login: Login = { key: withoutSpaces(input.key), secret: withoutSpaces(input.secret) };
        const fleet = fleetOf(login);
        const tokens = createTokens(network, login, async (renewed) => void (login = renewed));
        await fleet.load(createApi(network, tokens, fleet.pace), signal);
        const key = bytesToHex(sha256(utf8ToBytes(login.key))).slice(0, 16);
        return { key, name: TEXTS.title.en, settings: {}, secret: JSON.stringify(login) };
      }),
    open: ({ settings, secret }, save) => {
      const { data: login } = loginSchema.safeParse(parseJson(secret ?? ''));
      if (!login) throw new DriverFailure('unauthorized');
      const tokens = createTokens(network, login, (renewed) => save({ settings, secret: JSON.stringify(renewed) }));
      return openAccount(network, tokens, fleetOf(login));
    },
  };
}
