import type { ComponentType } from 'react';

import type { Bearer, SyncServer } from '@/lib/api/sync-api';
import type { Unsubscribe } from '@/lib/emitter';

/** What the system's sheet proves. The token is short-lived, and cannot be renewed without the sheet. */
export type CloudIdentity = Required<Bearer> & {
  accountId: string;
  /** How the owner knows the account, where the platform tells. It stays on the phone. */
  label: string | null;
};

export type ProviderButtonProps = { colorScheme: 'light' | 'dark'; height: number; onPress: () => void };

/** The account that the phone itself is signed in to. */
export type CloudAccount = {
  /** As its owner knows it: "Apple" or "Google". */
  provider: string;
  /** The system's sign-in button, where the provider's guidelines call for it. */
  Button?: ComponentType<ProviderButtonProps>;
  /** Shows the system's sheet. Null when the owner closes it. */
  signIn(): Promise<CloudIdentity | null>;
  /** Tells when the owner withdraws the app's access, or the phone moves to another account. */
  onRevoked?(accountId: string, listener: () => void): Unsubscribe;
};

export type Cloud = { server: SyncServer; account: CloudAccount };
