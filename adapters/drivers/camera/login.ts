import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { encode } from 'js-base64';

export type Login = { username: string; password: string };

type Request = { path: string; count: number; clientNonce: string };

export function basicAuthorization({ username, password }: Login): string {
  return `Basic ${encode(`${username}:${password}`)}`;
}

/** The parameters of the first Digest challenge; a camera may offer several schemes in one header. */
function digestParameters(challenge: string): Map<string, string> | null {
  const text = /(?:^|,)\s*Digest\s+(.*)/is.exec(challenge)?.[1];
  if (text === undefined) return null;
  const pairs = [...text.matchAll(/(\w+)\s*=\s*(?:"([^"]*)"|([^\s,]+))/g)];
  return new Map(
    pairs.map(([, name = '', quoted, bare = '']) => [name.toLowerCase(), quoted ?? bare] as const).reverse(),
  );
}

const quote = (text: string): string => `"${text.replace(/["\\]/g, '\\$&')}"`;

/** Answers a `WWW-Authenticate` challenge for a GET: by Digest (RFC 7616) where it is offered, else by Basic. */
export function authorization(challenge: string, login: Login, { path, count, clientNonce }: Request): string {
  const parameters = digestParameters(challenge);
  if (!parameters) return basicAuthorization(login);

  const { realm = '', nonce = '', algorithm = 'MD5', qop, opaque } = Object.fromEntries(parameters);
  const digest = /^sha-256/i.test(algorithm) ? sha256 : md5;
  const hash = (...parts: string[]): string => bytesToHex(digest(utf8ToBytes(parts.join(':'))));
  const nc = count.toString(16).padStart(8, '0');
  const secret = hash(login.username, realm, login.password);
  const key = /-sess$/i.test(algorithm) ? hash(secret, nonce, clientNonce) : secret;
  const response = hash(key, nonce, ...(qop ? [nc, clientNonce, 'auth'] : []), hash('GET', path));
  const quoted = { username: login.username, realm, nonce, uri: path, response, opaque, cnonce: qop && clientNonce };
  const fields = Object.entries(quoted).flatMap(([name, text]) => (text === undefined ? [] : `${name}=${quote(text)}`));
  return `Digest ${[...fields, `algorithm=${algorithm}`, ...(qop ? ['qop=auth', `nc=${nc}`] : [])].join(', ')}`;
}
