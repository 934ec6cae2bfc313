import type { Credentials, DeviceDriver } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

import type { Network } from '../../network/network';
import { supervise } from '../../network/supervisor';
import { hubCamera } from './camera';
import { sendWish } from './commands';
import { listDevices } from './devices';
import { energyHistory } from './energy';
import { locateHub } from './locate';
import { startSession } from './session';
import type { TimedRuns } from './timed-runs';

type HubOptions = {
  network: Network;
  credentials: Credentials;
  save(credentials: Credentials): Promise<void>;
  runs: TimedRuns;
};

export function openHub({ network, credentials, save, runs }: HubOptions): DeviceDriver {
  const { secret } = credentials;
  let { settings } = credentials;

  const hub = supervise(async (signal) => {
    if (!secret) throw new DriverFailure('unauthorized');
    const { socket, address } = await locateHub(network, settings, secret, signal);
    if (address !== settings.address && address !== settings.remoteAddress) {
      settings = { ...settings, address };
      // An address that could not be saved is found again next time.
      await save({ settings, secret }).catch(() => undefined);
    }
    return startSession(socket, address, runs);
  });

  return {
    subscribe: hub.subscribe,
    close: hub.close,
    listDevices: () => hub.run(async (session) => listDevices(await session.freshCatalog())),
    readState: ({ handle }) => hub.run((session) => session.read(handle)),
    send: ({ handle }, control, value) =>
      hub.run(async (session, deadline) => {
        const { lead } = await session.group(handle);
        if (deadline.aborted) throw new DriverFailure('timeout');
        return sendWish(session, lead, { control, value }, runs);
      }),
    energyHistory: ({ handle }, period) =>
      hub.run(async (session) => energyHistory(session, await session.group(handle), period)),
    cameraSource: ({ handle }) => hubCamera(network, hub, handle),
  };
}
