import type { Wish } from '@/domain/devices/wish';
import type { Credentials, DeviceDriver, SendReceipt } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

import type { Network } from '../../network/network';
import { supervise } from '../../network/supervisor';
import { atMost } from '../../network/waiting';
import { followingAddress, type SaveCredentials } from '../saved-address';
import { listDevices, partOf, reportOf } from './devices';
import { energyHistory } from './history';
import { locateShelly } from './locate';
import type { Part } from './parts/part';
import { type ShellySession, startSession } from './session';

const REFUSAL_WITHIN_MS = 3_000;

function requirePart(session: ShellySession, handle: string): Part {
  const part = partOf(session.components(), handle);
  if (!part) throw new DriverFailure('missing');
  return part;
}

async function sendWish(session: ShellySession, handle: string, wish: Wish): Promise<SendReceipt> {
  const { capabilities, command } = requirePart(session, handle);
  if (!command || !capabilities.includes(wish.control)) throw new DriverFailure('refused');
  const { method, params, isSlow } = command(wish);
  const answer = session.call(method, params);
  await (isSlow ? atMost(REFUSAL_WITHIN_MS, answer) : answer);
  // A new setting or timer brings no notification, and a gateway that is still at work must at least be alive.
  await session.ping();
  return isSlow ? 'accepted' : 'sent';
}

export function openShelly(network: Network, initial: Credentials, save: SaveCredentials): DeviceDriver {
  const credentials = followingAddress(initial, save);
  const unit = supervise(network, async (signal) => {
    const { rpc, address } = await locateShelly(network, credentials.get(), signal);
    await credentials.moveTo(address);
    return startSession(rpc);
  });

  return {
    subscribe: unit.subscribe,
    close: unit.close,
    listDevices: () => unit.run(async (session) => listDevices(session, await session.reload())),
    send: ({ handle }, control, value) => unit.run((session) => sendWish(session, handle, { control, value })),
    readState: ({ handle }) =>
      unit.run(async (session) => {
        await session.ping();
        return reportOf(requirePart(session, handle));
      }),
    energyHistory: ({ handle }, period) =>
      unit.run((session, deadline) => {
        const component = session.components().get(handle);
        if (!component) throw new DriverFailure('missing');
        return energyHistory(session.call, component, period, deadline);
      }),
  };
}
