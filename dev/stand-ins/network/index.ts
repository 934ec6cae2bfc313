import type { Connectivity } from '@/services/connectivity';

import { listenTo, type Network } from '../../../adapters/network/network';
import { createSwitches, expose } from '../../switches';
import { memoryNetwork } from './far-end';
import { standInHub } from './hub';
import { standInHusqvarna } from './husqvarna';
import { SHELLY_ID, standInShelly } from './shelly';

/** Loopback addresses, so that no stand-in hides a real device. */
const AT = { hub: '127.0.10.1', shelly: '127.0.10.2', oldShelly: '127.0.10.3' };

export const networkSwitches = createSwitches('network', { announcing: true, reachable: true });

const browser: Omit<Network, 'browse'> = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url, listener) => listenTo(new WebSocket(url), listener),
};

const loadImage = (src: string): Promise<void> => Object.assign(new Image(), { src }).decode();

/** Stand-ins for mDNS, for the devices that it announces and for the manufacturer. Any other address is the real one. */
export function standInNetwork(connectivity: Connectivity): Network {
  const [hub, shelly, husqvarna] = [standInHub(), standInShelly(), standInHusqvarna()];
  const farEnds = {
    [`${AT.hub}:8123`]: hub,
    [AT.shelly]: shelly,
    [AT.oldShelly]: standInShelly({ info: { type: 'SHPLG-S', mac: '0A1B2C3D4E60' } }),
    ...husqvarna.hosts,
  };
  const memory = memoryNetwork();

  function obey({ announcing, reachable }: ReturnType<typeof networkSwitches.getState>): void {
    memory.hosts.clear();
    if (reachable) Object.entries(farEnds).forEach(([host, farEnd]) => memory.hosts.set(host, farEnd));
    else [hub, shelly, husqvarna].forEach((each) => each.hangUp());
    const services = [
      { type: 'home-assistant', name: 'Stand-in home', addresses: [AT.hub], port: 8123, txt: { uuid: 'stand-in-hub' } },
      { type: 'shelly', name: SHELLY_ID, addresses: [AT.shelly], port: 80, txt: { gen: '2' } },
      { type: 'http', name: 'shellyplug-s-0A1B2C3D4E60', addresses: [AT.oldShelly], port: 80, txt: {} },
    ] as const;
    memory.announce(announcing && reachable ? services : []);
  }
  obey(networkSwitches.getState());
  networkSwitches.subscribe(obey);
  expose('network', { switches: networkSwitches, hub, shelly, husqvarna });

  const isStandIn = (url: string): boolean => Object.hasOwn(farEnds, new URL(url).host);
  const routeTo = (url: string): Omit<Network, 'browse'> => (isStandIn(url) ? memory : browser);
  return {
    connectivity,
    browse: memory.browse,
    imageLoaderFor: (origin) => (isStandIn(origin) ? undefined : loadImage),
    fetch: (url, init) => routeTo(url).fetch(url, init),
    openSocket: (url, listener, headers) => routeTo(url).openSocket(url, listener, headers),
  };
}
