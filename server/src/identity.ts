import { createHash } from 'node:crypto';

import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { Refusal } from './refusal.ts';
import type { IdentityProvider } from './settings.ts';
import type { Identity } from './store.ts';

/** Google writes its name in two ways, and both must lead to one account. */
const ISSUER_ALIASES = new Map([['accounts.google.com', 'https://accounts.google.com']]);

export type TrustedIssuer = { issuer: string; audience: string; keys: JWTVerifyGetKey };

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Keys that cannot be fetched are the server's trouble: a 401 would send every owner to sign in again. */
export function trustProvider({ issuer, audience, jwksUrl }: IdentityProvider): TrustedIssuer {
  const remoteKeys = createRemoteJWKSet(new URL(jwksUrl));
  const keys: JWTVerifyGetKey = (header, token) =>
    remoteKeys(header, token).catch((cause: unknown) => {
      const namesNoKey = cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys;
      throw new Refusal(namesNoKey ? 'unauthorized' : 'unavailable', { cause });
    });
  return { issuer, audience, keys };
}

const providerName = (issuer: string): string => ISSUER_ALIASES.get(issuer) ?? issuer;

/** The person behind a platform's identity token. A token made with a nonce is good only together with it. */
export async function verifyIdentity(
  issuers: readonly TrustedIssuer[],
  token: string,
  nonce: string | undefined,
): Promise<Identity> {
  try {
    const { iss = '', aud } = decodeJwt(token);
    const provider = providerName(iss);
    const trusted = issuers.find(
      (each) => providerName(each.issuer) === provider && [aud].flat().includes(each.audience),
    );
    if (!trusted) throw new Refusal('unauthorized');
    const { payload } = await jwtVerify(token, trusted.keys, {
      algorithms: ['RS256', 'ES256'],
      requiredClaims: ['exp'],
    });
    const hasItsNonce = payload.nonce === (nonce && sha256(nonce));
    if (!hasItsNonce || typeof payload.sub !== 'string' || payload.sub === '') throw new Refusal('unauthorized');
    return { provider, subject: payload.sub };
  } catch (cause) {
    throw cause instanceof errors.JOSEError ? new Refusal('unauthorized', { cause }) : cause;
  }
}
