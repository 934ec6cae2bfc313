import type { Credentials, DeviceDriver } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

import type { Network } from '../../network/network';
import { supervise } from '../../network/supervisor';
import { followingAddress, type SaveCredentials } from '../saved-address';
import { hubCamera } from './camera';
import { sendWish } from './commands';
import { listDevices } from './devices';
import { energyHistory } from './energy';
import { locateHub } from './locate';
import { startSession } from './session';
import type { TimedRuns } from './timed-runs';

export function openHub(network: Network, initial: Credentials, save: SaveCredentials, runs: TimedRuns): DeviceDriver {
  const credentials = followingAddress(initial, save);
  let wasFound = true;
  const hub = supervise(network, async (signal) => {
    const { settings, secret } = credentials.get();
    if (!secret) throw new DriverFailure('unauthorized');
    const patience = wasFound ? 'brief' : 'patient';
    wasFound = false;
    const { socket, address } = await locateHub(network, settings, secret, { signal, patience });
    wasFound = true;
    if (address !== settings.remoteAddress) await credentials.moveTo(address);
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
