import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import { isAnnouncedAt, listen, type Listening, type LocalService } from '../../network/announcements';
import type { Network } from '../../network/network';
import { type HubSocket, signIn } from './hub-socket';
import { TEXTS } from './texts';

/** How long an address may keep silent while there is another to try. */
const TURN_MS = 3_000;

/** `uuid` is the hub's own, as it announced it when it was paired. A hub tells it in no other way before sign-in. */
type Whereabouts = { address?: string; remoteAddress?: string; uuid?: string };

/** A hub that serves https has a certificate for its name, and none for its number. */
export function announcedAddress({ txt, host }: LocalService): string {
  return txt.internal_url?.startsWith('https://') ? txt.internal_url : `http://${host}`;
}

/** A name such as homeassistant.local leads to whichever hub is on this network. */
export function mayBeAt(service: LocalService, address: string): boolean {
  return isAnnouncedAt(service, address) || !/^[\d.]+$|^\[/.test(new URL(address).hostname);
}

/** The addresses that may be given the token, best first. */
async function candidates(network: Network, where: Whereabouts, listening: Listening): Promise<(string | undefined)[]> {
  const { address, remoteAddress, uuid } = where;
  // Over https, the certificate already proves who answers.
  if (!uuid || !address?.startsWith('http:')) return [address, remoteAddress];

  const isOurs = (service: LocalService): boolean => service.txt.uuid === uuid;
  const heard = await listen(network, 'home-assistant', (each) => isOurs(each) && mayBeAt(each, address), listening);
  const atAddress = heard.filter((service) => mayBeAt(service, address));
  const ours = atAddress.find(isOurs) ?? heard.find(isOurs);
  if (!ours) return [remoteAddress, atAddress.length > 0 ? undefined : address];
  if (isAnnouncedAt(ours, address)) return [address, remoteAddress];
  const isNameOurs = atAddress.length > 0 && atAddress.every(isOurs);
  return [isNameOurs ? address : undefined, `http://${ours.host}`, remoteAddress];
}

/** Signs in at home, at the address that the hub has moved to, or from away. */
export async function locateHub(
  network: Network,
  where: Whereabouts,
  token: string,
  listening: Listening,
): Promise<{ socket: HubSocket; address: string }> {
  const addresses = (await candidates(network, where, listening)).flatMap((address) => address || []);
  let failure = new DriverFailure('unreachable', { advice: TEXTS.otherHub });
  for (const address of addresses) {
    try {
      const greetWithinMs = address === addresses.at(-1) ? undefined : TURN_MS;
      return { address, socket: await signIn(network, { address, token, signal: listening.signal, greetWithinMs }) };
    } catch (error) {
      if (failure.code !== 'unauthorized') failure = toDriverFailure(error);
    }
  }
  throw failure;
}
