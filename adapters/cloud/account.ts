import {
  addRevokeListener,
  AppleAuthenticationCredentialState as CredentialState,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';

import type { Unsubscribe } from '@/lib/emitter';
import type { CloudAccount, CloudIdentity } from '@/services/cloud';

import { platform } from '../platform';
import { AppleSignInButton } from './apple-sign-in-button';
import { createNonce } from './nonce';

async function signIn(): Promise<CloudIdentity | null> {
  const { nonce, hash } = await createNonce();
  const credential = await signInAsync({ nonce: hash, requestedScopes: [] }).catch((error: { code?: string }) => {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  });
  if (!credential?.identityToken) return null;
  return { accountId: credential.user, label: null, token: credential.identityToken, nonce };
}

function onRevoked(accountId: string, listener: () => void): Unsubscribe {
  let isListening = true;
  async function check(): Promise<void> {
    // A check that fails says nothing about the account.
    const state = await getCredentialStateAsync(accountId).catch(() => null);
    if (isListening && (state === CredentialState.REVOKED || state === CredentialState.NOT_FOUND)) listener();
  }
  const revocations = addRevokeListener(() => void check());
  const stopFollowing = platform.activity.subscribe((active) => active && void check());
  void check();
  return () => {
    isListening = false;
    revocations.remove();
    stopFollowing();
  };
}

/** Sign in with Apple, asking for neither name nor email. Android has a file of its own. */
export function platformAccount(): CloudAccount | null {
  return { provider: 'Apple', Button: AppleSignInButton, signIn, onRevoked };
}
