import type { BackupEntry, Envelope } from '@domaplan/records';

/** A page ends at whichever comes first. */
export const PAGE = { records: 500, bytes: 1024 * 1024 };

/** Beyond this, the token that has gone unused for longest is void. */
export const TOKENS_PER_ACCOUNT = 50;

export type Identity = { provider: string; subject: string };

/** `epoch` changes whenever the account may have lost records, which makes its phones send all of theirs again. */
export type Account = { id: string; epoch: string };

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
  findToken(hash: string): Promise<(Account & { usedAt: Date }) | undefined>;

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
