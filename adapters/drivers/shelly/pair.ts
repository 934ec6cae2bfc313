import type { Localized } from '@/lib/languages';
import type { Pairing, SignInInput } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import { parseAddress } from '../../network/address';
import { requestJson } from '../../network/http';
import { asFields, asNumber } from '../../network/loose';
import type { Network } from '../../network/network';
import { atMost, bounded, briefly } from '../../network/waiting';
import { loadComponents } from './components';
import { listDevices } from './devices';
import { openRpc } from './rpc';
import { TEXTS } from './texts';

const PROOF_MS = 7_000;
const DIAGNOSIS_MS = 2_000;

const incompatible = (advice: Localized): DriverFailure =>
  new DriverFailure('incompatible', { advice, field: 'address' });

/** Why a unit that takes no socket is out of reach: every generation answers this request, or redirects it to https. */
async function diagnose(network: Network, address: string, signal: AbortSignal): Promise<Localized | undefined> {
  if (address.startsWith('https:')) return TEXTS.httpsOnly;
  const reply = await requestJson(network, `${address}/shelly`, { signal }).catch(() => undefined);
  if (reply && reply.status >= 300 && reply.status < 400) return TEXTS.httpsOnly;
  const { type, mac, gen } = asFields(reply?.body);
  return type && mac && !gen ? TEXTS.firstGeneration : undefined;
}

export function pairShelly(network: Network, input: SignInInput): Promise<Pairing> {
  return briefly(async (signal) => {
    const address = parseAddress(input.address ?? '', { field: 'address' }).origin;
    const password = input.password || null;

    async function prove(): Promise<Pairing> {
      const unit = await openRpc(network, { address, password, signal });
      const components = await loadComponents(unit.call);
      if (asNumber(components.get('sys')?.status.wakeup_period) > 0) throw incompatible(TEXTS.sleeps);
      if (listDevices(unit, components).length === 0) throw incompatible(TEXTS.nothingToShow);
      return { key: unit.id, name: unit.name, settings: { address, id: unit.id }, secret: password };
    }

    try {
      return await bounded(prove, PROOF_MS);
    } catch (error) {
      const { code } = toDriverFailure(error);
      if (code === 'incompatible' || code === 'refused') throw error;
      if (code === 'unauthorized') {
        throw new DriverFailure(code, {
          field: 'password',
          advice: password ? TEXTS.wrongPassword : TEXTS.needsPassword,
        });
      }
      const cause = await atMost(DIAGNOSIS_MS, diagnose(network, address, signal));
      throw cause ? incompatible(cause) : new DriverFailure(code, { field: 'address', advice: TEXTS.noShelly });
    }
  });
}
