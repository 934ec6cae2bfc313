import { createLocalJWKSet, exportJWK, generateKeyPair, type JSONWebKeySet, type JWTPayload, SignJWT } from 'jose';

import type { TrustedIssuer } from '../../../server/src/identity';

const LIFETIME_S = 600;

type LocalIssuer = TrustedIssuer & {
  publicKeys: JSONWebKeySet;
  /** A token that lasts ten minutes, unless the claims say otherwise. */
  sign(claims: JWTPayload): Promise<string>;
};

/** Signs identity tokens as Apple and Google do, with a key that lasts as long as the process. */
export async function createLocalIssuer(issuer = 'https://issuer.invalid'): Promise<LocalIssuer> {
  const audience = 'domaplan-stand-in';
  const header = { alg: 'RS256', kid: 'stand-in' };
  const { publicKey, privateKey } = await generateKeyPair(header.alg);
  const publicKeys = { keys: [{ ...(await exportJWK(publicKey)), ...header }] };
  return {
    issuer,
    audience,
    publicKeys,
    keys: createLocalJWKSet(publicKeys),
    sign: (claims) =>
      new SignJWT({ iss: issuer, aud: audience, exp: Math.floor(Date.now() / 1000) + LIFETIME_S, ...claims })
        .setProtectedHeader(header)
        .sign(privateKey),
  };
}
