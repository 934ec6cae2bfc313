import type { Credentials } from '@/services/device-driver';

export type SaveCredentials = (credentials: Credentials) => Promise<void>;

/** Credentials that follow a device to its new address. */
export function followingAddress(
  initial: Credentials,
  save: SaveCredentials,
): { get(): Credentials; moveTo(address: string): Promise<void> } {
  let credentials = initial;
  return {
    get: () => credentials,
    moveTo: async (address) => {
      if (address === credentials.settings.address) return;
      credentials = { secret: credentials.secret, settings: { ...credentials.settings, address } };
      // An address that could not be saved is found again next time.
      await save(credentials).catch(() => undefined);
    },
  };
}
