import { z } from 'zod';

import { DriverFailure } from '@/services/driver-failure';

import { readReply, requestJson, statusFailure } from '../../network/http';
import type { Network } from '../../network/network';
import { TEXTS } from './texts';

const TOKEN_URL = 'https://api.authentication.husqvarnagroup.dev/v1/oauth2/token';
const RENEW_EARLY_MS = 5 * 60_000;

/** All of it is kept in the secure store. */
export const loginSchema = z.object({
  key: z.string(),
  secret: z.string(),
  token: z.object({ value: z.string(), expiresAt: z.number() }).optional(),
});
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number(), scope: z.string().optional() });

export type Login = z.infer<typeof loginSchema>;

export type Tokens = {
  key: string;
  /** The saved token while it lasts, unless that is the one that was `refused`. */
  get(signal: AbortSignal, refused?: string): Promise<string>;
};

export function createTokens(network: Network, login: Login, save: (login: Login) => Promise<void>): Tokens {
  let { token } = login;
  let renewal: Promise<string> | undefined;

  async function renew(signal: AbortSignal): Promise<string> {
    const form = { grant_type: 'client_credentials', client_id: login.key, client_secret: login.secret };
    const { ok, status, body } = await requestJson(network, TOKEN_URL, {
      signal,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(form).toString(),
    });
    // Two phones that sign in at the same moment get this, with a key that is fine.
    if (!ok && JSON.stringify(body)?.includes('simultaneous.logins')) throw new DriverFailure('quota');
    if (status === 400 || status === 401)
      throw new DriverFailure('unauthorized', { field: 'secret', advice: TEXTS.wrongLogin });
    if (!ok) throw statusFailure(status);

    const grant = readReply(grantSchema, body);
    if (grant.scope?.includes('amc:api') === false)
      throw new DriverFailure('unauthorized', { field: 'key', advice: TEXTS.apiNotConnected });
    token = { value: grant.access_token, expiresAt: Date.now() + grant.expires_in * 1000 };
    // A token that could not be saved costs one more sign-in after the next sleep.
    await save({ ...login, token }).catch(() => undefined);
    return grant.access_token;
  }

  return {
    key: login.key,
    get: async (signal, refused) => {
      if (token && token.value !== refused && token.expiresAt - RENEW_EARLY_MS > Date.now()) return token.value;
      return (renewal ??= renew(signal).finally(() => (renewal = undefined)));
    },
  };
}
