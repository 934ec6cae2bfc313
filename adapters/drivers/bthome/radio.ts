import type { Unsubscribe } from '@/lib/emitter';

export type Advertisement = {
  /** The MAC address on Android. iOS hides that, and gives an id of its own that differs between phones. */
  id: string;
  name: string | null;
  serviceData: Uint8Array;
};

export type RadioState = 'on' | 'off' | 'denied' | 'unavailable';

export type RadioListener = {
  /** Told as soon as it is known, and on every change. */
  onState(state: RadioState): void;
  onAdvertisement(advertisement: Advertisement): void;
};

export type Radio = {
  /** Listens for the data of one 16-bit service, such as `fcd2`, whenever the radio is on. One scan at a time. */
  scan(service: string, listener: RadioListener): Unsubscribe;
};
