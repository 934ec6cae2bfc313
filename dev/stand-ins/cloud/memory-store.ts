import { randomUUID } from 'node:crypto';

import { type BackupEntry, type Envelope, LIMITS, supersedes } from '@domaplan/records';

import { Refusal } from '../../../server/src/refusal';
import {
  type Account,
  PAGE,
  RATE_LIMIT,
  type RequestWindow,
  type Store,
  type StoredChange,
  TOKENS_PER_ACCOUNT,
} from '../../../server/src/store';

/** Renewal tokens by hash, from the least recently used. */
export type Logins = Map<string, { accountId: string; usedAt: number }>;

type StoredBackup = BackupEntry & { payload: Buffer };

type Holdings = {
  epoch: string;
  head: number;
  liveRecords: number;
  /** In the order of their last change. */
  records: Map<string, StoredChange & { record: Envelope }>;
  backups: StoredBackup[];
  requestWindow?: RequestWindow;
};

const toEntry = ({ payload: _payload, ...entry }: StoredBackup): BackupEntry => entry;

function advance(holdings: Holdings, now: Date): Date {
  holdings.head = Math.max(holdings.head + 1, now.getTime());
  return new Date(holdings.head);
}

function countRequest(holdings: Holdings, now: Date): RequestWindow {
  const previous = holdings.requestWindow;
  holdings.requestWindow =
    previous && previous.resetsAt > now
      ? { ...previous, requestCount: previous.requestCount + 1 }
      : { requestCount: 1, resetsAt: new Date(now.getTime() + RATE_LIMIT.windowMs) };
  return holdings.requestWindow;
}

export function createMemoryStore(logins: Logins = new Map()): Store {
  const accounts = new Map<string, Holdings>();

  function open(id: string): Account {
    const empty = (): Holdings => ({ epoch: randomUUID(), head: 0, liveRecords: 0, records: new Map(), backups: [] });
    const holdings = accounts.get(id) ?? empty();
    accounts.set(id, holdings);
    return { id, epoch: holdings.epoch };
  }

  function holdingsOf(accountId: string): Holdings {
    const holdings = accounts.get(accountId);
    if (!holdings) throw new Refusal('unauthorized');
    return holdings;
  }

  const tokensOf = (accountId: string): string[] =>
    [...logins].flatMap(([hash, login]) => (login.accountId === accountId ? [hash] : []));

  return {
    ping: async () => undefined,
    openAccount: async ({ provider, subject }) => open(JSON.stringify([provider, subject])),
    deleteAccount: async (accountId) => {
      accounts.delete(accountId);
      for (const hash of tokensOf(accountId)) logins.delete(hash);
    },

    saveToken: async (accountId, hash, now) => {
      const usedAt = advance(holdingsOf(accountId), now).getTime();
      logins.delete(hash);
      logins.set(hash, { accountId, usedAt });
      for (const surplus of tokensOf(accountId).slice(0, -TOKENS_PER_ACCOUNT)) logins.delete(surplus);
    },

    countRequest: async (accountId, now) => countRequest(holdingsOf(accountId), now),
    countTokenRequest: async ({ hash, usedSince }, now) => {
      const login = logins.get(hash);
      if (!login || login.usedAt < usedSince.getTime()) return undefined;
      const account = open(login.accountId);
      return { ...account, ...countRequest(holdingsOf(account.id), now), usedAt: new Date(login.usedAt) };
    },

    putRecord: async (accountId, record, now) => {
      const holdings = holdingsOf(accountId);
      const key = `${record.type}/${record.id}`;
      const stored = holdings.records.get(key);
      if (stored && !supersedes(record, stored.record)) return stored.envelope;
      const growth = Number(!record.deleted) - Number(stored?.record.deleted === false);
      if (growth > 0 && holdings.liveRecords >= LIMITS.liveRecords) throw new Refusal('accountFull');
      holdings.liveRecords += growth;
      const envelope = JSON.stringify(record);
      holdings.records.delete(key);
      holdings.records.set(key, { record, envelope, changedAt: advance(holdings, now) });
      return envelope;
    },
    readChanges: async (accountId, since) => {
      const newer = [...holdingsOf(accountId).records.values()].filter(({ changedAt }) => changedAt > since);
      let bytes = 0;
      const changes = newer
        .slice(0, PAGE.records)
        .filter(({ envelope }) => (bytes += Buffer.byteLength(envelope)) <= PAGE.bytes);
      return { changes, more: changes.length < newer.length };
    },

    listBackups: async (accountId) => holdingsOf(accountId).backups.map(toEntry),
    readPayload: async (accountId, id, { start, length }) => {
      const backup = holdingsOf(accountId).backups.find((each) => each.id === id);
      return backup?.payload.subarray(start, start + length);
    },
    saveBackup: async (accountId, upload, now) => {
      const holdings = holdingsOf(accountId);
      const known = holdings.backups.find(({ id }) => id === upload.id);
      if (known) return toEntry(known);
      const backup = { ...upload, sizeBytes: upload.payload.length, createdAt: advance(holdings, now).toISOString() };
      holdings.backups = [backup, ...holdings.backups].slice(0, LIMITS.backups);
      return toEntry(backup);
    },
    deleteBackup: async (accountId, id) => {
      const holdings = holdingsOf(accountId);
      holdings.backups = holdings.backups.filter((backup) => backup.id !== id);
    },
  };
}
