import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { DriverFailure } from '@/services/driver-failure';

import { type Channel, openChannel } from '../../network/channel';
import { parseJson, readReply } from '../../network/http';
import { asFields, asText, type Fields } from '../../network/loose';
import type { Network } from '../../network/network';
import { atMost } from '../../network/waiting';
import { refusedBy } from '../refusal';
import { TEXTS } from './texts';

const USER = 'admin';
const WHO_ARE_YOU = 'Shelly.GetDeviceInfo';
/** A call that takes this long has passed the password check, so the next one may go. */
const TURN_MS = 1_000;

const challengeSchema = z.object({
  realm: z.string(),
  nonce: z.union([z.string(), z.number()]),
  // The Wall Display sends it as text.
  nc: z.coerce.number().default(1),
  stale: z.boolean().optional(),
});
const infoSchema = z.looseObject({ id: z.string().min(1) });

type Challenge = z.infer<typeof challengeSchema>;
export type Call = (method: string, params?: Fields) => Promise<unknown>;

/** `id` names the model and holds the MAC address. It is in lower case. */
export type Rpc = { channel: Channel; call: Call; id: string; name: string };

const hash = (...parts: unknown[]): string => bytesToHex(sha256(utf8ToBytes(parts.join(':'))));

function prove({ realm, nonce, nc }: Challenge, password: string): Fields {
  const cnonce = Math.floor(Math.random() * 2 ** 31);
  const response = hash(hash(USER, realm, password), nonce, nc, cnonce, 'auth', hash('dummy_method', 'dummy_uri'));
  return { realm, username: USER, nonce, nc, cnonce, response, algorithm: 'SHA-256' };
}

type Target = {
  address: string;
  password: string | null;
  signal: AbortSignal;
  /** The only unit that may answer, once it is paired. */
  id?: string;
};

function requireUnit(answering: string, { id }: Target): void {
  if (id && answering.toLowerCase() !== id) throw new DriverFailure('missing', { advice: TEXTS.otherUnit });
}

function callsOver(channel: Channel, target: Target): Call {
  // A unit sends notifications to each source that has called it.
  const src = `domaplan-${Math.random().toString(36).slice(2)}`;
  const { password } = target;
  let challenge: Challenge | undefined;
  let lastId = 0;
  let turn: Promise<unknown> = Promise.resolve();

  async function exchange(method: string, params: Fields | undefined, tries: number): Promise<unknown> {
    const id = ++lastId;
    const answer = channel.next((frame) => frame.id === id);
    const auth = challenge && password ? prove({ ...challenge, nc: challenge.nc++ }, password) : undefined;
    channel.send({ id, src, method, params, auth });
    const { result, error } = await answer;
    if (!error) return result;

    // Both 429 and 401 can mean that the nonce has run out. The unit has done nothing, so asking again repeats no command.
    const { code, message } = asFields(error);
    if (code === 429 && tries === 1) {
      challenge = undefined;
      return exchange(method, params, tries + 1);
    }
    if (code !== 401) throw refusedBy('Shelly', asText(message) ?? String(code));
    const previous = challenge;
    challenge = challengeSchema.safeParse(parseJson(String(message))).data;
    if (challenge && method === WHO_ARE_YOU) requireUnit(challenge.realm, target);
    const isWorthAnother = tries === 1 || (tries === 2 && (!previous || challenge?.stale));
    if (challenge && password && isWorthAnother) return exchange(method, params, tries + 1);
    throw new DriverFailure('unauthorized');
  }

  return (method, params) => {
    // Signed calls take turns, since each must count on from the one before.
    const outcome = turn.then(() => exchange(method, params, 1));
    if (password) turn = turn.then(() => atMost(TURN_MS, outcome)).catch(() => undefined);
    return outcome;
  };
}

/** Asks the unit who it is, which needs no password, before anything is signed for it. */
export async function openRpc(network: Network, target: Target): Promise<Rpc> {
  const channel = openChannel(network, `${target.address}/rpc`, { signal: target.signal });
  await channel.opened();
  const call = callsOver(channel, target);
  const info = readReply(infoSchema, await call(WHO_ARE_YOU));
  requireUnit(info.id, target);
  return {
    channel,
    call,
    id: info.id.toLowerCase(),
    name: asText(info.name) ?? `Shelly ${asText(info.app) ?? ''}`.trim(),
  };
}
