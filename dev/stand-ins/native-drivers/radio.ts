import { hexToBytes } from '@noble/hashes/utils.js';

import type { Radio, RadioListener, RadioState } from '../../../adapters/drivers/bthome/radio';

/** `data` is the service data in hex. */
export type Sender = { id: string; name: string | null; data: string };

export const SENDERS: readonly Sender[] = [
  { id: '02:00:00:00:1A:01', name: 'Thermometer 1A01', data: '40015d025c08035c12' },
  { id: '02:00:00:00:2B:02', name: 'Window 2B02', data: '4401642d00' },
  { id: '02:00:00:00:3C:03', name: 'Plant 3C03', data: '40014e2f2a' },
  { id: '02:00:00:00:4D:04', name: 'Motion 4D04', data: '41a1b2c3d4e5f60100000011223344' },
];

const SEND_EVERY_MS = 700;

export type Airwaves = { state: RadioState; senders: readonly Sender[] };

/** A radio that hears, over and over, whatever `airwaves` gives at that moment. */
export function standInRadio(airwaves: () => Airwaves): Radio & { scanCount(): number } {
  const scans = new Set<RadioListener>();
  return {
    scanCount: () => scans.size,
    scan: (_, listener) => {
      let told: RadioState | undefined;
      function receive(): void {
        const { state, senders } = airwaves();
        for (const { id, name, data } of state === 'on' ? senders : []) {
          listener.onAdvertisement({ id, name, serviceData: hexToBytes(data) });
        }
        if (state !== told) listener.onState((told = state));
      }
      scans.add(listener);
      receive();
      const timer = setInterval(receive, SEND_EVERY_MS);
      return () => {
        clearInterval(timer);
        scans.delete(listener);
      };
    },
  };
}
