import { z } from 'zod';

/** The format of `data` that this release writes. Records of a higher one are read-only. */
export const SCHEMA_VERSION = 1;

/** ISO 8601 in UTC, in whole milliseconds. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const envelopeSchema = z.object({
  // Any text, so that the record types of a later release survive on this one.
  type: z.string().min(1).max(40),
  // What both a database and a storage key can hold.
  id: z.string().regex(/^[^\p{Cc}\p{Cs}\\]{1,200}$/u),
  updatedAt: instantSchema,
  writeId: z.string().regex(/^[\w-]{1,64}$/),
  deleted: z.boolean(),
  schema: z.int().min(1),
  data: z.record(z.string(), z.unknown()).nullish(),
});

export type Envelope = z.infer<typeof envelopeSchema>;

export type Version = Pick<Envelope, 'updatedAt' | 'writeId'>;

/** The merge rule of phone and server. Stamps have one fixed width, so text order is time order. */
export function supersedes(candidate: Version, current: Version): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.writeId > current.writeId
    : candidate.updatedAt > current.updatedAt;
}
