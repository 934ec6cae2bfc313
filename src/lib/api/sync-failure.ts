export type SyncFailureCode =
  | 'offline'
  | 'server'
  | 'unauthorized'
  | 'fromTheFuture'
  | 'invalid'
  | 'tooLarge'
  | 'accountFull'
  | 'notFound'
  | 'signIn'
  | 'storageFull'
  | 'backupTooLarge'
  | 'damagedBackup'
  | 'newerBackup';

/** Why sync or a backup did not go through. Nothing on the phone is lost by it. */
export class SyncFailure extends Error {
  /** How long the server asked to be left alone. */
  readonly retryAfterMs: number;

  constructor(
    readonly code: SyncFailureCode,
    { retryAfterMs = 0, ...options }: ErrorOptions & { retryAfterMs?: number } = {},
  ) {
    super(`Sync failed: ${code}`, options);
    this.name = 'SyncFailure';
    this.retryAfterMs = retryAfterMs;
  }
}
