import ipaddr from 'ipaddr.js';

import { DriverFailure } from '@/services/driver-failure';

import { LOCAL_DOMAINS } from './local-domains';

const LONGEST_ADDRESS = 2_000;
const LOCAL_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];
const HOST_NAME = /^[\w-]+(\.[\w-]+)*\.?$|^\[.+]$/;
const PARTS = /^(?:([a-z][a-z\d+.-]*):\/+)?([^/?#]*@)?([^/?#]*)(.*)$/is;
const SCHEMES = new Map([
  ['http', 'http'],
  ['https', 'https'],
  ['ws', 'http'],
  ['wss', 'https'],
]);

type AddressOptions = {
  /** For a local address typed with neither scheme nor port. */
  defaultPort?: number;
  /** The sign-in field that a failure names. */
  field?: string;
};

function isLocalName(hostname: string): boolean {
  const isSingleLabel = /^[^.]+$/.test(hostname);
  const withoutRootDot = hostname.replace(/\.$/, '');
  return isSingleLabel || LOCAL_DOMAINS.some((domain) => withoutRootDot.endsWith(`.${domain}`));
}

export function isLocalHost(hostname: string): boolean {
  const bare = hostname.replace(/^\[|]$/g, '');
  return ipaddr.isValid(bare) ? LOCAL_RANGES.includes(ipaddr.process(bare).range()) : isLocalName(bare);
}

/** Unencrypted traffic stays in the home. Android allows it app-wide, so this is where the rule is kept. */
export function requireSafe({ protocol, hostname }: URL, field?: string): void {
  const isEncrypted = protocol === 'https:' || protocol === 'wss:';
  if (!isEncrypted && !isLocalHost(hostname)) throw new DriverFailure('insecureAddress', { field });
}

/** Null for digits that are no IPv4 address: `URL` would read 192.168.1 as 192.168.0.1, and 020 as 16. */
function tidyHost(typed: string): string | null {
  const host = typed.replace(/\s*([.,:])\s*/g, '$1');
  if (ipaddr.IPv6.isValid(host)) return `[${host}]`;
  const [, digits, port = ''] = /^([\d.,]+)(:\d*)?$/.exec(host) ?? [];
  if (digits === undefined) return host;
  const numbers = digits.split(/[.,]/);
  return numbers.length === 4 && numbers.every(Boolean) ? numbers.map(Number).join('.') + port : null;
}

/** An address as people type or paste it, as an http or https URL that keeps its login, path and query. */
export function parseAddress(typed: string, { defaultPort, field }: AddressOptions = {}): URL {
  const notAnAddress = new DriverFailure('badAddress', { field });
  if (typed.length > LONGEST_ADDRESS) throw notAnAddress;
  const [, typedScheme, login = '', typedHost = '', rest = ''] = PARTS.exec(typed.trim()) ?? [];
  const scheme = SCHEMES.get(typedScheme?.toLowerCase() ?? 'https');
  const host = tidyHost(typedHost);
  if (!scheme || !host || !URL.canParse(`${scheme}://${login}${host}${rest}`)) throw notAnAddress;

  const url = new URL(`${scheme}://${login}${host}${rest}`);
  if (!HOST_NAME.test(url.hostname)) throw notAnAddress;
  requireSafe(url, field);
  if (typedScheme || host.endsWith(':443') || !isLocalHost(url.hostname)) return url;

  const local = new URL(`http://${login}${host}${rest}`);
  if (defaultPort && !/:\d+$/.test(host)) local.port = String(defaultPort);
  return local;
}
