import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import type { CloudAccount, CloudIdentity } from '@/services/cloud';

import { releaseSettings } from '../release-settings';
import { createNonce } from './nonce';

async function signIn(webClientId: string): Promise<CloudIdentity | null> {
  const { nonce, hash } = await createNonce();
  GoogleOneTapSignIn.configure({ webClientId, nonce: hash });
  await GoogleOneTapSignIn.checkPlayServices();
  // This sheet always lists the phone's accounts, so it also serves to change account.
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (!data) throw new Error(`Google gave no identity: ${type}`);
  return { accountId: data.user.id, label: data.user.email, token: data.idToken, nonce };
}

/** Google's account through Credential Manager, which tells of no revocation. */
export function platformAccount(): CloudAccount | null {
  const { googleClientId } = releaseSettings;
  return googleClientId ? { provider: 'Google', signIn: () => signIn(googleClientId) } : null;
}
