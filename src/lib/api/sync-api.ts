import {
  type BackupEntry,
  backupEntrySchema,
  type BackupSummary,
  type Envelope,
  envelopeSchema,
  HEADERS,
  supersedes,
  type SyncPage,
  syncPageSchema,
} from '@domaplan/records';
import { z } from 'zod';

import { SyncFailure, type SyncFailureCode } from './sync-failure';

const TIMEOUT_MS = 30_000;
const BACKUP_TIMEOUT_MS = 120_000;

const REFUSALS: Partial<Record<number, SyncFailureCode>> = {
  400: 'invalid',
  401: 'unauthorized',
  404: 'notFound',
  409: 'fromTheFuture',
  413: 'tooLarge',
  422: 'accountFull',
};

export type SyncServer = { url: string; fetch: (url: string, request: RequestInit) => Promise<Response> };

/** A renewal token, or an identity token with its nonce. */
export type Bearer = { token: string; nonce?: string };

/** Every call rejects with a `SyncFailure`. */
export type SyncApi = {
  requestRenewalToken(): Promise<string>;
  readChanges(since: string | undefined): Promise<SyncPage>;
  /** Resolves with the version that won. */
  putRecord(record: Envelope): Promise<Envelope>;
  listBackups(): Promise<BackupEntry[]>;
  saveBackup(backup: { id: string; summary: BackupSummary; payload: object }): Promise<BackupEntry>;
  /** The payload, unchecked; undefined when the server holds something that is not JSON. */
  readBackup(id: string): Promise<unknown>;
  deleteBackup(id: string): Promise<null>;
  deleteAccount(): Promise<null>;
  /** Drops the replies that are still on their way, and refuses further calls. */
  close(): void;
};

type Call = { method?: string; body?: object; headers?: Record<string, string>; timeoutMs?: number };
type Reply = { response: Response; json: unknown };

/** Undefined for a page that is not ours, such as a captive portal's. */
function parseJson({ status }: Response, text: string): unknown {
  try {
    return status === 204 ? null : JSON.parse(text);
  } catch {
    return undefined;
  }
}

function refusalOf({ response: { status, headers }, json }: Reply): SyncFailure {
  const isServerTrouble = status === 429 || status >= 500;
  if (json === undefined && !isServerTrouble) return new SyncFailure('offline');
  const retryAfterMs = (Number(headers.get('retry-after')) || 0) * 1000;
  return new SyncFailure(REFUSALS[status] ?? 'server', { retryAfterMs });
}

export function createSyncApi(server: SyncServer, readBearer: () => Promise<Bearer>): SyncApi {
  const inFlight = new Set<AbortController>();
  let isClosed = false;

  function refuseWhenClosed(): void {
    if (isClosed) throw new SyncFailure('offline');
  }

  async function transmit(path: string, request: RequestInit, timeoutMs: number): Promise<Reply> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    inFlight.add(abort);
    try {
      const response = await server.fetch(server.url + path, { ...request, signal: abort.signal });
      return { response, json: parseJson(response, await response.text()) };
    } catch (cause) {
      throw new SyncFailure('offline', { cause });
    } finally {
      clearTimeout(timer);
      inFlight.delete(abort);
    }
  }

  async function send(path: string, { method = 'GET', body, timeoutMs = TIMEOUT_MS, ...call }: Call): Promise<Reply> {
    const { token, nonce } = await readBearer();
    const headers = {
      authorization: `Bearer ${token}`,
      ...(nonce !== undefined && { [HEADERS.nonce]: nonce }),
      ...(body && { 'content-type': 'application/json' }),
      ...call.headers,
    };
    refuseWhenClosed();
    const reply = await transmit(path, { method, headers, body: body && JSON.stringify(body) }, timeoutMs);
    refuseWhenClosed();
    if (!reply.response.ok) throw refusalOf(reply);
    return reply;
  }

  async function call<T>(schema: z.ZodType<T>, path: string, options: Call = {}): Promise<T> {
    const { data, error } = schema.safeParse((await send(path, options)).json);
    if (error) throw new SyncFailure('offline', { cause: error });
    return data;
  }

  const backupPath = (id: string): string => `/backups/${encodeURIComponent(id)}`;

  return {
    requestRenewalToken: async () => {
      const { response } = await send('/backups', { headers: { [HEADERS.renewal]: 'request' } });
      const token = response.headers.get(HEADERS.renewal);
      if (!token) throw new SyncFailure('offline');
      return token;
    },
    readChanges: (since) => call(syncPageSchema, since ? `/sync?since=${encodeURIComponent(since)}` : '/sync'),
    putRecord: async ({ type, id, updatedAt, writeId, deleted, schema, data }) => {
      const body = { type, id, updatedAt, writeId, deleted, schema, data };
      const path = `/records/${encodeURIComponent(type)}/${encodeURIComponent(id)}`;
      const winner = await call(envelopeSchema, path, { method: 'PUT', body });
      if (winner.type !== type || winner.id !== id || supersedes(body, winner)) throw new SyncFailure('server');
      return winner;
    },
    listBackups: () => call(z.array(backupEntrySchema), '/backups'),
    saveBackup: (body) => call(backupEntrySchema, '/backups', { method: 'POST', body, timeoutMs: BACKUP_TIMEOUT_MS }),
    readBackup: async (id) => {
      const { response, json } = await send(backupPath(id), { timeoutMs: BACKUP_TIMEOUT_MS });
      if (!response.headers.get('content-type')?.startsWith('application/json')) throw new SyncFailure('offline');
      return z.object({ payload: z.unknown() }).safeParse(json).data?.payload;
    },
    deleteBackup: (id) => call(z.null(), backupPath(id), { method: 'DELETE' }),
    deleteAccount: () => call(z.null(), '/account', { method: 'DELETE' }),
    close: () => {
      isClosed = true;
      inFlight.forEach((request) => request.abort());
    },
  };
}
