import { z } from 'zod';

import { DriverFailure } from '@/services/driver-failure';

import { readReply, requestJson, statusFailure } from '../../network/http';
import { asFields, asList, asText, type Fields } from '../../network/loose';
import type { Network } from '../../network/network';
import { refusedBy } from '../refusal';
import type { Tokens } from './login';
import type { Pace } from './quota';
import { TEXTS } from './texts';

const MOWERS_URL = 'https://api.amc.husqvarna.dev/v1/mowers';
/** The account of a mower that was removed can keep a ghost with this id. */
const GHOST_ID = '0-0';

const mowersSchema = z.object({ data: z.array(z.object({ id: z.string(), attributes: z.unknown().optional() })) });
const receiptSchema = z.object({ data: z.union([z.looseObject({}), z.array(z.unknown())]) });

export type Api = {
  /** Each mower's attributes, by its id. */
  listMowers(signal: AbortSignal): Promise<Map<string, Fields>>;
  /** Resolves once the server has queued the action for the mower. */
  act(mowerId: string, action: Fields, signal: AbortSignal): Promise<void>;
};

function failureOf(status: number, body: unknown): DriverFailure {
  if (status === 403) return new DriverFailure('unauthorized', { field: 'key', advice: TEXTS.apiNotConnected });
  const general = statusFailure(status);
  const { detail, title } = asFields(asList(asFields(body).errors)[0]);
  const reason = asText(detail) ?? asText(title);
  return general.code === 'refused' && reason ? refusedBy('Husqvarna', reason) : general;
}

export function createApi(network: Network, tokens: Tokens, pace: Pace): Api {
  async function request(path: string, signal: AbortSignal, init: RequestInit, refused?: string): Promise<unknown> {
    const token = await tokens.get(signal, refused);
    await pace(signal);
    const headers = {
      Authorization: `Bearer ${token}`,
      'Authorization-Provider': 'husqvarna',
      'X-Api-Key': tokens.key,
      'Content-Type': 'application/vnd.api+json',
    };
    const { ok, status, body } = await requestJson(network, MOWERS_URL + path, { ...init, headers, signal });
    if (ok) return body;
    // Nothing was done with a token that was refused, so a new one may be tried once.
    if ((status === 401 || status === 403) && !refused) return request(path, signal, init, token);
    throw failureOf(status, body);
  }

  return {
    listMowers: async (signal) => {
      const { data } = readReply(mowersSchema, await request('', signal, {}));
      return new Map(data.filter(({ id }) => id !== GHOST_ID).map(({ id, attributes }) => [id, asFields(attributes)]));
    },
    act: async (mowerId, action, signal) => {
      const init = { method: 'POST', body: JSON.stringify({ data: action }) };
      readReply(receiptSchema, await request(`/${encodeURIComponent(mowerId)}/actions`, signal, init));
    },
  };
}
