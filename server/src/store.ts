import type { BackupEntry, Envelope } from '@domaplan/records';

/** A page ends at whichever comes first. */
export const PAGE = { records: 500, bytes: 1024 * 1024 };

/** Beyond this, the token that has gone unused for longest is void. */
export const TOKENS_PER_ACCOUNT = 50;

/** For each account, across all servers. The first upload of a full account fits. */
export const RATE_LIMIT = { maxRequests: 25_000, windowMs: 5 * 60_000 };

export type Identity = { provider: string; subject: string };

/** `epoch` changes whenever the account may have lost records, which makes its phones send all of theirs again. */
export type Account = { id: string; epoch: string };

/** An account's current fixed window. `requestCount` includes the request that was just counted. */
export type RequestWindow = { requestCount: number; resetsAt: Date };

/** `usedAt` is the renewal token's last recorded use. */
export type TokenAccount = Account & RequestWindow & { usedAt: Date };

/** `envelope` is JSON text, which goes out as it was stored. */
export type StoredChange = { envelope: string; changedAt: Date };

type BackupUpload = Pick<BackupEntry, 'id' | 'summary'> & { payload: Buffer };

/** All that the server keeps. A write to an account that has just been deleted is refused as `unauthorized`. */
export type Store = {
  ping(): Promise<void>;
  /** Creates the account at first sight. */
  openAccount(identity: Identity): Promise<Account>;
  /** With its records, backups and renewal tokens. */
  deleteAccount(accountId: string): Promise<void>;

  /** Adds a renewal token, or notes that it was used. */
  saveToken(accountId: string, hash: string, usedAt: Date): Promise<void>;

  /** Increments the account's request count, in a new window when the last one has ended. */
  countRequest(accountId: string, now: Date): Promise<RequestWindow>;
  /**
   * Finds a renewal token's account and does `countRequest` for it, in one round trip.
   * Counts nothing and returns undefined when `hash` is unknown or was last used before `usedSince`.
   */
  countTokenRequest(token: { hash: string; usedSince: Date }, now: Date): Promise<TokenAccount | undefined>;

  /** Keeps the record unless the stored one is as late, and returns the winner as JSON text. */
  putRecord(accountId: string, record: Envelope, now: Date): Promise<string>;
  /** One page, in the order of `changedAt`, which is unique within an account. */
  readChanges(accountId: string, since: Date): Promise<{ changes: StoredChange[]; more: boolean }>;

  /** From the newest. */
  listBackups(accountId: string): Promise<BackupEntry[]>;
  readPayload(accountId: string, id: string, part: { start: number; length: number }): Promise<Buffer | undefined>;
  /** Removes the oldest beyond the limit. An id that is already there changes nothing. */
  saveBackup(accountId: string, backup: BackupUpload, now: Date): Promise<BackupEntry>;
  deleteBackup(accountId: string, id: string): Promise<void>;
};
