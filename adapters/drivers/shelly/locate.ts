import type { Credentials } from '@/services/device-driver';

import { listen, type LocalService } from '../../network/announcements';
import type { Network } from '../../network/network';
import { bounded } from '../../network/waiting';
import { openRpc, type Rpc } from './rpc';

/** How long the saved address may keep silent before the unit is looked for elsewhere. */
const TURN_MS = 4_000;

/** Reaches the paired unit at its saved address, or else at the one that it announces. */
export async function locateShelly(
  network: Network,
  { settings: { address = '', id }, secret: password }: Credentials,
  signal: AbortSignal,
): Promise<{ rpc: Rpc; address: string }> {
  const atSaved = new AbortController();
  try {
    const target = { address, id, password, signal: AbortSignal.any([signal, atSaved.signal]) };
    return { address, rpc: await bounded(() => openRpc(network, target), TURN_MS) };
  } catch (failure) {
    atSaved.abort();
    const isOurs = (service: LocalService): boolean => service.name.toLowerCase() === id;
    const host = (await listen(network, 'shelly', isOurs, { signal, patience: 'patient' })).find(isOurs)?.host;
    const announced = `http://${host}`;
    if (!host || announced === address) throw failure;
    return { address: announced, rpc: await openRpc(network, { address: announced, id, password, signal }) };
  }
}
