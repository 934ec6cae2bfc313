import type { Unsubscribe } from '@/lib/emitter';

import { isLocalHost } from './address';
import type { Network, Service, ServiceType } from './network';
import { aborted, atMost } from './waiting';

/** Brief where it holds up a connection that may well work, and patient once that has failed. */
const LISTEN_MS = { brief: 1_500, patient: 4_000 };

export type Listening = { signal: AbortSignal; patience: keyof typeof LISTEN_MS };

export type LocalService = Service & {
  /** Its best address and its port, as a URL holds them. */
  host: string;
};

/** Leaves out addresses outside the home, and link-local IPv6 ones, which a URL cannot hold. */
function hostnamesOf({ addresses }: Service): string[] {
  return addresses
    .filter((address) => isLocalHost(address) && !/^fe80:|%/i.test(address))
    .map((address) => (address.includes(':') ? `[${address}]` : address));
}

export function isAnnouncedAt(service: Service, address: string): boolean {
  const { hostname, port, protocol } = new URL(address);
  return hostnamesOf(service).includes(hostname) && service.port === Number(port || (protocol === 'http:' ? 80 : 443));
}

export function browseLocal(
  network: Network,
  type: ServiceType,
  onService: (service: LocalService) => void,
): Unsubscribe {
  return network.browse(type, (service) => {
    const [hostname] = hostnamesOf(service);
    if (hostname) onService({ ...service, host: service.port === 80 ? hostname : `${hostname}:${service.port}` });
  });
}

/** All that announces itself within a moment, or until the one that is sought does. */
export async function listen(
  network: Network,
  type: ServiceType,
  isSought: (service: LocalService) => boolean,
  { signal, patience }: Listening,
): Promise<LocalService[]> {
  const heard: LocalService[] = [];
  let stop: Unsubscribe | undefined;
  const found = new Promise<void>((resolve) => {
    stop = browseLocal(network, type, (service) => {
      heard.push(service);
      if (isSought(service)) resolve();
    });
  });
  await atMost(LISTEN_MS[patience], Promise.race([found, aborted(signal)]));
  stop?.();
  return heard;
}
