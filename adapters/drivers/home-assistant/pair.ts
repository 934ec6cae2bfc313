import type { Localized } from '@/lib/languages';
import type { Pairing, SignInInput } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import { parseAddress } from '../../network/address';
import { isAnnouncedAt, listen, type LocalService } from '../../network/announcements';
import type { Network } from '../../network/network';
import { bounded, briefly } from '../../network/waiting';
import { loadConfig } from './catalog';
import { signIn } from './hub-socket';
import { mayBeAt } from './locate';
import { TEXTS } from './texts';

const DEFAULT_PORT = 8123;
const PROOF_MS = 8_000;

/** Pasted tokens come with line breaks, quotes, or the word of the header that they were copied from. */
function cleanToken(typed: string): string {
  return typed.replace(/^\W*bearer\s/i, '').replace(/[\s"'“”]/g, '');
}

function cleanRemoteAddress(typed: string): string {
  if (!typed.trim()) return '';
  const field = 'remoteAddress';
  const { protocol, origin } = parseAddress(typed, { field });
  if (protocol !== 'https:') throw new DriverFailure('insecureAddress', { field });
  return origin;
}

/** `discovered` holds the hubs that the scan has just found, among which the owner may have picked this one. */
export function pairHub(network: Network, input: SignInInput, discovered: LocalService[]): Promise<Pairing> {
  return briefly(async (signal) => {
    const address = parseAddress(input.address ?? '', { defaultPort: DEFAULT_PORT, field: 'address' }).origin;
    const remoteAddress = cleanRemoteAddress(input.remoteAddress ?? '');
    const token = cleanToken(input.token ?? '');
    const wrongToken = new DriverFailure('unauthorized', { field: 'token', advice: TEXTS.wrongToken });
    if (!token) throw wrongToken;

    async function nameOfHubAt(at: string, field: string, advice: Localized): Promise<string> {
      try {
        const read = async (): Promise<string> =>
          (await loadConfig(await signIn(network, { address: at, token, signal }))).name;
        return await bounded(read, PROOF_MS);
      } catch (error) {
        const { code } = toDriverFailure(error);
        throw code === 'unauthorized' && at === address ? wrongToken : new DriverFailure(code, { field, advice });
      }
    }

    const isHere = (service: LocalService): boolean => isAnnouncedAt(service, address);
    const [name, heard] = await Promise.all([
      nameOfHubAt(address, 'address', TEXTS.noHub),
      discovered.some(isHere) ? discovered : listen(network, 'home-assistant', isHere, { signal, patience: 'brief' }),
    ]);
    if (remoteAddress) await nameOfHubAt(remoteAddress, 'remoteAddress', TEXTS.noRemoteHub);

    const announced =
      heard.find(isHere) ?? heard.find((service) => mayBeAt(service, address) && service.txt.location_name === name);
    const uuid = announced?.txt.uuid ?? '';
    return { key: uuid || new URL(address).host, name, settings: { address, remoteAddress, uuid }, secret: token };
  });
}
