import { asFields, type Fields } from '../../../adapters/network/loose';
import type { Socket } from '../../../adapters/network/network';
import { type FarEnd, type FarReply, type FarRequest, jsonReply } from './far-end';

export const HUSQVARNA_LOGIN = { key: 'stand-in-key', secret: 'stand-in-secret' };
const HOSTS = ['api.authentication.husqvarnagroup.dev', 'api.amc.husqvarna.dev', 'ws.openapi.husqvarna.dev'];
const DAY_S = 86_400;

type Mower = { id: string; attributes: Fields };

type StandInHusqvarna = FarEnd & {
  hosts: Record<string, FarEnd>;
  /** The path of every request, and the actions that were queued. */
  requests: string[];
  actions: unknown[];
  mowers: Mower[];
  /** Changes a mower, and tells every socket. */
  push(event: Mower & { type: string }): void;
  hangUp(newSecret?: string): void;
};

const sampleMower = (): Mower => ({
  id: '5d0c7a52-6f0e-4a41-9d3b-2c1f8e6b7a90',
  attributes: {
    system: { name: 'Clover', model: '430X' },
    battery: { batteryPercent: 92 },
    mower: { state: 'RESTRICTED', activity: 'PARKED_IN_CS' },
    metadata: { connected: true },
  },
});

const OUTCOMES: Record<string, Fields> = {
  Start: { state: 'IN_OPERATION', activity: 'LEAVING' },
  Pause: { state: 'PAUSED', activity: 'NOT_APPLICABLE' },
  ParkUntilNextSchedule: { state: 'IN_OPERATION', activity: 'GOING_HOME' },
};

const problem = (status: number, title: string): FarReply =>
  jsonReply({ errors: [{ status: String(status), title }] }, status);

/** Husqvarna's three servers. Like them, it takes one request a second. */
export function standInHusqvarna(mowers = [sampleMower()]): StandInHusqvarna {
  const peers = new Set<Socket>();
  const requests: string[] = [];
  const actions: unknown[] = [];
  let { secret } = HUSQVARNA_LOGIN;
  let revocations = 0;
  let servedAt = -Infinity;

  /** A token says when it was issued, so that it outlives a reload of the page. */
  function isAuthorized({ headers }: FarRequest): boolean {
    const [, issue, issuedAt] = (headers.get('Authorization') ?? '').split('.').map(Number);
    return issue === revocations && Date.now() - Number(issuedAt) < DAY_S * 1000;
  }

  function grant(form: URLSearchParams): FarReply {
    if (form.get('client_id') !== HUSQVARNA_LOGIN.key || form.get('client_secret') !== secret) {
      return jsonReply({ error: 'invalid_client' }, 400);
    }
    return jsonReply({
      access_token: `token.${revocations}.${Date.now()}`,
      scope: 'iam:read amc:api',
      expires_in: DAY_S,
    });
  }

  const push: StandInHusqvarna['push'] = (event) => {
    Object.assign(mowers.find(({ id }) => id === event.id)?.attributes ?? {}, event.attributes);
    peers.forEach((peer) => peer.send(JSON.stringify(event)));
  };

  function act({ url, body }: FarRequest): FarReply {
    const target = mowers.find(({ id }) => url.pathname === `/v1/mowers/${id}/actions`);
    const action = asFields(asFields(JSON.parse(body)).data);
    if (!target) return problem(404, 'No such mower');
    if (asFields(target.attributes.mower).state === 'STOPPED') return problem(400, 'The mower needs manual action');
    actions.push(action);
    push({ id: target.id, type: 'mower-event-v2', attributes: { mower: OUTCOMES[String(action.type)] } });
    return jsonReply({ data: { type: 'control', id: String(actions.length) } }, 202);
  }

  const farEnd: FarEnd = {
    answer: (request) => {
      requests.push(request.url.pathname);
      if (request.url.pathname === '/v1/oauth2/token') return grant(new URLSearchParams(request.body));
      if (!isAuthorized(request) || request.headers.get('X-Api-Key') !== HUSQVARNA_LOGIN.key)
        return problem(401, 'Unauthorized');
      if (Math.abs(Date.now() - servedAt) < 1000) return problem(429, 'Too many requests');
      servedAt = Date.now();
      return request.method === 'POST' ? act(request) : jsonReply({ data: mowers });
    },
    accept: (peer, request) => {
      if (!isAuthorized(request)) return undefined;
      peers.add(peer);
      peer.send(JSON.stringify({ ready: true, connectionId: 'stand-in' }));
      return { onText: () => peer.send(''), onClose: () => peers.delete(peer) };
    },
  };

  return {
    ...farEnd,
    hosts: Object.fromEntries(HOSTS.map((host) => [host, farEnd])),
    requests,
    actions,
    mowers,
    push,
    hangUp: (newSecret = secret) => {
      if (newSecret !== secret) revocations++;
      secret = newSecret;
      peers.forEach((peer) => peer.close());
    },
  };
}
