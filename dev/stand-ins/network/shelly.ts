import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { asFields, type Fields } from '../../../adapters/network/loose';
import type { Socket } from '../../../adapters/network/network';
import { type FarEnd, jsonReply } from './far-end';

export const SHELLY_ID = 'shellyproem50-0a1b2c3d4e5f';
const HOUR_S = 3_600;
const HOURS_IN_A_PAGE = 200;
const COMPONENTS_IN_A_PAGE = 4;

type ShellyOptions = {
  /** What `GET /shelly` says. A first-generation unit has no `gen`, and takes no socket. */
  info?: Fields;
  config?: Fields;
  status?: Fields;
  password?: string;
  /** Results by method, in place of the unit's own. One that throws refuses the call. */
  results?: Record<string, (params: Fields) => unknown>;
};

type StandInShelly = FarEnd & {
  /** Every frame received, and of those the commands that were obeyed, as `[method, params]`. */
  received: Fields[];
  calls: unknown[][];
  results: Required<ShellyOptions>['results'];
  set(key: string, status: Fields): void;
  hangUp(newPassword?: string): void;
};

const SAMPLE = {
  info: { id: SHELLY_ID, gen: 2, app: 'ProEM', name: 'Garden shed' },
  config: { sys: {}, 'switch:0': { name: 'Garden pump' }, 'em1:0': { name: 'Workshop meter' } },
  status: {
    sys: {},
    'switch:0': { output: false },
    'em1:0': { act_power: 310.5 },
    'em1data:0': { total_act_energy: 512_340 },
  },
};

const isVirtual = ([key]: [string, unknown]): boolean => /^(boolean|number|enum|object):/.test(key);
const fixedOf = (all: Fields): Fields => Object.fromEntries(Object.entries(all).filter((each) => !isVirtual(each)));

function netEnergies({ ts, end_ts: end }: Fields): Fields {
  const left = Math.max(0, Math.floor((Math.min(Number(end), Date.now() / 1000) - Number(ts)) / HOUR_S));
  const hours = Math.min(left, HOURS_IN_A_PAGE);
  const values = Array.from({ length: hours }, (_, at) => [200 + 10 * ((Number(ts) / HOUR_S + at) % 31)]);
  return {
    data: [{ ts, period: HOUR_S, values }],
    next_record_ts: left > hours ? Number(ts) + hours * HOUR_S : undefined,
  };
}

function isSigned({ nonce, nc, cnonce, response }: Fields, realm: unknown, password: string): boolean {
  const hash = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));
  const [login, request] = [hash(`admin:${realm}:${password}`), hash('dummy_method:dummy_uri')];
  return response === hash(`${login}:${nonce}:${nc}:${cnonce}:auth:${request}`);
}

/** A Shelly's RPC over a WebSocket, as far as the driver uses it. */
export function standInShelly(options: ShellyOptions = {}): StandInShelly {
  const { info, config } = { ...SAMPLE, ...options } as Required<ShellyOptions>;
  const status: Fields = { ...(options.status ?? SAMPLE.status) };
  const peers = new Set<Socket>();
  const received: Fields[] = [];
  const calls: unknown[][] = [];
  let { password } = options;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function set(key: string, change: Fields): void {
    status[key] = { ...asFields(status[key]), ...change };
    const notification = { src: info.id, method: 'NotifyStatus', params: { ts: Date.now() / 1000, [key]: change } };
    peers.forEach((peer) => peer.send(JSON.stringify(notification)));
  }

  function setSwitch({ id, on, toggle_after: seconds = null }: Fields): Fields {
    clearTimeout(timer);
    if (seconds) timer = setTimeout(() => setSwitch({ id, on: !on }), Number(seconds) * 1000);
    set(`switch:${id}`, { output: on, timer_duration: seconds, timer_started_at: seconds && Date.now() / 1000 });
    return { was_on: !on };
  }

  const results: StandInShelly['results'] = {
    'Shelly.GetDeviceInfo': () => info,
    'Shelly.GetConfig': () => fixedOf(config),
    'Shelly.GetStatus': () => fixedOf(status),
    'Shelly.GetComponents': ({ offset }) => {
      const all = Object.entries(status)
        .filter(isVirtual)
        .map(([key, own]) => ({ key, status: own, config: config[key] }));
      return {
        offset,
        total: all.length,
        components: all.slice(Number(offset), Number(offset) + COMPONENTS_IN_A_PAGE),
      };
    },
    'Switch.Set': setSwitch,
    'EM1Data.GetNetEnergies': netEnergies,
    ...options.results,
  };

  function obey(method: string, params: Fields): Fields {
    try {
      const result = results[method]?.(params) ?? null;
      if (!method.includes('.Get')) calls.push([method, params]);
      return { result };
    } catch (error) {
      return { error: { code: -103, message: (error as Error).message } };
    }
  }

  return {
    received,
    calls,
    results,
    set,
    hangUp: (newPassword = password) => {
      password = newPassword;
      clearTimeout(timer);
      peers.forEach((peer) => peer.close());
    },
    answer: ({ url }) => (url.pathname === '/shelly' ? jsonReply(info) : { status: 404, body: 'Not Found' }),
    accept: (peer, { url }) => {
      if (url.pathname !== '/rpc' || !info.gen) return undefined;
      const nonce = Date.now();
      let count = 0;
      peers.add(peer);

      function challengeUnless(auth: Fields): Fields | undefined {
        const isFresh = auth.nonce === nonce && Number(auth.nc) > count;
        if (!password || (isFresh && isSigned(auth, info.id, password))) return void (count = Number(auth.nc));
        const challenge = { auth_type: 'digest', nonce, nc: count + 1, realm: info.id, algorithm: 'SHA-256' };
        return { error: { code: 401, message: JSON.stringify(challenge) } };
      }

      return {
        onClose: () => peers.delete(peer),
        onText: (text) => {
          const frame = asFields(JSON.parse(text));
          received.push(frame);
          const challenge = frame.method === 'Shelly.GetDeviceInfo' ? undefined : challengeUnless(asFields(frame.auth));
          const outcome = challenge ?? obey(String(frame.method), asFields(frame.params));
          peer.send(JSON.stringify({ id: frame.id, src: info.id, dst: frame.src, ...outcome }));
        },
      };
    },
  };
}
