import { z } from 'zod';

import { instantSchema } from './envelope.ts';

/** The server refuses a record stamped further ahead of its clock than this. */
export const FUTURE_TOLERANCE_MS = 5 * 60_000;

export const HEADERS = {
  /** Sent with an identity token: the text whose SHA-256 is the token's `nonce`. */
  nonce: 'identity-nonce',
  /** `request` asks for a renewal token, and the reply carries it under the same name. */
  renewal: 'renewal-token',
} as const;

export const syncPageSchema = z.object({
  /** Checked one by one, so that a bad record does not hold up the rest. */
  records: z.array(z.unknown()),
  next: z.string(),
  more: z.boolean(),
  serverTime: instantSchema,
  epoch: z.string(),
});

/** What the list of backups says about one, without its payload being fetched. */
export const backupSummarySchema = z.object({ name: z.string().max(400), rooms: z.int(), devices: z.int() });

export const backupEntrySchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  sizeBytes: z.int(),
  summary: backupSummarySchema.nullable(),
});

export type SyncPage = z.infer<typeof syncPageSchema>;
export type BackupSummary = z.infer<typeof backupSummarySchema>;
export type BackupEntry = z.infer<typeof backupEntrySchema>;
